"""Opens the database of each released version. Never edit a fixture: add a migration."""

import json
from pathlib import Path

import psycopg
import pytest
from sqlmodel import select

from putlog.accounts.caller import Member
from putlog.database import create_engine, create_session
from putlog.migrations.upgrade import upgrade_database
from putlog.people.permissions import Permission
from putlog.projects.models import Project
from putlog.records.reading import list_records
from putlog.registry import ENTITIES

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


async def list_stored_records(session, entity_name):
    member = Member("reader", (await session.exec(select(Project.id))).one(), frozenset(Permission))
    page = await list_records(session, ENTITIES[entity_name], member, since=0, limit=100)
    return json.loads(page.serialize_page())["items"]


@pytest.mark.parametrize("version", ["1.0.0"])
async def test_released_database_migrates_with_every_value(
    settings, create_empty_database, version
):
    database_url = create_empty_database()
    with psycopg.connect(database_url) as connection:
        connection.execute((FIXTURE_DIRECTORY / f"database-{version}.sql").read_text())
    expected = json.loads((FIXTURE_DIRECTORY / f"records-{version}.json").read_text())

    upgrade_database(database_url)

    engine = create_engine(settings.model_copy(update={"database_url": database_url}))
    async with create_session(engine) as session:
        stored = {name: await list_stored_records(session, name) for name in expected}
    await engine.dispose()
    for name, expected_records in expected.items():
        for record, expected_record in zip(stored[name], expected_records, strict=True):
            assert record | expected_record == record
