"""Tells how a past period went."""

from datetime import date, timedelta

from app.schemas.chat import AppLink
from app.services.assistant.grammar.calendar_words import get_week_start
from app.services.assistant.grammar.questions import Question
from app.services.assistant.model import AssistantReply, AssistantRequest
from app.services.assistant.planner import Totals
from app.services.assistant.wording import (
    capitalize_first,
    format_count,
    format_duration,
    join_phrases,
)

WEEK = timedelta(days=7)


def describe_period(request: AssistantRequest, question: Question) -> AssistantReply:
    first_date, today = question.first_date, request.now.date()
    if first_date > today:
        return AssistantReply("That's still to come, so there's nothing to look back on yet.")

    last_date = min(question.last_date, today)
    totals = request.planner.load_totals(first_date, last_date)
    when = name_period(request, first_date, last_date)
    link = AppLink(type="weekly_review", date=first_date + (last_date - first_date) // 2)

    achievements = list_achievements(totals, day_count=(last_date - first_date).days + 1)
    if not achievements:
        return AssistantReply(f"{when} you logged no tasks, focus, habits or water.", link=link)

    text = f"{when} you {join_phrases(achievements)}."
    if first_date == get_week_start(first_date) and last_date - first_date == WEEK - timedelta(1):
        previous = request.planner.load_totals(first_date - WEEK, last_date - WEEK)
        text += compare_task_counts(totals, previous)
    return AssistantReply(text, link=link)


def name_period(request: AssistantRequest, first_date: date, last_date: date) -> str:
    today = request.now.date()
    week_start = get_week_start(today)
    names = {
        (week_start, today): "So far this week",
        (week_start - WEEK, week_start - timedelta(days=1)): "Last week",
    }
    date_range = request.formatter.format_date_range(first_date, last_date)
    return names.get((first_date, last_date), capitalize_first(date_range))


def list_achievements(totals: Totals, *, day_count: int) -> list[str]:
    daily_water_ml = round(totals.water_ml / day_count)
    phrases = (
        (
            totals.completed_task_count,
            f"finished **{format_count(totals.completed_task_count, 'task')}**",
        ),
        (totals.focus_min, f"focused for **{format_duration(totals.focus_min)}**"),
        (
            totals.habit_check_count,
            f"made **{format_count(totals.habit_check_count, 'habit check-in')}**",
        ),
        (
            daily_water_ml,
            f"drank **{daily_water_ml:,} ml** of water{' a day' if day_count > 1 else ''}",
        ),
    )
    return [phrase for amount, phrase in phrases if amount]


def compare_task_counts(totals: Totals, previous: Totals) -> str:
    difference = totals.completed_task_count - previous.completed_task_count
    if difference == 0 or previous.completed_task_count == 0:
        return ""

    comparison = "more" if difference > 0 else "fewer"
    return f" That's {format_count(abs(difference), f'{comparison} task')} than the week before."
