from pathlib import Path

import pytest
from pydantic import ValidationError

from app.settings import Settings


def build_settings(**overrides):
    return Settings(**{"jwt_secret": "s" * 32} | overrides)


@pytest.mark.parametrize(
    "url", ["https://models.example.com/v1", "http://localhost:8080/v1", "http://[::1]:8080/v1"]
)
def test_model_url_may_be_https_or_loopback(url):
    assert str(build_settings(assistant_model_url=url).assistant_model_url) == url


@pytest.mark.parametrize(
    "overrides",
    [
        {"jwt_secret": "short"},
        {"assistant_model_url": "http://models.example.com/v1"},
        {"assistant_model_url": "http://localhost.example.com/v1"},
        {"apple_api_url": "http://apple.example.com"},
        {"database_url": "postgresql://localhost/daytile"},
        {"database_url": "sqlite:///:memory:"},
        {"mail_from": "Daytile"},
        {"mail_rate_limit": "often"},
    ],
    ids=str,
)
def test_invalid_setting_is_refused_by_name(overrides):
    [name] = overrides

    with pytest.raises(ValidationError, match=name):
        build_settings(**overrides)


def test_incomplete_apple_key_is_refused():
    with pytest.raises(ValidationError, match="must be set together"):
        build_settings(apple_team_id="TEAM")


def test_malformed_apple_private_key_is_refused():
    with pytest.raises(ValidationError, match="APPLE_PRIVATE_KEY must be the text"):
        build_settings(apple_team_id="TEAM", apple_key_id="KEY", apple_private_key="AuthKey.p8")


def test_email_confirmation_is_required_by_default():
    assert build_settings().require_email_confirmation is True


def test_deployment_guide_lists_every_setting():
    guide = (Path(__file__).parents[2] / "docs" / "deployment.md").read_text()

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in guide] == []
