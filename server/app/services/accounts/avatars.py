"""Stores avatars as files with random names; the name is the only credential for reading one."""

from datetime import datetime, timedelta
from pathlib import Path, PurePosixPath
from uuid import UUID, uuid4

import aiofiles
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.database import Database
from app.models.user import User
from app.repositories.users import get_signed_in_user, publish_user
from app.schemas.users import UserRecord
from app.services.sync.publishing import publish_member_profile
from app.settings import StorageSettings

MIN_ORPHAN_AGE = timedelta(hours=1)


def build_avatar_url(avatar_id: UUID) -> str:
    return f"/avatars/{avatar_id}.jpg"


def get_avatar_path(*, settings: StorageSettings, avatar_url: str) -> Path:
    return settings.avatar_directory / PurePosixPath(avatar_url).name


async def write_avatar_file(*, settings: StorageSettings, content: bytes) -> str:
    """Returns the URL of the new file."""
    avatar_url = build_avatar_url(uuid4())
    settings.avatar_directory.mkdir(exist_ok=True)

    path = get_avatar_path(settings=settings, avatar_url=avatar_url)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
    return avatar_url


def delete_avatar_file(*, settings: StorageSettings, avatar_url: str | None) -> None:
    if avatar_url:
        get_avatar_path(settings=settings, avatar_url=avatar_url).unlink(missing_ok=True)


def replace_avatar(
    database: Database, *, settings: StorageSettings, user_id: UUID, avatar_url: str | None
) -> UserRecord:
    with database.begin_write() as session:
        user = get_signed_in_user(session, user_id)
        previous_url = user.avatar_url
        user.avatar_url = avatar_url
        publish_user(session, user)
        publish_member_profile(session, user_id=user_id)

    delete_avatar_file(settings=settings, avatar_url=previous_url)
    return UserRecord.model_validate(user)


def purge_orphaned_avatars(session: Session, *, settings: StorageSettings, now: datetime) -> None:
    """Deletes the files that a failure between a file operation and its commit left behind."""
    avatar_urls = session.scalars(select(User.avatar_url).where(User.avatar_url.is_not(None)))
    used_paths = {get_avatar_path(settings=settings, avatar_url=str(url)) for url in avatar_urls}

    for path in set(settings.avatar_directory.glob("*.jpg")) - used_paths:
        # A recent file may belong to an upload that has yet to commit.
        if path.stat().st_mtime < (now - MIN_ORPHAN_AGE).timestamp():
            path.unlink(missing_ok=True)
