import asyncio

from tests.support.musters import (
    check_in,
    create_start,
    end_muster,
    get_time,
    record_attendance,
    start_muster,
)


async def test_crew_member_cannot_start_a_muster(crew):
    response = await crew.put("musters", create_start())

    assert response.status_code == 403


async def test_crew_member_polls_only_the_active_muster(supervisor, crew):
    await start_muster(supervisor, "drill")
    muster = await start_muster(supervisor)

    assert await crew.list_records("musters", status="active") == [muster]


async def test_start_merges_into_a_recent_emergency(supervisor):
    first = await start_muster(supervisor, deviceTime=get_time(9).isoformat())

    second = await start_muster(supervisor, "fire")

    assert (second["status"], second["mergedIntoId"]) == ("merged", first["id"])


async def test_start_replaces_a_muster_over_ten_minutes_old(supervisor):
    await start_muster(supervisor, deviceTime=get_time(11).isoformat())

    second = await start_muster(supervisor)

    first, _ = await supervisor.list_records("musters")
    assert (first["status"], first["replacedById"]) == ("ended", second["id"])


async def test_start_replaces_a_drill_without_its_check_ins(supervisor, crew):
    drill = await start_muster(supervisor, "drill")
    await check_in(crew, drill["id"])
    await check_in(supervisor)

    await start_muster(supervisor)

    check_ins = await supervisor.list_records("muster-check-ins")
    assert [row["musterId"] for row in check_ins] == [drill["id"], drill["id"]]


async def test_simultaneous_starts_leave_one_active_muster(site):
    phones = [await site.add_member("supervisor") for _ in range(3)]

    musters = await asyncio.gather(*(start_muster(phone) for phone in phones))

    assert sorted(muster["status"] for muster in musters) == ["active", "merged", "merged"]


async def test_start_confirmed_again_after_a_lost_response_stays_one_muster(supervisor):
    muster = await start_muster(supervisor, "drill")

    await start_muster(supervisor, "drill", id=muster["id"])

    assert [row["status"] for row in await supervisor.list_records("musters")] == ["active"]


async def test_end_needs_a_reason_while_someone_is_missing(supervisor, crew):
    await record_attendance(crew, "in", 60)
    muster = await start_muster(supervisor)

    response = await end_muster(supervisor, muster, reason=" ")

    assert response.json()["code"] == "reason_required"


async def test_end_needs_no_reason_once_everyone_is_accounted_for(supervisor, crew):
    await record_attendance(crew, "in", 60)
    muster = await start_muster(supervisor)
    await check_in(crew, muster["id"])

    response = await end_muster(supervisor, muster, reason="")

    assert response.json()["endedBy"] == supervisor.user_id


async def test_ended_muster_cannot_become_active_again(supervisor):
    ended = (await end_muster(supervisor, await start_muster(supervisor))).json()

    response = await supervisor.put("musters", {**ended, "status": "active"})

    assert response.json()["code"] == "invalid_transition"


async def test_ending_a_merged_start_does_not_end_the_active_muster(supervisor):
    await start_muster(supervisor)
    merged = await start_muster(supervisor)

    response = await end_muster(supervisor, merged)

    assert response.json()["code"] == "muster_merged"
