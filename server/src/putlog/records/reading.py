"""Reads of project records. Every statement starts from what the member may see."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from pydantic import TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel, to_snake
from sqlalchemy import BindParameter, ColumnElement, ScalarSelect, Text, and_, cast, func, select
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel import select as select_model
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.caller import Member
from putlog.errors import NotFoundError, RuleError
from putlog.records.entity import AnyEntity, Entity, TableT

# The PostgreSQL pattern for the output of `format_timestamp`.
TIMESTAMP_PATTERN = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


@dataclass(frozen=True)
class PageJson:
    """A page whose items PostgreSQL has already serialised."""

    items_json: str
    cursor: int
    has_more: bool

    def serialize_page(self) -> str:
        has_more = "true" if self.has_more else "false"
        return f'{{"items":[{self.items_json}],"cursor":{self.cursor},"hasMore":{has_more}}}'


def build_readable_filter(entity: AnyEntity, member: Member) -> ColumnElement[bool]:
    member.require_permission(entity.read_permission)
    return and_(
        col(entity.table.project_id) == member.project_id, entity.build_visibility_filter(member)
    )


def build_range_filter(
    entity: AnyEntity, field_name: str, lower_bound: str, upper_bound: str
) -> ColumnElement[bool]:
    """Return `lower_bound <= field_name <= upper_bound`, with bounds parsed as the field's type."""
    column_name = to_snake(field_name)
    if column_name not in entity.filter_columns:
        raise RuleError("validation_failed", f"{entity.name} has no filter on {field_name!r}")
    adapter: TypeAdapter[Any] = TypeAdapter(
        entity.read_schema.model_fields[column_name].rebuild_annotation()
    )
    try:
        bounds = [adapter.validate_python(bound) for bound in (lower_bound, upper_bound)]
    except ValidationError as error:
        detail = f"the bounds of {field_name} are invalid: {error.errors()[0]['msg']}"
        raise RuleError("validation_failed", detail) from error
    return class_mapper(entity.table).columns[column_name].between(*bounds)


def select_highest_revision(
    entity: AnyEntity, project_id: str | BindParameter[str]
) -> ScalarSelect[int]:
    return (
        select(func.coalesce(func.max(entity.table.revision), 0))
        .where(col(entity.table.project_id) == project_id)
        .scalar_subquery()
    )


def list_json_columns(entity: AnyEntity) -> list[ColumnElement[Any]]:
    columns = class_mapper(entity.table).columns
    json_columns: list[ColumnElement[Any]] = []
    for name in entity.read_schema.model_fields:
        column: ColumnElement[Any] = columns[name]
        if getattr(column.type, "timezone", False):
            column = func.to_char(func.timezone("UTC", column), TIMESTAMP_PATTERN)
        json_columns.append(column.label(to_camel(name)))
    return json_columns


async def list_records(
    session: AsyncSession,
    entity: AnyEntity,
    member: Member,
    *,
    since: int,
    limit: int,
    is_recent_only: bool = False,
    filters: list[ColumnElement[bool]] | None = None,
) -> PageJson:
    """Return up to `limit` records after revision `since`, in revision order.

    The last page's cursor is the entity's highest revision, read in the same snapshot, so that
    rows which the member cannot see do not make the phone pull again.
    """
    limit = min(limit, entity.max_page_size or limit)
    conditions = [build_readable_filter(entity, member), *(filters or [])]
    if is_recent_only:
        conditions.append(entity.build_recent_filter(datetime.now(UTC)))
        conditions.append(entity.build_recent_count_filter(member.project_id))
    page = (
        select(*list_json_columns(entity))
        .where(col(entity.table.revision) > since, *conditions)
        .order_by(col(entity.table.revision))
        .limit(limit)
        .subquery("page")
    )
    statement = select(
        func.string_agg(cast(func.row_to_json(page.table_valued()), Text), ","),
        func.count(),
        func.max(page.c.revision),
        select_highest_revision(entity, member.project_id),
    )
    connection = await session.connection()
    items_json, row_count, last_revision, highest_revision = (
        await connection.execute(statement)
    ).one()
    has_more = row_count == limit and last_revision < highest_revision
    return PageJson(items_json or "", last_revision if has_more else highest_revision, has_more)


async def get_readable_record(
    session: AsyncSession, entity: Entity[TableT], member: Member, record_id: str
) -> TableT:
    statement = select_model(entity.table).where(
        build_readable_filter(entity, member), entity.table.id == record_id
    )
    record = (await session.exec(statement)).first()
    if record is None:
        raise NotFoundError(f"{entity.name} {record_id} does not exist")
    return record
