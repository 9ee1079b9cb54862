"""The log of processed changes, which makes a replay harmless."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.models.sync import ProcessedChange
from app.repositories.records import insert_rows

SELECT_OUTCOMES = select(ProcessedChange.change_id, ProcessedChange.rejection_code).where(
    ProcessedChange.user_id == bindparam("user_id"),
    ProcessedChange.change_id.in_(bindparam("change_ids", expanding=True)),
)


def load_outcomes(
    session: Session, *, user_id: UUID, change_ids: list[str]
) -> dict[str, str | None]:
    """Returns the rejection code, or None if applied, of each of `change_ids` seen before."""
    parameters = {"user_id": user_id, "change_ids": change_ids}
    rows = session.connection().execute(SELECT_OUTCOMES, parameters)
    return {row.change_id: row.rejection_code for row in rows}


def insert_outcomes(session: Session, *, user_id: UUID, outcomes: Mapping[str, str | None]) -> None:
    rows = [
        {"user_id": user_id, "change_id": change_id, "rejection_code": rejection_code}
        for change_id, rejection_code in outcomes.items()
    ]
    insert_rows(session, ProcessedChange, rows)
