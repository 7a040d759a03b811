import pytest

from putlog.muster_points.models import MusterPoint

ENTITY = "muster-points"
POINT = {"name": "Muster A", "lat": -27.4, "lng": 153.15}


@pytest.mark.parametrize("role_id", ["crew", "supervisor", "owner", "office"])
async def test_every_member_reads_muster_points(site, role_id):
    await site.add_record(MusterPoint, **POINT)
    member = await site.add_member(role_id)

    points = await member.list_records(ENTITY)

    assert [point["name"] for point in points] == ["Muster A"]


async def test_inactive_point_is_listed_so_that_phones_hide_it(site, crew):
    await site.add_record(MusterPoint, **POINT, is_active=False)

    (point,) = await crew.list_records(ENTITY)

    assert point["isActive"] is False


async def test_put_returns_405(supervisor):
    response = await supervisor.put(ENTITY, POINT)

    assert response.status_code == 405
