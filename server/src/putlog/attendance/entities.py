from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, true, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import col, or_, select

from putlog.accounts.caller import Member
from putlog.attendance.boundary import is_inside_boundary
from putlog.attendance.models import AttendanceRecord
from putlog.attendance.schemas import AttendanceRecordRead, AttendanceRecordWrite
from putlog.errors import RuleError
from putlog.musters.expected import record_attendance_change
from putlog.people.models import Person
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext

RECENT_WINDOW = timedelta(days=14)


def build_latest_filter() -> ColumnElement[bool]:
    """Match each person's latest record, with one index look-up per person."""
    record = aliased(AttendanceRecord)
    latest_id = (
        select(record.id)
        .where(record.project_id == Person.project_id, record.user_id == Person.id)
        .order_by(col(record.at).desc(), col(record.revision).desc())
        .limit(1)
        .scalar_subquery()
    )
    key = tuple_(col(AttendanceRecord.project_id), col(AttendanceRecord.id))
    return key.in_(select(Person.project_id, latest_id))


def check_evidence(member: Member, payload: AttendanceRecordWrite) -> None:
    """A sign-in needs the person's own position, or their signature on a supervisor's phone."""
    is_own = payload.user_id == member.user_id
    if payload.auto and not is_own:
        raise RuleError("validation_failed", "auto must be false when userId is another person")
    is_located = is_own and payload.lat is not None
    is_signed = payload.signature_uri is not None and member.has_permission(
        Permission.ATTENDANCE_MANAGE
    )
    if payload.type == "in" and not (is_located or is_signed):
        required_fields = "lat and lng are" if is_own else "signatureUri is"
        raise RuleError("validation_failed", f"{required_fields} required for this sign-in")


class AttendanceRecordEntity(WritableEntity[AttendanceRecord, AttendanceRecordWrite]):
    """Records arrive late and out of order, so no rule depends on a person's other records."""

    table = AttendanceRecord
    read_schema = AttendanceRecordRead
    write_schema = AttendanceRecordWrite
    write_permission = Permission.ATTENDANCE_MANAGE
    is_append_only = True
    filter_columns = ("user_id", "at")

    def build_visibility_filter(self, member: Member) -> ColumnElement[bool]:
        if member.has_permission(Permission.ATTENDANCE_READ):
            return true()
        return col(AttendanceRecord.user_id) == member.user_id

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return or_(AttendanceRecord.at > now - RECENT_WINDOW, build_latest_filter())

    def authorize_write(self, member: Member, payload: AttendanceRecordWrite) -> None:
        is_own = payload.user_id == member.user_id
        if not (is_own and member.has_permission(Permission.ATTENDANCE_SELF)):
            member.require_permission(self.write_permission)

    async def build_values(
        self,
        context: WriteContext,
        payload: AttendanceRecordWrite,
        existing: AttendanceRecord | None,
    ) -> ColumnValues:
        check_evidence(context.member, payload)
        inside_boundary = None
        if payload.lat is not None and payload.lng is not None:
            inside_boundary = is_inside_boundary(context.project.boundary, payload.lat, payload.lng)
        return self.get_payload_values(payload) | {
            "at": context.correct_device_time(payload.at),
            "inside_boundary": inside_boundary,
            "recorded_by": context.member.user_id,
        }

    async def apply_effects(
        self, context: WriteContext, payload: AttendanceRecordWrite, record: AttendanceRecord
    ) -> None:
        await record_attendance_change(context, record)

    def get_media_keys(self, payload: AttendanceRecordWrite) -> list[str]:
        return [payload.signature_uri] if payload.signature_uri else []


ENTITIES: list[AnyEntity] = [AttendanceRecordEntity()]
