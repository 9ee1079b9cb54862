"""The registry of synced record types."""

from typing import Any

from app.models.chat import ChatMessage
from app.models.events import Event, EventException
from app.models.goals import Category, Goal, Habit, HabitCheck
from app.models.subscription import Subscription
from app.models.tasks import Subtask, Task, TaskComment
from app.models.teams import Team, TeamMember
from app.models.tracking import FocusSession, WaterLog
from app.models.user import User
from app.schemas import billing, chat, events, goals, tasks, teams, tracking, users
from app.services.sync.record_type import RecordType, Reference
from app.services.sync.team_records import load_member_records, load_team_records

USER = RecordType("user", User, users.UserRecord, users.UserFields, owner_field="id")
SUBSCRIPTION = RecordType(
    "subscription", Subscription, billing.SubscriptionRecord, owner_field="id"
)
CHAT_MESSAGE = RecordType("chatMessage", ChatMessage, chat.ChatMessageRecord, owner_field="user_id")

TEAM = RecordType("team", Team, teams.TeamRecord, team_field="id", custom_loader=load_team_records)
TEAM_MEMBER = RecordType(
    "teamMember",
    TeamMember,
    teams.TeamMemberRecord,
    team_field="team_id",
    custom_loader=load_member_records,
)

TASK = RecordType(
    "task",
    Task,
    tasks.TaskRecord,
    tasks.TaskFields,
    owner_field="owner_id",
    team_field="team_id",
    create_only_fields=("previous_task_id",),
    has_wire_columns=True,
)
SUBTASK = RecordType(
    "subtask",
    Subtask,
    tasks.SubtaskRecord,
    tasks.SubtaskFields,
    parent=Reference("task_id", TASK),
    create_only_fields=("task_id",),
    has_wire_columns=True,
)
TASK_COMMENT = RecordType(
    "taskComment",
    TaskComment,
    tasks.TaskCommentRecord,
    tasks.TaskCommentFields,
    owner_field="author_id",
    parent=Reference("task_id", TASK),
    create_only_fields=("task_id",),
    has_wire_columns=True,
)

EVENT = RecordType(
    "event",
    Event,
    events.EventRecord,
    events.EventFields,
    owner_field="owner_id",
    has_wire_columns=True,
)
EVENT_EXCEPTION = RecordType(
    "eventException",
    EventException,
    events.EventExceptionRecord,
    events.EventExceptionFields,
    parent=Reference("event_id", EVENT),
    create_only_fields=("event_id", "original_start"),
    has_wire_columns=True,
)

WATER_LOG = RecordType(
    "waterLog",
    WaterLog,
    tracking.WaterLogRecord,
    tracking.WaterLogFields,
    owner_field="user_id",
    has_wire_columns=True,
)
FOCUS_SESSION = RecordType(
    "focusSession",
    FocusSession,
    tracking.FocusSessionRecord,
    tracking.FocusSessionFields,
    owner_field="user_id",
    weak_reference=Reference("task_id", TASK),
    has_wire_columns=True,
)

CATEGORY = RecordType(
    "category", Category, goals.CategoryRecord, goals.CategoryFields, owner_field="user_id"
)
GOAL = RecordType(
    "goal",
    Goal,
    goals.GoalRecord,
    goals.GoalFields,
    owner_field="user_id",
    weak_reference=Reference("category_id", CATEGORY),
)
HABIT = RecordType(
    "habit",
    Habit,
    goals.HabitRecord,
    goals.HabitFields,
    owner_field="user_id",
    weak_reference=Reference("category_id", CATEGORY),
)
HABIT_CHECK = RecordType(
    "habitCheck",
    HabitCheck,
    goals.HabitCheckRecord,
    goals.HabitCheckFields,
    parent=Reference("habit_id", HABIT),
    create_only_fields=("habit_id", "date"),
    has_wire_columns=True,
)

# Rows are inserted in this order, so each type follows those that it refers to.
RECORD_TYPES: list[RecordType[Any]] = [
    USER,
    SUBSCRIPTION,
    CHAT_MESSAGE,
    TEAM,
    TEAM_MEMBER,
    TASK,
    SUBTASK,
    TASK_COMMENT,
    EVENT,
    EVENT_EXCEPTION,
    WATER_LOG,
    FOCUS_SESSION,
    CATEGORY,
    GOAL,
    HABIT,
    HABIT_CHECK,
]

RECORD_TYPES_BY_NAME = {record_type.name: record_type for record_type in RECORD_TYPES}
