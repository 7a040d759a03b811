"""The check-in routes. They hold no database connection while they wait for their group."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated, Any

from fastapi import APIRouter, Depends, FastAPI, Request

from putlog.accounts.dependencies import BearerCredentials, read_bearer_session_id
from putlog.errors import RuleError
from putlog.musters.batching import Batcher
from putlog.musters.group_commit import CheckInRequest, CheckInResult, commit_check_ins
from putlog.musters.models import MusterCheckIn
from putlog.musters.schemas import MusterCheckInPost, MusterCheckInRead
from putlog.records.entity import ColumnValues
from putlog.records.router import IdempotencyKey
from putlog.records.writer import Idempotency
from putlog.records.writing import hash_payload, measure_clock_offset
from putlog.schemas import RecordId


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.check_in_batcher = Batcher(partial(commit_check_ins, app.state.engine))
    yield


router = APIRouter(tags=["musters"], lifespan=run_lifespan)


async def get_session_id(request: Request, credentials: BearerCredentials) -> str:
    return read_bearer_session_id(request.app.state.settings, credentials)


# As a dependency, the token is checked before the body is validated.
SessionId = Annotated[str, Depends(get_session_id)]


def require_path_match(field_name: str, body_value: str | None, path_value: str) -> None:
    if body_value != path_value:
        detail = f"{field_name} is {body_value} in the body but {path_value} in the path"
        raise RuleError("validation_failed", detail)


async def submit_check_in(
    request: Request, session_id: str, idempotency_key: str, payload: MusterCheckInPost
) -> ColumnValues:
    batcher: Batcher[CheckInRequest, CheckInResult] = request.app.state.check_in_batcher
    payload_hash = hash_payload(MusterCheckIn.get_entity_name(), payload.id, payload)
    check_in = CheckInRequest(
        session_id,
        payload,
        Idempotency(idempotency_key, payload_hash),
        measure_clock_offset(payload.sent_at),
    )
    result = await batcher.submit(payload.project_id, check_in)
    request.state.sync_epoch = result.sync_epoch
    return result.values


@router.post("/musters/{id}/checkins", response_model=MusterCheckInRead)
async def create_muster_check_in(
    id: RecordId,
    payload: MusterCheckInPost,
    idempotency_key: IdempotencyKey,
    session_id: SessionId,
    request: Request,
) -> Any:
    """Store a check-in, even if the muster has ended or its start has not arrived yet."""
    require_path_match("musterId", payload.muster_id, id)
    return await submit_check_in(request, session_id, idempotency_key, payload)


@router.post("/projects/{id}/checkins", response_model=MusterCheckInRead)
async def create_project_check_in(
    id: RecordId,
    payload: MusterCheckInPost,
    idempotency_key: IdempotencyKey,
    session_id: SessionId,
    request: Request,
) -> Any:
    """Store a check-in from a phone that got no alert. It is matched to a muster by its time."""
    require_path_match("projectId", payload.project_id, id)
    return await submit_check_in(request, session_id, idempotency_key, payload)
