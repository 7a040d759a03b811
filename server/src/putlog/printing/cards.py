"""What labels and badges say. The app's scanner reads the same QR texts."""

from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.people.models import Company, Person
from putlog.printing.sheets import Card
from putlog.projects.models import Project
from putlog.scaffolds.models import Scaffold
from putlog.tags.models import Tag


async def list_tag_labels(session: AsyncSession, project: Project) -> dict[str, Card]:
    """Return a label for each active tag, by code. It shows no colour, because that changes."""
    statement = (
        select(Tag.code, Scaffold.name, Tag.entry_point)
        .join(Scaffold, and_(Scaffold.project_id == Tag.project_id, Scaffold.id == Tag.scaffold_id))
        .where(Tag.project_id == project.id, Tag.status == "active")
        .order_by(col(Tag.code))
    )
    return {
        code: Card(code, code, [scaffold_name, entry_point, "Scan with Putlog before use"])
        for code, scaffold_name, entry_point in await session.exec(statement)
    }


async def list_badges(session: AsyncSession, project: Project) -> dict[str, Card]:
    """Return a badge for each active person, by employee number."""
    statement = (
        select(Person, Company.name)
        .outerjoin(
            Company, and_(Company.project_id == Person.project_id, Company.id == Person.company_id)
        )
        .where(Person.project_id == project.id, Person.is_active)
        .order_by(col(Person.name))
    )
    return {
        person.employee_number: Card(
            f"putlog://personDetail/{person.id}",
            person.name,
            [f"No. {person.employee_number}", person.job_title, company_name or ""],
        )
        for person, company_name in await session.exec(statement)
    }
