"""Applies a phone's backlog in one request, as if each write were its own PUT."""

import logging
import time
from http import HTTPStatus
from typing import Any

from fastapi import APIRouter, Depends
from pydantic import Field, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.caller import Caller
from putlog.accounts.dependencies import CurrentCaller
from putlog.database import RequestSession
from putlog.errors import ApiError, NotFoundError, RuleError
from putlog.records.entity import WritableEntity
from putlog.records.router import check_sync_epoch
from putlog.records.writing import apply_write
from putlog.registry import get_entity
from putlog.schemas import ApiModel, RecordId

MAX_BATCH_SIZE = 100
# Well inside the phone's request timeout. The phone sends the remaining writes again.
MAX_BATCH_SECONDS = 5.0

logger = logging.getLogger(__name__)
router = APIRouter(tags=["writes"])


class BatchWrite(ApiModel):
    idempotency_key: RecordId
    entity: RecordId
    id: RecordId
    body: dict[str, Any] = Field(description="The body of PUT /<entity>/{id}.")
    depends_on: list[RecordId] = Field(
        default=[],
        max_length=MAX_BATCH_SIZE,
        description="The idempotency keys of earlier writes in this batch that must succeed first.",
    )


class BatchRequest(ApiModel):
    writes: list[BatchWrite] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class BatchResult(ApiModel):
    """The status and body that the PUT would return, or 424 if the write was not attempted."""

    idempotency_key: RecordId
    status: int
    body: dict[str, Any]


class BatchResponse(ApiModel):
    results: list[BatchResult]


def build_error_result(write: BatchWrite, error: ApiError) -> BatchResult:
    body = error.body.model_dump(exclude_defaults=True)
    return BatchResult(idempotency_key=write.idempotency_key, status=error.status, body=body)


async def commit_write(session: AsyncSession, caller: Caller, write: BatchWrite) -> dict[str, Any]:
    entity = get_entity(write.entity)
    if not isinstance(entity, WritableEntity):
        raise NotFoundError(f"entity {write.entity!r} is not writable")
    try:
        payload = entity.write_schema.model_validate(write.body)
    except ValidationError as error:
        issue = error.errors()[0]
        field_path = ".".join(map(str, issue["loc"]))
        raise RuleError("validation_failed", f"{field_path!r}: {issue['msg']}") from error
    record = await apply_write(session, caller, entity, write.id, write.idempotency_key, payload)
    await session.commit()
    return entity.serialize_record(record)


async def attempt_write(session: AsyncSession, caller: Caller, write: BatchWrite) -> BatchResult:
    """Use one transaction for `write`, so that a check-in waits for one write at most."""
    try:
        body = await commit_write(session, caller, write)
        return BatchResult(idempotency_key=write.idempotency_key, status=HTTPStatus.OK, body=body)
    except ApiError as error:
        return build_error_result(write, error)
    except (OperationalError, PoolTimeoutError):
        raise
    except Exception:
        # The result names the failing write, so that the phone can send the others past it.
        logger.exception("write %s to %s failed", write.idempotency_key, write.entity)
        return build_error_result(write, ApiError(500, "internal_server_error", "the write failed"))
    finally:
        # Rolls back a refused write, and drops loaded rows, which are stale without the lock.
        await session.close()


@router.post("/writes", dependencies=[Depends(check_sync_epoch)])
async def apply_batch(
    batch: BatchRequest, caller: CurrentCaller, session: RequestSession
) -> BatchResponse:
    """Apply the writes in order. A 4xx holds back its dependents; a 5xx, all later writes."""
    deadline = time.monotonic() + MAX_BATCH_SECONDS
    not_attempted = ApiError(424, "not_attempted", "send this write again after the earlier writes")
    stored_keys: set[str] = set()
    results: list[BatchResult] = []
    is_stopped = False
    for write in batch.writes:
        if is_stopped or not stored_keys.issuperset(write.depends_on):
            results.append(build_error_result(write, not_attempted))
            continue
        result = await attempt_write(session, caller, write)
        results.append(result)
        if result.status == HTTPStatus.OK:
            stored_keys.add(write.idempotency_key)
        is_stopped = (
            result.status >= HTTPStatus.INTERNAL_SERVER_ERROR or time.monotonic() > deadline
        )
    return BatchResponse(results=results)
