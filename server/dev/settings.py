"""Development defaults. Environment variables override each of them."""

import secrets
from datetime import date
from pathlib import Path

from pydantic import Field, SecretStr
from tzlocal import get_localzone_name

from app.schemas.base import Timezone
from app.settings import Settings, StorageSettings

DATA_DIRECTORY = Path(__file__).parent / "data"
RAISED_RATE_LIMIT = "100000/hour"


class DevStorageSettings(StorageSettings):
    database_url: str = f"sqlite:///{DATA_DIRECTORY / 'daytile.db'}"


def load_jwt_secret() -> SecretStr:
    """Keeps a random secret beside the database, so that sessions survive a restart."""
    path = DevStorageSettings().database_path.with_suffix(".jwt-secret")
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_urlsafe(48))
    return SecretStr(path.read_text())


class DevSettings(DevStorageSettings, Settings):
    # Every interface, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    port: int = 8000
    demo_timezone: Timezone = Field(default_factory=lambda: get_localzone_name() or "UTC")
    # The day that the demo data treats as today.
    demo_date: date | None = None

    jwt_secret: SecretStr = Field(default_factory=load_jwt_secret, min_length=32)
    require_email_confirmation: bool = False
    bcrypt_rounds: int = 4
    allowed_origin_pattern: str | None = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"

    client_rate_limit: str = RAISED_RATE_LIMIT
    sign_in_rate_limit: str = RAISED_RATE_LIMIT
    mail_rate_limit: str = RAISED_RATE_LIMIT
    invitation_rate_limit: str = RAISED_RATE_LIMIT
