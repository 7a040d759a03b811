"""The mail that falls due by itself: the morning tag digest, and each ended muster's summary."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.models import Account
from putlog.jobs.mail import queue_mail
from putlog.jobs.models import MailMessage
from putlog.musters.models import Muster
from putlog.musters.summary import load_muster_summary
from putlog.people.models import Person, Role
from putlog.people.permissions import Permission
from putlog.projects.models import Project
from putlog.scaffolds.models import Scaffold
from putlog.settings import Settings
from putlog.tags.models import Tag

DIGEST_HOUR = 6
DIGEST_HORIZON = timedelta(days=2)
# An outage of the worker that is shorter than this loses no muster summary.
SUMMARY_MAX_AGE = timedelta(days=30)


async def list_recipients(
    session: AsyncSession, project: Project, permission: Permission
) -> list[str]:
    statement = (
        select(Account.email)
        .join(Person, and_(Person.id == Account.id, Person.project_id == project.id))
        .join(
            Role, and_(Role.project_id == project.id, func.jsonb_exists(Person.role_ids, Role.id))
        )
        .where(
            Account.is_active,
            Person.is_active,
            func.jsonb_exists(Role.permissions, permission.value),
        )
        .distinct()
    )
    return [email for email in await session.exec(statement) if email]


async def is_queued(session: AsyncSession, occasion: str, recipients: list[str]) -> bool:
    """Return whether the occasion needs no mail: it was queued before, or nobody would get it."""
    message_ids = [f"{occasion}/{recipient}" for recipient in recipients]
    statement = select(MailMessage.id).where(col(MailMessage.id).in_(message_ids)).limit(1)
    return not recipients or (await session.exec(statement)).first() is not None


async def queue_tag_digest(
    session: AsyncSession, settings: Settings, project: Project, now: datetime
) -> None:
    local_now = now.astimezone(ZoneInfo(project.time_zone))
    today = local_now.date()
    occasion = f"digest/{project.id}/{today}"
    recipients = await list_recipients(session, project, Permission.TAGS_MANAGE)
    if local_now.hour < DIGEST_HOUR or await is_queued(session, occasion, recipients):
        return
    statement = (
        select(Tag.code, Scaffold.name, col(Tag.expires_at))
        .join(Scaffold, and_(Scaffold.project_id == Tag.project_id, Scaffold.id == Tag.scaffold_id))
        .where(Tag.project_id == project.id, Tag.status == "active")
        .where(Tag.expires_at <= today + DIGEST_HORIZON)
        .order_by(col(Tag.expires_at), col(Tag.code))
    )
    lines = [
        f"{code}, {name}: {'EXPIRED after' if expiry < today else 'valid to'} {expiry:%a %d %b}"
        for code, name, expiry in await session.exec(statement)
    ]
    if not lines:
        return
    subject = f"{project.name}: tags due for inspection ({len(lines)})"
    body = "\n".join(["An expired tag means do not use. Inspect these:", "", *lines])
    for recipient in recipients:
        await queue_mail(session, settings, occasion, recipient, subject, body)


async def format_muster_summary(session: AsyncSession, project: Project, muster: Muster) -> str:
    summary = await load_muster_summary(session, muster)
    statement = select(Person.id, Person.name).where(Person.project_id == project.id)
    names = dict((await session.exec(statement)).all())

    def format_event(at: datetime | None, user_id: str | None) -> str:
        local_time = (at or muster.called_at).astimezone(ZoneInfo(project.time_zone))
        return f"{local_time:%a %d %b %H:%M}, by {names.get(user_id or '', 'the server')}"

    missing_names = sorted(names.get(entry.user_id, entry.user_id) for entry in summary.missing)
    lines = [
        f"Called: {format_event(muster.called_at, muster.called_by)}",
        f"Ended: {format_event(muster.ended_at, muster.ended_by)}. {muster.end_reason}".strip(),
        f"Accounted for: {len(summary.accounted)} of {summary.expected_count}",
        f"Not accounted for: {len(missing_names)}",
        *(f"  {name}" for name in missing_names),
        "",
        "Check-ins from phones without signal can still arrive. Putlog shows the current figures.",
    ]
    return "\n".join(lines)


async def queue_muster_summaries(
    session: AsyncSession, settings: Settings, project: Project, now: datetime
) -> None:
    recipients = await list_recipients(session, project, Permission.MUSTERS_READ)
    statement = select(Muster).where(
        Muster.project_id == project.id,
        Muster.status == "ended",
        col(Muster.ended_at) > now - SUMMARY_MAX_AGE,
    )
    for muster in (await session.exec(statement)).all():
        occasion = f"muster/{project.id}/{muster.id}"
        if await is_queued(session, occasion, recipients):
            continue
        subject = f"{project.name}: muster ended ({muster.muster_type})"
        body = await format_muster_summary(session, project, muster)
        for recipient in recipients:
            await queue_mail(session, settings, occasion, recipient, subject, body)


async def queue_due_reports(session: AsyncSession, settings: Settings, now: datetime) -> None:
    for project in (await session.exec(select(Project))).all():
        await queue_tag_digest(session, settings, project, now)
        await queue_muster_summaries(session, settings, project, now)
