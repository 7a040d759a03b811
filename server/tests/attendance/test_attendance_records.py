from datetime import UTC, datetime, timedelta

import pytest

from tests.support.payloads import create_media_key

ENTITY = "attendance-records"
NO_POSITION = {"lat": None, "lng": None}


def get_timestamp(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def build_record(user_id, **fields):
    return {
        "userId": user_id,
        "type": "in",
        "at": get_timestamp(),
        "lat": -27.4,
        "lng": 153.15,
        "fitForWork": True,
        "signatureUri": None,
        "auto": False,
        **fields,
    }


async def test_server_derives_inside_boundary(crew):
    record = build_record(crew.user_id, lng=153.157, insideBoundary=True)

    assert (await crew.store(ENTITY, record))["insideBoundary"] is False


async def test_sign_out_without_a_position_has_no_boundary_result(crew):
    stored = await crew.store(ENTITY, build_record(crew.user_id, type="out", **NO_POSITION))

    assert stored["insideBoundary"] is None


@pytest.mark.parametrize(
    "fields",
    [
        NO_POSITION,
        {**NO_POSITION, "signatureUri": "00000000-0000-4000-8000-000000000000.sig"},
        {"lat": None},
        {"fitForWork": None},
        {"auto": True},
    ],
)
async def test_incomplete_self_sign_in_is_refused(crew, fields):
    response = await crew.put(ENTITY, build_record(crew.user_id, **fields))

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_crew_member_cannot_sign_in_another_person(crew, supervisor):
    record = build_record(supervisor.user_id, signatureUri=create_media_key())

    assert (await crew.put(ENTITY, record)).status_code == 403


async def test_supervisor_signs_in_a_person_who_has_no_login(site, supervisor):
    person = await site.add_person()
    record = build_record(person.id, signatureUri=create_media_key(), **NO_POSITION)

    stored = await supervisor.store(ENTITY, record)

    assert (stored["userId"], stored["recordedBy"]) == (person.id, supervisor.user_id)


async def test_crew_sign_in_needs_a_signature(crew, supervisor):
    assert (await supervisor.put(ENTITY, build_record(crew.user_id))).status_code == 422


async def test_automatic_sign_out_of_another_person_is_refused(crew, supervisor):
    record = build_record(crew.user_id, type="out", auto=True)

    assert (await supervisor.put(ENTITY, record)).status_code == 422


async def test_person_from_another_project_is_refused(supervisor, other_site):
    person = await other_site.add_person()

    response = await supervisor.put(ENTITY, build_record(person.id, type="out"))

    assert response.json()["code"] == "unknown_reference"


async def test_record_cannot_be_changed(crew):
    stored = await crew.store(ENTITY, build_record(crew.user_id, fitForWork=False))

    response = await crew.put(ENTITY, {**stored, "fitForWork": True})

    assert response.json()["code"] == "record_immutable"


async def test_time_is_corrected_for_a_wrong_device_clock(crew):
    record = build_record(crew.user_id, at=get_timestamp(hours=1), sentAt=get_timestamp(hours=3))

    stored = await crew.store(ENTITY, record)

    age = datetime.now(UTC) - datetime.fromisoformat(stored["at"])
    assert abs(age - timedelta(hours=2)) < timedelta(minutes=1)


async def test_crew_member_reads_only_their_own_records(crew, supervisor):
    own = await crew.store(ENTITY, build_record(crew.user_id))
    await supervisor.store(ENTITY, build_record(supervisor.user_id))

    assert await crew.list_records(ENTITY) == [own]


async def test_office_reads_all_records(crew, office):
    stored = await crew.store(ENTITY, build_record(crew.user_id))

    assert await office.list_records(ENTITY) == [stored]


async def test_recent_window_includes_each_persons_latest_record(crew, supervisor):
    latest = await crew.store(ENTITY, build_record(crew.user_id, at=get_timestamp(days=-40)))
    await crew.store(ENTITY, build_record(crew.user_id, type="out", at=get_timestamp(days=-41)))

    assert await supervisor.list_records(ENTITY, recent=True) == [latest]
