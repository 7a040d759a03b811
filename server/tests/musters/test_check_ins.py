from datetime import datetime, timedelta

import pytest

from tests.support.musters import (
    add_ended_muster,
    check_in,
    create_check_in,
    end_muster,
    get_time,
    post_check_in,
    start_muster,
)


async def list_muster_ids(phone):
    return [row["musterId"] for row in await phone.list_records("muster-check-ins")]


async def test_post_stores_what_a_put_stores(supervisor, crew):
    muster = await start_muster(supervisor)
    fields = {"lat": -27.4, "lng": 153.15, "musterPointId": "a", "queuedOffline": True}
    body = create_check_in(crew, muster["id"], deviceTime=get_time(1).isoformat(), **fields)

    posted = (await post_check_in(crew, body)).json()
    put = await crew.store("muster-check-ins", {**body, "id": "put"})

    assert {**posted, "id": "put", "revision": put["revision"]} == put
    assert await crew.list_records("muster-check-ins") == [posted, put]


async def test_id_of_a_merged_start_stays_valid(supervisor, crew):
    muster = await start_muster(supervisor)
    merged = await start_muster(supervisor)

    assert (await check_in(crew, merged["id"]))["musterId"] == muster["id"]


async def test_check_in_that_arrives_after_the_end_is_counted(supervisor, crew):
    muster = await start_muster(supervisor)
    body = create_check_in(crew, muster["id"], queuedOffline=True)
    await end_muster(supervisor, muster)

    response = await post_check_in(crew, body)

    assert response.json()["musterId"] == muster["id"]


async def test_check_in_for_an_ended_muster_counts_for_the_one_then_active(site, supervisor, crew):
    earlier = await add_ended_muster(site, 90, 60)
    muster = await start_muster(supervisor)

    assert (await check_in(crew, earlier.id))["musterId"] == muster["id"]


async def test_check_in_without_an_alert_counts_for_the_muster_active_then(site, crew):
    muster = await add_ended_muster(site, 90, 60)

    assert (await check_in(crew, minutes_ago=70))["musterId"] == muster.id


@pytest.mark.parametrize(("minutes_ago", "is_counted"), [(14, True), (16, False)])
async def test_earlier_check_in_counts_only_within_15_minutes_of_the_start(
    supervisor, crew, minutes_ago, is_counted
):
    await check_in(crew, minutes_ago=minutes_ago)

    muster = await start_muster(supervisor)

    assert await list_muster_ids(crew) == [muster["id"] if is_counted else None]


async def test_check_in_waits_for_the_unsent_start_that_it_names(supervisor):
    await check_in(supervisor, "unsent-start", minutes_ago=40)

    await start_muster(supervisor, id="unsent-start")

    assert await list_muster_ids(supervisor) == ["unsent-start"]


async def test_wrong_device_clock_is_corrected_by_sent_at(crew):
    stored = await check_in(crew, minutes_ago=185, sentAt=get_time(180).isoformat())

    assert abs(datetime.fromisoformat(stored["at"]) - get_time(5)) < timedelta(minutes=1)


async def test_crew_member_cannot_mark_another_person(supervisor, crew):
    response = await post_check_in(crew, create_check_in(crew, userId=supervisor.user_id))

    assert response.status_code == 403


async def test_crew_member_reads_only_their_own_check_ins(supervisor, crew):
    await check_in(supervisor)
    mark = await check_in(supervisor, userId=crew.user_id)

    assert await crew.list_records("muster-check-ins") == [mark]


async def test_check_in_to_another_project_returns_404(crew, other_site):
    response = await post_check_in(crew, create_check_in(crew, projectId=other_site.project_id))

    assert response.status_code == 404


async def test_path_that_differs_from_the_body_returns_422(crew):
    response = await crew.send("POST", "/musters/a/checkins", json=create_check_in(crew, "b"))

    assert response.status_code == 422


async def test_check_in_after_logout_returns_401(crew):
    await crew.send("POST", "/auth/logout")

    assert (await post_check_in(crew, create_check_in(crew))).status_code == 401
