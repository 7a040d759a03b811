import asyncio
from datetime import UTC, datetime

import pytest

from putlog.hazards.models import HazardAssessment
from putlog.registry import ENTITIES
from tests.support.payloads import build_assessment

ENTITY = "hazard-assessments"


async def add_old_assessment(site, status):
    return await site.add_record(
        HazardAssessment,
        task=status,
        status=status,
        hazards=[],
        user_ids=[],
        signatures=[],
        created_at=datetime(2020, 1, 1, tzinfo=UTC),
    )


async def test_cursor_misses_nothing_under_concurrent_writers(crew):
    writes = asyncio.gather(*(crew.store(ENTITY, build_assessment(crew)) for _ in range(60)))
    seen_ids, cursor, is_finished = set(), 0, False

    while not is_finished:
        were_writes_done = writes.done()
        page = (await crew.get(f"/{ENTITY}", since=cursor, limit=7)).json()
        seen_ids |= {item["id"] for item in page["items"]}
        cursor, is_finished = page["cursor"], were_writes_done and not page["hasMore"]

    assert seen_ids == {record["id"] for record in await writes}


async def test_recent_window_keeps_old_open_records_only(site, crew):
    await add_old_assessment(site, "closed")
    await add_old_assessment(site, "approved")

    records = await crew.list_records(ENTITY, recent=True)

    assert [record["status"] for record in records] == ["approved"]


async def test_range_filter_loads_older_records(site, crew):
    old = await add_old_assessment(site, "closed")
    await crew.store(ENTITY, build_assessment(crew))

    records = await crew.list_records(
        ENTITY,
        filterField="createdAt",
        filterFrom="2019-12-01T00:00:00Z",
        filterTo="2020-02-01T00:00:00Z",
    )

    assert [record["id"] for record in records] == [old.id]


async def test_filter_on_an_undeclared_field_returns_422(crew):
    response = await crew.get(f"/{ENTITY}", filterField="task", filterFrom="a", filterTo="z")

    assert response.status_code == 422


async def test_revisions_report_each_entity_highest_revision(site, crew):
    stored = await crew.store(ENTITY, build_assessment(crew))

    response = await crew.get(f"/projects/{site.project_id}/revisions")

    assert response.json()["revisions"][ENTITY] == stored["revision"]


@pytest.mark.parametrize("entity", ENTITIES)
async def test_another_project_list_returns_404(supervisor, other_site, entity):
    response = await supervisor.get(f"/{entity}", projectId=other_site.project_id)

    assert response.status_code == 404


async def test_another_project_record_returns_404(crew, other_site):
    stored = await crew.store(ENTITY, build_assessment(crew))
    outsider = await other_site.add_member("supervisor")

    response = await outsider.get(f"/{ENTITY}/{stored['id']}")

    assert response.status_code == 404


async def test_write_to_another_project_returns_404(crew, other_site):
    response = await crew.put(ENTITY, build_assessment(crew, projectId=other_site.project_id))

    assert response.status_code == 404


async def test_max_page_size_shortens_a_page(crew, monkeypatch):
    monkeypatch.setattr(type(ENTITIES[ENTITY]), "max_page_size", 1)
    first = await crew.store(ENTITY, build_assessment(crew))
    await crew.store(ENTITY, build_assessment(crew))

    page = (await crew.get(f"/{ENTITY}", limit=10)).json()

    assert page == {"items": [first], "cursor": first["revision"], "hasMore": True}
