"""One create of each type that a device can create, parents first."""

from uuid import uuid4

from tests.sync_client import build_create, build_instant, derive_id

TASK_ID, EVENT_ID, CATEGORY_ID, HABIT_ID = (str(uuid4()) for _ in range(4))
START, END = build_instant(0), build_instant(60)

TASK = {
    "title": "Купить хлеб",
    "notes": "100% rye\n",
    "priority": "high",
    "tags": ["home"],
    "dueDate": "2027-03-10",
    "blockStart": START,
    "blockEnd": END,
}
EVENT = {
    "title": "Yoga",
    "start": START,
    "end": END,
    "recurrenceRule": "FREQ=WEEKLY;BYDAY=MO",
    "recurrenceTimezone": "Europe/Berlin",
}
EXCEPTION = {"eventId": EVENT_ID, "originalStart": START, "title": "Y", "start": END, "end": END}
GOAL = {"categoryId": CATEGORY_ID, "title": "Run", "target": 42.5, "current": 1}
FOCUS_SESSION = {"taskId": TASK_ID, "plannedMin": 25, "startedAt": START, "state": "running"}
HABIT = {
    "title": "Read",
    "daysOfWeek": [1],
    "scheduleHistory": [{"fromDate": "2027-03-01", "daysOfWeek": [1]}],
    "reminderTime": "08:30",
}
CHECK = {"habitId": HABIT_ID, "date": "2027-03-01"}

CREATES = [
    build_create("task", TASK, record_id=TASK_ID),
    build_create("subtask", {"taskId": TASK_ID, "title": "Step", "position": 1.5}),
    build_create("taskComment", {"taskId": TASK_ID, "text": "Hello"}),
    build_create("event", EVENT, record_id=EVENT_ID),
    build_create("eventException", EXCEPTION, record_id=derive_id(EVENT_ID, START)),
    build_create("waterLog", {"amountMl": 250, "loggedAt": START}),
    build_create("focusSession", FOCUS_SESSION),
    build_create("category", {"name": "Health", "colour": "green"}, record_id=CATEGORY_ID),
    build_create("goal", GOAL),
    build_create("habit", HABIT, record_id=HABIT_ID),
    build_create("habitCheck", CHECK, record_id=derive_id(HABIT_ID, "2027-03-01")),
]
