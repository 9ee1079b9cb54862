"""The demo teams. A person is named by the local part of their address."""

from dataclasses import dataclass, field
from typing import Literal, NamedTuple

from app.models.goals import Colour
from dev.demo.tasks import DemoTask


class DemoComment(NamedTuple):
    author: str
    day_offset: int
    wall_time: str
    text: str


@dataclass(frozen=True)
class DemoAssignment:
    assignee: str
    task: DemoTask
    comments: list[DemoComment] = field(default_factory=list)


@dataclass(frozen=True)
class DemoTeam:
    name: str
    colour: Colour
    owner: str
    roles: dict[str, Literal["editor", "member"]]
    assignments: list[DemoAssignment]


WEBSITE_RELAUNCH = DemoTeam(
    "Website Relaunch",
    "violet",
    "maya",
    {"jonas": "editor", "priya": "editor", "leo": "member", "sofia": "member", "tom": "member"},
    [
        DemoAssignment(
            "maya",
            DemoTask(
                "Prepare sprint demo",
                0,
                tag="launch",
                block=("14:30", "15:30"),
                notes="Show the new navigation and the checkout flow.",
                is_weekly=True,
                subtasks={"Record the walkthrough": True, "Update the slides": False},
            ),
        ),
        DemoAssignment(
            "maya",
            DemoTask(
                "Review homepage copy", 0, "high", "in_progress", "launch", ("11:30", "12:30")
            ),
            [
                DemoComment("sofia", -2, "16:10", "The second draft is ready to read."),
                DemoComment("jonas", -1, "09:30", "The headline wraps on small phones."),
                DemoComment("sofia", -1, "11:05", "Cut it to six words."),
                DemoComment("maya", -1, "17:40", "Thanks! I'll go through it before lunch."),
            ],
        ),
        DemoAssignment(
            "jonas",
            DemoTask("Build pricing page", 1, "high", tag="launch"),
            [
                DemoComment("jonas", -2, "10:15", "Do we show annual prices first?"),
                DemoComment("maya", -2, "10:40", "Yes, with the saving beside them."),
                DemoComment("leo", -1, "14:20", "Testers preferred that too."),
            ],
        ),
        DemoAssignment(
            "priya",
            DemoTask("Shoot product photos", 2, status="in_progress"),
            [
                DemoComment("priya", -1, "12:00", "The studio is booked."),
                DemoComment("jonas", -1, "12:25", "I need square crops as well."),
            ],
        ),
        DemoAssignment(
            "sofia",
            DemoTask("Write launch newsletter", 6, tag="launch"),
            [DemoComment("priya", -1, "15:45", "I'll send you a header photo.")],
        ),
        DemoAssignment("leo", DemoTask("Check old links and redirects", 10, "low")),
        DemoAssignment("maya", DemoTask("Agree the site map", -7, "high", "done")),
        DemoAssignment("leo", DemoTask("Run user tests", -5, status="done")),
        DemoAssignment("priya", DemoTask("Choose the typefaces", -4, status="done")),
        DemoAssignment("jonas", DemoTask("Set up the test site", -1, status="done")),
    ],
)

BOOK_CLUB = DemoTeam(
    "Book Club",
    "orange",
    "sofia",
    {"nadia": "editor", "maya": "member", "daniel": "member"},
    [
        DemoAssignment(
            "maya",
            DemoTask(
                "Shortlist next month's books",
                9,
                status="in_progress",
                tag="reading",
                notes="Three options under 350 pages, with at least one that the library has.",
            ),
            [
                DemoComment("sofia", -1, "18:20", "Could we try something lighter this time?"),
                DemoComment("nadia", -1, "20:05", "Seconded. I'd love some short stories."),
                DemoComment("maya", 0, "08:12", "Two found so far. I'll check the library."),
            ],
        ),
        DemoAssignment("nadia", DemoTask("Write the discussion questions", 10)),
        DemoAssignment("daniel", DemoTask("Bring snacks", 11, "low")),
        DemoAssignment("sofia", DemoTask("Pick a date", -9, status="done")),
        DemoAssignment("nadia", DemoTask("Reserve the back room", -6, status="done")),
        DemoAssignment("daniel", DemoTask("Order four copies", -3, status="done")),
    ],
)

# Daniel's Premium has expired, so his older team is writable and his newer one is read-only.
RUNNING_CLUB = DemoTeam("Running Club", "green", "daniel", {"leo": "member"}, [])

LISBON_TRIP = DemoTeam(
    "Lisbon Trip",
    "teal",
    "daniel",
    {"maya": "editor", "nadia": "member"},
    [
        DemoAssignment("daniel", DemoTask("Choose the dates", -12, status="done")),
        DemoAssignment("nadia", DemoTask("Find a flat to rent", 20, "high", "in_progress")),
        DemoAssignment("daniel", DemoTask("Plan the day in Sintra", None, "low")),
    ],
)

TEAMS = [WEBSITE_RELAUNCH, BOOK_CLUB, RUNNING_CLUB, LISBON_TRIP]
