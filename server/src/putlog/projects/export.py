"""Writes a project's records as CSV files, with its media, from one database snapshot."""

import csv
import json
import shutil
from pathlib import Path
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import class_mapper
from sqlmodel import SQLModel, col
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.media.models import MediaFile
from putlog.media.storage import get_media_path
from putlog.projects.models import Project
from putlog.records.models import AuditEntry
from putlog.registry import ENTITIES

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
FETCH_ROW_COUNT = 5000


def format_cell(value: Any) -> Any:
    """Prefix an apostrophe to text that a spreadsheet would run as a formula."""
    if isinstance(value, list | dict):
        return json.dumps(value, ensure_ascii=False)
    if isinstance(value, str) and value.lstrip(" ").startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


async def export_table(
    session: AsyncSession, table: type[SQLModel], project_id: str, path: Path
) -> None:
    columns = class_mapper(table).columns
    project_column = columns["id" if table is Project else "project_id"]
    connection = await session.connection()
    result = await connection.stream(select(*columns).where(project_column == project_id))
    # The byte-order mark makes Excel read the file as UTF-8.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(columns.keys())
        async for rows in result.partitions(FETCH_ROW_COUNT):
            writer.writerows([format_cell(value) for value in row] for row in rows)


def copy_media(keys: list[str], media_directory: Path, output_directory: Path) -> None:
    output_directory.mkdir()
    for key in keys:
        shutil.copyfile(get_media_path(media_directory, key), output_directory / key)


async def export_project(
    session: AsyncSession, project_id: str, media_directory: Path, output_directory: Path
) -> None:
    """`session` must not have begun a transaction, and `output_directory` must be empty."""
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    tables = {name: entity.table for name, entity in ENTITIES.items()}
    tables |= {"project": Project, "audit-entries": AuditEntry, "media-files": MediaFile}
    for name, table in tables.items():
        await export_table(session, table, project_id, output_directory / f"{name}.csv")
    statement = select(col(MediaFile.key)).where(
        col(MediaFile.project_id) == project_id, col(MediaFile.sha256).is_not(None)
    )
    copy_media(
        list(await connection.scalars(statement)), media_directory, output_directory / "media"
    )
