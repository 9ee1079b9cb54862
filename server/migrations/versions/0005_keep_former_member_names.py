"""Keep former member names"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("team_member", sa.Column("former_display_name", sa.String()))

    # The name at the time of the removal is unknown, and the team has already pulled this one.
    op.execute(
        """
        UPDATE team_member
        SET former_display_name = (SELECT display_name FROM user WHERE user.id = user_id)
        WHERE status = 'removed'
        """
    )


def downgrade() -> None:
    op.drop_column("team_member", "former_display_name")
