"""Configuration, read from environment variables of the same name in upper case."""

from email.utils import parseaddr
from ipaddress import ip_address
from pathlib import Path
from typing import Annotated, Literal, Self

import jwt
from limits import parse_many
from pydantic import AfterValidator, Field, HttpUrl, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host.strip("[]")).is_loopback
    except ValueError:
        return host == "localhost"


def check_rate_limit(notation: str) -> str:
    parse_many(notation)
    return notation


def check_transport(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and not is_loopback_host(url.host or ""):
        raise ValueError("the URL must use https unless its host is loopback")
    return url


def load_apple_key(private_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(private_key.get_secret_value(), "ES256")


RateLimit = Annotated[str, AfterValidator(check_rate_limit)]
SecureUrl = Annotated[HttpUrl, AfterValidator(check_transport)]


class StorageSettings(BaseSettings):
    """The settings that migrations and operator commands need; they include no secret."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = "sqlite:///data/daytile.db"

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: str) -> str:
        if not database_url.startswith("sqlite:///") or database_url.endswith((":memory:", "/")):
            raise ValueError("DATABASE_URL must have the form sqlite:///<path of a file>")
        return database_url

    @property
    def database_path(self) -> Path:
        return Path(str(make_url(self.database_url).database))

    @property
    def avatar_directory(self) -> Path:
        return self.database_path.with_suffix(".avatars")


class Settings(StorageSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    require_email_confirmation: bool = True
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    allowed_origin_pattern: str | None = None

    apple_bundle_id: str = "app.daytile"
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: SecretStr = SecretStr("")
    apple_api_url: SecureUrl = HttpUrl("https://appleid.apple.com")

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = "Daytile <no-reply@localhost>"

    client_rate_limit: RateLimit = "30/minute;300/hour"
    sign_in_rate_limit: RateLimit = "10/15 minutes"
    mail_rate_limit: RateLimit = "5/hour;15/day"
    invitation_rate_limit: RateLimit = "60/hour;200/day"

    monthly_price: float = Field(default=4.99, gt=0)
    annual_price: float = Field(default=39.99, gt=0)
    price_currency: str = Field(default="USD", pattern="^[A-Z]{3}$")

    assistant_model_url: SecureUrl | None = None
    assistant_model_name: str = "default"
    assistant_model_api_key: SecretStr | None = None
    assistant_model_timeout_seconds: float = Field(default=20, gt=0)

    @field_validator("mail_from")
    @classmethod
    def check_sender(cls, mail_from: str) -> str:
        if "@" not in parseaddr(mail_from)[1]:
            raise ValueError("MAIL_FROM must have the form Name <address>")
        return mail_from

    @model_validator(mode="after")
    def check_apple_key(self) -> Self:
        values = [self.apple_team_id, self.apple_key_id, self.apple_private_key]
        if not any(values):
            return self
        if not all(values):
            raise ValueError(
                "APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY must be set together"
            )

        try:
            load_apple_key(self.apple_private_key)
        except jwt.PyJWTError as error:
            raise ValueError("APPLE_PRIVATE_KEY must be the text of a .p8 file") from error
        return self

    @property
    def has_apple_key(self) -> bool:
        return bool(self.apple_private_key)
