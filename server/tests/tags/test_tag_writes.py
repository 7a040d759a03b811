from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.tags import (
    add_scaffold,
    add_tag,
    add_template,
    build_change,
    build_inspection,
    fetch_record,
)

CHANGES = "tag-status-changes"


def get_date(day_offset):
    return str(datetime.now(ZoneInfo("Australia/Brisbane")).date() + timedelta(days=day_offset))


def get_timestamp(day_offset):
    return (datetime.now(UTC) + timedelta(days=day_offset)).isoformat()


@pytest.fixture
async def new_tag(site):
    return {
        "code": "T-1",
        "scaffoldId": (await add_scaffold(site)).id,
        "entryPoint": "",
        "colour": "green",
        "dutyRating": "medium",
        "precautions": "",
        "isHarnessRequired": False,
    }


async def test_crew_cannot_raise_a_tag(crew, new_tag):
    assert (await crew.put("tags", new_tag)).status_code == 403


async def test_code_is_unique_whatever_its_case(supervisor, new_tag):
    await supervisor.store("tags", new_tag)

    response = await supervisor.put("tags", {**new_tag, "code": " t-1 "})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_key")


async def test_blank_code_is_refused(supervisor, new_tag):
    assert (await supervisor.put("tags", {**new_tag, "code": "  "})).status_code == 422


async def test_put_cannot_change_a_raised_tag(supervisor, new_tag):
    stored = await supervisor.store("tags", {**new_tag, "colour": "red"})

    response = await supervisor.put("tags", {**stored, "colour": "green"})

    assert response.json()["code"] == "record_immutable"


async def test_tag_raised_red_is_its_own_restriction(supervisor, new_tag):
    stored = await supervisor.store("tags", {**new_tag, "colour": "red"})

    assert stored["restrictionIds"] == [stored["id"]]


async def test_future_device_time_cannot_extend_a_new_tag(supervisor, new_tag):
    stored = await supervisor.store("tags", {**new_tag, "deviceTime": get_timestamp(40)})

    assert stored["expiresAt"] == get_date(7)


async def test_future_inspection_time_cannot_extend_a_tag(site, crew):
    tag = await add_tag(site)
    await add_template(site)

    await crew.store("inspections", build_inspection(tag.id, "pass", at=get_timestamp(40)))

    assert (await fetch_record(crew, "tags", tag.id))["expiresAt"] == get_date(7)


async def test_fast_clock_cannot_make_an_old_inspection_recent(site, crew):
    tag = await add_tag(site)
    await add_template(site)
    times = {"at": get_timestamp(37), "deviceTime": get_timestamp(37), "sentAt": get_timestamp(40)}

    await crew.store("inspections", build_inspection(tag.id, "pass", **times))

    assert (await fetch_record(crew, "tags", tag.id))["expiresAt"] == get_date(4)


async def test_any_member_can_turn_a_tag_red(site, office):
    tag = await add_tag(site)

    await office.store(CHANGES, build_change(tag.id, "red"))

    assert (await fetch_record(office, "tags", tag.id))["colour"] == "red"


@pytest.mark.parametrize("colour", ["green", "yellow"])
async def test_crew_cannot_relax_a_tag(site, crew, colour):
    tag = await add_tag(site, colour="red", restriction_ids=["r0"])

    response = await crew.put(CHANGES, build_change(tag.id, colour, clearedRestrictionIds=["r0"]))

    assert response.status_code == 403


async def test_red_from_crew_is_kept_without_its_dismantling(site, crew):
    tag = await add_tag(site)

    await crew.store(CHANGES, build_change(tag.id, "red", status="dismantled"))

    stored = await fetch_record(crew, "tags", tag.id)
    assert (stored["colour"], stored["status"]) == ("red", "active")


async def test_green_that_missed_a_red_is_stored_as_not_applied(site, supervisor):
    tag = await add_tag(site, colour="red", restriction_ids=["r0"])

    stored = await supervisor.store(CHANGES, build_change(tag.id, "green"))

    assert stored["isApplied"] is False


async def test_change_of_another_projects_tag_is_refused(other_site, supervisor):
    tag = await add_tag(other_site)

    response = await supervisor.put(CHANGES, build_change(tag.id, "red"))

    assert response.json()["code"] == "unknown_reference"
