"""Every role against every action, on `/teams` and on `/sync`."""

from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.sync_client import (
    build_create,
    build_delete,
    build_edit,
    build_instant,
    create_task,
    push_change,
    push_changes,
)
from tests.team_client import delete_member, patch_role, post_invitation

OWNER = {"owner"}
EDITORS = {"owner", "editor"}
MEMBERS = {"owner", "editor", "member"}
OUTSIDERS = {"invited", "removed", "non_member"}

# Each action maps to the roles that may take it, and to a function of the client and the `board`.
TEAM_ACTIONS = {
    "list_members": (MEMBERS, lambda client, board: client.get(f"{board.path}/members")),
    "list_tasks": (MEMBERS, lambda client, board: client.get(f"{board.path}/tasks")),
    "create_task": (
        EDITORS,
        lambda client, board: client.post(
            f"{board.path}/tasks", json={"id": str(uuid4()), "title": "New"}
        ),
    ),
    "rename_team": (OWNER, lambda client, board: client.patch(board.path, json={"name": "New"})),
    "delete_team": (OWNER, lambda client, board: client.delete(board.path)),
    "invite": (
        OWNER,
        lambda client, board: post_invitation(client, board.team_id, "n@example.com"),
    ),
    "change_role": (
        OWNER,
        lambda client, board: patch_role(client, board.team_id, board.peer_id, "member"),
    ),
    "transfer": (
        OWNER,
        lambda client, board: patch_role(client, board.team_id, board.peer_id, "owner"),
    ),
    "remove": (OWNER, lambda client, board: delete_member(client, board.team_id, board.peer_id)),
}

# Each action maps to the roles that may take it, and to a function of the `board`.
SYNC_ACTIONS = {
    "create_task": (
        EDITORS,
        lambda board: build_create("task", {"title": "New", "teamId": board.team_id}),
    ),
    "edit_task": (EDITORS, lambda board: build_edit("task", board.assigned_task, {"title": "X"})),
    "assign_task": (
        EDITORS,
        lambda board: build_edit("task", board.peer_task, {"assigneeId": board.peer_id}),
    ),
    "complete_assigned_task": (
        MEMBERS,
        lambda board: build_edit("task", board.assigned_task, {"status": "done"}),
    ),
    "complete_other_task": (
        EDITORS,
        lambda board: build_edit("task", board.peer_task, {"status": "done"}),
    ),
    "delete_assigned_task": (OWNER, lambda board: build_delete("task", board.assigned_task)),
    "delete_other_task": (OWNER, lambda board: build_delete("task", board.peer_task)),
    "restore_task": (EDITORS, lambda board: build_edit("task", board.deleted_task, {}, minute=2)),
    "move_other_task_out": (
        set(),
        lambda board: build_edit("task", board.peer_task, {"teamId": None}),
    ),
    "move_personal_task_in": (
        EDITORS,
        lambda board: build_edit("task", board.personal_task, {"teamId": board.team_id}),
    ),
    "create_subtask": (
        EDITORS,
        lambda board: build_create("subtask", {"taskId": board.assigned_task, "title": "New"}),
    ),
    "rename_subtask": (
        EDITORS,
        lambda board: build_edit("subtask", board.assigned_subtask, {"title": "X"}),
    ),
    "delete_subtask": (EDITORS, lambda board: build_delete("subtask", board.assigned_subtask)),
    "complete_assigned_subtask": (
        MEMBERS,
        lambda board: build_edit("subtask", board.assigned_subtask, {"isDone": True}),
    ),
    "complete_other_subtask": (
        EDITORS,
        lambda board: build_edit("subtask", board.peer_subtask, {"isDone": True}),
    ),
    "comment": (
        MEMBERS,
        lambda board: build_create("taskComment", {"taskId": board.peer_task, "text": "Hi"}),
    ),
    "edit_other_comment": (
        set(),
        lambda board: build_edit("taskComment", board.peer_comment, {"text": "X"}),
    ),
    "delete_other_comment": (OWNER, lambda board: build_delete("taskComment", board.peer_comment)),
    "push_team": (set(), lambda board: build_edit("team", board.team_id, {"name": "X"})),
    "push_member": (
        set(),
        lambda board: build_edit("teamMember", board.peer_id, {"role": "owner"}),
    ),
}


@pytest.fixture(params=sorted(MEMBERS | OUTSIDERS))
def role(request):
    return request.param


@pytest.fixture
def actor(role, owner, team_id, add_member, create_client):
    if role == "owner":
        return owner
    if role == "non_member":
        return create_client()
    if role == "invited":
        return add_member("editor", needs_email_confirmation=True)
    if role == "removed":
        former_editor = add_member("editor")
        delete_member(owner, team_id, former_editor.member_id)
        return former_editor
    return add_member(role)


def build_peer_records(team_id, assignee_id):
    """Returns the create of each record by its name on the `board`."""
    task_fields = {"title": "Report", "teamId": team_id}
    assigned_fields = task_fields | {"assigneeId": assignee_id}
    assigned_task = build_create("task", assigned_fields)
    peer_task = build_create("task", task_fields)

    return {
        "assigned_task": assigned_task,
        "peer_task": peer_task,
        "deleted_task": build_create("task", assigned_fields | {"deletedAt": build_instant()}),
        "assigned_subtask": build_create("subtask", {"taskId": assigned_task["id"], "title": "A"}),
        "peer_subtask": build_create("subtask", {"taskId": peer_task["id"], "title": "B"}),
        "peer_comment": build_create("taskComment", {"taskId": peer_task["id"], "text": "Hi"}),
    }


@pytest.fixture
def board(actor, team_id, add_member):
    """Records that a peer, who is an editor, created in the team."""
    peer = add_member("editor")
    creates = build_peer_records(team_id, getattr(actor, "member_id", None))
    results = push_changes(peer, *creates.values())

    return SimpleNamespace(
        team_id=team_id,
        path=f"/teams/{team_id}",
        peer_id=peer.member_id,
        personal_task=create_task(actor),
        **{name: result["data"]["id"] for name, result in zip(creates, results, strict=True)},
    )


@pytest.mark.parametrize("action", TEAM_ACTIONS)
def test_team_route_enforces_the_role(role, actor, board, action):
    allowed_roles, send_request = TEAM_ACTIONS[action]

    response = send_request(actor, board)

    if role in allowed_roles:
        assert response.is_success
    else:
        assert response.status_code == (404 if role in OUTSIDERS else 403)


@pytest.mark.parametrize("action", SYNC_ACTIONS)
def test_push_enforces_the_role(role, actor, board, action):
    allowed_roles, build_change = SYNC_ACTIONS[action]

    result = push_change(actor, build_change(board))

    if role in allowed_roles:
        assert result["status"] == "applied"
    else:
        assert result["code"] == ("not_found" if role in OUTSIDERS else "forbidden")
