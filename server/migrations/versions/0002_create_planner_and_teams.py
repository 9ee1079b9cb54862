"""Create planner and teams"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "sync_clock",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("synced_at", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_clock")),
    )
    op.create_table(
        "category",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("colour", sa.String(), nullable=False),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_category_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_category")),
    )
    with op.batch_alter_table("category", schema=None) as batch_op:
        batch_op.create_index(
            "ix_category_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(batch_op.f("ix_category_user_id"), ["user_id"], unique=False)

    op.create_table(
        "event",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("owner_id", sa.String(), nullable=False),
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("recurrence_rule", sa.String(), nullable=True),
        sa.Column("recurrence_timezone", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("start", sa.String(), nullable=False),
        sa.Column("end", sa.String(), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("reminder_min", sa.Integer(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["user.id"], name=op.f("fk_event_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
    )
    with op.batch_alter_table("event", schema=None) as batch_op:
        batch_op.create_index(
            "ix_event_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_event_owner_id_end"), ["owner_id", "end"], unique=False
        )
        batch_op.create_index(
            "ix_event_owner_id_recurrence_rule",
            ["owner_id", "recurrence_rule"],
            unique=False,
            sqlite_where=sa.text("recurrence_rule IS NOT NULL"),
        )

    op.create_table(
        "sync_change",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("change_id", sa.String(), nullable=False),
        sa.Column("rejection_code", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_sync_change_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "change_id", name=op.f("pk_sync_change")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "sync_feed",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("record_type", sa.String(), nullable=False),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column("synced_at", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_sync_feed_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "record_type", "record_id", name=op.f("pk_sync_feed")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("sync_feed", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_sync_feed_user_id_synced_at"), ["user_id", "synced_at"], unique=False
        )

    op.create_table(
        "team",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("owner_id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("colour", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["user.id"], name=op.f("fk_team_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team")),
    )
    with op.batch_alter_table("team", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_team_owner_id"), ["owner_id"], unique=False)

    op.create_table(
        "water_log",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("amount_ml", sa.Integer(), nullable=False),
        sa.Column("logged_at", sa.String(), nullable=False),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_water_log_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_water_log")),
    )
    with op.batch_alter_table("water_log", schema=None) as batch_op:
        batch_op.create_index(
            "ix_water_log_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_water_log_user_id_logged_at"), ["user_id", "logged_at"], unique=False
        )

    op.create_table(
        "event_exception",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("event_id", sa.String(), nullable=False),
        sa.Column("original_start", sa.String(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("start", sa.String(), nullable=False),
        sa.Column("end", sa.String(), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("reminder_min", sa.Integer(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_event_exception_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event_exception")),
    )
    with op.batch_alter_table("event_exception", schema=None) as batch_op:
        batch_op.create_index(
            "ix_event_exception_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(batch_op.f("ix_event_exception_event_id"), ["event_id"], unique=False)

    op.create_table(
        "goal",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("category_id", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("target", sa.Double(), nullable=False),
        sa.Column("current", sa.Double(), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("deadline", sa.Date(), nullable=True),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["category_id"], ["category.id"], name=op.f("fk_goal_category_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_goal_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_goal")),
    )
    with op.batch_alter_table("goal", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_goal_category_id"), ["category_id"], unique=False)
        batch_op.create_index(
            "ix_goal_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(batch_op.f("ix_goal_user_id"), ["user_id"], unique=False)

    op.create_table(
        "habit",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("category_id", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("days_of_week", sa.String(), nullable=False),
        sa.Column("schedule_history", sa.String(), nullable=False),
        sa.Column("reminder_time", sa.String(), nullable=True),
        sa.Column("current_streak", sa.Integer(), nullable=False),
        sa.Column("best_streak", sa.Integer(), nullable=False),
        sa.Column("streak_expiry_date", sa.Date(), nullable=True),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["category_id"], ["category.id"], name=op.f("fk_habit_category_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_habit_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_habit")),
    )
    with op.batch_alter_table("habit", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_habit_category_id"), ["category_id"], unique=False)
        batch_op.create_index(
            "ix_habit_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(batch_op.f("ix_habit_user_id"), ["user_id"], unique=False)

    op.create_table(
        "team_member",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("team_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=True),
        sa.Column("invite_email", sa.String(), nullable=False),
        sa.Column("role", sa.String(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["team_id"], ["team.id"], name=op.f("fk_team_member_team_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_team_member_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_member")),
    )
    with op.batch_alter_table("team_member", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_team_member_invite_email"), ["invite_email"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_team_member_team_id"), ["team_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_team_member_user_id"), ["user_id"], unique=False)
        batch_op.create_index(
            "uq_team_member_owner", ["team_id"], unique=True, sqlite_where=sa.text("role = 'owner'")
        )
        batch_op.create_index(
            "uq_team_member_seat",
            ["team_id", "invite_email"],
            unique=True,
            sqlite_where=sa.text("status != 'removed'"),
        )

    op.create_table(
        "habit_check",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("habit_id", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_skipped", sa.Boolean(), nullable=False),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["habit_id"], ["habit.id"], name=op.f("fk_habit_check_habit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_habit_check")),
    )
    with op.batch_alter_table("habit_check", schema=None) as batch_op:
        batch_op.create_index(
            "ix_habit_check_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_habit_check_habit_id_date"), ["habit_id", "date"], unique=False
        )

    op.create_table(
        "task",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("owner_id", sa.String(), nullable=False),
        sa.Column("team_id", sa.String(), nullable=True),
        sa.Column("assignee_id", sa.String(), nullable=True),
        sa.Column("assigned_by_id", sa.String(), nullable=True),
        sa.Column("assigned_at", sa.String(), nullable=True),
        sa.Column("responsibility_role", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column("priority", sa.String(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("completed_at", sa.String(), nullable=True),
        sa.Column("tags", sa.String(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("block_start", sa.String(), nullable=True),
        sa.Column("block_end", sa.String(), nullable=True),
        sa.Column("reminder_min", sa.Integer(), nullable=True),
        sa.Column("estimate_min", sa.Integer(), nullable=False),
        sa.Column("recurrence_rule", sa.String(), nullable=True),
        sa.Column("recurrence_timezone", sa.String(), nullable=True),
        sa.Column("previous_task_id", sa.String(), nullable=True),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["assigned_by_id"],
            ["user.id"],
            name=op.f("fk_task_assigned_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["team_member.id"],
            name=op.f("fk_task_assignee_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["user.id"], name=op.f("fk_task_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["team.id"], name=op.f("fk_task_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task")),
    )
    with op.batch_alter_table("task", schema=None) as batch_op:
        batch_op.create_index(
            "ix_task_assigned_by_id",
            ["assigned_by_id"],
            unique=False,
            sqlite_where=sa.text("assigned_by_id IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_task_assignee_id",
            ["assignee_id"],
            unique=False,
            sqlite_where=sa.text("assignee_id IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_task_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_task_owner_id_block_start",
            ["owner_id", "block_start"],
            unique=False,
            sqlite_where=sa.text("block_start IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_task_owner_id_completed_at",
            ["owner_id", "completed_at"],
            unique=False,
            sqlite_where=sa.text("completed_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_task_owner_id_status_due_date"),
            ["owner_id", "status", "due_date"],
            unique=False,
        )
        batch_op.create_index(
            "ix_task_team_id",
            ["team_id"],
            unique=False,
            sqlite_where=sa.text("team_id IS NOT NULL"),
        )

    op.create_table(
        "focus_session",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("task_id", sa.String(), nullable=True),
        sa.Column("planned_min", sa.Integer(), nullable=False),
        sa.Column("actual_sec", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.String(), nullable=False),
        sa.Column("paused_at", sa.String(), nullable=True),
        sa.Column("paused_sec", sa.Integer(), nullable=False),
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["task_id"], ["task.id"], name=op.f("fk_focus_session_task_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_focus_session_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_focus_session")),
    )
    with op.batch_alter_table("focus_session", schema=None) as batch_op:
        batch_op.create_index(
            "ix_focus_session_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_focus_session_task_id",
            ["task_id"],
            unique=False,
            sqlite_where=sa.text("task_id IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_focus_session_user_id_started_at"),
            ["user_id", "started_at"],
            unique=False,
        )

    op.create_table(
        "subtask",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("task_id", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Double(), nullable=False),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["task_id"], ["task.id"], name=op.f("fk_subtask_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subtask")),
    )
    with op.batch_alter_table("subtask", schema=None) as batch_op:
        batch_op.create_index(
            "ix_subtask_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(batch_op.f("ix_subtask_task_id"), ["task_id"], unique=False)

    op.create_table(
        "task_comment",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("task_id", sa.String(), nullable=False),
        sa.Column("author_id", sa.String(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("field_versions", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["user.id"], name=op.f("fk_task_comment_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["task.id"], name=op.f("fk_task_comment_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_comment")),
    )
    with op.batch_alter_table("task_comment", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_task_comment_author_id"), ["author_id"], unique=False)
        batch_op.create_index(
            "ix_task_comment_deleted_at",
            ["deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(batch_op.f("ix_task_comment_task_id"), ["task_id"], unique=False)


def downgrade() -> None:
    with op.batch_alter_table("task_comment", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_task_comment_task_id"))
        batch_op.drop_index(
            "ix_task_comment_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL")
        )
        batch_op.drop_index(batch_op.f("ix_task_comment_author_id"))

    op.drop_table("task_comment")
    with op.batch_alter_table("subtask", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_subtask_task_id"))
        batch_op.drop_index("ix_subtask_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL"))

    op.drop_table("subtask")
    with op.batch_alter_table("focus_session", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_focus_session_user_id_started_at"))
        batch_op.drop_index("ix_focus_session_task_id", sqlite_where=sa.text("task_id IS NOT NULL"))
        batch_op.drop_index(
            "ix_focus_session_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL")
        )

    op.drop_table("focus_session")
    with op.batch_alter_table("task", schema=None) as batch_op:
        batch_op.drop_index("ix_task_team_id", sqlite_where=sa.text("team_id IS NOT NULL"))
        batch_op.drop_index(batch_op.f("ix_task_owner_id_status_due_date"))
        batch_op.drop_index(
            "ix_task_owner_id_completed_at", sqlite_where=sa.text("completed_at IS NOT NULL")
        )
        batch_op.drop_index(
            "ix_task_owner_id_block_start", sqlite_where=sa.text("block_start IS NOT NULL")
        )
        batch_op.drop_index("ix_task_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL"))
        batch_op.drop_index("ix_task_assignee_id", sqlite_where=sa.text("assignee_id IS NOT NULL"))
        batch_op.drop_index(
            "ix_task_assigned_by_id", sqlite_where=sa.text("assigned_by_id IS NOT NULL")
        )

    op.drop_table("task")
    with op.batch_alter_table("habit_check", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_habit_check_habit_id_date"))
        batch_op.drop_index(
            "ix_habit_check_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL")
        )

    op.drop_table("habit_check")
    with op.batch_alter_table("team_member", schema=None) as batch_op:
        batch_op.drop_index("uq_team_member_seat", sqlite_where=sa.text("status != 'removed'"))
        batch_op.drop_index("uq_team_member_owner", sqlite_where=sa.text("role = 'owner'"))
        batch_op.drop_index(batch_op.f("ix_team_member_user_id"))
        batch_op.drop_index(batch_op.f("ix_team_member_team_id"))
        batch_op.drop_index(batch_op.f("ix_team_member_invite_email"))

    op.drop_table("team_member")
    with op.batch_alter_table("habit", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_habit_user_id"))
        batch_op.drop_index("ix_habit_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL"))
        batch_op.drop_index(batch_op.f("ix_habit_category_id"))

    op.drop_table("habit")
    with op.batch_alter_table("goal", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_goal_user_id"))
        batch_op.drop_index("ix_goal_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL"))
        batch_op.drop_index(batch_op.f("ix_goal_category_id"))

    op.drop_table("goal")
    with op.batch_alter_table("event_exception", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_event_exception_event_id"))
        batch_op.drop_index(
            "ix_event_exception_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL")
        )

    op.drop_table("event_exception")
    with op.batch_alter_table("water_log", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_water_log_user_id_logged_at"))
        batch_op.drop_index(
            "ix_water_log_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL")
        )

    op.drop_table("water_log")
    with op.batch_alter_table("team", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_team_owner_id"))

    op.drop_table("team")
    with op.batch_alter_table("sync_feed", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_sync_feed_user_id_synced_at"))

    op.drop_table("sync_feed")
    op.drop_table("sync_change")
    with op.batch_alter_table("event", schema=None) as batch_op:
        batch_op.drop_index(
            "ix_event_owner_id_recurrence_rule", sqlite_where=sa.text("recurrence_rule IS NOT NULL")
        )
        batch_op.drop_index(batch_op.f("ix_event_owner_id_end"))
        batch_op.drop_index("ix_event_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL"))

    op.drop_table("event")
    with op.batch_alter_table("category", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_category_user_id"))
        batch_op.drop_index(
            "ix_category_deleted_at", sqlite_where=sa.text("deleted_at IS NOT NULL")
        )

    op.drop_table("category")
    op.drop_table("sync_clock")
