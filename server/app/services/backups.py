"""Copies the server's data, which is the database and the avatar directory."""

import shutil
import sqlite3
from contextlib import closing
from pathlib import Path

from app.settings import StorageSettings


def locate_backup(backup_directory: Path) -> StorageSettings:
    return StorageSettings(database_url=f"sqlite:///{backup_directory / 'daytile.db'}")


def copy_data(*, source: StorageSettings, target: StorageSettings) -> None:
    """Takes a consistent snapshot even while a server writes to `source`, and never overwrites."""
    if not source.database_path.is_file():
        raise FileNotFoundError(f"{source.database_path} does not exist")
    if target.database_path.exists():
        raise FileExistsError(f"{target.database_path} already exists")

    target.database_path.parent.mkdir(parents=True, exist_ok=True)
    with closing(sqlite3.connect(source.database_path)) as connection:
        connection.execute("VACUUM INTO ?", [str(target.database_path)])

    if source.avatar_directory.is_dir():
        shutil.copytree(source.avatar_directory, target.avatar_directory, dirs_exist_ok=True)
