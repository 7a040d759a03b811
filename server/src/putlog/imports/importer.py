"""What each kind of import supplies, and how a batch of its records is stored."""

from collections.abc import Hashable, Sequence
from dataclasses import dataclass, field
from typing import Any, ClassVar

from sqlalchemy import select as select_columns
from sqlalchemy.orm import class_mapper
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.imports.columns import Column
from putlog.projects.administration import derive_id
from putlog.projects.models import Project
from putlog.records.models import RecordTable
from putlog.records.writer import NewRecord, ProjectWriter

# A row's parsed values by field. An empty cell is absent, so it changes nothing.
Values = dict[str, Any]


class CellError(Exception):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name


@dataclass
class ImportCounts:
    created: int = 0
    updated: int = 0
    unchanged: int = 0


@dataclass
class NameIndex:
    """A table's ids by a case-insensitive name, which phones do not have to keep unique."""

    ids_by_name: dict[str, list[str]] = field(default_factory=dict)

    @classmethod
    async def load(
        cls, session: AsyncSession, project_id: str, table: type[RecordTable], *column_names: str
    ) -> "NameIndex":
        columns = class_mapper(table).columns
        statement = select_columns(columns["id"], *(columns[name] for name in column_names))
        connection = await session.connection()
        index = cls()
        for record_id, *parts in await connection.execute(
            statement.where(columns["project_id"] == project_id)
        ):
            index.ids_by_name.setdefault(join_key(parts), []).append(record_id)
        return index

    def find_id(self, field_name: str, *parts: str) -> str | None:
        ids = self.ids_by_name.get(join_key(parts), [])
        if len(ids) > 1:
            raise CellError(field_name, f"matches {len(ids)} records; rename one in the app")
        return ids[0] if ids else None


def join_key(parts: Sequence[str]) -> str:
    return "\n".join(parts).casefold()


class Importer:
    table: ClassVar[type[RecordTable]]
    columns: ClassVar[tuple[Column, ...]]
    # The fields that identify a record, so that importing it again updates it.
    key_fields: ClassVar[tuple[str, ...]] = ("name",)
    # Fields that an import sets on a new record and never changes afterwards.
    create_only_fields: ClassVar[tuple[str, ...]] = ()

    def __init__(self, project: Project) -> None:
        self.project = project
        self.existing = NameIndex()

    async def load_references(self, session: AsyncSession) -> None:
        self.existing = await NameIndex.load(session, self.project.id, self.table, *self.key_fields)

    def resolve_row(self, values: Values) -> Values:
        """Return the record's values with its `id`, or raise CellError."""
        key = [values.get(name, "") for name in self.key_fields]
        existing_id = self.existing.find_id(self.key_fields[0], *key)
        return values | {"id": existing_id or derive_id(self.table.get_entity_name(), *key)}

    def get_row_key(self, values: Values) -> Hashable:
        """Return what no two resolved rows of a file may share."""
        return str(values["id"])

    def merge_rows(self, rows: list[Values]) -> list[Values]:
        """Return one entry for each record."""
        return rows

    async def save_batch(
        self, writer: ProjectWriter, rows: list[Values], counts: ImportCounts
    ) -> None:
        statement = select(self.table).where(
            self.table.project_id == self.project.id,
            col(self.table.id).in_([row["id"] for row in rows]),
        )
        records = {record.id: record for record in await writer.session.exec(statement)}
        revisions = {record.id: record.revision for record in records.values()}
        defaults = {
            name: model_field.get_default(call_default_factory=True)
            for name, model_field in self.table.model_fields.items()
            if not model_field.is_required()
        }
        new_records = []
        for row in rows:
            values = {name: row[name] for name in row.keys() & self.table.model_fields.keys()}
            if row["id"] in records:
                for name in values.keys() - set(self.create_only_fields):
                    setattr(records[row["id"]], name, values[name])
            else:
                values = defaults | self.get_defaults() | values | {"project_id": self.project.id}
                new_records.append(NewRecord(values, writer.actor))
        await writer.save_all(list(records.values()))
        await writer.insert_all(self.table, new_records)

        updated_count = sum(record.revision != revisions[record.id] for record in records.values())
        counts.created += len(new_records)
        counts.updated += updated_count
        counts.unchanged += len(records) - updated_count

    def get_defaults(self) -> Values:
        """Return values for a new record that the table has no default for."""
        return {}
