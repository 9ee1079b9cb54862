from dataclasses import dataclass
from itertools import count
from uuid import UUID, uuid5

from dev.demo.clock import DemoClock
from dev.demo.writer import DemoWriter

EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]
MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5]


@dataclass(frozen=True)
class DemoGoal:
    category: str
    title: str
    current: int
    target: int
    unit: str
    deadline_offset: int | None = None


@dataclass(frozen=True)
class DemoHabit:
    category: str
    title: str
    days_of_week: list[int]
    # From the current streak backwards; one scheduled day is missed between two streaks.
    streak_lengths: list[int]
    is_checked_today: bool = False
    reminder_time: str | None = None


CATEGORY_COLOURS = {"Health": "green", "Learning": "violet", "Mindfulness": "teal"}

GOALS = [
    DemoGoal("Health", "Run 100 km", 38, 100, "km", deadline_offset=19),
    DemoGoal("Learning", "Read 12 books", 3, 12, "books"),
    DemoGoal("Learning", "Spanish A2", 30, 30, "lessons"),
]

HABITS = [
    DemoHabit("Mindfulness", "Meditate", EVERY_DAY, [12, 9, 13, 4, 21, 6, 2, 5, 4, 2, 3], True),
    DemoHabit("Learning", "Read 20 pages", EVERY_DAY, [7, 5, 14, 3, 8, 2, 6, 4], False, "21:00"),
    DemoHabit("Health", "Morning run", MONDAY_TO_FRIDAY, [4, 6, 11, 3, 7, 2, 5]),
]


def list_check_offsets(clock: DemoClock, habit: DemoHabit) -> list[int]:
    """Returns the day offsets of the habit's checks, latest first."""
    past_offsets = count(0 if habit.is_checked_today else -1, -1)
    scheduled = (day for day in past_offsets if clock.get_weekday(day) in habit.days_of_week)

    check_offsets = []
    for streak_length in habit.streak_lengths:
        *checked_offsets, _missed_offset = (next(scheduled) for _ in range(streak_length + 1))
        check_offsets += checked_offsets
    return check_offsets


def add_habit(writer: DemoWriter, habit: DemoHabit, category_id: UUID) -> None:
    clock, days_of_week = writer.clock, habit.days_of_week
    offsets = list_check_offsets(clock, habit)
    expiry_offset = next(
        day for day in count(offsets[0] + 1) if clock.get_weekday(day) in days_of_week
    )
    schedule = {"fromDate": clock.format_date(offsets[-1]), "daysOfWeek": days_of_week}
    fields = {
        "categoryId": str(category_id),
        "title": habit.title,
        "daysOfWeek": days_of_week,
        "scheduleHistory": [schedule],
        "reminderTime": habit.reminder_time,
        "currentStreak": habit.streak_lengths[0],
        "bestStreak": max(habit.streak_lengths),
        "streakExpiryDate": clock.format_date(expiry_offset),
    }
    habit_id = writer.add_record("habit", fields)

    for date in map(clock.format_date, offsets):
        check_fields = {"habitId": str(habit_id), "date": date}
        writer.add_record("habitCheck", check_fields, record_id=uuid5(habit_id, date))


def add_goal(writer: DemoWriter, goal: DemoGoal, category_id: UUID) -> None:
    deadline = writer.clock.format_date(goal.deadline_offset) if goal.deadline_offset else None
    fields = {
        "categoryId": str(category_id),
        "title": goal.title,
        "current": goal.current,
        "target": goal.target,
        "unit": goal.unit,
        "deadline": deadline,
    }
    writer.add_record("goal", fields)


def add_goals_and_habits(writer: DemoWriter) -> None:
    category_ids = {
        name: writer.add_record("category", {"name": name, "colour": colour})
        for name, colour in CATEGORY_COLOURS.items()
    }
    for goal in GOALS:
        add_goal(writer, goal, category_ids[goal.category])
    for habit in HABITS:
        add_habit(writer, habit, category_ids[habit.category])
