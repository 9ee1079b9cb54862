from dataclasses import dataclass, field
from uuid import UUID

from dev.demo.writer import DemoWriter, Fields


@dataclass(frozen=True)
class DemoTask:
    title: str
    due_offset: int | None
    priority: str = "medium"
    status: str = "todo"
    tag: str | None = None
    block: tuple[str, str] | None = None
    notes: str | None = None
    estimate_min: int = 30
    is_weekly: bool = False
    # Maps a title to whether the subtask is done.
    subtasks: dict[str, bool] = field(default_factory=dict)


PERSONAL_TASKS = [
    DemoTask("Return library books", -4, "low", tag="errands", estimate_min=45),
    DemoTask("Submit expense report", -1, tag="admin", estimate_min=45),
    DemoTask("Send Q1 budget", 0, "high", "done", tag="admin"),
    DemoTask(
        "Finish launch brief",
        0,
        "high",
        tag="launch",
        block=("10:00", "11:00"),
        notes="One page: audience, message and dates.",
        subtasks={
            "Describe the audience": True,
            "Agree the key message": True,
            "Add the timeline": False,
            "Share it with Jonas": False,
        },
    ),
    DemoTask("Buy a card for Grandma", 1, "low", tag="errands"),
    DemoTask("Draft the press note", 2, tag="launch", block=("09:45", "11:15")),
    DemoTask("Renew passport", 3, "high", tag="admin", block=("15:00", "16:00")),
    DemoTask("Water the plants", 4, "low", tag="home", is_weekly=True, estimate_min=10),
    DemoTask("Book an eye test", 7, tag="health"),
    DemoTask("Plan the spring offsite", 14, block=("13:30", "15:00")),
    DemoTask("Book flights to Lisbon", None, tag="travel"),
    DemoTask("Sort the photo library", None, "low", tag="home", estimate_min=120),
]

# One string a day, from yesterday backwards.
COMPLETED_TITLES = [
    "Reply to the agency; Update the roadmap; Pay the electricity bill",
    "Plan the week's meals",
    "Clean the bike",
    "Send the weekly update; Approve the icon set; Back up the laptop",
    "Interview two customers; Write up the interviews; Order printer ink; Call the bank",
    "Outline the launch brief; Check the analytics; Pick up the parcel",
    "Review the contract; Brief the photographer; Tidy the backlog; Book the room; Call Mum",
    "Set goals for the quarter; Clear the inbox; Renew the gym card; Sketch the pricing page",
    "Do the laundry",
    "Buy running shoes",
    "File the receipts; Write the retro notes; Thank the testers",
    "Compare hosting offers; Fix the signup copy; Send the invoices",
    "Collect feedback; Update the team page",
    "Draft the survey; Share the moodboard; Book the dentist",
]


def build_task_fields(writer: DemoWriter, task: DemoTask) -> Fields:
    clock, day_offset = writer.clock, task.due_offset or 0
    fields: Fields = {
        "title": task.title,
        "notes": task.notes,
        "priority": task.priority,
        "status": task.status,
        "tags": [task.tag] if task.tag else [],
        "estimateMin": task.estimate_min,
    }

    if task.due_offset is not None:
        fields["dueDate"] = clock.format_date(day_offset)
    if task.status == "done":
        fields["completedAt"] = clock.format_instant(day_offset, "08:45")
    if task.block:
        fields["blockStart"] = clock.format_instant(day_offset, task.block[0])
        fields["blockEnd"] = clock.format_instant(day_offset, task.block[1])
    if task.is_weekly:
        fields["recurrenceRule"] = clock.format_weekly_rule(day_offset)
        fields["recurrenceTimezone"] = clock.timezone
    return fields


def add_task(writer: DemoWriter, task: DemoTask, team_fields: Fields | None = None) -> UUID:
    task_id = writer.add_record("task", build_task_fields(writer, task) | (team_fields or {}))

    for position, (title, is_done) in enumerate(task.subtasks.items()):
        fields = {"taskId": str(task_id), "title": title, "isDone": is_done, "position": position}
        writer.add_record("subtask", fields)
    return task_id


def add_personal_tasks(writer: DemoWriter) -> None:
    for task in PERSONAL_TASKS:
        add_task(writer, task)

    for days_ago, titles in enumerate(COMPLETED_TITLES, start=1):
        for title in titles.split("; "):
            add_task(writer, DemoTask(title, -days_ago, status="done"))
