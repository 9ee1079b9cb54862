from datetime import UTC, datetime, timedelta

import pytest

from app.services.plans import get_plan
from tests.accounts.requests import create_team_with_invitee, pull_by_type
from tests.sync_client import get_cursor

PERIOD_END = datetime(2027, 3, 10, tzinfo=UTC)
SECOND = timedelta(seconds=1)


@pytest.mark.parametrize(
    ("plan", "status", "time_past_end", "is_premium"),
    [
        ("monthly", "active", -SECOND, True),
        ("annual", "active", timedelta(), False),
        ("monthly", "canceled", -SECOND, True),
        ("monthly", "canceled", timedelta(), False),
        ("monthly", "past_due", timedelta(days=3) - SECOND, True),
        ("monthly", "past_due", timedelta(days=3), False),
        ("annual", "expired", -SECOND, False),
        ("free", "active", -SECOND, False),
    ],
)
def test_premium_follows_status_and_period_end(
    database, client, set_plan, plan, status, time_past_end, is_premium
):
    set_plan(client, plan, status, PERIOD_END)

    with database.begin_read() as session:
        current_plan = get_plan(session, user_id=client.user_id, now=PERIOD_END + time_past_end)

    assert current_plan.is_premium is is_premium


def test_user_without_a_subscription_is_on_the_free_plan(client):
    state = client.get("/billing/subscription").json()

    assert (state["plan"], state["premiumUntil"]) == ("free", None)


def test_pulled_subscription_includes_the_grace_period(client, set_plan):
    set_plan(client, "monthly", "past_due", PERIOD_END)

    [subscription] = pull_by_type(client, "subscription")

    assert subscription["premiumUntil"] == "2027-03-13T00:00:00.000Z"


def test_subscription_change_reaches_the_members_of_owned_teams(client, other_client, set_plan):
    create_team_with_invitee(client, other_client.email)
    cursor = get_cursor(other_client)

    set_plan(client)

    [team] = pull_by_type(other_client, "team", since=cursor)
    assert team["memberLimit"] == 50


@pytest.mark.parametrize("setting_overrides", [{"annual_price": 30, "price_currency": "EUR"}])
def test_plans_have_the_configured_prices(client):
    assert client.get("/billing/plans").json() == [
        {"id": "monthly", "price": 4.99, "currency": "EUR"},
        {"id": "annual", "price": 30, "currency": "EUR"},
    ]
