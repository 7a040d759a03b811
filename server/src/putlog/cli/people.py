from typing import Annotated
from uuid import uuid4

import typer

from putlog.accounts import administration
from putlog.accounts.models import Account
from putlog.cli.support import ProjectOption, get_actor, open_session, run_async
from putlog.errors import CommandError
from putlog.jobs.mail import queue_mail
from putlog.projects.administration import find_project
from putlog.records.writer import write_project
from putlog.settings import Settings

app = typer.Typer(help="Manage the logins and roles of imported people.", no_args_is_help=True)

Username = Annotated[str, typer.Argument(help="An employee number or email address.")]
Usernames = Annotated[list[str], typer.Argument(help="Employee numbers or email addresses.")]
MailOption = Annotated[bool, typer.Option("--mail", help="Mail the password; do not print it.")]


def format_password_mail(account: Account, password: str) -> str:
    return (
        f"Hello {account.name},\n\nSign in to the Putlog app with:\n\n"
        f"  Employee number: {account.employee_number}\n  Temporary password: {password}\n\n"
        "Putlog then asks you to choose your own password.\n"
    )


async def issue_passwords(usernames: list[str], *, is_mailed: bool, is_reset: bool) -> None:
    """Check every person first, then commit each one, so that hashing holds no project's lock."""
    settings = Settings() if is_mailed else None
    if settings and settings.smtp_url is None:
        raise CommandError("--mail needs SMTP_URL")
    async with open_session() as session:
        accounts = [await administration.find_account(session, name) for name in usernames]
        for account in accounts:
            if account.password_hash and not is_reset:
                raise CommandError(
                    f"{account.name} has a login; use `putlog person reset-password`"
                )
            if is_mailed and account.email is None:
                raise CommandError(f"{account.name} has no email address; leave out --mail")

        for account in accounts:
            password = await administration.set_temporary_password(session, account, get_actor())
            outcome = f"temporary password {password}"
            if settings and account.email:
                body = format_password_mail(account, password)
                occasion = f"password/{uuid4()}"
                await queue_mail(
                    session, settings, occasion, account.email, "Your Putlog login", body
                )
                outcome = f"mail to {account.email} is queued"
            await session.commit()
            typer.echo(f"{account.name} ({account.employee_number}): {outcome}")


@app.command("issue-login")
@run_async
async def issue_login(usernames: Usernames, is_mailed: MailOption = False) -> None:
    """Give people a temporary password, which they must change at their first sign-in."""
    await issue_passwords(usernames, is_mailed=is_mailed, is_reset=False)


@app.command("reset-password")
@run_async
async def reset_password(usernames: Usernames, is_mailed: MailOption = False) -> None:
    """Replace a password with a temporary one. Unsent work stays on the person's phone."""
    await issue_passwords(usernames, is_mailed=is_mailed, is_reset=True)


async def change_membership(
    username: str, project_name: str, *, role_ids: list[str] | None, is_active: bool
) -> Account:
    async with open_session() as session:
        account = await administration.find_account(session, username)
        project = await find_project(session, project_name)
        async with write_project(session, project.id, get_actor()) as writer:
            await administration.update_membership(
                writer, account, role_ids=role_ids, is_active=is_active and account.is_active
            )
    return account


@app.command("set-roles")
@run_async
async def set_roles(
    username: Username,
    roles: Annotated[list[str], typer.Argument(help="crew, supervisor, owner or office.")],
    project_name: ProjectOption,
) -> None:
    """Replace a person's roles in one project. It also undoes `remove`."""
    role_ids = [role.lower() for role in roles]
    account = await change_membership(username, project_name, role_ids=role_ids, is_active=True)
    typer.echo(f"{account.name}: {', '.join(role_ids)}")


@app.command("remove")
@run_async
async def remove_person(username: Username, project_name: ProjectOption) -> None:
    """Take a person off one project. Their records stay."""
    account = await change_membership(username, project_name, role_ids=None, is_active=False)
    typer.echo(f"Removed {account.name} from {project_name}.")


async def change_account_state(username: str, *, is_active: bool) -> None:
    async with open_session() as session:
        account = await administration.find_account(session, username)
        await administration.set_account_active(session, account, get_actor(), is_active=is_active)
    typer.echo(f"{'Activated' if is_active else 'Deactivated'} {account.name}.")


@app.command("deactivate")
@run_async
async def deactivate_person(username: Username) -> None:
    """Take a person off every project, and revoke their tokens at once."""
    await change_account_state(username, is_active=False)


@app.command("activate")
@run_async
async def activate_person(username: Username) -> None:
    """Put a deactivated person back on all of their projects."""
    await change_account_state(username, is_active=True)
