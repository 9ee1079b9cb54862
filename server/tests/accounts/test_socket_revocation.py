from threading import Event

import pytest
import socketio

from tests.accounts.requests import EMAIL, PASSWORD, build_headers, read_mailed_code, sign_up

TIMEOUT_SECONDS = 30


@pytest.fixture
def tokens(anonymous_client):
    return sign_up(anonymous_client).json()


@pytest.fixture
def disconnection(server_url, tokens):
    """An event that is set when the server closes the signed-up user's socket."""
    event, socket = Event(), socketio.Client(reconnection=False, handle_sigint=False)
    socket.on("disconnect", lambda reason: event.set())
    socket.connect(
        server_url,
        auth={"token": tokens["accessToken"]},
        transports=["websocket"],
        wait_timeout=TIMEOUT_SECONDS,
    )
    yield event
    socket.disconnect()


def test_sign_out_closes_the_socket(anonymous_client, tokens, disconnection):
    anonymous_client.post("/auth/signout", json={"refreshToken": tokens["refreshToken"]})

    assert disconnection.wait(TIMEOUT_SECONDS)


def test_password_reset_closes_the_socket(anonymous_client, mailer, disconnection):
    anonymous_client.post("/auth/forgot", json={"email": EMAIL})
    body = {"email": EMAIL, "resetCode": read_mailed_code(mailer), "password": PASSWORD}

    anonymous_client.post("/auth/reset", json=body)

    assert disconnection.wait(TIMEOUT_SECONDS)


def test_account_deletion_closes_the_socket(anonymous_client, tokens, disconnection):
    anonymous_client.delete("/account", headers=build_headers(tokens))

    assert disconnection.wait(TIMEOUT_SECONDS)
