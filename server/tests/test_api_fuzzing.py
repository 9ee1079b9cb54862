"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI document.

FUZZ_EXAMPLE_COUNT sets the number of requests for each operation.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
)

from app.main import create_api
from app.services.sync.record_types import RECORD_TYPES
from tests.team_client import create_team, invite_member

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "15"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_dict(create_api().openapi(), config=config)


@pytest.fixture
def setting_overrides():
    return {"client_rate_limit": "1000000/hour"}


def insert_real_ids(case, client):
    """Replaces random team and member ids, with which a request would end at 404."""
    if "team_id" in case.path_parameters:
        team_id = case.path_parameters["team_id"] = create_team(client)
    if "member_id" in case.path_parameters:
        case.path_parameters["member_id"] = invite_member(client, team_id, "bo@example.com")


def insert_real_types(case):
    """Gives each pushed change a type that has its fields, since a random one ends at parsing."""
    changes = case.body.get("changes") if isinstance(case.body, dict) else None
    for change in changes if isinstance(changes, list) else []:
        if isinstance(change, dict) and isinstance(change.get("fields"), dict):
            change["type"] = find_type_name(change["fields"])


def find_type_name(fields):
    for record_type in RECORD_TYPES:
        if fields.keys() <= record_type.writable_names_by_alias.keys():
            return record_type.name
    return "task"


@schema.parametrize()
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_no_server_error(case, server_url, create_client, set_plan):
    client = create_client()
    set_plan(client)
    insert_real_ids(case, client)
    insert_real_types(case)

    headers = {"Authorization": f"Bearer {client.access_token}"}
    case.call_and_validate(base_url=server_url, headers=headers, checks=CHECKS)
