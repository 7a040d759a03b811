from datetime import date

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_revision_index


class WorkPack(RecordTable, table=True):
    """`id` is `number` formatted as WP-%05d."""

    __tablename__ = "work_packs"
    __table_args__ = (create_revision_index("work_packs"),)

    number: int
    scope: str
    build_type: str = ""
    activity: str = "build"
    planned_date: date | None = None
    status: str = "active"
    drawing_keys: list[str] = Field(default_factory=list, sa_type=JSONB)
