"""Each function returns one kind of insight, or None when the records do not support it."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta

from app.models.goals import Goal
from app.models.tasks import Task
from app.repositories import planner as queries
from app.schemas.chat import AppLink, InsightKind
from app.services.assistant.free_time import list_free_slots
from app.services.assistant.planner import Planner
from app.services.assistant.wording import (
    TimeFormatter,
    emphasize,
    escape_markup,
    format_count,
    format_duration,
)
from app.services.local_time import to_instant

MIN_STREAK_LENGTH = 3
MIN_GOAL_AGE_DAYS = 7
MIN_GOAL_LAG = 0.1
FOCUS_HISTORY = timedelta(days=28)
MIN_FOCUS_SESSION_COUNT = 5
MIN_FOCUS_SHARE = 0.4


@dataclass(frozen=True)
class Finding:
    kind: InsightKind
    text: str
    link: AppLink | None = None


def list_unscheduled_tasks(planner: Planner, last_due_date: date) -> list[Task]:
    """A task whose block has passed counts as unscheduled."""
    tasks = planner.list_open_tasks((date.min, last_due_date))
    return [task for task in tasks if task.block_end is None or task.block_end <= planner.now]


def find_overloaded_day(planner: Planner, _formatter: TimeFormatter) -> Finding | None:
    waking_start, waking_end = planner.get_waking_range(planner.today)
    tasks = list_unscheduled_tasks(planner, planner.today)
    needed_min = sum(task.estimate_min for task in tasks)
    free_min = sum(slot.duration_min for slot in list_free_slots(planner, planner.today))
    if needed_min <= free_min or waking_start >= waking_end:
        return None

    return Finding(
        "overloaded_day",
        f"Today is overloaded: **{format_duration(needed_min)}** of tasks are due, and you have "
        f"**{format_duration(free_min)}** free. Pick what matters and move the rest.",
        AppLink(type="plan_day", date=planner.today),
    )


def find_slot_for_overdue_task(planner: Planner, formatter: TimeFormatter) -> Finding | None:
    slots = list_free_slots(planner, planner.today)
    for task in list_unscheduled_tasks(planner, planner.today - timedelta(days=1)):
        slot = next((slot for slot in slots if slot.duration_min >= task.estimate_min), None)
        if slot:
            return Finding(
                "free_slot",
                f"You're free **{formatter.format_time_range(*slot)}**. That fits "
                f"{emphasize(task.title)}, which is overdue.",
                AppLink(type="plan_day", date=planner.today),
            )
    return None


def find_streak_at_risk(planner: Planner, _formatter: TimeFormatter) -> Finding | None:
    with planner.database.begin_read() as session:
        habits = queries.list_expiring_habits(session, user_id=planner.user.id, today=planner.today)
    if not habits or habits[0].current_streak < MIN_STREAK_LENGTH:
        return None

    return Finding(
        "streak_at_risk",
        f"Check in on {emphasize(habits[0].title)} today to keep your "
        f"**{habits[0].current_streak}-day streak**.",
        AppLink(type="goals", date=planner.today),
    )


def get_elapsed_share(goal: Goal, planner: Planner) -> float:
    """Returns how much of the time from creation to deadline has passed; 0 for a new goal."""
    first_date = goal.created_at.astimezone(planner.now.tzinfo).date()
    elapsed_days = (planner.today - first_date).days
    if goal.deadline is None or elapsed_days < MIN_GOAL_AGE_DAYS:
        return 0
    return elapsed_days / ((goal.deadline - first_date).days + 1)


def find_goal_behind_pace(planner: Planner, _formatter: TimeFormatter) -> Finding | None:
    with planner.database.begin_read() as session:
        goals = queries.list_unfinished_goals(session, user_id=planner.user.id, today=planner.today)

    for goal in goals:
        done_share, elapsed_share = goal.current / goal.target, get_elapsed_share(goal, planner)
        if goal.deadline and elapsed_share - done_share >= MIN_GOAL_LAG:
            amount = f"{goal.target - goal.current:,.2f}".rstrip("0").rstrip(".")
            remaining = escape_markup(f"{amount} {goal.unit}".strip())
            days_left = format_count((goal.deadline - planner.today).days + 1, "day")
            return Finding(
                "goal_behind",
                f"{emphasize(goal.title)} is {done_share:.0%} done with {elapsed_share:.0%} of its "
                f"time gone. That leaves **{remaining}** in {days_left}.",
                AppLink(type="goals", date=planner.today),
            )
    return None


def find_best_focus_hours(planner: Planner, formatter: TimeFormatter) -> Finding | None:
    now = planner.now
    with planner.database.begin_read() as session:
        sessions = queries.list_focus_sessions(
            session, user_id=planner.user.id, start=now - FOCUS_HISTORY, end=now
        )

    hours = [
        item.started_at.astimezone(now.tzinfo).hour for item in sessions if item.state == "finished"
    ]
    counts = Counter(hours)
    hour = max(range(24), key=lambda hour: (counts[hour] + counts[hour + 1], counts[hour]))
    session_count = counts[hour] + counts[hour + 1]
    if len(hours) < MIN_FOCUS_SESSION_COUNT or session_count < MIN_FOCUS_SHARE * len(hours):
        return None

    start, end = (to_instant(planner.today, value * 60, now.tzinfo) for value in (hour, hour + 2))
    return Finding(
        "focus_hours",
        f"You focus best **{formatter.format_time_range(start, end)}**: {session_count} of your "
        f"{len(hours)} finished sessions in the last 4 weeks started then.",
        AppLink(type="plan_day", date=planner.today),
    )


def find_recent_progress(planner: Planner, _formatter: TimeFormatter) -> Finding | None:
    totals = planner.load_totals(planner.today - timedelta(days=6), planner.today)
    if not totals.completed_task_count:
        return None

    return Finding(
        "recent_progress",
        f"You finished **{format_count(totals.completed_task_count, 'task')}** in the last 7 days.",
        AppLink(type="weekly_review", date=planner.today),
    )
