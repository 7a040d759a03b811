"""Commands that run and maintain the server."""

import asyncio
import logging
import signal
import time
from contextlib import suppress
from typing import Annotated
from uuid import uuid4

import typer
import uvicorn
from sqlalchemy import func, update

from putlog.cli.support import open_session, run_async
from putlog.jobs.worker import run_worker
from putlog.migrations.upgrade import upgrade_database
from putlog.projects.models import ProjectCounter, ServerState
from putlog.settings import DatabaseSettings, Settings

SHUTDOWN_TIMEOUT_SECONDS = 30
MAX_SOCKET_MESSAGE_BYTES = 4096
LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {
        "stdout": {"class": "logging.StreamHandler", "stream": "ext://sys.stdout"},
        "stderr": {"class": "logging.StreamHandler"},
    },
    "loggers": {"putlog.requests": {"level": "INFO", "handlers": ["stdout"], "propagate": False}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
}

app = typer.Typer()


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database's tables up to date."""
    upgrade_database(DatabaseSettings().database_url)
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Serve the API. On SIGTERM it finishes the requests in progress, then exits."""
    # Invalid settings fail here, once, and not in each worker process.
    Settings()
    uvicorn.run(
        "putlog.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        backlog=4096,
        log_config=LOG_CONFIG,
        access_log=False,
        ws_per_message_deflate=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@app.command("worker")
@run_async
async def start_worker() -> None:
    """Run the background jobs that send mail."""
    logging.basicConfig(level=logging.WARNING, format="%(message)s")
    logging.getLogger("arq.connections").setLevel(logging.ERROR)
    task = asyncio.create_task(run_worker(Settings()))
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(stop_signal, task.cancel)
    with suppress(asyncio.CancelledError):
        await task


@app.command("rotate-sync-epoch")
@run_async
async def rotate_sync_epoch() -> None:
    """Run after restoring a backup, so that phones resend their last 7 days and pull again."""
    async with open_session() as session:
        await session.exec(update(ServerState).values(sync_epoch=str(uuid4())))
        # Phones hold revisions that the restore removed. A new write must exceed them all, or an
        # unsent edit could replace it without a conflict. No counter grows by one per millisecond.
        revision = func.greatest(ProjectCounter.revision, int(time.time() * 1000))
        await session.exec(update(ProjectCounter).values(revision=revision))
    typer.echo("Phones will resend their recent work.")
