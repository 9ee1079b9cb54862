"""Tells which tasks are open, and which to do first."""

from datetime import date, timedelta

from app.models.tasks import Task
from app.schemas.chat import AppLink
from app.services.assistant.grammar.questions import Question
from app.services.assistant.model import AssistantReply, AssistantRequest
from app.services.assistant.wording import MAX_LISTED_COUNT, emphasize, format_count, join_phrases

NO_TASKS = AssistantReply("You have no open tasks.")


def describe_tasks(request: AssistantRequest, question: Question) -> AssistantReply:
    today = request.now.date()
    link = AppLink(type="tasks", date=today)

    if "overdue" in question.subject.lower():
        tasks = request.planner.list_open_tasks((date.min, today - timedelta(days=1)))
        titles, qualifier = [task.title for task in tasks], "overdue"
    elif question.details.priority == "high" and not question.details.has_date:
        return AssistantReply(describe_high_priority_tasks(request), link=link)
    elif question.details.has_date:
        tasks = request.planner.list_open_tasks((question.first_date, question.last_date))
        when = request.formatter.format_date_range(question.first_date, question.last_date)
        titles, qualifier = [task.title for task in tasks], f"due {when}"
    else:
        titles, qualifier = list(request.planner.list_open_task_titles().values()), "open"

    if not titles:
        return AssistantReply(f"You have no tasks {qualifier}.", link=link)
    names = join_phrases([emphasize(title) for title in titles])
    return AssistantReply(
        f"You have {format_count(len(titles), 'task')} {qualifier}: {names}.", link=link
    )


def describe_high_priority_tasks(request: AssistantRequest) -> str:
    tasks = [task for task in request.planner.list_open_tasks() if task.priority == "high"]
    if not tasks:
        return "You have no high-priority tasks."

    names = join_phrases([emphasize(task.title) for task in tasks[:MAX_LISTED_COUNT]])
    label = "High priority and due soonest" if len(tasks) > MAX_LISTED_COUNT else "High priority"
    return f"{label}: {names}."


def describe_priorities(request: AssistantRequest, question: Question) -> AssistantReply:
    """Ranks the tasks due by the asked date, or all open tasks if none is due by then."""
    planner = request.planner
    tasks = planner.list_open_tasks((date.min, question.last_date)) or planner.list_open_tasks()
    if not tasks:
        return NO_TASKS

    first, *rest = tasks[:3]
    text = f"Start with {emphasize(first.title)}: it's {describe_urgency(request, first)}."
    if rest:
        text += f" Then {join_phrases([emphasize(task.title) for task in rest])}."
    return AssistantReply(
        text, link=AppLink(type="plan_day", date=max(question.first_date, planner.today))
    )


def describe_urgency(request: AssistantRequest, task: Task) -> str:
    priority = f"{task.priority} priority"
    if task.due_date is None:
        return priority
    if task.due_date < request.now.date():
        return f"{priority} and overdue"
    return f"{priority} and due {request.formatter.format_on_date(task.due_date)}"
