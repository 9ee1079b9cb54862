"""What the assistant and insights read of a user's tasks, logs, habits and goals."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Row, case, func, select, union_all
from sqlalchemy.orm import Session

from app.models.goals import Goal, Habit, HabitCheck
from app.models.tasks import Task
from app.models.teams import TeamMember
from app.models.tracking import FocusSession, WaterLog
from app.repositories.tasks import is_active_membership, is_personal_task

IS_OPEN = Task.status.in_(("todo", "in_progress"))
PRIORITY_RANK = case({"high": 0, "medium": 1}, value=Task.priority, else_=2)
MAX_BLOCK_LOOKBACK = timedelta(days=7)


def select_own_task_ids(user_id: UUID, *conditions: ColumnElement[bool]) -> CompoundSelect[UUID]:
    """Selects personal and assigned tasks separately, so that each half uses its own index."""
    member_ids = select(TeamMember.id).where(is_active_membership(user_id))
    live_ids = select(Task.id).where(Task.deleted_at.is_(None), *conditions)
    return union_all(
        live_ids.where(is_personal_task(user_id)), live_ids.where(Task.assignee_id.in_(member_ids))
    )


def find_open_task(session: Session, *, user_id: UUID, task_id: UUID) -> Task | None:
    task_ids = select_own_task_ids(user_id, IS_OPEN, Task.id == task_id)
    return session.scalar(select(Task).where(Task.id.in_(task_ids)))


def list_open_task_titles(session: Session, *, user_id: UUID) -> Sequence[Row[UUID, str]]:
    statement = select(Task.id, Task.title).where(
        Task.id.in_(select_own_task_ids(user_id, IS_OPEN))
    )
    return session.execute(statement.order_by(Task.due_date.nulls_last(), Task.created_at)).all()


def list_open_tasks(
    session: Session, *, user_id: UUID, due_range: tuple[date, date] | None
) -> Sequence[Task]:
    """Returns tasks by priority, then due date: those due in `due_range`, or the first 50."""
    conditions = [IS_OPEN, Task.due_date.between(*due_range)] if due_range else [IS_OPEN]
    statement = (
        select(Task)
        .where(Task.id.in_(select_own_task_ids(user_id, *conditions)))
        .order_by(PRIORITY_RANK, Task.due_date.nulls_last(), Task.created_at)
    )
    return session.scalars(statement if due_range else statement.limit(50)).all()


def list_blocked_tasks(
    session: Session, *, user_id: UUID, start: datetime, end: datetime
) -> Sequence[Task]:
    task_ids = select_own_task_ids(
        user_id,
        Task.block_start.between(start - MAX_BLOCK_LOOKBACK, end),
        Task.block_start < end,
        Task.block_end > start,
        Task.status != "done",
    )
    return session.scalars(select(Task).where(Task.id.in_(task_ids))).all()


def count_completed_tasks(
    session: Session, *, user_id: UUID, start: datetime, end: datetime
) -> int:
    task_ids = select_own_task_ids(user_id, Task.completed_at >= start, Task.completed_at < end)
    return session.execute(select(func.count()).select_from(task_ids.subquery())).scalar_one()


def list_focus_sessions(
    session: Session, *, user_id: UUID, start: datetime, end: datetime
) -> Sequence[FocusSession]:
    """Returns the sessions that have ended, whether finished or abandoned."""
    statement = select(FocusSession).where(
        FocusSession.user_id == user_id,
        FocusSession.started_at >= start,
        FocusSession.started_at < end,
        FocusSession.state.in_(("finished", "abandoned")),
        FocusSession.deleted_at.is_(None),
    )
    return session.scalars(statement).all()


def sum_water_ml(session: Session, *, user_id: UUID, start: datetime, end: datetime) -> int:
    statement = select(func.sum(WaterLog.amount_ml)).where(
        WaterLog.user_id == user_id,
        WaterLog.logged_at >= start,
        WaterLog.logged_at < end,
        WaterLog.deleted_at.is_(None),
    )
    return session.scalar(statement) or 0


def count_habit_checks(
    session: Session, *, user_id: UUID, first_date: date, last_date: date
) -> int:
    habit_ids = select(Habit.id).where(Habit.user_id == user_id, Habit.deleted_at.is_(None))
    statement = select(func.count()).where(
        HabitCheck.habit_id.in_(habit_ids),
        HabitCheck.date.between(first_date, last_date),
        HabitCheck.is_skipped.is_(False),
        HabitCheck.deleted_at.is_(None),
    )
    return session.execute(statement).scalar_one()


def list_expiring_habits(session: Session, *, user_id: UUID, today: date) -> Sequence[Habit]:
    """Returns the habits whose streak ends unless it is extended today, longest first."""
    statement = select(Habit).where(
        Habit.user_id == user_id, Habit.streak_expiry_date == today, Habit.deleted_at.is_(None)
    )
    return session.scalars(statement.order_by(Habit.current_streak.desc())).all()


def list_unfinished_goals(session: Session, *, user_id: UUID, today: date) -> Sequence[Goal]:
    statement = select(Goal).where(
        Goal.user_id == user_id,
        Goal.deadline >= today,
        Goal.current < Goal.target,
        Goal.deleted_at.is_(None),
    )
    return session.scalars(statement.order_by(Goal.deadline)).all()
