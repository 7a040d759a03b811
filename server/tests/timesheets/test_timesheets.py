from datetime import UTC, datetime

import pytest

from putlog.people.models import Company, Shift
from putlog.timesheets.schemas import MAX_ENTRY_COUNT
from tests.support.site import create_id

ENTITY = "timesheets"


def build_entry(user_id, **fields):
    return {"userId": user_id, "start": "07:00", "end": "17:00", "supervisorId": None, **fields}


@pytest.fixture
async def timesheet(site, crew):
    company = await site.add_record(Company, name="Northline Access")
    shift = await site.add_record(Shift, name="Days", start_time="07:00", end_time="17:00")
    return {
        "date": datetime.now(UTC).date().isoformat(),
        "companyId": company.id,
        "shiftId": shift.id,
        "entries": [build_entry(crew.user_id)],
    }


async def test_office_reads_what_a_supervisor_stored(supervisor, office, timesheet):
    await supervisor.store(ENTITY, timesheet)

    (stored,) = await office.list_records(ENTITY)

    assert stored["entries"] == timesheet["entries"]


async def test_crew_cannot_read_timesheets(crew):
    assert (await crew.get(f"/{ENTITY}")).status_code == 403


async def test_second_timesheet_for_date_and_company_returns_the_first(site, supervisor, timesheet):
    first = await supervisor.store(ENTITY, timesheet)
    other_supervisor = await site.add_member("supervisor")

    response = await other_supervisor.put(ENTITY, timesheet)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_key")
    assert response.json()["serverRecord"]["id"] == first["id"]


async def test_date_cannot_change(supervisor, timesheet):
    stored = await supervisor.store(ENTITY, timesheet)

    response = await supervisor.put(ENTITY, {**stored, "date": "2020-01-01"})

    assert response.json()["code"] == "record_immutable"


@pytest.mark.parametrize(
    ("entry_fields", "expected_code"),
    [
        ({"end": "07:00"}, "validation_failed"),
        ({"end": "24:00"}, "validation_failed"),
        ({"userId": "unknown"}, "unknown_reference"),
        ({"supervisorId": "unknown"}, "unknown_reference"),
    ],
)
async def test_invalid_entry_is_refused(supervisor, timesheet, entry_fields, expected_code):
    entries = [build_entry(supervisor.user_id, **entry_fields)]

    response = await supervisor.put(ENTITY, {**timesheet, "entries": entries})

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_unknown_shift_is_refused(supervisor, timesheet):
    response = await supervisor.put(ENTITY, {**timesheet, "shiftId": create_id()})

    assert response.json()["code"] == "unknown_reference"


async def test_largest_timesheet_fits_the_body_limit(supervisor, timesheet):
    entries = [build_entry(supervisor.user_id, supervisorId=supervisor.user_id)] * MAX_ENTRY_COUNT

    stored = await supervisor.store(ENTITY, {**timesheet, "entries": entries})

    assert len(stored["entries"]) == MAX_ENTRY_COUNT


async def test_first_pull_leaves_out_old_timesheets(supervisor, timesheet):
    recent = await supervisor.store(ENTITY, timesheet)
    await supervisor.store(ENTITY, {**timesheet, "date": "2020-01-06"})

    assert await supervisor.list_records(ENTITY, recent=True) == [recent]


async def test_old_week_loads_by_date(supervisor, timesheet):
    await supervisor.store(ENTITY, timesheet)
    old = await supervisor.store(ENTITY, {**timesheet, "date": "2020-01-06"})

    records = await supervisor.list_records(
        ENTITY, filterField="date", filterFrom="2020-01-06", filterTo="2020-01-12"
    )

    assert records == [old]
