from datetime import timedelta

import pytest

from app.instants import get_current_instant
from tests.sync_client import (
    build_create,
    build_edit,
    create_task,
    get_cursor,
    pull_records,
    push_change,
)
from tests.team_client import create_team, delete_member, invite_member, post_invitation, post_team


@pytest.fixture
def second_team_id(owner, team_id, set_plan):
    set_plan(owner)
    return create_team(owner)


def push_task(client, team_id):
    return push_change(client, build_create("task", {"title": "New", "teamId": team_id}))


def test_free_plan_allows_one_team(owner, team_id):
    assert post_team(owner).json()["code"] == "team_limit_reached"


def test_joined_teams_do_not_count_towards_the_limit(member):
    assert post_team(member).status_code == 201


def test_premium_allows_ten_teams_of_fifty(owner, set_plan):
    set_plan(owner)

    responses = [post_team(owner) for _ in range(11)]

    assert [response.status_code for response in responses] == [201] * 10 + [403]
    assert responses[0].json()["memberLimit"] == 50


def test_invitations_take_seats_until_cancelled(owner, team_id):
    member_ids = [invite_member(owner, team_id, f"{index}@example.com") for index in range(4)]
    assert post_invitation(owner, team_id, "x@example.com").json()["code"] == "member_limit_reached"

    delete_member(owner, team_id, member_ids[0])

    assert post_invitation(owner, team_id, "x@example.com").status_code == 201


def test_only_the_oldest_team_stays_writable_after_expiry(owner, team_id, second_team_id, set_plan):
    set_plan(owner, status="expired")

    assert push_task(owner, team_id)["status"] == "applied"
    assert push_task(owner, second_team_id)["code"] == "team_read_only"
    assert (
        post_invitation(owner, second_team_id, "x@example.com").json()["code"] == "team_read_only"
    )


def test_read_only_team_keeps_its_tasks(owner, second_team_id, set_plan):
    task_id = create_task(owner, teamId=second_team_id)
    set_plan(owner, status="expired")

    result = push_change(owner, build_edit("task", task_id, {"title": "X"}))

    assert (result["code"], result["data"]["title"]) == ("team_read_only", "Report")


@pytest.mark.parametrize(("overdue_days", "expected_code"), [(2, None), (4, "team_read_only")])
def test_past_due_plan_has_three_days_of_grace(
    owner, second_team_id, set_plan, overdue_days, expected_code
):
    period_end = get_current_instant() - timedelta(days=overdue_days)
    set_plan(owner, status="past_due", period_end=period_end)

    assert push_task(owner, second_team_id)["code"] == expected_code


def test_deleting_the_oldest_team_makes_the_next_writable(owner, team_id, second_team_id, set_plan):
    set_plan(owner, status="expired")
    cursor = get_cursor(owner)

    owner.delete(f"/teams/{team_id}")

    assert pull_records(owner, cursor)[second_team_id]["writableUntil"] is None
