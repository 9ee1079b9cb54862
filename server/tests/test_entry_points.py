"""Loads each entry point as an operator or developer would, with only environment variables."""

import json
import subprocess
import sys
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from dev.main import create_dev_app
from dev.settings import DevSettings
from tests.accounts.requests import EMAIL, build_headers, sign_up

SERVER_DIRECTORY = Path(__file__).parent.parent

INSPECT_PRODUCTION_APP = """
import json, sys
from fastapi.testclient import TestClient
from app.asgi import app

client = TestClient(app)
dev_responses = [client.get("/dev/mail"), client.post("/dev/subscription")]
print(json.dumps({
    "modules": list(sys.modules),
    "paths": list(app.openapi()["paths"]),
    "dev_statuses": [response.status_code for response in dev_responses],
    "headers": dict(client.get("/health", headers={"Origin": "http://localhost:8081"}).headers),
}))
"""


def run_production_entry(environment):
    command = [sys.executable, "-c", INSPECT_PRODUCTION_APP]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


@pytest.fixture(scope="module")
def production_app(migrated_database_path):
    environment = {"JWT_SECRET": "s" * 32, "DATABASE_URL": f"sqlite:///{migrated_database_path}"}
    return json.loads(run_production_entry(environment).stdout)


@pytest.fixture
def dev_client(tmp_path, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"sqlite:///{tmp_path}/new/daytile.db")
    with TestClient(create_dev_app(DevSettings())) as client:
        yield client


def test_production_refuses_to_start_without_jwt_secret():
    result = run_production_entry({})

    assert result.returncode == 1
    assert "jwt_secret" in result.stderr


def test_production_has_no_dev_route(production_app):
    assert production_app["dev_statuses"] == [404, 404]
    assert [path for path in production_app["paths"] if path.startswith("/dev")] == []


def test_production_imports_nothing_from_dev(production_app):
    assert "app.main" in production_app["modules"]
    assert "dev" not in production_app["modules"]


def test_production_allows_no_browser_origin(production_app):
    assert "access-control-allow-origin" not in production_app["headers"]


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [("http://localhost:8081", "http://localhost:8081"), ("http://localhost.example.com", None)],
)
def test_dev_server_allows_only_local_origins(dev_client, origin, expected_header):
    response = dev_client.get("/health", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


def test_dev_server_lists_sent_mail(dev_client):
    sign_up(dev_client)

    [mail] = dev_client.get("/dev/mail", params={"to": EMAIL}).json()

    assert mail["subject"] == "Confirm your email for Daytile"


def test_dev_server_sets_the_plan_of_the_signed_in_user(dev_client):
    headers = build_headers(sign_up(dev_client).json())

    dev_client.post("/dev/subscription", json={"plan": "annual"}, headers=headers)

    assert dev_client.get("/billing/subscription", headers=headers).json()["plan"] == "annual"


def test_dev_secret_is_stable_for_one_database_and_differs_for_another(tmp_path, monkeypatch):
    secrets = []
    for name in ["first", "first", "second"]:
        monkeypatch.setenv("DATABASE_URL", f"sqlite:///{tmp_path}/{name}.db")
        secrets.append(DevSettings().jwt_secret)

    assert secrets[0] == secrets[1] != secrets[2]


def test_dev_server_requires_confirmation_only_on_request(dev_client, monkeypatch):
    assert DevSettings().require_email_confirmation is False

    monkeypatch.setenv("REQUIRE_EMAIL_CONFIRMATION", "true")

    assert DevSettings().require_email_confirmation is True
