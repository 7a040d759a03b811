"""The only way to change a project's rows: each change gets a revision and an audit entry."""

import json
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_json, to_jsonable_python
from sqlalchemy import func, text
from sqlalchemy.orm.attributes import instance_state
from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.live.broadcaster import CHANGE_CHANNEL
from putlog.projects.models import Project, ProjectCounter
from putlog.records.models import AuditEntry, RecordTable
from putlog.records.schemas import RecordRead


@dataclass(frozen=True)
class Actor:
    """The author of a change. `user_id` is None for the command line and background jobs."""

    user_id: str | None
    device_id: str
    device_time: datetime | None = None


@dataclass(frozen=True)
class Idempotency:
    key: str
    payload_hash: str


@dataclass(frozen=True)
class NewRecord:
    """A row for `ProjectWriter.insert_all`. `values` must hold every column except `revision`."""

    values: dict[str, Any]
    actor: Actor
    idempotency: Idempotency | None = None


async def insert_rows(
    session: AsyncSession, table: type[SQLModel], rows: list[dict[str, Any]]
) -> None:
    """Insert `rows` in one statement with one parameter, without ORM objects."""
    name = table.__tablename__
    source = f"json_populate_recordset(NULL::{name}, CAST(:rows AS json))"
    connection = await session.connection()
    await connection.execute(
        text(f"INSERT INTO {name} SELECT * FROM {source}"), {"rows": to_json(rows).decode()}
    )


def get_changed_values(row: RecordTable | Project) -> dict[str, Any]:
    """Return the unflushed column values of `row`. Assign JSON columns; do not mutate them."""
    return {
        to_camel(attribute.key): to_jsonable_python(attribute.value)
        for attribute in instance_state(row).attrs
        if attribute.key not in RecordRead.model_fields and attribute.history.has_changes()
    }


class ProjectWriter:
    def __init__(
        self, session: AsyncSession, project: Project, counter: ProjectCounter, actor: Actor
    ) -> None:
        self.session = session
        self.project = project
        self.actor = actor
        self.now = datetime.now(UTC)
        self.changed_entities: set[str] = set()
        self._counter = counter

    async def save(
        self, row: RecordTable | Project, idempotency: Idempotency | None = None
    ) -> None:
        self._add_revision(row, idempotency)
        await self.session.flush()

    async def save_all(self, rows: Sequence[RecordTable]) -> None:
        """Save `rows` in one flush. They must not refer to each other."""
        for row in rows:
            self._add_revision(row, None)
        await self.session.flush()

    async def insert_all(self, table: type[RecordTable], records: Sequence[NewRecord]) -> None:
        """Create several authors' records in three statements. Sets each `values["revision"]`."""
        if not records:
            return
        entity_name = table.get_entity_name()
        audited_names = {
            name: to_camel(name) for name in table.model_fields.keys() - RecordRead.model_fields
        }
        audit_rows = []
        for record in records:
            values = record.values
            changes = {alias: values[name] for name, alias in audited_names.items()}
            audit_rows.append(
                self._take_revision(
                    entity_name, values["id"], changes, record.actor, record.idempotency
                )
            )
            values["revision"] = self._counter.revision
        await insert_rows(self.session, table, [record.values for record in records])
        await insert_rows(self.session, AuditEntry, audit_rows)
        await self.session.flush()

    def _add_revision(self, row: RecordTable | Project, idempotency: Idempotency | None) -> None:
        changes = get_changed_values(row)
        if not changes and idempotency is None:
            return
        audit_values = self._take_revision(
            row.get_entity_name(), row.id, changes, self.actor, idempotency
        )
        row.revision = self._counter.revision
        self.session.add(row)
        self.session.add(AuditEntry(**audit_values))

    def _take_revision(
        self,
        entity_name: str,
        record_id: str,
        changes: dict[str, Any],
        actor: Actor,
        idempotency: Idempotency | None,
    ) -> dict[str, Any]:
        """Increment the counter, and return the column values of that revision's audit entry."""
        self._counter.revision += 1
        self.changed_entities.add(entity_name)
        return {
            "project_id": self.project.id,
            "revision": self._counter.revision,
            "entity": entity_name,
            "record_id": record_id,
            "user_id": actor.user_id,
            "device_id": actor.device_id,
            "idempotency_key": idempotency.key if idempotency else None,
            "payload_hash": idempotency.payload_hash if idempotency else None,
            "device_time": actor.device_time,
            "server_time": self.now,
            "changes": changes,
        }


@asynccontextmanager
async def write_project(
    session: AsyncSession, project_id: str, actor: Actor
) -> AsyncIterator[ProjectWriter]:
    """Lock the project's counter until the caller commits, so that revisions commit in order."""
    statement = (
        select(Project, ProjectCounter)
        .join(ProjectCounter, col(ProjectCounter.project_id) == Project.id)
        .where(Project.id == project_id)
        .with_for_update(of=ProjectCounter)
        .execution_options(populate_existing=True)
    )
    project, counter = (await session.exec(statement)).one()
    writer = ProjectWriter(session, project, counter, actor)
    yield writer
    if writer.changed_entities:
        payload = json.dumps({"projectId": project_id, "entities": sorted(writer.changed_entities)})
        await session.exec(select(func.pg_notify(CHANGE_CHANNEL, payload)))
