from pydantic.alias_generators import to_camel
from sqlalchemy import select

from app.models.base import Base
from app.schemas.export import ExportDocument
from tests.accounts.requests import create_team_with_invitee
from tests.sync_client import create_task

# Credentials and the bookkeeping of sync. Any other table must appear in the export.
INTERNAL_TABLES = {
    "apple_token",
    "auth_session",
    "email_code",
    "sync_change",
    "sync_clock",
    "sync_feed",
}


def export_records(client):
    return client.get("/export").json()["records"]


def test_export_holds_every_row_of_the_user_in_every_table(populated_client, database):
    records = export_records(populated_client)

    for table in Base.metadata.sorted_tables:
        if table.name not in INTERNAL_TABLES:
            with database.begin_read() as session:
                row_count = len(session.execute(select(table)).all())

            assert row_count > 0, f"populated_client has no row in {table.name}"
            assert len(records[to_camel(table.name)]) == row_count, table.name


def test_export_matches_its_schema(populated_client):
    document = ExportDocument.model_validate_json(populated_client.get("/export").content)

    assert document.records["user"][0].email == populated_client.email


def test_export_holds_no_password_hash(create_client):
    client = create_client(password_hash="private hash")

    assert "private hash" not in client.get("/export").text


def test_export_holds_no_record_of_another_user(client, other_client):
    create_task(other_client)

    assert export_records(client)["task"] == []


def test_removed_member_exports_nothing_of_the_team(client, other_client):
    team_id = create_team_with_invitee(client, other_client.email)
    create_task(client, teamId=team_id)
    [_owner, member] = client.get(f"/teams/{team_id}/members").json()
    assert len(export_records(other_client)["task"]) == 1

    client.delete(f"/teams/{team_id}/members/{member['id']}")

    records = export_records(other_client)
    assert records["team"] == records["teamMember"] == records["task"] == []


def test_export_spans_several_pages(client, monkeypatch):
    monkeypatch.setattr("app.services.accounts.export.PAGE_SIZE", 2)
    task_ids = [create_task(client) for _ in range(4)]

    assert [task["id"] for task in export_records(client)["task"]] == sorted(task_ids)


def test_text_survives_the_export(client):
    title = 'Купить "хлеб" \\ ], 🥖'
    create_task(client, title=title)

    assert export_records(client)["task"][0]["title"] == title
