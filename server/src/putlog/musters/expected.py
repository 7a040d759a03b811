"""A muster's expected list: a snapshot at the call, then one more row per attendance change."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import ColumnElement, Select, select, true
from sqlmodel import col
from sqlmodel import select as select_model

from putlog.attendance.models import AttendanceRecord
from putlog.musters.models import Muster, MusterRoster
from putlog.musters.schemas import RosterEntry
from putlog.people.models import Person
from putlog.records.entity import WriteContext

AUTO_SIGN_OUT_WINDOW = timedelta(minutes=30)


async def find_active_muster(context: WriteContext) -> Muster | None:
    statement = select_model(Muster).where(
        Muster.project_id == context.project.id, Muster.status == "active"
    )
    return (await context.session.exec(statement)).first()


async def list_roster_entries(
    context: WriteContext, muster: Muster, *person_filters: ColumnElement[bool]
) -> list[RosterEntry]:
    """Return the people whose latest attendance record does not show that they left in time."""
    latest = (
        select(col(AttendanceRecord.type), col(AttendanceRecord.at), col(AttendanceRecord.auto))
        .where(
            col(AttendanceRecord.project_id) == Person.project_id,
            col(AttendanceRecord.user_id) == Person.id,
        )
        .order_by(col(AttendanceRecord.at).desc(), col(AttendanceRecord.revision).desc())
        .limit(1)
        .lateral()
    )
    statement: Select[*tuple[Any, ...]] = (
        select(col(Person.id).label("user_id"), latest.c.type, latest.c.at)
        .join(latest, true())
        .where(
            col(Person.project_id) == context.project.id,
            *person_filters,
            (latest.c.type == "in")
            | (latest.c.at >= muster.called_at)
            | (latest.c.auto & (latest.c.at >= muster.called_at - AUTO_SIGN_OUT_WINDOW)),
        )
    )
    connection = await context.session.connection()
    return [RosterEntry.model_validate(row) for row in await connection.execute(statement)]


async def save_roster(context: WriteContext, muster: Muster, entries: list[RosterEntry]) -> None:
    await context.writer.save(
        MusterRoster(
            project_id=context.project.id,
            id=str(uuid4()),
            muster_id=muster.id,
            entries=[entry.model_dump(mode="json") for entry in entries],
        )
    )


async def is_on_roster(context: WriteContext, muster: Muster, user_id: str) -> bool:
    statement = select_model(MusterRoster.id).where(
        MusterRoster.project_id == context.project.id,
        MusterRoster.muster_id == muster.id,
        col(MusterRoster.entries).contains([{"userId": user_id}]),
    )
    return (await context.session.exec(statement.limit(1))).first() is not None


async def record_attendance_change(context: WriteContext, record: AttendanceRecord) -> None:
    """Update the active muster's expected list. Call it after saving each attendance record.

    A sign-in adds its person. A sign-out never removes one: it marks them as unconfirmed.
    """
    muster = await find_active_muster(context)
    if muster is None:
        return
    entries = await list_roster_entries(context, muster, col(Person.id) == record.user_id)
    # The person left before the call, but the server did not know that when it was called.
    if not entries and record.type == "out" and await is_on_roster(context, muster, record.user_id):
        entries = [RosterEntry.model_validate(record)]
    if entries:
        await save_roster(context, muster, entries)
