import datetime
from typing import Any

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class Timesheet(RecordTable, table=True):
    __tablename__ = "timesheets"
    __table_args__ = (
        create_revision_index("timesheets"),
        UniqueConstraint("project_id", "date", "company_id"),
        create_reference("company_id", "companies"),
        create_reference("shift_id", "shifts"),
    )

    date: datetime.date
    company_id: str
    shift_id: str
    entries: list[dict[str, Any]] = Field(sa_type=JSONB)
