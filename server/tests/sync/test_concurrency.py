from concurrent.futures import ThreadPoolExecutor
from threading import Event

import httpx

from app.services.sync import push
from tests.sync_client import build_create

TIMEOUT_SECONDS = 60


def test_push_that_waits_for_another_write_does_not_block_other_requests(
    client, database, server_url, monkeypatch
):
    has_push_started = Event()
    commit_changes = push.commit_changes

    def signal_and_commit(*arguments, **keyword_arguments):
        has_push_started.set()
        return commit_changes(*arguments, **keyword_arguments)

    monkeypatch.setattr(push, "commit_changes", signal_and_commit)
    body = {"changes": [build_create("task", {"title": "Report"})]}
    http_client = httpx.Client(
        base_url=server_url, headers=client.headers, timeout=TIMEOUT_SECONDS, trust_env=False
    )

    with http_client, ThreadPoolExecutor() as executor, database.begin_write():
        executor.submit(http_client.post, "/sync", json=body)
        assert has_push_started.wait(TIMEOUT_SECONDS)

        assert http_client.get("/health").status_code == 200
