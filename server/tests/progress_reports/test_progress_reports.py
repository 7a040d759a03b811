from datetime import UTC, datetime, timedelta

import pytest

from putlog.progress_reports.models import ProgressReport
from putlog.work_packs.models import WorkPack
from tests.support.site import create_site

ENTITY = "progress-reports"
MORNING = "2025-03-03T00:00:00.000Z"
AFTERNOON = "2025-03-03T05:00:00.000Z"


def build_report(author, **fields):
    return {
        "workPackId": "WP-00062",
        "date": "2025-03-03",
        "fieldCopyAuthorId": author.user_id,
        "buildType": "Tower",
        "activity": "build",
        "workDone": "Built two lifts",
        "userIds": [],
        "startTime": None,
        "endTime": None,
        "materials": [],
        "delays": "",
        "delayMinutes": 0,
        "photoKeys": [],
        "status": "open",
        **fields,
    }


async def add_work_pack(site):
    await site.add_record(WorkPack, id="WP-00062", number=62, scope="Pipe rack access")


@pytest.fixture(autouse=True)
async def work_pack(site):
    await add_work_pack(site)


@pytest.fixture
async def open_report(crew):
    return await crew.store(ENTITY, build_report(crew, deviceTime=MORNING))


async def test_each_section_keeps_the_time_of_its_own_change(crew, open_report):
    stored = await crew.store(ENTITY, {**open_report, "delays": "Wind", "deviceTime": AFTERNOON})

    assert stored["sections"] == [
        {"key": "work", "savedAt": MORNING},
        {"key": "delays", "savedAt": AFTERNOON},
    ]


async def test_filed_report_is_locked(crew, open_report):
    filed = await crew.store(ENTITY, {**open_report, "status": "filed"})

    response = await crew.put(ENTITY, {**filed, "status": "open"})

    assert response.json()["code"] == "record_immutable"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"status": "filed", "workDone": ""}, "report_empty"),
        ({"fieldCopyAuthorId": None}, "validation_failed"),
        ({"date": "9999-12-31"}, "validation_failed"),
        ({"fieldCopyAuthorId": "absent"}, "unknown_reference"),
        ({"userIds": ["absent"]}, "unknown_reference"),
        ({"materials": [{"itemId": "absent", "qty": 1}]}, "unknown_reference"),
    ],
)
async def test_invalid_report_is_refused(crew, fields, expected_code):
    response = await crew.put(ENTITY, build_report(crew, **fields))

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(("role_id", "expected_status"), [("crew", 403), ("supervisor", 200)])
async def test_only_a_supervisor_adds_to_another_persons_report(
    site, open_report, role_id, expected_status
):
    other_member = await site.add_member(role_id)

    response = await other_member.put(ENTITY, {**open_report, "delays": "Wind"})

    assert response.status_code == expected_status


async def test_field_copy_author_can_add_to_the_report(supervisor, crew):
    report = await supervisor.store(ENTITY, build_report(crew))

    response = await crew.put(ENTITY, {**report, "delays": "Wind"})

    assert response.status_code == 200


async def test_labour_is_crew_size_times_elapsed_time(crew, supervisor):
    hours = {"startTime": "07:00", "endTime": "15:00"}

    stored = await crew.store(
        ENTITY, build_report(crew, userIds=[crew.user_id, supervisor.user_id], **hours)
    )

    assert stored["labourMinutes"] == 16 * 60


async def test_night_shift_across_a_clock_change_counts_elapsed_time(app, http):
    site = await create_site(app, http, time_zone="Europe/London")
    await add_work_pack(site)
    crew = await site.add_member("crew")
    shift = {"date": "2025-10-25", "startTime": "19:00", "endTime": "05:00"}

    stored = await crew.store(ENTITY, build_report(crew, userIds=[crew.user_id], **shift))

    assert stored["labourMinutes"] == 11 * 60


async def test_first_pull_has_old_open_reports_but_not_old_filed_ones(site, crew, open_report):
    filed_at = datetime.now(UTC) - timedelta(days=31)
    await site.add_record(
        ProgressReport,
        work_pack_id="WP-00062",
        date=filed_at.date(),
        field_copy_author_id=crew.user_id,
        status="filed",
        filed_at=filed_at,
    )

    reports = await crew.list_records(ENTITY, recent=True)

    assert [report["id"] for report in reports] == [open_report["id"]]
