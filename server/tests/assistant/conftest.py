import pytest
import time_machine

from app.services.assistant.factory import create_assistant_model
from tests.assistant.support import NOW
from tests.team_client import create_team, invite_member


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def assistant_model(settings):
    return create_assistant_model(settings)


@pytest.fixture
def membership(client, other_client):
    """Makes `client` a member of a team that `other_client` owns; returns its task fields."""
    team_id = create_team(other_client)
    member_id = invite_member(other_client, team_id, client.email)
    return {"teamId": team_id, "assigneeId": member_id, "responsibilityRole": "responsible"}
