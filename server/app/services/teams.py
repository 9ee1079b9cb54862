"""Creates, edits and deletes teams. Every write is safe to repeat."""

from uuid import UUID, uuid5

from sqlalchemy.orm import Session

from app.errors import NotFoundError
from app.instants import get_current_instant
from app.models.teams import Team, TeamMember
from app.models.user import User
from app.repositories.records import select_ids
from app.repositories.teams import count_owned_teams, list_joined_team_ids
from app.repositories.users import get_signed_in_user
from app.schemas.teams import TeamCreateRequest, TeamRecord, TeamUpdateRequest
from app.services.plans import get_plan
from app.services.rights import check_team_owner, check_team_writable
from app.services.sync.erasure import erase_records
from app.services.sync.publishing import publish_owned_teams, publish_records
from app.services.sync.reader import RecordReader
from app.services.sync.record_types import TASK, TEAM, TEAM_MEMBER
from app.services.team_errors import TeamLimitReachedError


def get_team(session: Session, *, team_id: UUID, user_id: UUID) -> TeamRecord:
    """Raises `NotFoundError` unless the user is an active member."""
    return RecordReader(session).get_visible_record(TEAM, team_id, user_id=user_id)


def get_managed_team(session: Session, *, team_id: UUID, user_id: UUID) -> TeamRecord:
    """Raises unless the user owns the team and it is writable."""
    reader = RecordReader(session)
    team = reader.get_visible_record(TEAM, team_id, user_id=user_id)
    check_team_owner(team=team, user_id=user_id)
    check_team_writable(reader, team_id=team_id)
    return team


def list_teams(session: Session, *, user_id: UUID) -> list[TeamRecord]:
    teams = TEAM.load_records(session, list_joined_team_ids(session, user_id=user_id))
    return sorted(teams, key=lambda team: team.created_at)


def can_own_another_team(session: Session, *, user_id: UUID) -> bool:
    plan = get_plan(session, user_id=user_id, now=get_current_instant())
    return count_owned_teams(session, owner_id=user_id) < plan.team_limit


def insert_team(session: Session, *, owner: User, request: TeamCreateRequest) -> None:
    member_id = uuid5(request.id, str(owner.id))
    if session.get(TeamMember, member_id):
        raise NotFoundError(f"id={request.id} is not available")

    session.add(Team(id=request.id, owner_id=owner.id, name=request.name, colour=request.colour))
    session.flush()
    session.add(
        TeamMember(
            id=member_id,
            team_id=request.id,
            user_id=owner.id,
            invite_email=owner.email,
            role="owner",
            status="active",
        )
    )
    publish_records(session, TEAM_MEMBER, [member_id])


def create_team(session: Session, *, user_id: UUID, request: TeamCreateRequest) -> TeamRecord:
    if session.get(Team, request.id) is None:
        if not can_own_another_team(session, user_id=user_id):
            raise TeamLimitReachedError(f"The plan of user_id={user_id} allows no more teams")

        insert_team(session, owner=get_signed_in_user(session, user_id), request=request)
        publish_owned_teams(session, owner_id=user_id)

    return get_team(session, team_id=request.id, user_id=user_id)


def update_team(
    session: Session, *, team_id: UUID, user_id: UUID, request: TeamUpdateRequest
) -> TeamRecord:
    get_managed_team(session, team_id=team_id, user_id=user_id)

    team = session.get_one(Team, team_id)
    team.name = request.name or team.name
    team.colour = request.colour or team.colour
    team.updated_at = get_current_instant()

    publish_records(session, TEAM, [team_id])
    return get_team(session, team_id=team_id, user_id=user_id)


def erase_team(session: Session, *, team_id: UUID) -> None:
    task_ids = select_ids(session, TASK.model, key_name="team_id", keys=[team_id])
    erase_records(session, TASK, task_ids)

    member_ids = select_ids(session, TeamMember, key_name="team_id", keys=[team_id])
    publish_records(session, TEAM_MEMBER, member_ids)
    erase_records(session, TEAM, [team_id])


def delete_team(session: Session, *, team_id: UUID, user_id: UUID) -> None:
    if session.get(Team, team_id) is None:
        return

    check_team_owner(team=get_team(session, team_id=team_id, user_id=user_id), user_id=user_id)
    erase_team(session, team_id=team_id)

    # The next oldest team may have become writable.
    publish_owned_teams(session, owner_id=user_id)
