"""Date processed changes"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("sync_change", sa.Column("processed_on", sa.Date()))
    op.execute("UPDATE sync_change SET processed_on = date('now')")
    with op.batch_alter_table("sync_change", table_kwargs={"sqlite_with_rowid": False}) as batch:
        batch.alter_column("processed_on", nullable=False)


def downgrade() -> None:
    op.drop_column("sync_change", "processed_on")
