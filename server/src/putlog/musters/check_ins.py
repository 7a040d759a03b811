"""The rules of a check-in, shared by the PUT route and the grouped POST routes."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import col, or_, select

from putlog.accounts.caller import Member
from putlog.errors import RuleError
from putlog.musters.models import Muster, MusterCheckIn
from putlog.musters.schemas import MusterCheckInWrite
from putlog.people.models import Person
from putlog.people.permissions import Permission
from putlog.records.entity import ColumnValues, WriteContext
from putlog.records.writer import ProjectWriter

# A check-in counts for a muster that starts up to this long after it.
EARLY_CHECK_IN_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class CheckInReferences:
    # In the order in which they were called.
    musters: dict[str, Muster]
    person_ids: set[str]


def authorize_check_in(member: Member, payload: MusterCheckInWrite) -> None:
    """Every member can check in. Marking another person is a roll call."""
    if payload.user_id != member.user_id:
        member.require_permission(Permission.MUSTERS_ROLL_CALL)


async def load_musters(writer: ProjectWriter) -> dict[str, Muster]:
    statement = (
        select(Muster).where(Muster.project_id == writer.project.id).order_by(col(Muster.called_at))
    )
    return {muster.id: muster for muster in await writer.session.exec(statement)}


async def load_references(
    writer: ProjectWriter, payloads: Sequence[MusterCheckInWrite]
) -> CheckInReferences:
    statement = select(Person.id).where(
        Person.project_id == writer.project.id,
        col(Person.id).in_({payload.user_id for payload in payloads}),
    )
    person_ids = set(await writer.session.exec(statement))
    return CheckInReferences(await load_musters(writer), person_ids)


def has_ended_by(muster: Muster, at: datetime) -> bool:
    return muster.ended_at is not None and muster.ended_at < at


def find_muster_at(musters: Iterable[Muster], at: datetime) -> Muster | None:
    """Return the muster that was active at `at`, or else one that started shortly after."""
    for muster in musters:
        has_started = muster.called_at <= at + EARLY_CHECK_IN_WINDOW
        if muster.status != "merged" and has_started and not has_ended_by(muster, at):
            return muster
    return None


def resolve_muster_id(
    musters: dict[str, Muster], requested_id: str | None, at: datetime
) -> str | None:
    """Return the muster that counts a check-in made at `at` for `requested_id`.

    A phone without signal can name a muster that has ended, or one whose start is still unsent.
    Its check-in is then matched by time, like one that names no muster.
    """
    requested = musters.get(requested_id or "")
    if requested and requested.merged_into_id:
        requested = musters[requested.merged_into_id]
    if requested and not has_ended_by(requested, at):
        return requested.id
    muster = find_muster_at(musters.values(), at) or requested
    return muster.id if muster else None


def build_check_in_values(
    context: WriteContext, payload: MusterCheckInWrite, references: CheckInReferences
) -> ColumnValues:
    if payload.user_id not in references.person_ids:
        raise RuleError("unknown_reference", f"person {payload.user_id} is not in the project")
    at = context.correct_device_time(payload.at)
    return {
        "muster_id": resolve_muster_id(references.musters, payload.muster_id, at),
        "requested_muster_id": payload.muster_id,
        "muster_point_id": payload.muster_point_id,
        "withdrawn_check_in_id": payload.withdrawn_check_in_id,
        "user_id": payload.user_id,
        "at": at,
        "lat": payload.lat,
        "lng": payload.lng,
        "queued_offline": payload.queued_offline,
    }


async def attach_earlier_check_ins(writer: ProjectWriter, muster: Muster) -> None:
    """Match again the stored check-ins that the new start `muster` could count."""
    musters = await load_musters(writer)
    statement = select(MusterCheckIn).where(
        MusterCheckIn.project_id == writer.project.id,
        or_(
            col(MusterCheckIn.requested_muster_id) == muster.id,
            col(MusterCheckIn.at) >= muster.called_at - EARLY_CHECK_IN_WINDOW,
        ),
    )
    check_ins = list(await writer.session.exec(statement))
    for check_in in check_ins:
        check_in.muster_id = resolve_muster_id(musters, check_in.requested_muster_id, check_in.at)
    # Only the changed rows get a revision.
    await writer.save_all(check_ins)
