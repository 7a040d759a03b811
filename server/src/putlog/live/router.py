"""The WebSocket. It announces which entities changed; the data moves over HTTP."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from putlog.accounts.caller import Member
from putlog.accounts.service import load_caller
from putlog.accounts.tokens import read_session_id
from putlog.database import create_session
from putlog.errors import ApiError
from putlog.live.broadcaster import Subscription
from putlog.registry import ENTITIES

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/projects/{project_id}/changes")
async def stream_changes(socket: WebSocket, project_id: str) -> None:
    """The first message is the access token, which keeps it out of URLs and logs."""
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            member = await authenticate_socket(socket, project_id)
        except (ApiError, TimeoutError):
            await socket.close(status.WS_1008_POLICY_VIOLATION)
            return
        except (OperationalError, PoolTimeoutError):
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
            return
        with socket.app.state.broadcaster.subscribe(project_id) as subscription:
            sender = asyncio.create_task(send_changes(socket, subscription, member))
            try:
                while (await socket.receive())["type"] != "websocket.disconnect":
                    pass
            finally:
                sender.cancel()


async def authenticate_socket(socket: WebSocket, project_id: str) -> Member:
    message = await asyncio.wait_for(socket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    session_id = read_session_id(socket.app.state.settings, message.get("text") or "")
    async with create_session(socket.app.state.engine) as session:
        caller = await load_caller(session, session_id)
    return caller.get_member(project_id)


async def send_changes(socket: WebSocket, subscription: Subscription, member: Member) -> None:
    hidden_entities = {
        name
        for name, entity in ENTITIES.items()
        if not member.has_permission(entity.read_permission)
    }
    with suppress(WebSocketDisconnect):
        # The empty announcement confirms the subscription; the phone then pulls what it missed.
        await socket.send_json({"entities": []})
        while True:
            changed_entities = await subscription.wait_for_changes()
            entities = [name for name in changed_entities if name not in hidden_entities]
            if entities:
                await socket.send_json({"entities": entities})
