"""Runs the real worker against Redis and a local SMTP server."""

import asyncio
import email
import email.policy
from datetime import UTC, datetime

import pytest
from aiosmtpd.controller import Controller
from arq import create_pool
from arq.connections import RedisSettings
from pydantic import SecretStr
from sqlmodel import select

from putlog.jobs.mail import create_cipher, queue_mail
from putlog.jobs.models import MailMessage
from putlog.jobs.reports import queue_muster_summaries, queue_tag_digest
from putlog.jobs.worker import create_worker, dispatch_mail, send_mail
from putlog.musters.models import Muster, MusterRoster
from putlog.projects.models import Project
from putlog.scaffolds.models import Scaffold
from putlog.tags.models import Tag
from tests.support.command import find_free_port, run_command
from tests.support.site import create_id

# 05:00 and 07:00 on 13 January in the test project's time zone.
BEFORE_DIGEST = datetime(2027, 1, 12, 19, tzinfo=UTC)
AFTER_DIGEST = datetime(2027, 1, 12, 21, tzinfo=UTC)


class Inbox:
    """Keeps the mail for one address; other tests' projects can have mail due too."""

    def __init__(self):
        self.address = f"{create_id()}@example.test"
        self.messages = []
        self.is_available = True
        self.port = find_free_port()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if not self.is_available:
            return "451 Try again later"
        if self.address in envelope.rcpt_tos:
            self.messages.append(
                email.message_from_bytes(envelope.content, policy=email.policy.SMTP)
            )
        return "250 OK"


@pytest.fixture
def inbox():
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port, ready_timeout=60)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture
def mail_settings(settings, inbox):
    return settings.model_copy(update={"smtp_url": SecretStr(f"smtp://127.0.0.1:{inbox.port}")})


@pytest.fixture
def run_jobs(app, mail_settings, monkeypatch):
    """Return a function that dispatches pending mail and works until the queue is empty."""
    monkeypatch.setattr("putlog.jobs.worker.RETRY_DELAY_SECONDS", 0)

    async def run_until_idle():
        queue_name = f"putlog-test-{create_id()}"
        redis_settings = RedisSettings.from_dsn(mail_settings.redis_url)
        redis = await create_pool(redis_settings, default_queue_name=queue_name)
        await dispatch_mail({"settings": mail_settings, "engine": app.state.engine, "redis": redis})
        worker = create_worker(mail_settings, app.state.engine, queue_name)
        worker.cron_jobs, worker.burst, worker.poll_delay_s = [], True, 0.01
        await worker.main()
        await worker.pool.aclose()
        await redis.aclose()

    return run_until_idle


@pytest.fixture
async def message_id(site, mail_settings, inbox):
    async with site.open_session() as session:
        await queue_mail(session, mail_settings, "test", inbox.address, "Subject\nBcc: x", "Body")
        await session.commit()
    return f"test/{inbox.address}"


async def queue_report(site, mail_settings, queue, now):
    async with site.open_session() as session:
        await queue(session, mail_settings, await session.get_one(Project, site.project_id), now)
        await session.commit()


async def add_due_tag(site):
    scaffold = await site.add_record(
        Scaffold, name="E-101", lat=0, lng=0, height_m=1, length_m=1, width_m=1
    )
    await site.add_record(
        Tag, code="T-1042", scaffold_id=scaffold.id, colour="green", expires_at="2027-01-14"
    )


async def list_bodies(site, mail_settings, inbox):
    async with site.open_session() as session:
        statement = select(MailMessage).where(MailMessage.recipient == inbox.address)
        messages = (await session.exec(statement)).all()
    cipher = create_cipher(mail_settings)
    return [cipher.decrypt(message.encrypted_body).decode() for message in messages]


async def test_temporary_password_is_mailed_and_not_printed(site, mail_settings, inbox, run_jobs):
    await site.add_person(email=inbox.address)
    result = await run_command(mail_settings, "person", "issue-login", inbox.address, "--mail")

    await run_jobs()

    assert "Temporary password: " in inbox.messages[0].get_content()
    assert "password" not in result.output


async def test_job_that_runs_twice_sends_once(app, mail_settings, inbox, message_id):
    context = {"settings": mail_settings, "engine": app.state.engine}

    await asyncio.gather(send_mail(context, message_id), send_mail(context, message_id))
    await send_mail(context, message_id)

    assert len(inbox.messages) == 1


async def test_mail_goes_out_when_smtp_returns(inbox, message_id, run_jobs):
    inbox.is_available = False
    await run_jobs()
    inbox.is_available = True

    await run_jobs()

    assert len(inbox.messages) == 1


async def test_line_break_in_a_subject_adds_no_header(inbox, message_id, run_jobs):
    await run_jobs()

    assert inbox.messages[0]["Subject"] == "Subject Bcc: x"


@pytest.mark.parametrize(("now", "expected_count"), [(BEFORE_DIGEST, 0), (AFTER_DIGEST, 1)])
async def test_digest_is_queued_once_from_six_local_time(
    site, mail_settings, inbox, now, expected_count
):
    await site.add_person("supervisor", email=inbox.address)
    await add_due_tag(site)

    for _ in range(2):
        await queue_report(site, mail_settings, queue_tag_digest, now)

    bodies = await list_bodies(site, mail_settings, inbox)
    assert ["T-1042, E-101: valid to Thu 14 Jan" in body for body in bodies] == [
        True
    ] * expected_count


async def test_muster_summary_names_the_missing(site, mail_settings, inbox):
    person = await site.add_person("supervisor", name="Nadia Rahman", email=inbox.address)
    times = {"called_at": BEFORE_DIGEST, "ended_at": AFTER_DIGEST}
    muster = await site.add_record(
        Muster, muster_type="gas", status="ended", called_by=person.id, **times
    )
    entry = {"userId": person.id, "type": "in", "at": "2027-01-12T18:00:00.000Z"}
    await site.add_record(MusterRoster, muster_id=muster.id, entries=[entry])

    await queue_report(site, mail_settings, queue_muster_summaries, AFTER_DIGEST)

    (body,) = await list_bodies(site, mail_settings, inbox)
    assert "Not accounted for: 1\n  Nadia Rahman" in body
