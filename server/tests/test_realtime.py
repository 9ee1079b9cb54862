"""Speaks the socket.io wire protocol, in which `40` connects, `44` refuses and `42` is an event."""

import json
from contextlib import contextmanager

import pytest

from tests.sync_client import create_task
from tests.team_client import create_team, delete_member, invite_member

FEED_CHANGED_PACKET = '42["feed_changed"]'


@pytest.fixture
def open_socket(anonymous_client):
    @contextmanager
    def open_with_token(token):
        path = "/socket.io/?EIO=4&transport=websocket"
        with anonymous_client.websocket_connect(path, headers={"Upgrade": "websocket"}) as socket:
            socket.receive_text()
            socket.send_text("40" + json.dumps({"token": token}))
            socket.is_accepted = socket.receive_text().startswith("40")
            yield socket

    return open_with_token


@pytest.fixture
def notified_ids(database):
    user_ids = set()
    database.feed_listener = user_ids.update
    return user_ids


def test_invalid_token_is_refused(open_socket):
    with open_socket("invalid") as socket:
        assert not socket.is_accepted


def test_teammate_gets_an_event_without_data(client, other_client, open_socket):
    team_id = create_team(client)
    invite_member(client, team_id, other_client.email)

    with open_socket(other_client.access_token) as socket:
        create_task(client, teamId=team_id)

        assert socket.receive_text() == FEED_CHANGED_PACKET


def test_removed_member_is_not_notified(client, other_client, notified_ids):
    team_id = create_team(client)
    delete_member(client, team_id, invite_member(client, team_id, other_client.email))
    notified_ids.clear()

    create_task(client, teamId=team_id)

    assert notified_ids == {client.user_id}
