from uuid import uuid4

import pytest

from app.services.sync.server_writes import create_record
from tests.sync_client import BASE_INSTANT, apply_change, build_delete, build_instant, pull_records


@pytest.fixture
def event_id(client, database):
    event_id = uuid4()
    with database.begin_write() as session:
        create_record(
            session,
            user_id=client.user_id,
            record_type="event",
            record_id=event_id,
            fields={"title": "Lunch", "start": build_instant(0), "end": build_instant(60)},
            server_fields={"source": "ai"},
            created_at=BASE_INSTANT,
        )
    return str(event_id)


def test_record_created_by_server_code_is_pulled(client, event_id):
    event = pull_records(client)[event_id]

    assert (event["title"], event["source"]) == ("Lunch", "ai")


def test_deletion_made_offline_after_created_at_wins(client, event_id):
    assert apply_change(client, build_delete("event", event_id, minute=1))["deletedAt"]
