"""The application factory. `putlog serve` runs it."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from putlog.api import create_api_router
from putlog.database import create_engine
from putlog.errors import register_error_handlers
from putlog.live.broadcaster import Broadcaster
from putlog.middleware import (
    SERVER_TIME_HEADER,
    SYNC_EPOCH_HEADER,
    BodyLimitMiddleware,
    SyncHeadersMiddleware,
)
from putlog.request_log import RequestLogMiddleware
from putlog.settings import Settings

# Net allocations between collections. Python's default is 700 to 2,000, by version.
GC_ALLOCATION_THRESHOLD = 200_000


def configure_garbage_collector() -> None:
    """Collect less often, and skip the objects that start-up created.

    With the defaults, 2,000 open requests make the collector scan the whole heap repeatedly.
    """
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    configure_garbage_collector()
    async with app.state.broadcaster.listen():
        yield
    await app.state.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = FastAPI(title="Putlog", lifespan=run_lifespan, openapi_url=None)
    app.state.settings = settings
    app.state.engine = create_engine(settings)
    app.state.broadcaster = Broadcaster(settings.database_url)

    app.include_router(create_api_router())
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SyncHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=500, compresslevel=5)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=[SERVER_TIME_HEADER, SYNC_EPOCH_HEADER],
        )
    return app
