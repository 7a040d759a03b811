"""Validates and stores a project's settings, companies and shifts."""

import json
import re
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5
from zoneinfo import available_timezones

import shapely
from pydantic import TypeAdapter, ValidationError
from shapely.errors import ShapelyError
from sqlalchemy import func
from sqlalchemy.orm import class_mapper
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.competencies.starter_templates import build_starter_templates
from putlog.errors import CommandError
from putlog.inspections.starter_checklists import build_starter_checklists
from putlog.people.models import Company, Shift
from putlog.projects.models import Project
from putlog.records.models import RecordTable
from putlog.records.writer import ProjectWriter
from putlog.schemas import Name

ID_NAMESPACE = UUID("7d0f6f0e-3c55-4a53-9d6b-5b1c0c6f2a11")
SHIFT_PATTERN = re.compile(r"(.+)=((?:[01]\d|2[0-3]):[0-5]\d)-((?:[01]\d|2[0-3]):[0-5]\d)")


def derive_id(*parts: str) -> str:
    """Return the same id for the same parts, so that repeating a command adds no record."""
    return str(uuid5(ID_NAMESPACE, json.dumps([part.casefold() for part in parts])))


def check_name(name: str) -> str:
    try:
        return TypeAdapter[str](Name).validate_python(name)
    except ValidationError as error:
        raise CommandError(f"name {name!r} must have 1 to 200 characters") from error


def check_time_zone(name: str) -> str:
    if name not in available_timezones():
        raise CommandError(f"{name!r} is not an IANA time zone, such as Europe/London")
    return name


def read_boundary(path: Path) -> dict[str, Any]:
    """Return the polygons of a GeoJSON geometry, feature or collection as one geometry."""
    try:
        parts = shapely.get_parts(shapely.from_geojson(path.read_text(encoding="utf-8-sig")))
    except (ShapelyError, UnicodeDecodeError) as error:
        raise CommandError(f"{path} is not UTF-8 GeoJSON: {error}") from error
    polygons = [part for part in shapely.get_parts(parts) if isinstance(part, shapely.Polygon)]
    if not polygons:
        raise CommandError(f"{path} holds no Polygon or MultiPolygon")
    for polygon in polygons:
        if not polygon.is_valid:
            raise CommandError(f"{path} has an invalid polygon: {shapely.is_valid_reason(polygon)}")
        if not shapely.box(-180, -90, 180, 90).covers(polygon):
            raise CommandError(f"{path} must use WGS 84 degrees, in the order longitude, latitude")
    boundary: dict[str, Any] = json.loads(shapely.to_geojson(shapely.union_all(polygons)))
    return boundary


async def get_project_by_name(session: AsyncSession, name: str) -> Project | None:
    statement = select(Project).where(func.lower(Project.name) == func.lower(name))
    return (await session.exec(statement)).first()


async def find_project(session: AsyncSession, name: str) -> Project:
    project = await get_project_by_name(session, name)
    if project is None:
        names = ", ".join(await session.exec(select(Project.name))) or "none"
        raise CommandError(f"project {name!r} does not exist (projects: {names})")
    return project


async def add_starter_templates(writer: ProjectWriter) -> None:
    await writer.save_all(build_starter_checklists(writer.project.id))
    await writer.save_all(build_starter_templates(writer.project.id))


async def save_named_record(
    writer: ProjectWriter, table: type[RecordTable], name: str, **values: Any
) -> None:
    statement = select(table).where(
        table.project_id == writer.project.id,
        func.lower(class_mapper(table).columns["name"]) == func.lower(name),
    )
    record_id = derive_id(table.get_entity_name(), name)
    record = (await writer.session.exec(statement)).first()
    if record is None:
        values["name"] = name
        record = table(project_id=writer.project.id, id=record_id, **values)
    await writer.save(record.sqlmodel_update(values))


async def save_company(writer: ProjectWriter, name: str) -> None:
    await save_named_record(writer, Company, check_name(name))


async def save_shift(writer: ProjectWriter, definition: str) -> None:
    match = SHIFT_PATTERN.fullmatch(definition)
    if match is None or match[2] == match[3]:
        raise CommandError(f"shift {definition!r} must look like Days=07:00-17:00")
    name, start_time, end_time = match.groups()
    await save_named_record(
        writer, Shift, check_name(name), start_time=start_time, end_time=end_time
    )
