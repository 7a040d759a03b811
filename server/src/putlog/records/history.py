"""A record's History, read from the audit table."""

from typing import Annotated, Any

from fastapi import APIRouter, Query
from sqlmodel import col, select

from putlog.accounts.dependencies import CurrentCaller
from putlog.database import RequestSession
from putlog.records.models import AuditEntry
from putlog.records.reading import get_readable_record
from putlog.registry import get_entity
from putlog.schemas import ApiModel, RecordId, Timestamp

MAX_HISTORY_LENGTH = 200

router = APIRouter(tags=["history"])


class HistoryQuery(ApiModel):
    project_id: RecordId
    entity: RecordId
    record_id: RecordId


class AuditEntryRead(ApiModel):
    revision: int
    user_id: str | None
    device_time: Timestamp | None
    server_time: Timestamp
    changes: dict[str, Any]


@router.get("/audit-entries")
async def list_audit_entries(
    query: Annotated[HistoryQuery, Query()], caller: CurrentCaller, session: RequestSession
) -> list[AuditEntryRead]:
    """Return the record's latest changes, newest first."""
    member = caller.get_member(query.project_id)
    await get_readable_record(session, get_entity(query.entity), member, query.record_id)
    statement = (
        select(AuditEntry)
        .where(
            AuditEntry.project_id == query.project_id,
            AuditEntry.entity == query.entity,
            AuditEntry.record_id == query.record_id,
        )
        .order_by(col(AuditEntry.revision).desc())
        .limit(MAX_HISTORY_LENGTH)
    )
    return [AuditEntryRead.model_validate(entry) for entry in await session.exec(statement)]
