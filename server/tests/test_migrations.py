"""Each revision is tested on demo data, which is brought to the preceding revision first."""

import shutil
import sqlite3
from contextlib import closing
from pathlib import Path

import pytest
from alembic import command
from alembic.script import ScriptDirectory

from app.migrations import build_alembic_config

SCRIPTS = ScriptDirectory.from_config(build_alembic_config("unused"))
LATER_REVISIONS = [script for script in SCRIPTS.walk_revisions() if script.down_revision]

EXTRA_REVISION = """
import sqlalchemy as sa
from alembic import op

revision = "extra"
down_revision = {head!r}

def upgrade():
    with op.batch_alter_table("user", recreate="always") as batch:
        batch.add_column(sa.Column("nickname", sa.String()))
    {last_statement}
"""


@pytest.fixture
def config(settings, database, create_demo_client):
    database.close()
    return build_alembic_config(settings.database_url)


def query_database(settings, sql):
    with closing(sqlite3.connect(settings.database_path)) as connection, connection:
        return connection.execute(sql).fetchall()


def count_rows_by_table(settings):
    tables = query_database(settings, "SELECT name FROM sqlite_schema WHERE type = 'table'")
    return {name: query_database(settings, f'SELECT count(*) FROM "{name}"') for (name,) in tables}


def add_revision(config, tmp_path, *, last_statement=""):
    """Adds a revision that rebuilds the user table, to a copy of the migration scripts."""
    directory = Path(shutil.copytree(SCRIPTS.dir, tmp_path / "migrations"))
    source = EXTRA_REVISION.format(head=SCRIPTS.get_current_head(), last_statement=last_statement)
    (directory / "versions" / "extra.py").write_text(source)
    config.set_main_option("script_location", str(directory))


def test_migrations_match_the_models(settings):
    command.check(build_alembic_config(settings.database_url))


@pytest.mark.parametrize("script", LATER_REVISIONS, ids=lambda script: script.revision)
def test_upgrade_keeps_every_row(config, settings, script):
    command.downgrade(config, script.down_revision)
    expected_counts = count_rows_by_table(settings)

    command.upgrade(config, "head")

    assert expected_counts["user"] == [(7,)]
    assert count_rows_by_table(settings).items() >= expected_counts.items()
    assert query_database(settings, "PRAGMA foreign_key_check") == []


def test_upgrade_stores_the_names_of_removed_members_only(config, settings):
    command.downgrade(config, "0004")
    removal = """
        UPDATE team_member SET status = 'removed' WHERE invite_email = 'jonas@example.com'
        RETURNING (SELECT display_name FROM user WHERE email = invite_email)
    """
    expected_names = query_database(settings, removal)

    command.upgrade(config, "0005")

    names = "SELECT former_display_name FROM team_member WHERE former_display_name IS NOT NULL"
    assert expected_names
    assert query_database(settings, names) == expected_names


def test_downgrade_to_base_drops_every_table(config, settings):
    command.downgrade(config, "base")

    assert list(count_rows_by_table(settings)) == ["alembic_version"]


def test_rebuilding_a_parent_table_keeps_its_children(config, settings, tmp_path):
    expected_counts = count_rows_by_table(settings)
    add_revision(config, tmp_path)

    command.upgrade(config, "extra")

    assert count_rows_by_table(settings) == expected_counts


def test_failed_migration_changes_nothing(config, settings, tmp_path):
    expected_schema = query_database(settings, "SELECT sql FROM sqlite_schema")
    add_revision(config, tmp_path, last_statement="raise RuntimeError('failed')")

    with pytest.raises(RuntimeError, match="failed"):
        command.upgrade(config, "extra")

    assert query_database(settings, "SELECT sql FROM sqlite_schema") == expected_schema
