from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.models.goals import Colour
from app.models.teams import MemberStatus, TeamRole
from app.schemas.base import ApiModel, Email, Instant
from app.schemas.records import Record, TrimmedText
from app.schemas.tasks import TaskFields, TaskRecord

TeamName = Annotated[TrimmedText, Field(min_length=1, max_length=60)]


class TeamRecord(Record):
    name: str
    colour: Colour
    owner_id: UUID
    member_limit: int
    writable_until: Instant | None = Field(
        description="The team is read-only after this instant; null means always writable"
    )


class TeamMemberRecord(Record):
    team_id: UUID
    user_id: UUID | None
    invite_email: str
    role: TeamRole
    status: MemberStatus
    display_name: str | None
    avatar_url: str | None


class TeamCreateRequest(ApiModel):
    id: UUID
    name: TeamName
    colour: Colour


class TeamUpdateRequest(ApiModel):
    name: TeamName | None = None
    colour: Colour | None = None


class InvitationRequest(ApiModel):
    id: UUID
    email: Email
    role: Literal["editor", "member"] = "member"


class RoleChangeRequest(ApiModel):
    role: TeamRole = Field(description="`owner` transfers the ownership of the team")


class TeamTaskRequest(TaskFields):
    """The path decides `teamId`."""

    model_config = ApiModel.model_config | {"json_schema_extra": None}

    id: UUID


class TeamTaskPage(ApiModel):
    tasks: list[TaskRecord]
    next_cursor: UUID | None = Field(description="The value of `after` for the next page")
