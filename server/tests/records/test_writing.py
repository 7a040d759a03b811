import asyncio

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.work_packs.models import WorkPack
from tests.support.payloads import build_assessment

ENTITY = "hazard-assessments"


async def test_five_parallel_identical_puts_store_one_row(crew):
    assessment = build_assessment(crew)

    records = await asyncio.gather(*(crew.store(ENTITY, assessment, key="key") for _ in range(5)))

    assert len({record["revision"] for record in records}) == 1
    assert await crew.list_records(ENTITY) == records[:1]


async def test_same_key_with_another_payload_returns_422(crew):
    await crew.store(ENTITY, build_assessment(crew), key="key")

    response = await crew.put(ENTITY, build_assessment(crew), key="key")

    assert (response.status_code, response.json()["code"]) == (422, "idempotency_key_reused")


async def test_replay_ignores_sent_at(crew):
    assessment = build_assessment(crew, sentAt="2027-01-11T07:00:00Z")
    stored = await crew.store(ENTITY, assessment, key="key")

    replayed = await crew.store(ENTITY, {**assessment, "sentAt": "2027-01-11T08:00:00Z"}, key="key")

    assert replayed == stored


async def test_put_with_stale_revision_returns_409_and_the_server_record(site, crew, supervisor):
    submitted = await crew.store(ENTITY, build_assessment(crew))
    current = await supervisor.store(ENTITY, {**submitted, "status": "under_review"})
    second_phone = await site.open_phone(supervisor.user_id)

    response = await second_phone.put(ENTITY, {**submitted, "status": "under_review"})

    assert response.status_code == 409
    assert response.json()["serverRecord"] == current


async def test_chain_of_edits_from_one_phone_does_not_conflict(crew, supervisor):
    submitted = await crew.store(ENTITY, build_assessment(crew))
    await supervisor.store(ENTITY, {**submitted, "status": "under_review"})

    response = await supervisor.put(ENTITY, {**submitted, "status": "approved"})

    assert response.status_code == 200


async def test_server_decides_authorship(crew):
    stored = await crew.store(ENTITY, build_assessment(crew, createdBy="someone-else"))

    assert stored["createdBy"] == crew.user_id


async def test_reference_to_another_project_returns_422(crew, other_site):
    await other_site.add_record(WorkPack, id="WP-00062", number=62, scope="Theirs")

    response = await crew.put(ENTITY, build_assessment(crew, workPackId="WP-00062"))

    assert response.json()["code"] == "unknown_reference"


@pytest.mark.parametrize("task", ["a\x00b", "", "x" * 201])
async def test_invalid_text_returns_422(crew, task):
    response = await crew.put(ENTITY, build_assessment(crew, task=task))

    assert response.json()["code"] == "validation_failed"


async def test_json_body_over_1_mb_returns_413(crew):
    response = await crew.put(ENTITY, build_assessment(crew, padding="x" * 1024 * 1024))

    assert response.status_code == 413


async def test_failed_commit_is_not_acknowledged(crew, monkeypatch):
    async def fail_commit(_):
        raise OperationalError("COMMIT", None, Exception("connection lost"))

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    response = await crew.put(ENTITY, build_assessment(crew))

    assert response.status_code == 503


async def test_200_simultaneous_requests_all_complete(crew):
    writes = [crew.put(ENTITY, build_assessment(crew)) for _ in range(100)]
    reads = [crew.get("/people") for _ in range(100)]

    responses = await asyncio.gather(*writes, *reads)

    assert {response.status_code for response in responses} == {200}


async def test_history_lists_changed_values_newest_first(crew, supervisor):
    submitted = await crew.store(ENTITY, build_assessment(crew))
    await supervisor.store(ENTITY, {**submitted, "status": "under_review"})

    latest, first = (
        await crew.get("/audit-entries", entity=ENTITY, recordId=submitted["id"])
    ).json()

    assert latest["changes"] == {"status": "under_review", "reviewerId": supervisor.user_id}
    assert first["userId"] == crew.user_id
