import pytest

from app.services.assistant.grammar.errors import InvalidDateError
from tests.assistant.grammar.support import parse_draft, parse_drafts


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        ("today", "2027-01-12"),
        ("tmrw", "2027-01-13"),
        ("tommorrow", "2027-01-13"),
        ("the day after tomorrow", "2027-01-14"),
        ("on Friday", "2027-01-15"),
        ("on sat", "2027-01-16"),
        ("on Tuesday", "2027-01-19"),
        ("this Tuesday", "2027-01-12"),
        ("this coming Monday", "2027-01-18"),
        ("next Friday", "2027-01-22"),
        ("the Friday after next", "2027-01-29"),
        ("on Tuesday of next week", "2027-01-19"),
        ("next week on Thursday", "2027-01-21"),
        ("next week", "2027-01-18"),
        ("this weekend", "2027-01-16"),
        ("by the end of the week", "2027-01-15"),
        ("by the end of next month", "2027-02-28"),
        ("on Friday the 15th", "2027-01-15"),
        ("on Friday the thirteenth", "2027-08-13"),
        ("on the 12th", "2027-01-12"),
        ("on the fifth", "2027-02-05"),
        ("on the 3rd of the coming month", "2027-02-03"),
        ("on the fifth of this coming June", "2027-06-05"),
        ("twenty fifth", "2027-01-25"),
        ("on the 3rd of next month", "2027-02-03"),
        ("on the twenty-second of August", "2027-08-22"),
        ("on may twenty first", "2027-05-21"),
        ("on twenty three march", "2027-03-23"),
        ("on Feb. 14th", "2027-02-14"),
        ("on January 5", "2028-01-05"),
        ("on February 29", "2028-02-29"),
        ("on Tuesday, February 2nd", "2027-02-02"),
        ("on March the 3rd, 2029", "2029-03-03"),
        ("on october tenth two thousand twenty eight", "2028-10-10"),
        ("on 3/4", "2027-03-04"),
        ("on 25/12", "2027-12-25"),
        ("on 01/29/28", "2028-01-29"),
        ("on 2027-02-03", "2027-02-03"),
        ("on the second Tuesday of February", "2027-02-09"),
        ("on the last Friday of the month", "2027-01-29"),
        ("in three days", "2027-01-15"),
        ("in a fortnight", "2027-01-26"),
        ("in a couple of weeks", "2027-01-26"),
        ("2 months and 1 week from now", "2027-03-19"),
        ("a week from tomorrow", "2027-01-20"),
        ("two weeks from Friday", "2027-01-29"),
        ("on Thanksgiving", "2027-11-25"),
        ("on New Year's Eve", "2027-12-31"),
        ("for Easter", "2027-03-28"),
        ("the day before Valentine's Day", "2027-02-13"),
        ("tomorrow, January 13", "2027-01-13"),
    ],
)
def test_date_is_resolved_and_leaves_the_title(expression, expected):
    draft = parse_draft(f"add haircut {expression}")

    assert (draft.title, str(draft.first_date), draft.start) == ("Haircut", expected, None)


@pytest.mark.parametrize(
    ("expression", "first_date", "last_date"),
    [
        ("March 3-5", "2027-03-03", "2027-03-05"),
        ("from July 10 to July 20", "2027-07-10", "2027-07-20"),
        ("from the 3rd to the 5th of May", "2027-05-03", "2027-05-05"),
        ("between Dec 30 and Jan 2", "2027-12-30", "2028-01-02"),
        ("from Monday to Wednesday", "2027-01-18", "2027-01-20"),
        ("on Friday for 3 days", "2027-01-15", "2027-01-17"),
        ("until Friday", "2027-01-12", "2027-01-15"),
    ],
)
def test_range_of_dates(expression, first_date, last_date):
    draft = parse_draft(f"add trip {expression}")

    assert (draft.title, str(draft.first_date), str(draft.last_date)) == (
        "Trip",
        first_date,
        last_date,
    )


def test_list_of_dates_gives_an_item_for_each():
    drafts = parse_drafts("gym on Wednesday and Friday at 6pm")

    assert [f"{draft.title} {draft.start:%d %H}" for draft in drafts] == ["Gym 13 18", "Gym 15 18"]


@pytest.mark.parametrize("expression", ["February 30", "13/13", "2027-02-29", "in 999 years"])
def test_date_that_does_not_exist_is_an_error(expression):
    with pytest.raises(InvalidDateError):
        parse_draft(f"add haircut {expression}")


@pytest.mark.parametrize(
    ("expression", "first_date", "rule"),
    [
        ("every day at 8am", "01-13", "FREQ=DAILY"),
        ("every other day", "01-12", "FREQ=DAILY;INTERVAL=2"),
        ("every evening", "01-12", "FREQ=DAILY"),
        ("every Monday at 9", "01-18", "FREQ=WEEKLY;BYDAY=MO"),
        ("every Tuesday at 9", "01-19", "FREQ=WEEKLY;BYDAY=TU"),
        ("on Mondays and Thursdays", "01-14", "FREQ=WEEKLY;BYDAY=MO,TH"),
        ("every mon, wed and fri", "01-13", "FREQ=WEEKLY;BYDAY=MO,WE,FR"),
        ("every weekday at 10", "01-12", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"),
        ("every Monday to Wednesday", "01-12", "FREQ=WEEKLY;BYDAY=MO,TU,WE"),
        ("every other Monday", "01-18", "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO"),
        ("every 3 weeks starting Friday", "01-15", "FREQ=WEEKLY;INTERVAL=3;BYDAY=FR"),
        ("weekly on Friday", "01-15", "FREQ=WEEKLY;BYDAY=FR"),
        ("every Friday until March 31", "01-15", "FREQ=WEEKLY;BYDAY=FR;UNTIL=20270331T235959"),
        ("every Friday for 6 weeks", "01-15", "FREQ=WEEKLY;BYDAY=FR;UNTIL=20270222T235959"),
        ("on the first of every month", "02-01", "FREQ=MONTHLY;BYMONTHDAY=1"),
        ("every month on the 30th", "01-30", "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1"),
        ("on the last day of each month", "01-31", "FREQ=MONTHLY;BYMONTHDAY=-1"),
        ("every third Thursday", "01-21", "FREQ=MONTHLY;BYDAY=3TH"),
        ("on March 10 every year", "03-10", "FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=10"),
    ],
)
def test_recurrence_starts_on_its_first_occurrence(expression, first_date, rule):
    draft = parse_draft(f"add yoga {expression}")

    assert (draft.title, f"{draft.first_date:%m-%d}", draft.recurrence_rule) == (
        "Yoga",
        first_date,
        rule,
    )
