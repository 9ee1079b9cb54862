from uuid import uuid4

import pytest

from tests.accounts.requests import create_team_with_invitee, encode_image, upload_avatar
from tests.sample_records import CREATES
from tests.sync_client import push_changes


@pytest.fixture
def populated_client(create_client, set_plan):
    """The database's only user, who has a row in every table and an avatar."""
    client = create_client(display_name="Ada Example")
    set_plan(client)
    push_changes(client, *CREATES)
    create_team_with_invitee(client, "invitee@example.com")
    upload_avatar(client, encode_image())
    client.post("/ai/messages", json={"id": str(uuid4()), "text": "Dentist tomorrow"})
    client.post("/auth/forgot", json={"email": client.email})
    return client
