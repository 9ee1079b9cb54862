"""The log of processed changes, which makes a replay harmless."""

from datetime import date
from uuid import UUID

from sqlalchemy import Date, bindparam, delete, insert, select
from sqlalchemy.orm import Session

from app.models.column_types import UuidText
from app.models.sync import ProcessedChange
from app.repositories.statements import execute_statement, expand_parameter, is_among_keys

# The rejection code of each change by `changeId`; None if it was applied.
Outcomes = dict[str, str | None]

SELECT_OUTCOMES = select(ProcessedChange.change_id, ProcessedChange.rejection_code).where(
    ProcessedChange.user_id == bindparam("user_id"),
    is_among_keys(ProcessedChange.change_id.expression),
)

INSERT_OUTCOMES = insert(ProcessedChange).from_select(
    ["user_id", "processed_on", "change_id", "rejection_code"],
    select(
        bindparam("user_id", type_=UuidText),
        bindparam("today", type_=Date),
        *expand_parameter("outcomes").c,
    ),
)


def load_outcomes(session: Session, *, user_id: UUID, change_ids: list[str]) -> Outcomes:
    """Returns the outcomes of those of `change_ids` that the user has pushed before."""
    rows = execute_statement(session, SELECT_OUTCOMES, {"user_id": user_id, "keys": change_ids})
    return {row.change_id: row.rejection_code for row in rows}


def insert_outcomes(session: Session, *, user_id: UUID, outcomes: Outcomes, today: date) -> None:
    parameters = {"user_id": user_id, "today": today, "outcomes": outcomes}
    execute_statement(session, INSERT_OUTCOMES, parameters)


def delete_outcomes(session: Session, *, before: date) -> None:
    session.execute(delete(ProcessedChange).where(ProcessedChange.processed_on < before))
