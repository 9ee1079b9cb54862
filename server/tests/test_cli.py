import json

import pytest
from fastapi.testclient import TestClient

from app.cli import run_command
from app.main import create_app
from tests.accounts.requests import encode_image, pull_by_type, upload_avatar


@pytest.fixture(autouse=True)
def _point_commands_at_test_database(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)


def test_export_openapi_prints_the_served_document(anonymous_client, capsys):
    run_command(["export-openapi"])

    assert json.loads(capsys.readouterr().out) == anonymous_client.get("/openapi.json").json()


def test_set_plan_reaches_the_device(client):
    run_command(["set-plan", client.email.upper(), "annual", "--period-end", "2030-06-01"])

    [subscription] = pull_by_type(client, "subscription")
    assert subscription["plan"] == "annual"
    assert subscription["premiumUntil"] == "2030-06-01T00:00:00.000Z"


def test_set_plan_names_an_unknown_address():
    with pytest.raises(SystemExit, match=r"no account has email=nobody@example\.com"):
        run_command(["set-plan", "nobody@example.com", "annual"])


def test_backup_of_a_running_server_restores_records_sessions_and_avatars(
    client, settings, mailer, apple, assistant_model, tmp_path, monkeypatch
):
    user = upload_avatar(client, encode_image()).json()
    run_command(["backup", str(tmp_path / "backup")])
    client.delete("/account")

    restored_url = f"sqlite:///{tmp_path}/restored/planner.db"
    monkeypatch.setenv("DATABASE_URL", restored_url)
    run_command(["restore", str(tmp_path / "backup")])

    restored_settings = settings.model_copy(update={"database_url": restored_url})
    restored_app = create_app(restored_settings, mailer, apple, assistant_model)
    with TestClient(restored_app, headers=client.headers) as restored_client:
        assert pull_by_type(restored_client, "user") == [user]
        assert restored_client.get(user["avatarUrl"]).status_code == 200


def test_restore_does_not_overwrite_a_database(tmp_path):
    run_command(["backup", str(tmp_path / "backup")])

    with pytest.raises(SystemExit, match="already exists"):
        run_command(["restore", str(tmp_path / "backup")])


def test_backup_of_a_missing_database_fails(tmp_path, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"sqlite:///{tmp_path}/missing.db")

    with pytest.raises(SystemExit, match="does not exist"):
        run_command(["backup", str(tmp_path / "backup")])
