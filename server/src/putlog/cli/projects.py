from pathlib import Path
from typing import Annotated
from uuid import uuid4

import typer
from sqlmodel import select

from putlog.cli.support import get_actor, open_session, run_async
from putlog.errors import CommandError
from putlog.projects import administration
from putlog.projects.models import DEFAULT_INSPECTION_INTERVAL_DAYS, Project
from putlog.projects.service import create_project
from putlog.records.writer import ProjectWriter, write_project

app = typer.Typer(help="Create, change and list projects.", no_args_is_help=True)

TIME_ZONE = typer.Option(help="An IANA name, such as Europe/London.")
BOUNDARY = typer.Option(exists=True, dir_okay=False, help="A GeoJSON file with the site's polygon.")
AUTO_SIGN_OUT = typer.Option(help="Sign people out when they leave the site.")
INTERVAL = typer.Option("--inspection-days", min=1, max=365, help="Days that an inspection lasts.")
Companies = Annotated[
    list[str] | None, typer.Option("--company", help="Adds a company. Repeatable.")
]
Shifts = Annotated[
    list[str] | None,
    typer.Option("--shift", help="Adds or changes a shift, as Days=07:00-17:00. Repeatable."),
]


async def save_companies_and_shifts(
    writer: ProjectWriter, companies: Companies, shifts: Shifts
) -> None:
    for name in companies or []:
        await administration.save_company(writer, name)
    for definition in shifts or []:
        await administration.save_shift(writer, definition)


@app.command("create")
@run_async
async def add_project(
    name: str,
    time_zone: Annotated[str, TIME_ZONE],
    boundary: Annotated[Path, BOUNDARY],
    auto_sign_out: Annotated[bool, AUTO_SIGN_OUT] = False,
    interval_days: Annotated[int, INTERVAL] = DEFAULT_INSPECTION_INTERVAL_DAYS,
    companies: Companies = None,
    shifts: Shifts = None,
) -> None:
    """Create a project, with the four roles and starter checklists and competencies."""
    project = Project(
        id=str(uuid4()),
        name=administration.check_name(name),
        time_zone=administration.check_time_zone(time_zone),
        boundary=administration.read_boundary(boundary),
        auto_sign_out=auto_sign_out,
        inspection_interval_days=interval_days,
    )
    async with open_session() as session:
        if await administration.get_project_by_name(session, project.name):
            raise CommandError(f"project {name!r} already exists; use `putlog project update`")
        await create_project(session, project, get_actor())
        async with write_project(session, project.id, get_actor()) as writer:
            await administration.add_starter_templates(writer)
            await save_companies_and_shifts(writer, companies, shifts)
    typer.echo(f"Created {project.name}.")


@app.command("update")
@run_async
async def update_project(
    name: str,
    new_name: Annotated[str | None, typer.Option("--rename", help="The new name.")] = None,
    time_zone: Annotated[str | None, TIME_ZONE] = None,
    boundary: Annotated[Path | None, BOUNDARY] = None,
    auto_sign_out: Annotated[bool | None, AUTO_SIGN_OUT] = None,
    interval_days: Annotated[int | None, INTERVAL] = None,
    companies: Companies = None,
    shifts: Shifts = None,
) -> None:
    """Change the given settings, and keep the others."""
    values = {
        "name": None if new_name is None else administration.check_name(new_name),
        "time_zone": None if time_zone is None else administration.check_time_zone(time_zone),
        "boundary": None if boundary is None else administration.read_boundary(boundary),
        "auto_sign_out": auto_sign_out,
        "inspection_interval_days": interval_days,
    }
    async with open_session() as session:
        project = await administration.find_project(session, name)
        namesake = await administration.get_project_by_name(session, (new_name or name).strip())
        if namesake and namesake.id != project.id:
            raise CommandError(f"project {new_name!r} already exists")
        async with write_project(session, project.id, get_actor()) as writer:
            changes = {field: value for field, value in values.items() if value is not None}
            await writer.save(writer.project.sqlmodel_update(changes))
            await save_companies_and_shifts(writer, companies, shifts)
    typer.echo(f"Updated {project.name}.")


@app.command("list")
@run_async
async def list_projects() -> None:
    """Show each project's settings."""
    async with open_session() as session:
        for project in await session.exec(select(Project).order_by(Project.name)):
            typer.echo(
                f"{project.name}: {project.time_zone}, "
                f"{project.inspection_interval_days}-day inspections, "
                f"automatic sign-out {'on' if project.auto_sign_out else 'off'}"
            )
