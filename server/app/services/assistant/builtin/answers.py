"""Answers questions from the user's own records."""

from collections.abc import Callable

from app.schemas.chat import AppLink
from app.services.assistant.builtin import agenda, availability, fixed_replies, review, task_lists
from app.services.assistant.grammar.details import extract_details
from app.services.assistant.grammar.phrase import Phrase
from app.services.assistant.grammar.questions import Question, Topic, parse_question
from app.services.assistant.model import AssistantReply, AssistantRequest

ANSWERERS: dict[Topic, Callable[[AssistantRequest, Question], AssistantReply]] = {
    Topic.AGENDA: agenda.describe_agenda,
    Topic.NEXT_EVENT: agenda.describe_next_item,
    Topic.SEARCH: agenda.describe_named_item,
    Topic.FREE_TIME: availability.describe_free_time,
    Topic.TASKS: task_lists.describe_tasks,
    Topic.PRIORITIES: task_lists.describe_priorities,
    Topic.REVIEW: review.describe_period,
}


def answer_question(request: AssistantRequest) -> AssistantReply:
    question = parse_question(request.text, request.now.date())
    if question is None:
        return fixed_replies.reply_to_remark(request.text)
    return ANSWERERS[question.topic](request, question)


def offer_day_plan(request: AssistantRequest) -> AssistantReply:
    """Links to the app's own preview, where the plan is computed and confirmed."""
    today = request.now.date()
    day = max([today, *extract_details(Phrase(request.text), today).dates])
    return AssistantReply(
        f"Let's fit your open tasks into your free time {request.formatter.format_on_date(day)}. "
        "You'll see a preview, and nothing is saved until you confirm.",
        link=AppLink(type="plan_day", date=day),
    )
