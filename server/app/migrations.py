"""Runs Alembic from code."""

from pathlib import Path

from alembic import command
from alembic.config import Config

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str, *, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)
