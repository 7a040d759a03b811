import asyncio

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.tokens import read_session_id
from putlog.musters.group_commit import CheckInRequest, commit_check_ins
from putlog.musters.schemas import MusterCheckInPost
from putlog.records.writer import Idempotency
from putlog.records.writing import measure_clock_offset
from tests.support.musters import check_in, create_check_in, post_check_in


async def count_group_statements(app, phone, request_count):
    session_id = read_session_id(app.state.settings, phone.access_token)
    payloads = [MusterCheckInPost(**create_check_in(phone)) for _ in range(request_count)]
    requests = [
        CheckInRequest(session_id, payload, Idempotency(payload.id, ""), measure_clock_offset(None))
        for payload in payloads
    ]
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(app.state.engine.sync_engine, "before_cursor_execute", record_statement)
    await commit_check_ins(app.state.engine, phone.project_id, requests)
    event.remove(app.state.engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_statement_count_does_not_depend_on_the_group_size(app, crew):
    assert await count_group_statements(app, crew, 50) == await count_group_statements(app, crew, 1)


async def test_concurrent_check_ins_get_consecutive_revisions(crew):
    stored = await asyncio.gather(*(check_in(crew) for _ in range(40)))

    revisions = sorted(row["revision"] for row in stored)
    assert revisions == list(range(revisions[0], revisions[0] + 40))


async def test_each_check_in_of_a_group_is_audited_under_its_author(supervisor, crew):
    stored = await asyncio.gather(check_in(crew), check_in(supervisor))

    histories = [
        (await supervisor.get("/audit-entries", entity="muster-check-ins", recordId=row["id"]))
        for row in stored
    ]
    authors = [[entry["userId"] for entry in history.json()] for history in histories]
    assert authors == [[crew.user_id], [supervisor.user_id]]


async def test_refused_check_in_does_not_affect_its_group(supervisor):
    bodies = [create_check_in(supervisor, userId="nobody"), create_check_in(supervisor)]

    responses = await asyncio.gather(*(post_check_in(supervisor, body) for body in bodies))

    assert [response.status_code for response in responses] == [422, 200]


async def test_replay_within_one_group_stores_one_record(crew):
    body = create_check_in(crew)

    responses = await asyncio.gather(*(post_check_in(crew, body, "key") for _ in range(3)))

    stored = await crew.list_records("muster-check-ins")
    assert [response.json() for response in responses] == stored * 3


async def test_put_replays_a_posted_check_in(crew):
    body = create_check_in(crew, baseRevision=None)
    posted = (await post_check_in(crew, body, "key")).json()

    assert await crew.store("muster-check-ins", body, key="key") == posted


async def test_later_replay_returns_the_stored_record(crew):
    body = create_check_in(crew)
    first = await post_check_in(crew, body, "key")

    second = await post_check_in(crew, body, "key")

    assert second.json() == first.json()


@pytest.mark.parametrize(
    ("key", "expected_code"), [("key", "idempotency_key_reused"), ("other", "record_immutable")]
)
async def test_check_in_cannot_be_rewritten(crew, key, expected_code):
    body = create_check_in(crew)
    await post_check_in(crew, body, "key")

    response = await post_check_in(crew, {**body, "queuedOffline": True}, key)

    assert response.json()["code"] == expected_code


async def test_response_carries_the_sync_epoch(crew):
    response = await post_check_in(crew, create_check_in(crew))

    assert response.headers["X-Sync-Epoch"] == (await crew.get("/musters")).headers["X-Sync-Epoch"]


async def test_failed_commit_acknowledges_no_check_in(crew, monkeypatch):
    async def fail_commit(_):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    responses = await asyncio.gather(
        *(post_check_in(crew, create_check_in(crew)) for _ in range(2))
    )

    assert [response.status_code for response in responses] == [503, 503]
    assert await crew.list_records("muster-check-ins") == []
