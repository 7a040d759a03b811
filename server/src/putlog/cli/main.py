"""The `putlog` command."""

import sys

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from putlog.cli import files, operations, people, projects
from putlog.errors import ApiError, CommandError

app = typer.Typer(
    help="Set up and run a Putlog server.",
    no_args_is_help=True,
    add_completion=False,
    # A traceback with local variables could print a password.
    pretty_exceptions_enable=False,
)
app.add_typer(operations.app)
app.add_typer(projects.app, name="project")
app.add_typer(people.app, name="person")
app.add_typer(files.app)


def format_settings_error(error: ValidationError) -> str:
    return "\n".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())


def run_cli(arguments: list[str] | None = None) -> None:
    """Print an expected failure as a message, and exit with status 1."""
    try:
        app(arguments)
    except (CommandError, ApiError, OSError) as error:
        sys.exit(str(error))
    except ValidationError as error:
        sys.exit(format_settings_error(error))
    except OperationalError as error:
        sys.exit(f"PostgreSQL failed; check DATABASE_URL ({str(error.orig).splitlines()[0]})")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        sys.exit("The database has no Putlog tables; run `putlog migrate`.")
