"""Feeds records to the users who may see them."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from app.repositories.feed import add_feed_entries, upsert_feed_entries
from app.repositories.records import select_ids
from app.repositories.teams import list_active_member_ids
from app.services.sync.reader import RecordReader
from app.services.sync.record_type import RecordType
from app.services.sync.record_types import RECORD_TYPES, TASK, TEAM, TEAM_MEMBER

IdsOfType = tuple[RecordType[Any], list[UUID]]


def list_children(
    session: Session, parent_type: RecordType[Any], parent_ids: Collection[UUID]
) -> Iterator[IdsOfType]:
    for child_type in RECORD_TYPES:
        if child_type.parent and child_type.parent.target is parent_type:
            key_name = child_type.parent.field_name
            yield (
                child_type,
                select_ids(session, child_type.model, key_name=key_name, keys=parent_ids),
            )


def list_team_contents(session: Session, *, team_id: UUID) -> Iterator[IdsOfType]:
    """Yields every record that membership of the team makes visible."""
    member_ids = select_ids(session, TEAM_MEMBER.model, key_name="team_id", keys=[team_id])
    task_ids = select_ids(session, TASK.model, key_name="team_id", keys=[team_id])

    yield TEAM, [team_id]
    yield TEAM_MEMBER, member_ids
    yield TASK, task_ids
    yield from list_children(session, TASK, task_ids)


def publish_records(session: Session, record_type: RecordType[Any], ids: Collection[UUID]) -> None:
    """Feeds each record to those who may see it now."""
    reader = RecordReader(session)
    reader.preload_records(record_type, ids)

    ids_by_user = defaultdict(list)
    for record_id in ids:
        record = reader.find_record(record_type, record_id)
        for user_id in reader.get_audience(record_type, record) if record else ():
            ids_by_user[user_id].append(record_id)
    upsert_feed_entries(session, record_type=record_type.name, record_ids_by_user=ids_by_user)


def publish_team_contents(session: Session, *, team_id: UUID, user_ids: Collection[UUID]) -> None:
    """Call it when `user_ids` gain or lose access to the team."""
    for record_type, ids in list_team_contents(session, team_id=team_id):
        add_feed_entries(session, user_ids=user_ids, record_type=record_type.name, record_ids=ids)


def publish_member_profile(session: Session, *, user_id: UUID) -> None:
    """Call it after a change of the user's name or avatar, which teammates get as a member's."""
    publish_records(session, TEAM_MEMBER, list_active_member_ids(session, user_id=user_id))


def publish_owned_teams(session: Session, *, owner_id: UUID) -> None:
    """Call it after a change of the owner's plan or set of teams, which decide their limits."""
    team_ids = select_ids(session, TEAM.model, key_name="owner_id", keys=[owner_id])
    publish_records(session, TEAM, team_ids)
