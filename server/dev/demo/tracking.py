from dev.demo.writer import DemoWriter

WATER_LOGS = [
    ("07:15", 500),
    ("09:20", 250),
    ("11:30", 250),
    ("13:10", 500),
    ("15:40", 250),
    ("18:45", 330),
    ("20:30", 250),
]
FOCUS_START_TIMES = ["08:15", "09:35", "10:10", "10:45", "14:15", "16:00"]
FOCUS_MIN = 25

# Index 0 is today, index 1 yesterday, and so on.
WATER_LOG_COUNTS = [2, 6, 5, 4, 6, 7, 5, 6, 7, 5, 6, 4, 6, 5, 7, 6, 5, 6, 4, 6, 7]
FOCUS_SESSION_COUNTS = [1, 3, 1, 0, 2, 4, 2, 5, 3, 0, 0, 2, 3, 2, 4, 3, 0, 1, 2, 3, 4]


def add_water_logs(writer: DemoWriter) -> None:
    for days_ago, log_count in enumerate(WATER_LOG_COUNTS):
        for wall_time, amount_ml in WATER_LOGS[:log_count]:
            logged_at = writer.clock.format_instant(-days_ago, wall_time)
            writer.add_record("waterLog", {"amountMl": amount_ml, "loggedAt": logged_at})


def add_focus_sessions(writer: DemoWriter) -> None:
    for days_ago, session_count in enumerate(FOCUS_SESSION_COUNTS):
        for wall_time in FOCUS_START_TIMES[:session_count]:
            fields = {
                "plannedMin": FOCUS_MIN,
                "actualSec": FOCUS_MIN * 60,
                "startedAt": writer.clock.format_instant(-days_ago, wall_time),
                "pausedSec": 0,
                "state": "finished",
            }
            writer.add_record("focusSession", fields)
