import asyncio
import json
import socket

import pytest
import uvicorn
from websockets import ConnectionClosedError, connect

from tests.support.payloads import build_assessment


@pytest.fixture(scope="module")
async def server_url(app):
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="error"))
    serving = asyncio.create_task(server.serve([listener]))
    yield f"ws://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await serving


async def test_socket_announces_a_changed_entity(server_url, site, crew):
    async with connect(f"{server_url}/projects/{site.project_id}/changes") as connection:
        await connection.send(crew.access_token)
        await connection.recv()

        await crew.store("hazard-assessments", build_assessment(crew))

        message = await asyncio.wait_for(connection.recv(), 30)
    assert json.loads(message) == {"entities": ["hazard-assessments"]}


async def test_socket_closes_for_another_project(server_url, other_site, crew):
    async with connect(f"{server_url}/projects/{other_site.project_id}/changes") as connection:
        await connection.send(crew.access_token)

        with pytest.raises(ConnectionClosedError, match="1008"):
            await connection.recv()
