import asyncio
import getpass
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from functools import wraps
from typing import Annotated, Any, ParamSpec

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.database import create_engine, create_session
from putlog.records.writer import Actor
from putlog.settings import DatabaseSettings

Parameters = ParamSpec("Parameters")

ProjectOption = Annotated[str, typer.Option("--project", help="The project's name.")]


def get_actor() -> Actor:
    """The audit table records the operating-system user who ran the command."""
    return Actor(None, f"cli:{getpass.getuser()}")


def run_async(
    command: Callable[Parameters, Coroutine[Any, Any, None]],
) -> Callable[Parameters, None]:
    @wraps(command)
    def run_command(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        asyncio.run(command(*args, **kwargs))

    return run_command


@asynccontextmanager
async def open_session() -> AsyncIterator[AsyncSession]:
    """Commit when the block ends without an error."""
    engine = create_engine(DatabaseSettings())
    try:
        async with create_session(engine) as session:
            yield session
            await session.commit()
    finally:
        await engine.dispose()
