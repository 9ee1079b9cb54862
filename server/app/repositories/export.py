from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, literal_column, select
from sqlalchemy.orm import Session

from app.models.chat import AiUsage
from app.models.sync import FeedEntry
from app.repositories.statements import execute_statement

SELECT_FED_IDS = (
    select(FeedEntry.record_id)
    .where(
        FeedEntry.user_id == bindparam("user_id"),
        FeedEntry.record_type == bindparam("record_type"),
        FeedEntry.record_id > bindparam("after_id"),
    )
    .order_by(FeedEntry.record_id)
    .limit(bindparam("limit"))
    .offset(literal_column("0"))
)


def list_fed_ids(
    session: Session, *, user_id: UUID, record_type: str, after_id: str, limit: int
) -> list[str]:
    """Returns, in ascending order, the ids of records that the user can or once could see."""
    page = {"record_type": record_type, "after_id": after_id, "limit": limit}
    rows = execute_statement(session, SELECT_FED_IDS, {"user_id": str(user_id)} | page)
    return [record_id for (record_id,) in rows]


def list_ai_usage(session: Session, *, user_id: UUID) -> Sequence[AiUsage]:
    statement = select(AiUsage).filter_by(user_id=user_id).order_by(AiUsage.local_date)
    return session.scalars(statement).all()
