from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PulledRecord
from app.models.columns import UserId
from app.models.goals import Colour

TeamRole = Literal["owner", "editor", "member"]
MemberStatus = Literal["invited", "active", "removed"]


class Team(PulledRecord, Base):
    __tablename__ = "team"

    owner_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    colour: Mapped[Colour] = mapped_column(String)


class TeamMember(PulledRecord, Base):
    """`user_id` is null until the invitation is accepted. A removed member's row stays."""

    __tablename__ = "team_member"
    __table_args__ = (
        Index("uq_team_member_owner", "team_id", unique=True, sqlite_where=text("role = 'owner'")),
        Index(
            "uq_team_member_seat",
            "team_id",
            "invite_email",
            unique=True,
            sqlite_where=text("status != 'removed'"),
        ),
    )

    team_id: Mapped[UUID] = mapped_column(ForeignKey("team.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user.id", ondelete="CASCADE"), index=True
    )
    invite_email: Mapped[str] = mapped_column(index=True)
    role: Mapped[TeamRole] = mapped_column(String)
    status: Mapped[MemberStatus] = mapped_column(String)

    # The user's name when they were removed, which their comments keep showing.
    former_display_name: Mapped[str | None]
