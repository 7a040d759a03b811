import pytest

from putlog.inspections.starter_checklists import build_starter_checklists
from tests.support.payloads import create_media_key
from tests.support.tags import add_tag, add_template, build_inspection, fetch_record

ENTITY = "inspections"
HARNESS = {"name": "Harness 17", "targetType": "ppe", "serialNumber": ""}


@pytest.fixture
async def tag(site):
    await add_template(site)
    return await add_tag(site)


@pytest.fixture
async def harness(site, supervisor):
    await add_template(site, "ppe")
    return await supervisor.store("assets", HARNESS)


@pytest.fixture
async def harness_fail(crew, harness):
    return await crew.store(ENTITY, build_inspection(harness["id"], "fail", "ppe"))


async def test_fail_is_accepted_from_any_member(office, tag):
    assert (await office.store(ENTITY, build_inspection(tag.id, "fail")))["result"] == "fail"


async def test_fail_is_accepted_unsigned_and_without_its_template(crew, tag):
    inspection = build_inspection(tag.id, "fail", signatureUri=None, templateId="removed")

    assert (await crew.put(ENTITY, inspection)).status_code == 200


async def test_pass_needs_the_inspection_permission(office, tag):
    assert (await office.put(ENTITY, build_inspection(tag.id, "pass"))).status_code == 403


async def test_pass_needs_a_signature(crew, tag):
    response = await crew.put(ENTITY, build_inspection(tag.id, "pass", signatureUri=None))

    assert response.status_code == 422


async def test_checklist_of_only_na_answers_is_refused(crew, tag):
    assert (await crew.put(ENTITY, build_inspection(tag.id, "na"))).status_code == 422


async def test_pass_needs_a_checklist_for_its_target_type(crew, tag, harness):
    response = await crew.put(ENTITY, build_inspection(tag.id, "pass", templateId="ppe"))

    assert response.status_code == 422


async def test_server_derives_the_scaffold(crew, tag):
    stored = await crew.store(ENTITY, build_inspection(tag.id, "fail", scaffoldId="other"))

    assert stored["scaffoldId"] == tag.scaffold_id


async def test_inspection_cannot_be_rewritten(crew, tag):
    stored = await crew.store(ENTITY, build_inspection(tag.id, "fail"))

    response = await crew.put(ENTITY, {**stored, "actionTaken": "None"})

    assert response.json()["code"] == "record_immutable"


async def test_author_can_upload_the_photos(crew, tag):
    key = create_media_key("png")
    await crew.store(ENTITY, build_inspection(tag.id, "fail", photoKeys=[key]))

    assert (await crew.upload(key, b"\x89PNG\r\n\x1a\n" + bytes(32))).status_code == 200


async def test_crew_cannot_add_an_asset(crew):
    assert (await crew.put("assets", HARNESS)).status_code == 403


async def test_fail_takes_an_asset_out_of_service(crew, harness, harness_fail):
    assert (await fetch_record(crew, "assets", harness["id"]))["status"] == "out_of_service"


async def test_pass_that_missed_the_fail_keeps_an_asset_out(crew, harness, harness_fail):
    await crew.store(ENTITY, build_inspection(harness["id"], "pass", "ppe"))

    assert (await fetch_record(crew, "assets", harness["id"]))["status"] == "out_of_service"


async def test_pass_that_clears_the_fail_returns_an_asset(crew, harness, harness_fail):
    cleared = {"clearedRestrictionIds": [harness_fail["id"]]}

    await crew.store(ENTITY, build_inspection(harness["id"], "pass", "ppe", **cleared))

    assert (await fetch_record(crew, "assets", harness["id"]))["status"] == "in_service"


def test_starter_checklists_cover_every_target_type():
    target_types = [template.target_type for template in build_starter_checklists("project")]

    assert target_types == ["tag", "ppe", "vehicle", "equipment"]


async def test_first_pull_holds_the_newest_inspections_and_every_fail(crew, tag, monkeypatch):
    monkeypatch.setattr("putlog.inspections.entities.MAX_RECENT_COUNT", 1)
    fail, _, newest_pass = [
        await crew.store(ENTITY, build_inspection(tag.id, result))
        for result in ("fail", "pass", "pass")
    ]

    assert await crew.list_records(ENTITY, recent=True) == [fail, newest_pass]
