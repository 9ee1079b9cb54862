import pytest
from sqlalchemy import select

from app.errors import InvalidTokenError
from app.models.base import Base
from app.services.sync.push import commit_changes
from tests.accounts.requests import (
    build_headers,
    create_team_with_invitee,
    sign_up,
)
from tests.sync_client import build_create, get_cursor, pull_records
from tests.team_client import create_team, delete_member, invite_member


def read_tables(database):
    with database.begin_read() as session:
        tables = Base.metadata.sorted_tables
        return {table.name: session.execute(select(table)).all() for table in tables}


def list_populated_tables(database):
    return {name for name, rows in read_tables(database).items() if rows}


def test_deleting_the_only_user_empties_every_table(populated_client, database):
    assert list_populated_tables(database) == set(Base.metadata.tables)

    response = populated_client.delete("/account")

    assert response.status_code == 204
    assert list_populated_tables(database) == {"sync_clock"}


def test_deletion_removes_the_avatar_file(populated_client, settings):
    populated_client.delete("/account")

    assert list(settings.avatar_directory.iterdir()) == []


def test_deletion_revokes_the_token(client):
    client.delete("/account")

    assert client.get("/sync", params={"since": 0}).status_code == 401


def test_push_authenticated_just_before_the_deletion_gets_401(client, database):
    client.delete("/account")
    changes = [build_create("task", {"title": "Report"})]

    with pytest.raises(InvalidTokenError):
        commit_changes(database, user_id=client.user_id, changes=changes)


def test_no_row_names_a_deleted_team_owner_and_member(create_demo_client, database):
    maya = create_demo_client("maya")

    maya.delete("/account")

    for table_name, rows in read_tables(database).items():
        for identifier in [str(maya.user_id), maya.email, "Lindqvist"]:
            assert identifier not in repr(rows), table_name


def test_deletion_erases_a_cancelled_invitation_to_the_address(client, create_client, database):
    team_id = create_team(client)
    delete_member(client, team_id, invite_member(client, team_id, "bo@example.com"))

    create_client("bo@example.com").delete("/account")

    assert "bo@example.com" not in repr(read_tables(database))


def test_deletion_keeps_the_teams_of_other_owners(create_demo_client):
    sofia = create_demo_client("sofia")

    create_demo_client("maya").delete("/account")

    assert [team["name"] for team in sofia.get("/teams").json()] == ["Book Club"]


def test_member_pulls_the_removal_of_a_deleted_owners_team(client, other_client):
    team_id = create_team_with_invitee(client, other_client.email)
    cursor = get_cursor(other_client)

    client.delete("/account")

    assert pull_records(other_client, cursor)[team_id] is None


def test_new_account_with_the_same_address_inherits_nothing(populated_client, anonymous_client):
    populated_client.delete("/account")

    headers = build_headers(sign_up(anonymous_client, email=populated_client.email).json())

    records = anonymous_client.get("/sync?since=0", headers=headers).json()["records"]
    assert [record["type"] for record in records] == ["user"]
