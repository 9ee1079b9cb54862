"""The daily insight: the first finding, in order of urgency, that the user's records support."""

from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from app.database import Database
from app.repositories.users import get_signed_in_user
from app.schemas.chat import InsightResponse
from app.services.assistant import findings
from app.services.assistant.errors import PremiumRequiredError
from app.services.assistant.planner import Planner
from app.services.assistant.usage import to_local_time
from app.services.assistant.wording import TimeFormatter
from app.services.plans import get_plan

FINDERS: tuple[Callable[[Planner, TimeFormatter], findings.Finding | None], ...] = (
    findings.find_overloaded_day,
    findings.find_slot_for_overdue_task,
    findings.find_streak_at_risk,
    findings.find_goal_behind_pace,
    findings.find_best_focus_hours,
    findings.find_recent_progress,
)
NOT_ENOUGH_DATA = findings.Finding(
    "not_enough_data",
    "There isn't enough to go on yet. Plan a few tasks or run a focus session, and check back.",
)


def compute_insight(
    database: Database, *, user_id: UUID, uses_24_hour_clock: bool, now: datetime
) -> InsightResponse:
    with database.begin_read() as session:
        user = get_signed_in_user(session, user_id)
        if not get_plan(session, user_id=user_id, now=now).is_premium:
            raise PremiumRequiredError("Insights need a Premium plan")

    planner = Planner(database, user, to_local_time(now, user))
    formatter = TimeFormatter(planner.now, uses_24_hour_clock)
    finding = next(filter(None, (find(planner, formatter) for find in FINDERS)), NOT_ENOUGH_DATA)

    return InsightResponse(
        date=planner.today, kind=finding.kind, text=finding.text, link=finding.link
    )
