"""A project under test, and the phones of its members."""

from dataclasses import dataclass
from uuid import uuid4

from fastapi import FastAPI
from httpx import AsyncClient

from putlog.accounts.models import Account
from putlog.accounts.service import create_login_session
from putlog.accounts.tokens import create_access_token
from putlog.database import create_session
from putlog.people.models import Person
from putlog.projects.models import Project
from putlog.projects.service import create_project
from putlog.records.writer import Actor, write_project

ACTOR = Actor(None, "test-setup")
# A square of about 1 km, centred on latitude -27.4 and longitude 153.15.
BOUNDARY = {
    "type": "Polygon",
    "coordinates": [
        [
            [153.145, -27.405],
            [153.155, -27.405],
            [153.155, -27.395],
            [153.145, -27.395],
            [153.145, -27.405],
        ]
    ],
}


def create_id():
    return str(uuid4())


@dataclass
class Phone:
    """One member's signed-in device."""

    http: AsyncClient
    project_id: str
    user_id: str
    access_token: str

    async def send(self, method, path, *, key=None, headers=(), **options):
        headers = {
            **dict(headers),
            "Authorization": f"Bearer {self.access_token}",
            "Idempotency-Key": key or create_id(),
        }
        return await self.http.request(method, path, headers=headers, **options)

    async def get(self, path, **params):
        return await self.send("GET", path, params={"projectId": self.project_id, **params})

    async def put(self, entity, record, *, key=None):
        """Create `record`, or update it if it has a revision. Return the response."""
        body = {"projectId": self.project_id, "baseRevision": record.get("revision"), **record}
        path = f"/{entity}/{record.get('id') or create_id()}"
        return await self.send("PUT", path, key=key, json=body)

    async def store(self, entity, record, *, key=None):
        """Like `put`, for a write that must succeed. Return the stored record."""
        response = await self.put(entity, record, key=key)
        assert response.status_code == 200, response.text
        return response.json()

    async def list_records(self, entity, **params):
        response = await self.get(f"/{entity}", **params)
        assert response.status_code == 200, response.text
        return response.json()["items"]

    async def upload(self, key, content):
        return await self.send("POST", "/media", data={"key": key}, files={"file": content})


@dataclass
class Site:
    app: FastAPI
    http: AsyncClient
    project_id: str

    def open_session(self):
        return create_session(self.app.state.engine)

    async def add_record(self, table, **values):
        """Store a row directly, with a revision and an audit entry."""
        record = table(**{"project_id": self.project_id, "id": create_id(), **values})
        async with self.open_session() as session:
            async with write_project(session, self.project_id, ACTOR) as writer:
                await writer.save(record)
            await session.commit()
        return record

    async def add_person(self, role_id="crew", name="Test Person", **account_values):
        user_id = create_id()
        async with self.open_session() as session:
            session.add(Account(id=user_id, name=name, employee_number=user_id, **account_values))
            await session.commit()
        return await self.add_record(
            Person, id=user_id, name=name, employee_number=user_id, role_ids=[role_id]
        )

    async def open_phone(self, user_id):
        async with self.open_session() as session:
            account = await session.get_one(Account, user_id)
            login_session, _ = await create_login_session(session, account, create_id())
            await session.commit()
        access_token = create_access_token(self.app.state.settings, login_session.id)
        return Phone(self.http, self.project_id, user_id, access_token)

    async def add_member(self, role_id):
        return await self.open_phone((await self.add_person(role_id)).id)


async def create_site(app, http, **project_values):
    project_id = create_id()
    values = {"time_zone": "Australia/Brisbane", "boundary": BOUNDARY, **project_values}
    site = Site(app, http, project_id)
    async with site.open_session() as session:
        await create_project(session, Project(id=project_id, name=project_id, **values), ACTOR)
        await session.commit()
    return site
