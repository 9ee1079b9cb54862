"""The log of processed changes, which makes a replay harmless."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.orm import Session

from app.models.sync import ProcessedChange
from app.repositories.statements import (
    encode_json,
    execute_statement,
    expand_parameter,
    is_among_keys,
)

# The rejection code of each change by `changeId`; None if it was applied.
Outcomes = dict[str, str | None]

SELECT_OUTCOMES = select(ProcessedChange.change_id, ProcessedChange.rejection_code).where(
    ProcessedChange.user_id == bindparam("user_id"),
    is_among_keys(ProcessedChange.change_id.expression),
)

INSERT_OUTCOMES = insert(ProcessedChange).from_select(
    ["user_id", "processed_on", "change_id", "rejection_code"],
    select(bindparam("user_id"), bindparam("today"), *expand_parameter("outcomes").c),
)


def load_outcomes(session: Session, *, user_id: UUID, change_ids: list[str]) -> Outcomes:
    """Returns the outcomes of those of `change_ids` that the user has pushed before."""
    parameters = {"user_id": str(user_id), "keys": encode_json(change_ids)}
    return dict(execute_statement(session, SELECT_OUTCOMES, parameters))


def insert_outcomes(session: Session, *, user_id: UUID, outcomes: Outcomes, today: date) -> None:
    parameters = {"user_id": str(user_id), "today": str(today), "outcomes": encode_json(outcomes)}
    execute_statement(session, INSERT_OUTCOMES, parameters)


def delete_outcomes(session: Session, *, before: date) -> None:
    session.execute(delete(ProcessedChange).where(ProcessedChange.processed_on < before))
