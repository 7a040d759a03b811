"""ASGI middleware: request body limits, and the headers that phones synchronise with."""

from datetime import UTC, datetime

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from putlog.media.storage import MAX_MEDIA_BYTES
from putlog.schemas import format_timestamp

MAX_JSON_BYTES = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
SERVER_TIME_HEADER = "X-Server-Time"
SYNC_EPOCH_HEADER = "X-Sync-Epoch"


class BodyLimitMiddleware:
    """Refuse a body by its Content-Length, or as soon as a chunked body passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_upload = scope["path"] == "/media"
        limit = MAX_MEDIA_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > limit:
                raise HTTPException(413, f"the request body exceeds {limit} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


class SyncHeadersMiddleware:
    """Add the server time to every response, and the sync epoch to authenticated ones."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        state = scope.setdefault("state", {})

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers[SERVER_TIME_HEADER] = format_timestamp(datetime.now(UTC))
                headers["Cache-Control"] = "no-store"
                if "sync_epoch" in state:
                    headers[SYNC_EPOCH_HEADER] = state["sync_epoch"]
            await send(message)

        await self.app(scope, receive, send_with_headers)
