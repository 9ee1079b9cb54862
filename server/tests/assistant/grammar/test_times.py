import pytest

from tests.assistant.grammar.support import NOW, format_start, parse_draft


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        ("at 3pm", "01-12 15:00"),
        ("at 8 a.m.", "01-13 08:00"),
        ("from 8a to 9a", "01-13 08:00"),
        ("@ 4", "01-12 16:00"),
        ("at 14:05", "01-12 14:05"),
        ("at 4.30pm", "01-12 16:30"),
        ("at 1530", "01-12 15:30"),
        ("at 730am", "01-13 07:30"),
        ("at eleven o'clock", "01-12 11:00"),
        ("at three-thirty", "01-12 15:30"),
        ("at ten forty five p m", "01-12 22:45"),
        ("at two oh five", "01-12 14:05"),
        ("at half past two", "01-12 14:30"),
        ("at quarter to ten", "01-12 09:45"),
        ("at a quarter to noon", "01-12 11:45"),
        ("at ten to three", "01-12 14:50"),
        ("at twenty past 6 pm", "01-12 18:20"),
        ("at 12", "01-12 12:00"),
        ("at 12 noon", "01-12 12:00"),
        ("at midnight", "01-13 00:00"),
        ("around 3ish", "01-12 15:00"),
        ("at 8 in the evening", "01-12 20:00"),
        ("at 6 in the morning", "01-13 06:00"),
        ("tonight at 9", "01-12 21:00"),
        ("tonight at 1am", "01-13 01:00"),
        ("today at 9", "01-12 21:00"),
        ("tomorrow at 9", "01-13 09:00"),
        ("at 7 tomorrow morning", "01-13 07:00"),
        ("Thursday 10", "01-14 10:00"),
        ("Saturday night at 10", "01-16 22:00"),
        ("tomorrow afternoon", "01-13 14:00"),
        ("this morning", "01-12 10:00"),
        ("on May 5 at 5", "05-05 17:00"),
        ("10:30 March 4", "03-04 10:30"),
        ("tomorrow at 11am PST", "01-13 14:00"),
        ("on Friday at 2am central time", "01-15 03:00"),
        ("on Friday at 02:00 UTC", "01-14 21:00"),
        ("in 20 minutes", "01-12 10:01"),
        ("in half an hour", "01-12 10:11"),
        ("in an hour and a half", "01-12 11:11"),
        ("in 1 hr 15 min", "01-12 10:56"),
        ("a couple of hours from now", "01-12 11:41"),
        ("in 2 days at 5pm", "01-14 17:00"),
    ],
)
def test_time_is_resolved_and_leaves_the_title(expression, expected):
    draft = parse_draft(f"add haircut {expression}")

    assert (draft.title, format_start(draft)) == ("Haircut", expected)


@pytest.mark.parametrize(
    ("expression", "start", "duration_min"),
    [
        ("from 9 to 11", "09:00", 120),
        ("from five to six", "17:00", 60),
        ("from 9 to 5", "09:00", 480),
        ("from 11 to 1pm", "11:00", 120),
        ("2-4pm", "14:00", 120),
        ("10-11", "10:00", 60),
        ("between 3 and 4:30", "15:00", 90),
        ("from 10am until noon", "10:00", 120),
        ("from 10pm to 2am", "22:00", 240),
        ("from 7pm to midnight", "19:00", 300),
        ("from 9 in the morning to 5 in the afternoon", "09:00", 480),
        ("starting at 3 and ending at 5", "15:00", 120),
        ("at 3, for 45 min", "15:00", 45),
        ("for 1.5 hours at 10", "10:00", 90),
        ("at 4 for two and a half hours", "16:00", 150),
        ("at 4 for 1h30", "16:00", 90),
    ],
)
def test_range_or_duration(expression, start, duration_min):
    draft = parse_draft(f"add workshop tomorrow {expression}")

    assert (draft.title, format_start(draft)) == ("Workshop", f"01-13 {start}")
    assert draft.duration_min == duration_min


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("breakfast tomorrow at 7", "01-13 07:00"),
        ("lunch tomorrow at 1", "01-13 13:00"),
        ("dinner tomorrow at 9", "01-13 21:00"),
        ("meeting at 9", "01-13 09:00"),
        ("remind me to stretch at 9", "01-12 21:00"),
    ],
)
def test_title_settles_am_or_pm(text, expected):
    assert format_start(parse_draft(text)) == expected


def test_offset_is_elapsed_time_when_daylight_saving_starts():
    now = NOW.replace(month=3, day=14, hour=1, minute=30)

    assert format_start(parse_draft("remind me to sleep in 2 hours", now)) == "03-14 04:30"


def test_range_keeps_its_wall_times_when_daylight_saving_starts():
    assert parse_draft("add shift on March 14 from 1am to 4am").duration_min == 120


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        (", remind me 30 minutes before", 30),
        (" with a 10 minute reminder", 10),
        (" and alert me the day before", 1440),
        (", remind me at 2pm", 60),
        (", can you remind me?", 15),
    ],
)
def test_reminder(expression, expected):
    draft = parse_draft(f"Dentist tomorrow at 3pm{expression}")

    assert (draft.title, format_start(draft), draft.reminder_min) == (
        "Dentist",
        "01-13 15:00",
        expected,
    )
