from uuid import UUID, uuid4, uuid5

from sqlalchemy.orm import Session

from app.schemas.teams import InvitationRequest, TeamCreateRequest
from app.services.team_invitations import invite_member
from app.services.teams import create_team
from dev.demo.tasks import add_task
from dev.demo.team_data import DemoComment, DemoTeam
from dev.demo.writer import DemoWriter


def build_email(person: str) -> str:
    return f"{person}@example.com"


def invite_members(
    session: Session, team: DemoTeam, *, team_id: UUID, owner_id: UUID
) -> dict[str, UUID]:
    """Returns the member id of each person, the owner included."""
    member_ids = {team.owner: uuid5(team_id, str(owner_id))}
    for person, role in team.roles.items():
        request = InvitationRequest(id=uuid4(), email=build_email(person), role=role)
        invite_member(session, team_id=team_id, user_id=owner_id, request=request)
        member_ids[person] = request.id
    return member_ids


def add_comment(writer: DemoWriter, comment: DemoComment, *, task_id: UUID) -> None:
    created_at = writer.clock.format_instant(comment.day_offset, comment.wall_time)
    fields = {"taskId": str(task_id), "text": comment.text}
    writer.add_record("taskComment", fields, created_at=created_at)


def add_team(session: Session, team: DemoTeam, writers: dict[str, DemoWriter]) -> None:
    """Pushes the team's tasks, and leaves the comments queued in their authors' `writers`."""
    owner = writers[team.owner]
    request = TeamCreateRequest(id=uuid4(), name=team.name, colour=team.colour)
    create_team(session, user_id=owner.user_id, request=request)
    member_ids = invite_members(session, team, team_id=request.id, owner_id=owner.user_id)

    for assignment in team.assignments:
        team_fields = {
            "teamId": str(request.id),
            "assigneeId": str(member_ids[assignment.assignee]),
            "responsibilityRole": "responsible",
        }
        task_id = add_task(owner, assignment.task, team_fields)
        for comment in assignment.comments:
            add_comment(writers[comment.author], comment, task_id=task_id)

    owner.push_changes(session)
