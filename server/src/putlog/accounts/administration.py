"""What an operator does to accounts. Each change reaches phones through the person's record."""

import secrets

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.models import Account
from putlog.accounts.passwords import hash_password
from putlog.accounts.service import revoke_account_sessions
from putlog.errors import CommandError
from putlog.people.models import Person, Role
from putlog.records.writer import Actor, ProjectWriter, write_project

# Without characters that are easily misread on paper.
PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


def generate_password() -> str:
    return "-".join("".join(secrets.choice(PASSWORD_ALPHABET) for _ in range(4)) for _ in range(3))


async def find_account(session: AsyncSession, username: str) -> Account:
    statement = select(Account).where(
        or_(Account.employee_number == username, Account.email == username.lower())
    )
    account = (await session.exec(statement)).first()
    if account is None:
        raise CommandError(f"no person has the employee number or email address {username!r}")
    return account


async def update_memberships(
    session: AsyncSession, account: Account, actor: Actor, **values: bool
) -> None:
    """Set `values` on the account's person record in each of its projects."""
    # A fixed order keeps two commands from locking the projects' counters in opposite orders.
    statement = select(Person).where(Person.id == account.id).order_by(col(Person.project_id))
    for person in (await session.exec(statement)).all():
        async with write_project(session, person.project_id, actor) as writer:
            await writer.save(person.sqlmodel_update(values))


async def set_temporary_password(session: AsyncSession, account: Account, actor: Actor) -> str:
    """Revoke the account's tokens, and return a password that must be changed at sign-in."""
    if not account.is_active:
        raise CommandError(f"{account.name} is deactivated; run `putlog person activate` first")
    password = generate_password()
    account.password_hash = await hash_password(password)
    account.must_change_password = True
    account.failed_login_count = 0
    await revoke_account_sessions(session, account.id)
    await update_memberships(session, account, actor, has_login=True)
    return password


async def set_account_active(
    session: AsyncSession, account: Account, actor: Actor, *, is_active: bool
) -> None:
    account.is_active = is_active
    if not is_active:
        await revoke_account_sessions(session, account.id)
    await update_memberships(session, account, actor, is_active=is_active)


async def update_membership(
    writer: ProjectWriter, account: Account, *, role_ids: list[str] | None, is_active: bool
) -> None:
    """Change the account's roles or state in one project. None keeps the roles."""
    person = await writer.session.get(Person, (writer.project.id, account.id))
    if person is None:
        raise CommandError(f"{account.name} is not on {writer.project.name}; import them first")
    statement = select(Role.id).where(Role.project_id == writer.project.id)
    known_ids = sorted(await writer.session.exec(statement))
    for role_id in role_ids or []:
        if role_id not in known_ids:
            raise CommandError(f"role {role_id!r} does not exist; use {', '.join(known_ids)}")
    person.role_ids = sorted(set(role_ids or person.role_ids))
    person.is_active = is_active
    await writer.save(person)
