from tests.support.payloads import create_media_key

ENTITY = "work-packs"
WORK_PACK = {
    "id": "WP-00062",
    "number": 62,
    "scope": "Pipe rack access",
    "buildType": "Tower",
    "activity": "build",
    "plannedDate": "2027-01-11",
    "status": "active",
    "drawingKeys": [],
}


async def test_id_must_be_the_padded_number(supervisor):
    response = await supervisor.put(ENTITY, {**WORK_PACK, "number": 63})

    assert response.json()["code"] == "validation_failed"


async def test_taken_number_returns_duplicate_key_with_the_stored_record(site, supervisor):
    stored = await supervisor.store(ENTITY, WORK_PACK)
    other_supervisor = await site.add_member("supervisor")

    response = await other_supervisor.put(ENTITY, {**WORK_PACK, "scope": "Another job"})

    assert (response.json()["code"], response.json()["serverRecord"]) == ("duplicate_key", stored)


async def test_another_project_can_use_the_same_number(supervisor, other_site):
    await supervisor.store(ENTITY, WORK_PACK)
    other_supervisor = await other_site.add_member("supervisor")

    response = await other_supervisor.put(ENTITY, WORK_PACK)

    assert response.status_code == 200


async def test_crew_cannot_create_a_work_pack(crew):
    response = await crew.put(ENTITY, WORK_PACK)

    assert response.status_code == 403


async def test_crew_can_download_an_attached_drawing(supervisor, crew):
    key = create_media_key("pdf")
    await supervisor.store(ENTITY, {**WORK_PACK, "drawingKeys": [key]})
    await supervisor.upload(key, b"%PDF-1.4")

    response = await crew.get(f"/media/{key}")

    assert response.content == b"%PDF-1.4"
