"""One JSON line per request. It names the route's pattern, and no query, header or body."""

import json
import logging
import time
from datetime import UTC, datetime

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from putlog.schemas import format_timestamp

logger = logging.getLogger("putlog.requests")


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not logger.isEnabledFor(logging.INFO):
            await self.app(scope, receive, send)
            return
        started_at = time.perf_counter()
        status = 500

        async def send_with_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self.app(scope, receive, send_with_status)
        finally:
            entry = {
                "time": format_timestamp(datetime.now(UTC)),
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status,
                "durationMs": round((time.perf_counter() - started_at) * 1000, 1),
                "userId": scope.get("state", {}).get("user_id"),
            }
            logger.info(json.dumps(entry))
