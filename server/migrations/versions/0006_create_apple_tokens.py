"""Create Apple tokens"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "apple_token",
        sa.Column("refresh_token", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_apple_token_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("refresh_token", name=op.f("pk_apple_token")),
        sa.UniqueConstraint("user_id", name=op.f("uq_apple_token_user_id")),
    )


def downgrade() -> None:
    op.drop_table("apple_token")
