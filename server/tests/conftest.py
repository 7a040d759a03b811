"""Tests share one migrated database per run. Each test gets a project of its own."""

import os
import secrets

import psycopg
import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url

from putlog.app import create_app
from putlog.migrations.upgrade import upgrade_database
from putlog.settings import Settings
from tests.support.site import create_site

CLUSTER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost"))


def get_database_url(name):
    return CLUSTER_URL.set(database=name).render_as_string(hide_password=False)


@pytest.fixture(scope="session")
def create_empty_database():
    """Return a function that creates a database and returns its URL."""
    names = []
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:

        def create_database():
            names.append(f"putlog_test_{secrets.token_hex(6)}")
            connection.execute(f"CREATE DATABASE {names[-1]}")
            return get_database_url(names[-1])

        yield create_database
        for name in names:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def settings(create_empty_database, tmp_path_factory):
    database_url = create_empty_database()
    upgrade_database(database_url)
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        signing_secret=secrets.token_hex(32),
        media_directory=tmp_path_factory.mktemp("media"),
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(scope="session")
async def http(app):
    transport = ASGITransport(app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.fixture
async def site(app, http):
    return await create_site(app, http)


@pytest.fixture
async def other_site(app, http):
    return await create_site(app, http)


@pytest.fixture
async def crew(site):
    return await site.add_member("crew")


@pytest.fixture
async def supervisor(site):
    return await site.add_member("supervisor")


@pytest.fixture
async def office(site):
    return await site.add_member("office")
