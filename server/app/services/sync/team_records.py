"""Loads the two record types that have fields derived from other tables."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from app.instants import get_current_instant
from app.models.teams import Team, TeamMember
from app.repositories import teams
from app.schemas.teams import TeamMemberRecord, TeamRecord
from app.services.plans import select_plan


def get_writable_until(
    team: Team, *, oldest_team_id: UUID, premium_until: datetime | None
) -> datetime | None:
    """The owner's oldest team is always writable, and the others while Premium lasts."""
    if team.id == oldest_team_id:
        return None
    return premium_until or team.created_at


def get_column_values(row: Team | TeamMember) -> dict[str, object]:
    return {column.key: getattr(row, column.key) for column in row.__table__.columns}


def load_team_records(session: Session, team_ids: Collection[UUID]) -> list[TeamRecord]:
    records = []
    for team, oldest_id, premium_until in teams.list_teams_with_plan(session, team_ids=team_ids):
        plan = select_plan(premium_until=premium_until, now=get_current_instant())
        derived_values = {
            "member_limit": plan.member_limit,
            "writable_until": get_writable_until(
                team, oldest_team_id=oldest_id, premium_until=premium_until
            ),
        }
        records.append(TeamRecord.model_validate(get_column_values(team) | derived_values))
    return records


def load_member_records(session: Session, member_ids: Collection[UUID]) -> list[TeamMemberRecord]:
    rows = teams.list_members_with_profile(session, member_ids=member_ids)
    return [
        TeamMemberRecord.model_validate(
            get_column_values(member) | {"display_name": display_name, "avatar_url": avatar_url}
        )
        for member, display_name, avatar_url in rows
    ]
