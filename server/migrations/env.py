from typing import Literal

from alembic import context
from sqlalchemy import TypeDecorator

from app.database import create_sqlite_engine
from app.models.base import Base
from app.settings import StorageSettings


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Writes a decorated type as its storage type, so that no migration imports `app`."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


def run_migrations(settings: StorageSettings) -> None:
    settings.database_path.parent.mkdir(parents=True, exist_ok=True)

    # Batch mode drops and recreates tables; enforced foreign keys would cascade to their children.
    engine = create_sqlite_engine(settings.database_url, enforce_foreign_keys=False)
    with engine.begin() as connection:
        connection.exec_driver_sql("BEGIN IMMEDIATE")
        context.configure(
            connection, target_metadata=Base.metadata, render_as_batch=True, render_item=render_item
        )
        context.run_migrations()
    engine.dispose()


database_url = context.config.attributes.get("database_url")
run_migrations(StorageSettings(database_url=database_url) if database_url else StorageSettings())
