from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.models.chat import AiUsage
from app.models.sync import FeedEntry


def list_fed_ids(
    session: Session, *, user_id: UUID, record_type: str, after_id: UUID | None, limit: int
) -> Sequence[UUID]:
    """Returns, in ascending order, the ids of records that the user can or once could see."""
    statement = select(FeedEntry.record_id).filter_by(user_id=user_id, record_type=record_type)
    if after_id:
        statement = statement.where(FeedEntry.record_id > after_id)
    return session.scalars(statement.order_by(FeedEntry.record_id).limit(limit)).all()


def list_ai_usage(session: Session, *, user_id: UUID) -> Sequence[AiUsage]:
    statement = select(AiUsage).filter_by(user_id=user_id).order_by(AiUsage.local_date)
    return session.scalars(statement).all()
