"""One user's planner, as the assistant and insights may see it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from app.database import Database
from app.models.tasks import Task
from app.models.user import User
from app.repositories import planner as queries
from app.services.event_occurrences import Occurrence, list_event_occurrences
from app.services.local_time import get_day_range, to_instant
from app.services.rights import load_task_rights


@dataclass(frozen=True)
class TimedItem:
    """An event occurrence or a task's time block. `start` and `end` are in UTC."""

    record_id: UUID
    title: str
    start: datetime
    end: datetime


@dataclass(frozen=True)
class Agenda:
    timed_items: list[TimedItem]
    all_day_events: list[Occurrence]


@dataclass(frozen=True)
class Totals:
    completed_task_count: int
    focus_min: int
    water_ml: int
    habit_check_count: int


@dataclass(frozen=True)
class Planner:
    """Each method reads in a transaction of its own, so none is open while a model runs.

    `now` is in the user's timezone. Tasks are the user's personal and assigned ones.
    """

    database: Database
    user: User
    now: datetime

    @property
    def today(self) -> date:
        return self.now.date()

    def load_agenda(self, first_date: date, last_date: date) -> Agenda:
        start, end = get_day_range(first_date, last_date, self.now.tzinfo)
        with self.database.begin_read() as session:
            tasks = queries.list_blocked_tasks(session, user_id=self.user.id, start=start, end=end)
            events = list_event_occurrences(
                session,
                user_id=self.user.id,
                first_date=first_date,
                last_date=last_date,
                timezone=self.now.tzinfo,
            )

        items = [
            TimedItem(event.event_id, event.title, event.start, event.end)
            for event in events
            if not event.all_day
        ]
        items += [
            TimedItem(task.id, task.title, task.block_start, task.block_end)
            for task in tasks
            if task.block_start and task.block_end
        ]
        items.sort(key=lambda item: item.start)
        return Agenda(items, [event for event in events if event.all_day])

    def get_waking_range(self, day: date) -> tuple[datetime, datetime]:
        """Returns in UTC the waking hours of `day` that have not passed."""
        wake_hour, sleep_hour = self.user.wake_hour, self.user.sleep_hour
        end_hour = sleep_hour if sleep_hour > wake_hour else sleep_hour + 24

        start = to_instant(day, wake_hour * 60, self.now.tzinfo).astimezone(UTC)
        end = to_instant(day, end_hour * 60, self.now.tzinfo).astimezone(UTC)
        next_five_minutes = self.now.astimezone(UTC) + timedelta(minutes=-self.now.minute % 5)
        return max(start, next_five_minutes.replace(second=0, microsecond=0)), end

    def list_open_tasks(self, due_range: tuple[date, date] | None = None) -> Sequence[Task]:
        with self.database.begin_read() as session:
            return queries.list_open_tasks(session, user_id=self.user.id, due_range=due_range)

    def list_open_task_titles(self) -> dict[UUID, str]:
        with self.database.begin_read() as session:
            rows = queries.list_open_task_titles(session, user_id=self.user.id)
        return {row.id: row.title for row in rows}

    def find_open_task(self, task_id: UUID) -> Task | None:
        with self.database.begin_read() as session:
            return queries.find_open_task(session, user_id=self.user.id, task_id=task_id)

    def can_update_task(self, task: Task, *, is_status_only: bool) -> bool:
        with self.database.begin_read() as session:
            rights = load_task_rights(session, task_id=task.id, user_id=self.user.id)
        return rights.can_change_status if is_status_only else rights.can_edit

    def load_totals(self, first_date: date, last_date: date) -> Totals:
        user_id = self.user.id
        start, end = get_day_range(first_date, last_date, self.now.tzinfo)

        with self.database.begin_read() as session:
            sessions = queries.list_focus_sessions(session, user_id=user_id, start=start, end=end)
            return Totals(
                completed_task_count=queries.count_completed_tasks(
                    session, user_id=user_id, start=start, end=end
                ),
                focus_min=round(sum(focus.actual_sec for focus in sessions) / 60),
                water_ml=queries.sum_water_ml(session, user_id=user_id, start=start, end=end),
                habit_check_count=queries.count_habit_checks(
                    session, user_id=user_id, first_date=first_date, last_date=last_date
                ),
            )
