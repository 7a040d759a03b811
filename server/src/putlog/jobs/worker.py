"""The arq worker. The API never talks to Redis, so its outage cannot slow a phone's write."""

import asyncio
import logging
from datetime import UTC, datetime
from typing import Any

import aiosmtplib
from arq import Retry, Worker, cron
from arq.connections import RedisSettings
from arq.constants import default_queue_name
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import select

from putlog.database import create_engine, create_session
from putlog.jobs.mail import deliver_mail
from putlog.jobs.models import MailMessage
from putlog.jobs.reports import queue_due_reports
from putlog.settings import Settings

RETRY_DELAY_SECONDS = 20
RECONNECT_DELAY_SECONDS = 5
MAX_CONCURRENT_JOBS = 4

logger = logging.getLogger(__name__)

# arq's job protocol fixes the signature `(ctx, *args, **kwargs)`.
JobContext = dict[Any, Any]


async def send_mail(ctx: JobContext, *args: Any, **kwargs: Any) -> None:
    (message_id,) = args
    async with create_session(ctx["engine"]) as session:
        try:
            await deliver_mail(session, ctx["settings"], message_id)
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("mail %s is deferred: %s", message_id, error)
            raise Retry(defer=RETRY_DELAY_SECONDS * ctx["job_try"]) from error
        await session.commit()


async def dispatch_mail(ctx: JobContext, *args: Any, **kwargs: Any) -> None:
    """Queue the reports that are due, and enqueue a job for each message that is still pending."""
    if ctx["settings"].smtp_url is None:
        return
    async with create_session(ctx["engine"]) as session:
        await queue_due_reports(session, ctx["settings"], datetime.now(UTC))
        await session.commit()
        statement = select(MailMessage.id).where(MailMessage.status == "pending")
        message_ids = (await session.exec(statement)).all()
    for message_id in message_ids:
        await ctx["redis"].enqueue_job("send_mail", message_id, _job_id=message_id)


def create_worker(
    settings: Settings, engine: AsyncEngine, queue_name: str = default_queue_name
) -> Worker:
    redis_settings = RedisSettings.from_dsn(settings.redis_url)
    redis_settings.conn_retries = 0
    return Worker(
        functions=[send_mail],
        cron_jobs=[cron(dispatch_mail, second={0, 30}, run_at_startup=True)],
        queue_name=queue_name,
        redis_settings=redis_settings,
        ctx={"settings": settings, "engine": engine},
        max_jobs=MAX_CONCURRENT_JOBS,
        # With no stored result, a message whose job ran out of tries is enqueued again.
        keep_result=0,
        handle_signals=False,
    )


async def run_worker(settings: Settings) -> None:
    """Run until cancelled, and start again whenever Redis returns."""
    engine = create_engine(settings)
    reported_error = ""
    try:
        while True:
            try:
                await create_worker(settings, engine).main()
            except (RedisError, OSError) as error:
                if str(error) != reported_error:
                    logger.warning(
                        "Redis is not reachable, so mail waits; check REDIS_URL (%s)", error
                    )
                reported_error = str(error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
    finally:
        await engine.dispose()
