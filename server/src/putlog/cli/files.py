"""Commands that read or write files: import, export, documents, labels and badges."""

import sys
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.cli.support import ProjectOption, get_actor, open_session, run_async
from putlog.documents.administration import add_hse_document
from putlog.errors import CommandError
from putlog.imports.dates import DateOrder
from putlog.imports.service import IMPORTERS, save_batches
from putlog.imports.tables import read_table
from putlog.imports.validation import validate_table
from putlog.printing.cards import list_badges, list_tag_labels
from putlog.printing.sheets import Card, write_card_sheets
from putlog.projects.administration import check_name, find_project
from putlog.projects.export import export_project
from putlog.projects.models import Project
from putlog.settings import Settings

MIN_PROGRESS_ROW_COUNT = 1000

app = typer.Typer()

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False, metavar="FILE")]
OutputFile = Annotated[
    Path, typer.Argument(dir_okay=False, metavar="FILE", help="The PDF to write.")
]
OnlyOption = Annotated[
    list[str] | None, typer.Option("--only", help="One tag code or employee number. Repeatable.")
]


@app.command("import")
@run_async
async def import_file(
    kind: Annotated[str, typer.Argument(help=", ".join(IMPORTERS))],
    path: InputFile,
    project_name: ProjectOption,
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Check and count only.")] = False,
    date_order: Annotated[DateOrder | None, typer.Option(help="For dates like 03/04/2027.")] = None,
    encoding: Annotated[str, typer.Option(help="The CSV file's encoding.")] = "utf-8-sig",
) -> None:
    """Add or update records from a CSV or XLSX file, if all of it is valid."""
    if kind not in IMPORTERS:
        raise CommandError(f"KIND {kind!r} is not one of {', '.join(IMPORTERS)}")
    table = read_table(path, IMPORTERS[kind].columns, encoding)
    used_indexes = table.index_by_column.values()
    for index, label in enumerate(table.header):
        if index not in used_indexes and label.strip():
            typer.echo(f"Column {label.strip()!r} is not used.", err=True)

    async with open_session() as session:
        project = await find_project(session, project_name)
        # Detached, it keeps its values through a dry run's rollbacks.
        session.expunge(project)
        importer = IMPORTERS[kind](project)
        await importer.load_references(session)
        rows = validate_table(importer, table, date_order)

        is_hidden = len(rows) < MIN_PROGRESS_ROW_COUNT
        with typer.progressbar(
            rows, label=f"{len(rows):,} records", file=sys.stderr, hidden=is_hidden
        ) as bar:

            async def end_batch(row_count: int) -> None:
                await (session.rollback() if is_dry_run else session.commit())
                bar.update(row_count)

            counts = await save_batches(session, importer, rows, get_actor(), end_batch)
    summary = f"{counts.created} created, {counts.updated} updated, {counts.unchanged} unchanged"
    typer.echo(f"{kind}: {summary}{' (dry run: nothing was written)' if is_dry_run else ''}")


def create_empty_directory(directory: Path) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    if any(directory.iterdir()):
        raise CommandError(f"{directory} is not empty")


@app.command("export")
@run_async
async def export_records(
    output_directory: Annotated[Path, typer.Argument(file_okay=False, metavar="DIRECTORY")],
    project_name: ProjectOption,
) -> None:
    """Write all of a project's records as CSV files, with its photos, signatures and documents."""
    media_directory = Settings().media_directory
    async with open_session() as session:
        project = await find_project(session, project_name)
        await session.commit()
        create_empty_directory(output_directory)
        await export_project(session, project.id, media_directory, output_directory)
    typer.echo(f"Exported {project.name} to {output_directory}.")


@app.command("add-document")
@run_async
async def add_document(
    path: InputFile,
    project_name: ProjectOption,
    title: Annotated[str | None, typer.Option(help="By default, the file's name.")] = None,
) -> None:
    """Add a PDF of up to 25 MB as an HSE document."""
    title = check_name(title or path.stem)
    media_directory = Settings().media_directory
    async with open_session() as session:
        project = await find_project(session, project_name)
        await add_hse_document(session, project, get_actor(), title, path, media_directory)
    typer.echo(f"Added {title}.")


async def print_cards(
    list_cards: Callable[[AsyncSession, Project], Awaitable[dict[str, Card]]],
    path: Path,
    project_name: str,
    keys: list[str] | None,
) -> None:
    async with open_session() as session:
        cards = await list_cards(session, await find_project(session, project_name))
    unknown_keys = [key for key in keys or [] if key not in cards]
    if unknown_keys or not cards:
        raise CommandError(f"{project_name} has no active {', '.join(unknown_keys) or 'records'}")
    write_card_sheets([cards[key] for key in keys or cards], path)
    typer.echo(f"Wrote {len(keys or cards)} to {path}.")


@app.command("print-labels")
@run_async
async def print_labels(
    path: OutputFile, project_name: ProjectOption, keys: OnlyOption = None
) -> None:
    """Write a QR label for each active tag."""
    await print_cards(list_tag_labels, path, project_name, keys)


@app.command("print-badges")
@run_async
async def print_badges(
    path: OutputFile, project_name: ProjectOption, keys: OnlyOption = None
) -> None:
    """Write a QR badge for each active person."""
    await print_cards(list_badges, path, project_name, keys)
