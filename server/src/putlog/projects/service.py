import hashlib
from functools import cache

from sqlalchemy import BindParameter, ScalarSelect, Select, bindparam, exists, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.caller import Caller
from putlog.inspections.models import ChecklistTemplate
from putlog.people.models import Company, Role, Shift
from putlog.people.permissions import DEFAULT_ROLES
from putlog.projects.models import Project, ProjectCounter
from putlog.projects.schemas import ProjectRead, ProjectRevisions
from putlog.records.models import RecordTable
from putlog.records.reading import select_highest_revision
from putlog.records.writer import Actor, write_project
from putlog.registry import ENTITIES


async def create_project(session: AsyncSession, project: Project, actor: Actor) -> None:
    """Store `project` with its revision counter and the default roles."""
    session.add(project)
    await session.flush()
    session.add(ProjectCounter(project_id=project.id))
    await session.flush()
    async with write_project(session, project.id, actor) as writer:
        await writer.save_all(
            [
                Role(
                    project_id=project.id,
                    id=role.id,
                    name=role.name,
                    permissions=sorted(role.permissions),
                )
                for role in DEFAULT_ROLES
            ]
        )


def select_record_ids(table: type[RecordTable]) -> ScalarSelect[str]:
    return select(col(table.id)).where(col(table.project_id) == Project.id).scalar_subquery()


async def list_projects(session: AsyncSession, caller: Caller) -> list[ProjectRead]:
    statement = (
        select(
            Project,
            func.array(select_record_ids(Company)).label("company_ids"),
            func.array(select_record_ids(ChecklistTemplate)).label("checklist_template_ids"),
            exists().where(col(Shift.project_id) == Project.id).label("shift_defined"),
        )
        .where(col(Project.id).in_(caller.user.project_ids))
        .order_by(col(Project.name))
    )
    connection = await session.connection()
    return [ProjectRead.model_validate(row) for row in await connection.execute(statement)]


@cache
def build_revisions_statement(entity_names: tuple[str, ...]) -> Select[*tuple[int, ...]]:
    """Cached, because every phone runs it on each announcement, and building it costs the most."""
    project_id: BindParameter[str] = bindparam("project_id")
    return select(
        col(Project.revision).label(Project.get_entity_name()),
        *(select_highest_revision(ENTITIES[name], project_id).label(name) for name in entity_names),
    ).where(col(Project.id) == project_id)


async def get_revisions(session: AsyncSession, caller: Caller, project_id: str) -> ProjectRevisions:
    member = caller.get_member(project_id)
    entity_names = tuple(
        name for name, entity in ENTITIES.items() if member.has_permission(entity.read_permission)
    )
    connection = await session.connection()
    statement = build_revisions_statement(entity_names)
    revisions = (await connection.execute(statement, {"project_id": project_id})).mappings().one()
    access_hash = hashlib.sha256(caller.user.model_dump_json().encode()).hexdigest()[:12]
    return ProjectRevisions(revisions=dict(revisions), access_hash=access_hash)
