import pytest

from tests.support.payloads import create_media_key
from tests.support.yard import add_scaffold

ENTITY = "leases"


def build_lease(scaffold_id, start):
    return {
        "scaffoldId": scaffold_id,
        "start": start,
        "end": None,
        "minimumDays": 28,
        "recipientName": "Ana Costa",
        "signatureUri": create_media_key(),
        "handoverNote": "",
        "offHireNote": "",
    }


@pytest.fixture
async def open_lease(site, supervisor):
    return await supervisor.store(ENTITY, build_lease(await add_scaffold(site), "2020-03-01"))


@pytest.fixture
async def ended_lease(supervisor, open_lease):
    return await supervisor.store(ENTITY, {**open_lease, "end": "2020-03-10"})


async def test_second_open_lease_returns_the_first_as_a_duplicate(supervisor, open_lease):
    response = await supervisor.put(ENTITY, build_lease(open_lease["scaffoldId"], "2020-04-01"))

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_key")
    assert response.json()["serverRecord"]["id"] == open_lease["id"]


@pytest.mark.parametrize(("start", "expected_status"), [("2020-03-10", 409), ("2020-03-11", 200)])
async def test_next_lease_starts_after_the_off_hire_date(
    supervisor, ended_lease, start, expected_status
):
    response = await supervisor.put(ENTITY, build_lease(ended_lease["scaffoldId"], start))

    assert response.status_code == expected_status


async def test_off_hire_records_its_author(supervisor, ended_lease):
    assert ended_lease["offHiredBy"] == supervisor.user_id


async def test_end_before_start_is_refused(supervisor, open_lease):
    response = await supervisor.put(ENTITY, {**open_lease, "end": "2020-02-29"})

    assert response.json()["code"] == "validation_failed"


async def test_signed_handover_is_immutable(supervisor, open_lease):
    response = await supervisor.put(ENTITY, {**open_lease, "minimumDays": 7})

    assert response.json()["code"] == "record_immutable"


async def test_passed_off_hire_is_immutable(supervisor, ended_lease):
    response = await supervisor.put(ENTITY, {**ended_lease, "end": "2020-03-20"})

    assert response.json()["code"] == "record_immutable"


async def test_off_hire_change_recorded_before_the_end_is_accepted_late(supervisor, ended_lease):
    change = {"end": "2020-03-20", "deviceTime": "2020-03-09T00:00:00Z"}

    lease = await supervisor.store(ENTITY, ended_lease | change)

    assert lease["end"] == "2020-03-20"


async def test_office_cannot_off_hire(office, open_lease):
    assert (await office.put(ENTITY, {**open_lease, "end": "2020-03-10"})).status_code == 403
