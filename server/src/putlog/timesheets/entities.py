from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from putlog.errors import RuleError
from putlog.people.models import Person
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext
from putlog.timesheets.models import Timesheet
from putlog.timesheets.schemas import TimesheetRead, TimesheetWrite

# The phone counts on 35 days; the extra day covers any project's UTC offset.
RECENT_WINDOW = timedelta(days=36)


class TimesheetEntity(WritableEntity[Timesheet, TimesheetWrite]):
    table = Timesheet
    read_schema = TimesheetRead
    write_schema = TimesheetWrite
    read_permission = Permission.TIMESHEETS_READ
    write_permission = Permission.TIMESHEETS_WRITE
    filter_columns = ("date",)
    max_page_size = 50

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return col(Timesheet.date) >= (now - RECENT_WINDOW).date()

    async def find_duplicate(
        self, context: WriteContext, payload: TimesheetWrite
    ) -> Timesheet | None:
        statement = select(Timesheet).where(
            Timesheet.project_id == context.project.id,
            Timesheet.date == payload.date,
            Timesheet.company_id == payload.company_id,
        )
        return (await context.session.exec(statement)).first()

    async def build_values(
        self, context: WriteContext, payload: TimesheetWrite, existing: Timesheet | None
    ) -> ColumnValues:
        if existing and (existing.date, existing.company_id) != (payload.date, payload.company_id):
            detail = f"date and companyId of timesheet {existing.id} cannot change"
            raise RuleError("record_immutable", detail)
        # People who have since left the project are accepted: they are still owed these hours.
        user_ids = {entry.user_id for entry in payload.entries}
        supervisor_ids = {entry.supervisor_id for entry in payload.entries if entry.supervisor_id}
        await context.list_referenced(Person, user_ids | supervisor_ids)
        return self.get_payload_values(payload)


ENTITIES: list[AnyEntity] = [TimesheetEntity()]
