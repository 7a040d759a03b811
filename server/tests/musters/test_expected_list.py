import pytest

from putlog.musters.models import Muster
from putlog.musters.summary import load_muster_summary
from tests.support.musters import check_in, record_attendance, start_muster


async def load_summary(site, muster):
    async with site.open_session() as session:
        record = await session.get_one(Muster, (site.project_id, muster["id"]))
        return await load_muster_summary(session, record)


async def load_missing(site, muster):
    return [(entry.user_id, entry.type) for entry in (await load_summary(site, muster)).missing]


async def test_person_signed_in_at_the_call_is_expected(site, supervisor, crew):
    await record_attendance(crew, "in", 120)

    muster = await start_muster(supervisor)

    assert await load_missing(site, muster) == [(crew.user_id, "in")]


async def test_sign_in_that_arrives_after_the_call_is_expected(site, supervisor, crew):
    muster = await start_muster(supervisor)

    await record_attendance(crew, "in", 120)

    assert await load_missing(site, muster) == [(crew.user_id, "in")]


@pytest.mark.parametrize(
    ("minutes_ago", "auto", "expected_types"), [(29, True, ["out"]), (31, True, []), (5, False, [])]
)
async def test_only_a_recent_automatic_sign_out_is_unconfirmed(
    site, supervisor, crew, minutes_ago, auto, expected_types
):
    await record_attendance(crew, "in", 120)
    await record_attendance(crew, "out", minutes_ago, auto)

    muster = await start_muster(supervisor)

    assert [entry_type for _, entry_type in await load_missing(site, muster)] == expected_types


@pytest.mark.parametrize("minutes_ago", [0, 60])
async def test_sign_out_that_arrives_after_the_call_is_unconfirmed(
    site, supervisor, crew, minutes_ago
):
    await record_attendance(crew, "in", 120)
    muster = await start_muster(supervisor)

    await record_attendance(crew, "out", minutes_ago)

    assert await load_missing(site, muster) == [(crew.user_id, "out")]


async def test_person_who_checks_in_without_a_sign_in_is_expected(site, supervisor, crew):
    muster = await start_muster(supervisor)

    await check_in(crew, muster["id"])

    assert (await load_summary(site, muster)).expected_count == 1


async def test_withdrawn_mark_makes_the_person_missing_again(site, supervisor, crew):
    await record_attendance(crew, "in", 120)
    muster = await start_muster(supervisor)
    mark = await check_in(supervisor, muster["id"], userId=crew.user_id)

    await check_in(supervisor, muster["id"], userId=crew.user_id, withdrawnCheckInId=mark["id"])

    assert await load_missing(site, muster) == [(crew.user_id, "in")]


async def test_marshal_cannot_withdraw_another_authors_check_in(site, supervisor, crew):
    muster = await start_muster(supervisor)
    own = await check_in(crew, muster["id"])

    await check_in(supervisor, muster["id"], userId=crew.user_id, withdrawnCheckInId=own["id"])

    assert list((await load_summary(site, muster)).accounted) == [crew.user_id]


async def test_crew_member_cannot_read_the_expected_list(crew):
    assert (await crew.get("/muster-rosters")).status_code == 403
