from datetime import date
from zoneinfo import ZoneInfo

import pytest

from app.services.event_occurrences import list_event_occurrences
from tests.sync_client import apply_change, build_create, build_delete, derive_id

WEEKLY = {"recurrenceRule": "FREQ=WEEKLY;BYDAY=SU", "recurrenceTimezone": "Europe/Berlin"}


def build_content(start, end, **fields):
    """`start` and `end` are UTC in March 2027, such as "21T08:00"."""
    return {"title": "Yoga", "start": format_march(start), "end": format_march(end)} | fields


def format_march(day_and_time):
    return f"2027-03-{day_and_time}:00.000Z"


def create_event(client, start, end, **fields):
    return apply_change(client, build_create("event", build_content(start, end, **fields)))["id"]


def create_exception(client, event_id, original_start, content):
    instant = format_march(original_start)
    fields = content | {"eventId": event_id, "originalStart": instant}
    change = build_create("eventException", fields, record_id=derive_id(event_id, instant))
    return apply_change(client, change)["id"]


@pytest.fixture
def list_starts(client, database):
    def list_local_starts(day, timezone="Europe/Berlin"):
        with database.begin_read() as session:
            occurrences = list_event_occurrences(
                session,
                user_id=client.user_id,
                first_date=date(2027, 3, day),
                last_date=date(2027, 3, day),
                timezone=ZoneInfo(timezone),
            )
        return [f"{occurrence.start:%dT%H:%M}" for occurrence in occurrences]

    return list_local_starts


@pytest.fixture
def series_id(client):
    return create_event(client, "21T08:00", "21T09:00", **WEEKLY)


def test_weekly_event_keeps_its_wall_time_when_daylight_saving_starts(series_id, list_starts):
    assert list_starts(28) == ["28T07:00"]


def test_event_over_midnight_is_on_both_days(client, list_starts):
    create_event(client, "09T22:00", "10T01:00")

    assert [list_starts(day) for day in (9, 10, 11)] == [["09T22:00"], ["09T22:00"], []]


def test_event_that_ends_at_midnight_is_not_on_the_next_day(client, list_starts):
    create_event(client, "09T22:00", "09T23:00")

    assert list_starts(10) == []


def test_zero_length_event_at_midnight_is_on_the_day_that_it_starts(client, list_starts):
    create_event(client, "09T23:00", "09T23:00")

    assert [list_starts(day) for day in (9, 10)] == [[], ["09T23:00"]]


@pytest.mark.parametrize("timezone", ["America/Los_Angeles", "Pacific/Auckland"])
def test_all_day_event_keeps_its_date_in_every_timezone(client, list_starts, timezone):
    create_event(client, "10T00:00", "10T00:00", allDay=True)

    assert [list_starts(day, timezone) for day in (9, 10, 11)] == [[], ["10T00:00"], []]


def test_long_occurrence_is_listed_on_its_last_day(client, list_starts):
    create_event(client, "14T08:00", "18T08:00", **WEEKLY)

    assert list_starts(25) == ["21T08:00"]


def test_cancelled_occurrence_is_omitted(client, series_id, list_starts):
    content = build_content("28T07:00", "28T08:00", isCancelled=True)
    create_exception(client, series_id, "28T07:00", content)

    assert list_starts(28) == []


def test_moved_occurrence_is_listed_only_on_its_new_day(client, series_id, list_starts):
    create_exception(client, series_id, "28T07:00", build_content("02T10:00", "02T11:00"))

    assert [list_starts(day) for day in (2, 28)] == [["02T10:00"], []]


def test_deleting_an_exception_restores_the_occurrence(client, series_id, list_starts):
    content = build_content("02T10:00", "02T11:00")
    exception_id = create_exception(client, series_id, "28T07:00", content)

    apply_change(client, build_delete("eventException", exception_id))

    assert [list_starts(day) for day in (2, 28)] == [[], ["28T07:00"]]


def test_deleting_a_series_hides_its_exceptions(client, series_id, list_starts):
    create_exception(client, series_id, "28T07:00", build_content("02T10:00", "02T11:00"))

    apply_change(client, build_delete("event", series_id))

    assert [list_starts(day) for day in (2, 21)] == [[], []]
