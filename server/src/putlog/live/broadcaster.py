"""Fans PostgreSQL notifications out to this process's WebSockets."""

import asyncio
import json
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

import psycopg

CHANGE_CHANNEL = "putlog_changes"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class Subscription:
    """The entities that changed since the last read, so a slow socket needs no backlog."""

    def __init__(self) -> None:
        self._entities: set[str] = set()
        self._has_changes = asyncio.Event()

    def add_changes(self, entities: list[str]) -> None:
        self._entities.update(entities)
        self._has_changes.set()

    async def wait_for_changes(self) -> list[str]:
        await self._has_changes.wait()
        self._has_changes.clear()
        entities, self._entities = self._entities, set()
        return sorted(entities)


class Broadcaster:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, project_id: str) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions[project_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[project_id].discard(subscription)

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_retries())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_retries(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN %s failed: %s", CHANGE_CHANNEL, error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._database_url, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            async for notification in connection.notifies():
                change = json.loads(notification.payload)
                for subscription in self._subscriptions[change["projectId"]]:
                    subscription.add_changes(change["entities"])
