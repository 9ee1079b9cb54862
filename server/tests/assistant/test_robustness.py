"""No message crashes the built-in engine, and each of its proposals can be confirmed."""

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from app.models.user import User
from app.schemas.chat import ChatMessageRecord
from app.schemas.events import EventRecord
from app.schemas.proposals import EventPayload, TaskPayload
from app.schemas.tasks import TaskRecord
from app.services.assistant.actions import build_pending_action
from app.services.assistant.builtin.engine import BuiltInModel
from app.services.assistant.model import AssistantRequest
from app.services.assistant.planner import Planner
from app.services.assistant.wording import TimeFormatter
from tests.assistant.support import NOW, create_blocked_task, create_event
from tests.sync_client import create_task

OPENINGS = (
    "|add|add task|remind me to|schedule|move the report|postpone demo|mark report|make it"
    "|what's on|am I free|when is|how did|plan my day|tasks due|call it|add to my list"
)
FRAGMENTS = (
    "at|on|in|for|from|to|until|between|and|the|of|next|this|last|every|other|after|before|by"
    "|,|.|;|-|:|'|\"|*|\n|lunch|report|done|urgent|instead|later|longer|est|back|all day|remind me"
    "|0|1|5|12|13|24|29|31|59|99|365|999|2027|1530|1.5|0th|1st|5th|31st|39th|twenty|first|oh five"
    "|9:30|24:00|99:99|2/29|13/13|0/0|2027-02-30|3/4/99|3pm|12am|am|pm|noon|midnight|o'clock"
    "|half|quarter|past|a|an|minutes|hours|days|weeks|months|years|fortnight|morning|tonight"
    "|today|tomorrow|yesterday|monday|friday|sat|weekend|weekdays|week|month|day|daily|monthly"
    "|february|may|christmas|easter|end|march 14|feb 29|for 90 min|every friday|in 999 years"
)
TIMEZONES = ["UTC", "America/New_York", "Australia/Lord_Howe", "America/Santiago"]

fragments = st.lists(st.sampled_from(FRAGMENTS.split("|")), max_size=12).map(" ".join)
phrasings = st.tuples(st.sampled_from(OPENINGS.split("|")), fragments).map(" ".join)
messages = st.one_of(phrasings, phrasings, st.text(st.characters(codec="utf-8"), max_size=2000))
local_times = st.datetimes(
    min_value=datetime.fromisoformat("2027-01-01"),
    max_value=datetime.fromisoformat("2028-12-31"),
    timezones=st.sampled_from(TIMEZONES).map(ZoneInfo),
    allow_imaginary=False,
)
RECORD_SCHEMAS = {EventPayload: EventRecord, TaskPayload: TaskRecord}
RECORD_FIELDS = {"id": uuid4(), "created_at": NOW, "updated_at": NOW}


def build_history(reply):
    actions = [build_pending_action(payload) for payload in reply.payloads]
    fields = {"role": "assistant", "text": "", "link": None, "suggestions": [], "actions": actions}
    return [ChatMessageRecord(user_id=uuid4(), **fields, **RECORD_FIELDS)]


def check_payloads(reply):
    for payload in reply.payloads:
        if schema := RECORD_SCHEMAS.get(type(payload)):
            schema(**dict(payload), **RECORD_FIELDS, owner_id=uuid4())


def test_any_conversation_gets_replies_with_valid_proposals(client, database):
    create_task(client, title="Report", dueDate="2027-01-10")
    create_blocked_task(client, "Demo", 12, "14:30", "15:30")
    create_event(client, "Lunch", 12, "12:00", "13:00")
    with database.begin_read() as session:
        user = session.get(User, client.user_id)

    @settings(
        max_examples=400,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(texts=st.tuples(messages, messages), now=local_times)
    def check_conversation(texts, now):
        planner, formatter = Planner(database, user, now), TimeFormatter(now, True)
        history, choices = [], []

        for text in texts:
            request = AssistantRequest(text, planner, formatter, history, choices)
            reply = BuiltInModel().generate_reply(request)

            assert reply.text
            check_payloads(reply)
            history, choices = build_history(reply), reply.choices

    check_conversation()
