"""Turns concurrent calls into batches. It uses no timer, so a lone call does not wait."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")

MAX_BATCH_SIZE = 1000


class Batcher(Generic[ItemT, ResultT]):
    """Runs one batch at a time for each key. Items that arrive meanwhile form the next batch.

    `process_batch` returns a result or an exception for each item, in order. If it raises, every
    item of that batch gets the exception.
    """

    def __init__(
        self, process_batch: Callable[[str, list[ItemT]], Awaitable[Sequence[ResultT | Exception]]]
    ) -> None:
        self._process_batch = process_batch
        self._queues: dict[str, list[tuple[ItemT, asyncio.Future[ResultT]]]] = {}
        # The event loop holds only weak references to tasks.
        self._tasks: dict[str, asyncio.Task[None]] = {}

    async def submit(self, key: str, item: ItemT) -> ResultT:
        future: asyncio.Future[ResultT] = asyncio.get_running_loop().create_future()
        self._queues.setdefault(key, []).append((item, future))
        if key not in self._tasks:
            self._tasks[key] = asyncio.create_task(self._drain_queue(key))
        return await future

    async def _drain_queue(self, key: str) -> None:
        queue = self._queues[key]
        while queue:
            batch = queue[:MAX_BATCH_SIZE]
            del queue[:MAX_BATCH_SIZE]
            try:
                results = await self._process_batch(key, [item for item, _ in batch])
            except Exception as error:
                results = [error] * len(batch)
            for (_, future), result in zip(batch, results, strict=True):
                if future.cancelled():
                    continue
                if isinstance(result, Exception):
                    future.set_exception(result)
                else:
                    future.set_result(result)
        del self._queues[key], self._tasks[key]
