from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.orm import Session, aliased

from app.models.subscription import Subscription
from app.models.teams import Team, TeamMember, TeamRole
from app.models.user import User
from app.repositories.records import select_rows
from app.repositories.tasks import is_active_membership

SIBLING_TEAM = aliased(Team)
OLDEST_TEAM_ID = (
    select(SIBLING_TEAM.id)
    .where(SIBLING_TEAM.owner_id == Team.owner_id)
    .order_by(SIBLING_TEAM.created_at, SIBLING_TEAM.id)
    .limit(1)
    .scalar_subquery()
)
SELECT_TEAMS_WITH_PLAN = (
    select(Team, OLDEST_TEAM_ID, Subscription.premium_until)
    .outerjoin(Subscription, Subscription.id == Team.owner_id)
    .where(Team.id.in_(bindparam("team_ids")))
)


class Membership(NamedTuple):
    member_id: UUID
    role: TeamRole


def list_teams_with_plan(
    session: Session, *, team_ids: Collection[UUID]
) -> Sequence[Row[Team, UUID, datetime | None]]:
    """Returns each team with the id of its owner's oldest team and the owner's `premium_until`."""
    return session.execute(SELECT_TEAMS_WITH_PLAN, {"team_ids": list(team_ids)}).all()


def list_members_with_profile(
    session: Session, *, member_ids: Collection[UUID]
) -> Sequence[Row[TeamMember, str, str | None]]:
    """Only an active member shares their current name and avatar with the team."""
    display_name = func.coalesce(User.display_name, TeamMember.former_display_name)
    statement = (
        select(TeamMember, display_name, User.avatar_url)
        .outerjoin(User, (User.id == TeamMember.user_id) & (TeamMember.status == "active"))
        .where(TeamMember.id.in_(member_ids))
    )
    return session.execute(statement).all()


def load_memberships(session: Session, *, team_id: UUID) -> dict[UUID, Membership]:
    """Returns the active members by user id."""
    names = ("id", "user_id", "role", "status")
    rows = select_rows(session, TeamMember, column_names=names, key_name="team_id", keys=[team_id])
    return {
        UUID(row["user_id"]): Membership(UUID(row["id"]), row["role"])
        for row in rows
        if row["status"] == "active"
    }


def list_seat_emails(session: Session, *, team_id: UUID) -> Sequence[str]:
    """Returns the address of each active or invited member."""
    has_seat = (TeamMember.team_id == team_id) & (TeamMember.status != "removed")
    return session.scalars(select(TeamMember.invite_email).where(has_seat)).all()


def list_invitations(session: Session, *, email: str) -> Sequence[TeamMember]:
    statement = select(TeamMember).filter_by(invite_email=email, status="invited")
    return session.scalars(statement).all()


def list_member_ids_of_user(session: Session, *, user: User) -> list[UUID]:
    """Includes cancelled invitations to the user's address; pending ones belong to their team."""
    is_cancelled = (TeamMember.invite_email == user.email) & (TeamMember.status == "removed")
    statement = select(TeamMember.id).where((TeamMember.user_id == user.id) | is_cancelled)
    return list(session.scalars(statement))


def list_active_member_ids(session: Session, *, user_id: UUID) -> Sequence[UUID]:
    return session.scalars(select(TeamMember.id).where(is_active_membership(user_id))).all()


def list_joined_team_ids(session: Session, *, user_id: UUID) -> Sequence[UUID]:
    return session.scalars(select(TeamMember.team_id).where(is_active_membership(user_id))).all()


def count_owned_teams(session: Session, *, owner_id: UUID) -> int:
    return session.execute(select(func.count()).where(Team.owner_id == owner_id)).scalar_one()
