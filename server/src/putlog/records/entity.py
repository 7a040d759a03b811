"""What an entity supplies to the shared list and PUT machinery."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, ClassVar, Generic, TypeVar

from sqlalchemy import ColumnElement, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import class_mapper
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.caller import Member
from putlog.errors import RuleError
from putlog.people.permissions import Permission
from putlog.projects.models import Project
from putlog.records.models import RecordTable
from putlog.records.schemas import RecordRead, RecordWrite
from putlog.records.writer import ProjectWriter

TableT = TypeVar("TableT", bound=RecordTable)
OtherTableT = TypeVar("OtherTableT", bound=RecordTable)
WriteT = TypeVar("WriteT", bound=RecordWrite)
ColumnValues = dict[str, Any]


@dataclass(frozen=True)
class WriteContext:
    """One write, while the project's counter is locked."""

    writer: ProjectWriter
    member: Member
    record_id: str
    # Server clock minus device clock, measured from the request's sentAt.
    clock_offset: timedelta

    @property
    def session(self) -> AsyncSession:
        return self.writer.session

    @property
    def project(self) -> Project:
        return self.writer.project

    @property
    def now(self) -> datetime:
        return self.writer.now

    def correct_device_time(self, device_time: datetime) -> datetime:
        """Return `device_time` on the server's clock, and never later than now."""
        return min(device_time + self.clock_offset, self.now)

    async def get_referenced(self, table: type[OtherTableT], record_id: str) -> OtherTableT:
        (record,) = await self.list_referenced(table, [record_id])
        return record

    async def list_referenced(
        self, table: type[OtherTableT], record_ids: Iterable[str]
    ) -> list[OtherTableT]:
        """Return the records, or raise `unknown_reference` if one is not in the project."""
        unique_ids = set(record_ids)
        if not unique_ids:
            return []
        statement = select(table).where(
            table.project_id == self.project.id, col(table.id).in_(unique_ids)
        )
        records = list(await self.session.exec(statement))
        missing_ids = unique_ids - {record.id for record in records}
        if missing_ids:
            raise RuleError(
                "unknown_reference",
                f"{table.get_entity_name()} {sorted(missing_ids)} are not in the project",
            )
        return records


class Entity(Generic[TableT]):
    """An entity that phones can read."""

    table: type[TableT]
    read_schema: type[RecordRead]
    # None admits every member of the project.
    read_permission: ClassVar[Permission | None] = None
    # Columns that `filterField` may name, to load records outside the recent window.
    filter_columns: ClassVar[tuple[str, ...]] = ()
    # Lowers a list's `limit` where records are large, so that a page stays near 1 MB.
    max_page_size: ClassVar[int | None] = None

    @property
    def name(self) -> str:
        return self.table.get_entity_name()

    def build_visibility_filter(self, member: Member) -> ColumnElement[bool]:
        """Limit the rows that `member` may read."""
        return true()

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        """Limit the history that a phone's first pull includes."""
        return true()

    def build_recent_count_filter(self, project_id: str) -> ColumnElement[bool]:
        """Limit a first pull further, where the recent window can be too large for a phone."""
        return true()

    def serialize_record(self, record: TableT) -> dict[str, Any]:
        return self.read_schema.model_validate(record).model_dump(mode="json")


class WritableEntity(Entity[TableT], Generic[TableT, WriteT]):
    """An entity that phones can PUT. The methods run in the order in which they are defined."""

    write_schema: type[WriteT]
    write_permission: ClassVar[Permission | None]
    is_append_only: ClassVar[bool] = False

    def authorize_write(self, member: Member, payload: WriteT) -> None:
        member.require_permission(self.write_permission)

    async def find_duplicate(self, context: WriteContext, payload: WriteT) -> TableT | None:
        """Return another record that holds the payload's unique key."""
        return None

    async def build_values(
        self, context: WriteContext, payload: WriteT, existing: TableT | None
    ) -> ColumnValues:
        """Check the state rules and return the column values to store."""
        return self.get_payload_values(payload)

    async def apply_effects(self, context: WriteContext, payload: WriteT, record: TableT) -> None:
        """Save derived changes to other records through `context.writer`."""

    def get_media_keys(self, payload: WriteT) -> list[str]:
        return []

    def get_payload_values(self, payload: WriteT) -> ColumnValues:
        """Return the payload's fields that are columns. JSONB columns hold camelCase JSON."""
        json_values = payload.model_dump(mode="json")
        values: ColumnValues = {}
        for name, column in class_mapper(self.table).columns.items():
            field = type(payload).model_fields.get(name)
            if field is None or name in RecordWrite.model_fields:
                continue
            is_json = isinstance(column.type, JSONB)
            values[name] = json_values[field.alias or name] if is_json else getattr(payload, name)
        return values


AnyEntity = Entity[Any]
