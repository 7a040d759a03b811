"""The engine, and one session per request. Endpoints commit; services never do."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import HTTPConnection

from putlog.settings import DatabaseSettings


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    # Without autoflush, a query cannot write a changed row before it has a revision.
    return AsyncSession(engine, expire_on_commit=False, autoflush=False)


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with create_session(connection.app.state.engine) as session:
        yield session


RequestSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
