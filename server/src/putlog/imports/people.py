"""Imports people, with their accounts and any company or crew that the project lacks."""

import re

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.models import Account
from putlog.imports.columns import (
    Column,
    normalize_label,
    parse_email,
    parse_identifier,
    parse_text,
)
from putlog.imports.importer import CellError, ImportCounts, Importer, NameIndex, Values
from putlog.people.models import Company, Crew, Person, Role
from putlog.projects.administration import derive_id
from putlog.records.writer import ProjectWriter

NUMBER_LABELS = ("employee number", "employee no", "employee id", "employee", "number")
GROUP_TABLES: dict[str, type[Company | Crew]] = {"company": Company, "crew": Crew}


def get_number_key(employee_number: str) -> str:
    """Ignore leading zeros, which a spreadsheet drops when it saves the file again."""
    return employee_number.lstrip("0").casefold()


class PersonImporter(Importer):
    table = Person
    key_fields = ("employee_number",)
    create_only_fields = ("has_login", "is_active")
    columns = (
        Column("employee_number", NUMBER_LABELS, parse_identifier, is_required=True),
        Column("name", ("name", "full name", "employee name"), parse_text, is_required=True),
        Column("role_ids", ("role", "roles"), parse_text),
        Column("job_title", ("job title", "trade"), parse_text),
        Column("company", ("company", "employer"), parse_text),
        Column("crew", ("crew",), parse_text),
        Column("email", ("email", "email address"), parse_email),
        Column("phone", ("phone", "mobile", "phone number"), parse_text),
    )

    async def load_references(self, session: AsyncSession) -> None:
        accounts = (await session.exec(select(Account))).all()
        session.expunge_all()
        self.accounts = {get_number_key(account.employee_number): account for account in accounts}
        self.account_ids_by_email = {account.email: account.id for account in accounts}
        roles = (await session.exec(select(Role).where(Role.project_id == self.project.id))).all()
        self.role_ids = {
            normalize_label(label): role.id for role in roles for label in (role.id, role.name)
        }
        self.groups = {
            name: await NameIndex.load(session, self.project.id, table, "name")
            for name, table in GROUP_TABLES.items()
        }

    def resolve_row(self, values: Values) -> Values:
        number_key = get_number_key(values["employee_number"])
        account = self.accounts.get(number_key)
        values = values | {"id": derive_id("accounts", number_key)}
        if account:
            values |= {
                "id": account.id,
                "employee_number": account.employee_number,
                "has_login": account.password_hash is not None,
                "is_active": account.is_active,
            }
        email = values.get("email")
        if email and self.account_ids_by_email.setdefault(email, values["id"]) != values["id"]:
            raise CellError("email", "belongs to another person")
        if "role_ids" in values:
            values["role_ids"] = self.resolve_roles(values["role_ids"])
        for name in GROUP_TABLES.keys() & values.keys():
            new_id = derive_id(GROUP_TABLES[name].get_entity_name(), values[name])
            values[f"{name}_id"] = self.groups[name].find_id(name, values[name]) or new_id
        return values

    def resolve_roles(self, text: str) -> list[str]:
        labels = {normalize_label(part) for part in re.split("[,;/+]", text)} - {""}
        if not labels or not labels <= self.role_ids.keys():
            known_roles = ", ".join(sorted(set(self.role_ids.values())))
            raise CellError("role_ids", f"is not a list of the roles {known_roles}")
        return sorted({self.role_ids[label] for label in labels})

    def get_defaults(self) -> Values:
        return {"role_ids": ["crew"]}

    async def save_batch(
        self, writer: ProjectWriter, rows: list[Values], counts: ImportCounts
    ) -> None:
        await save_accounts(writer.session, rows)
        for name in GROUP_TABLES:
            await save_groups(writer, name, rows)
        await super().save_batch(writer, rows, counts)


async def save_accounts(session: AsyncSession, rows: list[Values]) -> None:
    statement = insert(Account)
    statement = statement.on_conflict_do_update(
        index_elements=["id"],
        set_={
            "name": statement.excluded.name,
            "email": func.coalesce(statement.excluded.email, Account.email),
        },
    )
    names = ("id", "name", "employee_number", "email")
    connection = await session.connection()
    await connection.execute(statement, [{name: row.get(name) for name in names} for row in rows])


async def save_groups(writer: ProjectWriter, name: str, rows: list[Values]) -> None:
    """Create the missing companies or crews. A crew without a supervisor takes its first one."""
    table, id_field = GROUP_TABLES[name], f"{name}_id"
    member_rows = [row for row in rows if id_field in row]
    statement = select(table).where(
        table.project_id == writer.project.id,
        col(table.id).in_({row[id_field] for row in member_rows}),
    )
    groups = {group.id: group for group in await writer.session.exec(statement)}
    for row in member_rows:
        group_id = row[id_field]
        if group_id not in groups:
            groups[group_id] = table(project_id=writer.project.id, id=group_id, name=row[name])
        group = groups[group_id]
        if isinstance(group, Crew) and "supervisor" in row.get("role_ids", []):
            group.supervisor_id = group.supervisor_id or row["id"]
    await writer.save_all(list(groups.values()))
