"""Stores a project's concurrent check-ins in one transaction, with a fixed number of statements.

Each check-in goes through the steps of a PUT, and a refusal affects only its own request.
"""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, select

from putlog.accounts.caller import Caller
from putlog.accounts.service import load_callers, require_caller
from putlog.database import create_session
from putlog.errors import ApiError, RuleError
from putlog.musters.check_ins import (
    CheckInReferences,
    authorize_check_in,
    build_check_in_values,
    load_references,
)
from putlog.musters.models import MusterCheckIn
from putlog.musters.schemas import MusterCheckInPost
from putlog.records.entity import ColumnValues, WriteContext
from putlog.records.models import AuditEntry
from putlog.records.writer import Actor, Idempotency, NewRecord, ProjectWriter, write_project
from putlog.records.writing import PayloadHashes, check_replay

# `write_project` needs an actor, but each check-in is saved with its own.
GROUP_ACTOR = Actor(None, "check-in-group")


@dataclass(frozen=True)
class CheckInRequest:
    session_id: str
    payload: MusterCheckInPost
    idempotency: Idempotency
    # Measured on arrival, so that time in the queue does not count as clock error.
    clock_offset: timedelta


@dataclass(frozen=True)
class CheckInResult:
    values: ColumnValues
    sync_epoch: str


@dataclass(frozen=True)
class CheckInGroup:
    """What the group's requests can refer to, including the requests accepted before them."""

    writer: ProjectWriter
    references: CheckInReferences
    payload_hashes_by_key: PayloadHashes
    values_by_id: dict[str, ColumnValues]
    new_records: list[NewRecord]

    def add_check_in(self, request: CheckInRequest, caller: Caller) -> ColumnValues:
        """Return the check-in's column values. `insert_all` adds the revision of a new one."""
        payload, idempotency = request.payload, request.idempotency
        if check_replay(self.payload_hashes_by_key, idempotency):
            return self.values_by_id[payload.id]
        if payload.id in self.values_by_id:
            detail = f"muster-check-ins {payload.id} is append-only and already exists"
            raise RuleError("record_immutable", detail)

        member = caller.get_member(payload.project_id)
        context = WriteContext(self.writer, member, payload.id, request.clock_offset)
        values = {
            "project_id": payload.project_id,
            "id": payload.id,
            "created_by": member.user_id,
            "created_at": context.correct_device_time(payload.device_time or context.now),
            **build_check_in_values(context, payload, self.references),
        }
        actor = Actor(caller.user_id, caller.device_id, payload.device_time)
        self.new_records.append(NewRecord(values, actor, idempotency))
        self.payload_hashes_by_key[idempotency.key] = idempotency.payload_hash
        self.values_by_id[payload.id] = values
        return values


async def load_group(writer: ProjectWriter, requests: list[CheckInRequest]) -> CheckInGroup:
    audit_statement = select(AuditEntry.idempotency_key, AuditEntry.payload_hash).where(
        AuditEntry.project_id == writer.project.id,
        col(AuditEntry.idempotency_key).in_([request.idempotency.key for request in requests]),
    )
    record_statement = select(MusterCheckIn).where(
        MusterCheckIn.project_id == writer.project.id,
        col(MusterCheckIn.id).in_([request.payload.id for request in requests]),
    )
    audit_rows = await writer.session.exec(audit_statement)
    records = await writer.session.exec(record_statement)
    return CheckInGroup(
        writer=writer,
        references=await load_references(writer, [request.payload for request in requests]),
        payload_hashes_by_key=dict(audit_rows.all()),
        values_by_id={record.id: record.model_dump() for record in records},
        new_records=[],
    )


def authorize_request(request: CheckInRequest, callers: dict[str, Caller]) -> Caller | ApiError:
    try:
        caller = require_caller(callers, request.session_id)
        authorize_check_in(caller.get_member(request.payload.project_id), request.payload)
    except ApiError as error:
        return error
    return caller


def apply_request(
    group: CheckInGroup, request: CheckInRequest, authorization: Caller | ApiError
) -> CheckInResult | ApiError:
    if isinstance(authorization, ApiError):
        return authorization
    try:
        return CheckInResult(group.add_check_in(request, authorization), authorization.sync_epoch)
    except ApiError as error:
        return error


async def commit_check_ins(
    engine: AsyncEngine, project_id: str, requests: list[CheckInRequest]
) -> list[CheckInResult | ApiError]:
    """Return the outcome of each request, after the commit."""
    async with create_session(engine) as session:
        callers = await load_callers(session, {request.session_id for request in requests})
        authorizations = [authorize_request(request, callers) for request in requests]
        refusals = [item for item in authorizations if isinstance(item, ApiError)]
        if len(refusals) == len(requests):
            return list(refusals)

        async with write_project(session, project_id, GROUP_ACTOR) as writer:
            group = await load_group(writer, requests)
            results = [
                apply_request(group, request, authorization)
                for request, authorization in zip(requests, authorizations, strict=True)
            ]
            await writer.insert_all(MusterCheckIn, group.new_records)
        await session.commit()
        return results
