from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, true
from sqlmodel import col, or_, select

from putlog.accounts.caller import Member
from putlog.musters import check_ins
from putlog.musters.expected import list_roster_entries, save_roster
from putlog.musters.models import Muster, MusterCheckIn, MusterRoster
from putlog.musters.rules import end_muster, start_muster
from putlog.musters.schemas import (
    MusterCheckInRead,
    MusterCheckInWrite,
    MusterRead,
    MusterRosterRead,
    MusterWrite,
)
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, Entity, WritableEntity, WriteContext

# Applies to rosters and check-ins. Musters are few, so a phone holds them all.
RECENT_WINDOW = timedelta(days=7)


def build_recent_part_filter(
    table: type[MusterRoster] | type[MusterCheckIn], now: datetime
) -> ColumnElement[bool]:
    active_ids = select(Muster.id).where(Muster.status == "active")
    return or_(table.created_at > now - RECENT_WINDOW, col(table.muster_id).in_(active_ids))


class MusterEntity(WritableEntity[Muster, MusterWrite]):
    table = Muster
    read_schema = MusterRead
    write_schema = MusterWrite
    write_permission = Permission.MUSTERS_CALL
    filter_columns = ("status",)

    async def build_values(
        self, context: WriteContext, payload: MusterWrite, existing: Muster | None
    ) -> ColumnValues:
        if existing is None:
            return await start_muster(context, payload)
        if payload.status == "active" and payload.base_revision is None:
            # The author confirmed the start again, because the first response was lost.
            return {}
        return await end_muster(context, payload, existing)

    async def apply_effects(
        self, context: WriteContext, payload: MusterWrite, record: Muster
    ) -> None:
        if payload.status != "active":
            return
        if record.status == "active":
            await save_roster(context, record, await list_roster_entries(context, record))
        await check_ins.attach_earlier_check_ins(context.writer, record)


class MusterRosterEntity(Entity[MusterRoster]):
    table = MusterRoster
    read_schema = MusterRosterRead
    read_permission = Permission.MUSTERS_READ
    filter_columns = ("muster_id",)

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return build_recent_part_filter(MusterRoster, now)


class MusterCheckInEntity(WritableEntity[MusterCheckIn, MusterCheckInWrite]):
    table = MusterCheckIn
    read_schema = MusterCheckInRead
    write_schema = MusterCheckInWrite
    write_permission = None
    is_append_only = True
    filter_columns = ("muster_id",)

    def build_visibility_filter(self, member: Member) -> ColumnElement[bool]:
        if member.has_permission(Permission.MUSTERS_READ):
            return true()
        return or_(
            MusterCheckIn.user_id == member.user_id, MusterCheckIn.created_by == member.user_id
        )

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return build_recent_part_filter(MusterCheckIn, now)

    def authorize_write(self, member: Member, payload: MusterCheckInWrite) -> None:
        check_ins.authorize_check_in(member, payload)

    async def build_values(
        self, context: WriteContext, payload: MusterCheckInWrite, existing: MusterCheckIn | None
    ) -> ColumnValues:
        references = await check_ins.load_references(context.writer, [payload])
        return check_ins.build_check_in_values(context, payload, references)


ENTITIES: list[AnyEntity] = [MusterEntity(), MusterRosterEntity(), MusterCheckInEntity()]
