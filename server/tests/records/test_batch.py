from putlog.hazards.entities import ENTITIES
from putlog.middleware import MAX_JSON_BYTES
from putlog.records import batch
from tests.support.payloads import build_assessment
from tests.support.site import create_id

ENTITY = "hazard-assessments"


def build_write(phone, *, depends_on=(), entity=ENTITY, **fields):
    record = build_assessment(phone, **fields)
    return {
        "idempotencyKey": create_id(),
        "entity": entity,
        "id": record["id"],
        "body": {**record, "projectId": phone.project_id, "baseRevision": None},
        "dependsOn": [write["idempotencyKey"] for write in depends_on],
    }


async def send_batch(phone, *writes):
    response = await phone.send("POST", "/writes", json={"writes": writes})
    assert response.status_code == 200, response.text
    return response.json()["results"]


def list_statuses(results):
    return [result["status"] for result in results]


async def test_writes_are_stored_in_order(crew):
    writes = [build_write(crew) for _ in range(3)]

    results = await send_batch(crew, *writes)

    stored = await crew.list_records(ENTITY)
    assert [record["id"] for record in stored] == [write["id"] for write in writes]
    assert [result["body"] for result in results] == stored


async def test_a_refused_write_holds_back_only_its_dependents(crew):
    refused = build_write(crew, workPackId="missing")
    child = build_write(crew, depends_on=[refused])
    grandchild = build_write(crew, depends_on=[child])

    results = await send_batch(
        crew, build_write(crew), refused, child, grandchild, build_write(crew)
    )

    assert list_statuses(results) == [200, 422, 424, 424, 200]
    assert len(await crew.list_records(ENTITY)) == 2


async def test_a_put_replays_a_write_from_a_batch(crew):
    write = build_write(crew)
    (result,) = await send_batch(crew, write)

    assert await crew.store(ENTITY, write["body"], key=write["idempotencyKey"]) == result["body"]


async def test_a_conflict_carries_the_server_record(crew, supervisor):
    stored = await crew.store(ENTITY, build_assessment(crew))

    (result,) = await send_batch(supervisor, build_write(supervisor, id=stored["id"]))

    assert (result["status"], result["body"]["serverRecord"]) == (409, stored)


async def test_each_invalid_write_gets_its_own_error(crew, other_site):
    stranger = await other_site.add_member("crew")

    results = await send_batch(
        crew,
        build_write(crew, task=7),
        build_write(crew, entity="people"),
        build_write(crew, entity="unknown"),
        build_write(stranger),
    )

    assert list_statuses(results) == [422, 404, 404, 404]


async def test_a_server_error_ends_the_batch(crew, monkeypatch):
    async def raise_error(*_):
        raise RuntimeError("the effect failed")

    monkeypatch.setattr(ENTITIES[0], "apply_effects", raise_error)

    results = await send_batch(crew, build_write(crew), build_write(crew))

    assert list_statuses(results) == [500, 424]
    assert await crew.list_records(ENTITY) == []


async def test_writes_after_the_time_limit_are_not_attempted(crew, monkeypatch):
    monkeypatch.setattr(batch, "MAX_BATCH_SECONDS", 0)

    results = await send_batch(crew, build_write(crew), build_write(crew))

    assert list_statuses(results) == [200, 424]


async def test_an_oversized_batch_is_refused(crew):
    write = build_write(crew, task="x" * MAX_JSON_BYTES)

    response = await crew.send("POST", "/writes", json={"writes": [write]})

    assert response.status_code == 413


async def test_a_batch_for_another_sync_epoch_is_refused(crew, http):
    headers = {"Authorization": f"Bearer {crew.access_token}", "If-Sync-Epoch": "earlier"}

    response = await http.post("/writes", headers=headers, json={"writes": [build_write(crew)]})

    assert (response.status_code, response.json()["code"]) == (412, "sync_epoch_changed")
