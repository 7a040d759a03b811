from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import col, or_, select

from putlog.errors import RuleError
from putlog.leases.models import Lease
from putlog.leases.schemas import LeaseRead, LeaseWrite
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext

RECENT_WINDOW = timedelta(days=90)
SIGNED_COLUMNS = (
    "scaffold_id",
    "start",
    "minimum_days",
    "recipient_name",
    "signature_uri",
    "handover_note",
)


def build_not_ended_filter(earliest_end: date) -> ColumnElement[bool]:
    return or_(col(Lease.end).is_(None), col(Lease.end) >= earliest_end)


def check_off_hire(context: WriteContext, payload: LeaseWrite, existing: Lease) -> None:
    """Raise unless `payload` only sets the off-hire, or moves one that had not yet passed."""
    if any(getattr(payload, name) != getattr(existing, name) for name in SIGNED_COLUMNS):
        raise RuleError("record_immutable", f"the handover of lease {existing.id} is signed")
    recorded_at = context.correct_device_time(payload.device_time or context.now)
    recorded_date = recorded_at.astimezone(ZoneInfo(context.project.time_zone)).date()
    if existing.end and existing.end < recorded_date:
        raise RuleError("record_immutable", f"lease {existing.id} ended on {existing.end}")


class LeaseEntity(WritableEntity[Lease, LeaseWrite]):
    table = Lease
    read_schema = LeaseRead
    write_schema = LeaseWrite
    read_permission = Permission.LEASES_READ
    write_permission = Permission.LEASES_WRITE
    filter_columns = ("scaffold_id", "created_at")

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        window_start = now - RECENT_WINDOW
        return or_(
            build_not_ended_filter(window_start.date()), col(Lease.created_at) > window_start
        )

    async def find_duplicate(self, context: WriteContext, payload: LeaseWrite) -> Lease | None:
        """Return another lease of the scaffold that shares a day with `payload`."""
        statement = select(Lease).where(
            Lease.project_id == context.project.id,
            Lease.scaffold_id == payload.scaffold_id,
            Lease.id != context.record_id,
            Lease.start <= (payload.end or date.max),
            build_not_ended_filter(payload.start),
        )
        return (await context.session.exec(statement)).first()

    async def build_values(
        self, context: WriteContext, payload: LeaseWrite, existing: Lease | None
    ) -> ColumnValues:
        if existing:
            check_off_hire(context, payload, existing)
        off_hired_by = context.member.user_id if payload.end else None
        return self.get_payload_values(payload) | {"off_hired_by": off_hired_by}

    def get_media_keys(self, payload: LeaseWrite) -> list[str]:
        return [payload.signature_uri]


ENTITIES: list[AnyEntity] = [LeaseEntity()]
