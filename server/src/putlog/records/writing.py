"""The steps of a PUT: authorise, lock, check replay, check conflict, check rules, write."""

import hashlib
import json
from datetime import UTC, datetime, timedelta
from typing import Any

from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.caller import Caller
from putlog.errors import ApiError, RuleError
from putlog.media.service import claim_media_keys
from putlog.records.entity import TableT, WritableEntity, WriteContext, WriteT
from putlog.records.models import AuditEntry
from putlog.records.reading import get_readable_record
from putlog.records.schemas import RecordWrite
from putlog.records.writer import Actor, Idempotency, write_project

# A smaller difference between sentAt and the server's clock is treated as network latency.
CLOCK_OFFSET_TOLERANCE = timedelta(seconds=60)

PayloadHashes = dict[str | None, str | None]


def hash_payload(entity_name: str, record_id: str, payload: RecordWrite) -> str:
    """Hash the fields that the phone sent, except sentAt, which differs between attempts."""
    values = payload.model_dump(mode="json", exclude={"sent_at"}, exclude_unset=True)
    text = json.dumps([entity_name, record_id, values], sort_keys=True)
    return hashlib.sha256(text.encode()).hexdigest()


def measure_clock_offset(sent_at: datetime | None) -> timedelta:
    offset = datetime.now(UTC) - sent_at if sent_at else timedelta()
    return offset if abs(offset) > CLOCK_OFFSET_TOLERANCE else timedelta()


async def apply_write(
    session: AsyncSession,
    caller: Caller,
    entity: WritableEntity[TableT, WriteT],
    record_id: str,
    idempotency_key: str,
    payload: WriteT,
) -> TableT:
    """Apply one write and return the stored record. The caller commits."""
    member = caller.get_member(payload.project_id)
    entity.authorize_write(member, payload)
    clock_offset = measure_clock_offset(payload.sent_at)
    idempotency = Idempotency(idempotency_key, hash_payload(entity.name, record_id, payload))
    actor = Actor(caller.user_id, caller.device_id, payload.device_time)

    async with write_project(session, member.project_id, actor) as writer:
        context = WriteContext(writer, member, record_id, clock_offset)
        audit_entries = await list_audit_entries(context, entity.name, idempotency_key)
        payload_hashes = {entry.idempotency_key: entry.payload_hash for entry in audit_entries}
        is_replay = check_replay(payload_hashes, idempotency)
        existing = await session.get(entity.table, (member.project_id, record_id))
        if existing and is_replay:
            return existing
        if existing:
            await check_update(context, entity, payload, audit_entries)

        duplicate = await entity.find_duplicate(context, payload)
        if duplicate and duplicate.id != record_id:
            detail = f"{entity.name} {duplicate.id} has the same unique key"
            raise await build_conflict(context, entity, duplicate.id, "duplicate_key", detail)

        return await store_record(context, entity, payload, existing, idempotency)


async def list_audit_entries(
    context: WriteContext, entity_name: str, idempotency_key: str
) -> list[AuditEntry]:
    """Return the record's audit entries, and any entry that used `idempotency_key`."""
    statement = select(AuditEntry).where(
        AuditEntry.project_id == context.project.id,
        or_(
            col(AuditEntry.idempotency_key) == idempotency_key,
            and_(AuditEntry.entity == entity_name, AuditEntry.record_id == context.record_id),
        ),
    )
    return list(await context.session.exec(statement))


def check_replay(payload_hashes_by_key: PayloadHashes, idempotency: Idempotency) -> bool:
    """Return whether this write is already stored; raise if its key had another payload."""
    if idempotency.key not in payload_hashes_by_key:
        return False
    if payload_hashes_by_key[idempotency.key] != idempotency.payload_hash:
        detail = f"Idempotency-Key {idempotency.key} was used with another payload"
        raise RuleError("idempotency_key_reused", detail)
    return True


async def check_update(
    context: WriteContext,
    entity: WritableEntity[Any, Any],
    payload: RecordWrite,
    audit_entries: list[AuditEntry],
) -> None:
    """Raise if the entity is append-only, or another author has written since baseRevision."""
    label = f"{entity.name} {context.record_id}"
    if entity.is_append_only:
        raise RuleError("record_immutable", f"{label} is append-only and already exists")

    actor = context.writer.actor
    foreign_revisions = [
        entry.revision
        for entry in audit_entries
        if (entry.user_id, entry.device_id) != (actor.user_id, actor.device_id)
    ]
    if payload.base_revision is None and len(foreign_revisions) == len(audit_entries):
        detail = f"{label} already exists"
        raise await build_conflict(context, entity, context.record_id, "duplicate_key", detail)
    latest_revision = max(foreign_revisions, default=0)
    if latest_revision > (payload.base_revision or 0):
        detail = (
            f"baseRevision {payload.base_revision} is older than "
            f"revision {latest_revision} of {label}"
        )
        raise await build_conflict(context, entity, context.record_id, "conflict", detail)


async def build_conflict(
    context: WriteContext, entity: WritableEntity[Any, Any], record_id: str, code: str, detail: str
) -> ApiError:
    record = await get_readable_record(context.session, entity, context.member, record_id)
    return ApiError(409, code, detail, entity.serialize_record(record))


async def store_record(
    context: WriteContext,
    entity: WritableEntity[TableT, WriteT],
    payload: WriteT,
    existing: TableT | None,
    idempotency: Idempotency,
) -> TableT:
    values = await entity.build_values(context, payload, existing)
    if existing:
        record = existing.sqlmodel_update(values)
    else:
        record = entity.table(
            project_id=context.project.id,
            id=context.record_id,
            created_by=context.member.user_id,
            created_at=context.correct_device_time(payload.device_time or context.now),
            **values,
        )
    try:
        await context.writer.save(record, idempotency)
    except IntegrityError as error:
        if isinstance(error.orig, ForeignKeyViolation):
            raise RuleError("unknown_reference", str(error.orig.diag.message_detail)) from error
        raise
    # Effects follow the record, so their revisions are higher. The phone relies on that order.
    await entity.apply_effects(context, payload, record)
    await claim_media_keys(
        context.session, record, context.member.user_id, entity.get_media_keys(payload)
    )
    return record
