"""Queries over a user's events. None returns a deleted record."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from app.models.events import Event, EventException


def is_live_series(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        Event.owner_id == user_id, Event.recurrence_rule.is_not(None), Event.deleted_at.is_(None)
    )


def list_single_events(
    session: Session, *, user_id: UUID, start: datetime, end: datetime
) -> Sequence[Event]:
    statement = select(Event).where(
        Event.owner_id == user_id,
        Event.end >= start,
        Event.start < end,
        Event.recurrence_rule.is_(None),
        Event.deleted_at.is_(None),
    )
    return session.scalars(statement).all()


def list_series(session: Session, *, user_id: UUID) -> Sequence[Event]:
    return session.scalars(select(Event).where(is_live_series(user_id))).all()


def list_exceptions(
    session: Session, *, user_id: UUID, start: datetime, end: datetime, original_from: datetime
) -> Sequence[EventException]:
    """Returns the exceptions that lie in the range or replace an occurrence that may."""
    statement = select(EventException).where(
        EventException.event_id.in_(select(Event.id).where(is_live_series(user_id))),
        EventException.deleted_at.is_(None),
        or_(
            EventException.original_start.between(original_from, end),
            and_(EventException.end >= start, EventException.start < end),
        ),
    )
    return session.scalars(statement).all()
