"""Every test gets its own migrated database and application.

A test module changes a service or setting by overriding `assistant_model` or `setting_overrides`.
"""

import shutil
import socket
from datetime import UTC, datetime, timedelta
from threading import Thread
from uuid import UUID, uuid4

import httpx
import pytest
import uvicorn
from fastapi.testclient import TestClient

from app.instants import get_current_instant
from app.main import create_app
from app.migrations import upgrade_database
from app.models.auth_session import AuthSession
from app.models.user import User
from app.services.accounts.tokens import encode_token
from app.services.subscriptions import set_subscription
from app.settings import Settings
from dev.demo.seed import DEMO_PASSWORD, seed_database
from dev.fake_assistant_model import FakeAssistantModel
from dev.fake_mailer import FakeMailer
from dev.settings import DevSettings
from tests.fake_apple import FakeApple

# Access tokens are issued at this instant, so they stay valid when a test moves the clock.
TOKEN_ISSUE_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


@pytest.fixture(scope="session")
def migrated_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "daytile.db"
    upgrade_database(f"sqlite:///{path}")
    return path


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
def settings(tmp_path, migrated_database_path, setting_overrides):
    path = shutil.copy(migrated_database_path, tmp_path / "daytile.db")
    return Settings(
        database_url=f"sqlite:///{path}", jwt_secret="s" * 32, bcrypt_rounds=4, **setting_overrides
    )


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def apple():
    return FakeApple()


@pytest.fixture
def assistant_model():
    return FakeAssistantModel()


@pytest.fixture
def app(settings, mailer, apple, assistant_model):
    return create_app(settings, mailer, apple, assistant_model)


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def anonymous_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def server_url(app, anonymous_client):
    """Also serves `app` on a loopback port, for tests that need real HTTP or a socket."""
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    thread = Thread(target=server.run, args=([listener],))

    thread.start()
    # The request waits in the listener's backlog until the server has started.
    httpx.get(f"{url}/health", timeout=60, trust_env=False)
    yield url

    server.should_exit = True
    thread.join()


@pytest.fixture
def create_client(app, settings, database, anonymous_client):
    """Returns a factory of clients, each signed in as a new user with a confirmed address.

    Keyword arguments are `User` columns. A client has `user_id`, `email` and `access_token`.
    """

    def create(email=None, **columns):
        defaults = {"timezone": "UTC", "email_confirmed_at": get_current_instant()}
        user = User(email=email or f"{uuid4().hex}@example.com", **defaults | columns)
        with database.begin_write() as session:
            session.add(user)
            session.flush()
            auth_session = AuthSession(user_id=user.id, expires_at=TOKEN_ISSUE_INSTANT)
            session.add(auth_session)

        token = encode_token(
            settings=settings, kind="access", session_id=auth_session.id, now=TOKEN_ISSUE_INSTANT
        )
        client = TestClient(app, headers={"Authorization": f"Bearer {token}"})
        client.user_id, client.email, client.access_token = user.id, user.email, token
        return client

    return create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def other_client(create_client):
    return create_client()


@pytest.fixture
def set_plan(database):
    """Returns a function that sets a client's subscription; by default, Premium for 30 days."""

    def set_client_plan(client, plan="monthly", status="active", period_end=None):
        period_end = period_end or get_current_instant() + timedelta(days=30)
        with database.begin_write() as session:
            set_subscription(
                session, user_id=client.user_id, plan=plan, status=status, period_end=period_end
            )

    return set_client_plan


@pytest.fixture
def create_demo_client(app, settings, database, anonymous_client):
    """Seeds the demo data, and returns a factory of clients signed in as "maya", "jonas", ..."""
    demo_settings = DevSettings(
        **settings.model_dump(), demo_timezone="Europe/Berlin", demo_date="2027-01-12"
    )
    seed_database(database, demo_settings)

    def sign_in_as(person):
        credentials = {"email": f"{person}@example.com", "password": DEMO_PASSWORD}
        tokens = anonymous_client.post("/auth/signin", json=credentials).json()
        client = TestClient(app, headers={"Authorization": f"Bearer {tokens['accessToken']}"})
        client.user_id, client.email = UUID(tokens["user"]["id"]), credentials["email"]
        return client

    return sign_in_as
