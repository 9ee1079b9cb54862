"""Lists members, changes their roles and removes them. Every write is safe to repeat."""

from uuid import UUID

from sqlalchemy.orm import Session

from app.errors import NotFoundError
from app.instants import get_current_instant
from app.models.teams import Team, TeamMember, TeamRole
from app.repositories.records import select_ids
from app.repositories.teams import list_seat_emails
from app.schemas.teams import TeamMemberRecord
from app.services.plans import get_plan
from app.services.rights import check_team_owner, check_team_writable, get_membership
from app.services.sync.assignment import UNASSIGNED_VALUES
from app.services.sync.erasure import rewrite_references
from app.services.sync.publishing import (
    publish_owned_teams,
    publish_records,
    publish_team_contents,
)
from app.services.sync.reader import RecordReader
from app.services.sync.record_types import TASK, TEAM_MEMBER
from app.services.team_errors import (
    MemberNotActiveError,
    NewOwnerLimitReachedError,
    OwnershipTransferRequiredError,
)
from app.services.teams import can_own_another_team, get_team


def list_members(session: Session, *, team_id: UUID, user_id: UUID) -> list[TeamMemberRecord]:
    get_team(session, team_id=team_id, user_id=user_id)

    member_ids = select_ids(session, TeamMember, key_name="team_id", keys=[team_id])
    members = TEAM_MEMBER.load_records(session, member_ids)
    return sorted(members, key=lambda member: member.created_at)


def load_member_record(session: Session, *, member_id: UUID) -> TeamMemberRecord:
    return TEAM_MEMBER.load_records(session, [member_id])[0]


def find_member(session: Session, *, team_id: UUID, member_id: UUID) -> TeamMember | None:
    member = session.get(TeamMember, member_id)
    return member if member and member.team_id == team_id else None


def save_member(session: Session, member: TeamMember) -> None:
    member.updated_at = get_current_instant()
    session.flush()
    publish_records(session, TEAM_MEMBER, [member.id])


def check_plan_covers_team(session: Session, *, team_id: UUID, user_id: UUID) -> None:
    plan = get_plan(session, user_id=user_id, now=get_current_instant())
    has_enough_seats = len(list_seat_emails(session, team_id=team_id)) <= plan.member_limit
    if not (has_enough_seats and can_own_another_team(session, user_id=user_id)):
        raise NewOwnerLimitReachedError(f"The new owner's plan does not cover team_id={team_id}")


def transfer_ownership(session: Session, *, team: Team, member: TeamMember) -> None:
    new_owner_id, former_owner_id = member.user_id, team.owner_id
    if new_owner_id is None:
        raise MemberNotActiveError(f"member_id={member.id} has not joined the team")
    check_plan_covers_team(session, team_id=team.id, user_id=new_owner_id)

    # The former owner is saved first, because a unique index allows one owner at a time.
    membership = get_membership(RecordReader(session), team_id=team.id, user_id=former_owner_id)
    former_owner = session.get_one(TeamMember, membership.member_id)
    former_owner.role = "editor"
    save_member(session, former_owner)

    member.role = "owner"
    team.owner_id = new_owner_id
    team.updated_at = get_current_instant()
    save_member(session, member)

    publish_owned_teams(session, owner_id=former_owner_id)
    publish_owned_teams(session, owner_id=new_owner_id)


def change_role(
    session: Session, *, team_id: UUID, member_id: UUID, user_id: UUID, role: TeamRole
) -> TeamMemberRecord:
    team = get_team(session, team_id=team_id, user_id=user_id)
    member = find_member(session, team_id=team_id, member_id=member_id)
    if member is None or member.status == "removed":
        raise NotFoundError(f"team_id={team_id} has no member with id={member_id}")

    # The sender of a repeated transfer is no longer the owner.
    if role == member.role == "owner":
        return load_member_record(session, member_id=member_id)

    check_team_owner(team=team, user_id=user_id)
    if member.role == "owner":
        raise OwnershipTransferRequiredError("The owner's role changes only through a transfer")

    if role == "owner":
        transfer_ownership(session, team=session.get_one(Team, team_id), member=member)
    else:
        check_team_writable(RecordReader(session), team_id=team_id)
        member.role = role
        save_member(session, member)
    return load_member_record(session, member_id=member_id)


def unassign_tasks(session: Session, *, member_ids: list[UUID]) -> None:
    rewrite_references(
        session, TASK, key_name="assignee_id", keys=member_ids, values=UNASSIGNED_VALUES
    )


def end_membership(session: Session, member: TeamMember) -> None:
    if member.role == "owner":
        raise OwnershipTransferRequiredError("The owner must transfer the team before leaving")

    member.former_display_name = load_member_record(session, member_id=member.id).display_name
    member.status = "removed"
    save_member(session, member)
    unassign_tasks(session, member_ids=[member.id])

    if member.user_id:
        publish_team_contents(session, team_id=member.team_id, user_ids=[member.user_id])


def remove_member(session: Session, *, team_id: UUID, member_id: UUID, user_id: UUID) -> None:
    """Removes a member or cancels an invitation. With the user's own `member_id`, leaves."""
    if session.get(Team, team_id) is None:
        return

    member = find_member(session, team_id=team_id, member_id=member_id)
    if member is None or member.user_id != user_id:
        check_team_owner(team=get_team(session, team_id=team_id, user_id=user_id), user_id=user_id)

    if member and member.status != "removed":
        end_membership(session, member)
