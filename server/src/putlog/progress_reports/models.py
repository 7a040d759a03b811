import datetime
from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class ProgressReport(RecordTable, table=True):
    """A section's content has its own columns, so a reapplied Conflict leaves the others alone."""

    __tablename__ = "progress_reports"
    __table_args__ = (
        create_revision_index("progress_reports"),
        create_reference("work_pack_id", "work_packs"),
        create_reference("field_copy_author_id", "people"),
        Index("ix_progress_reports_work_pack", "project_id", "work_pack_id"),
    )

    work_pack_id: str
    date: datetime.date
    field_copy_author_id: str
    build_type: str = ""
    activity: str = "build"
    work_done: str = ""
    user_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
    start_time: str | None = None
    end_time: str | None = None
    materials: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    delays: str = ""
    delay_minutes: int = 0
    photo_keys: list[str] = Field(default_factory=list, sa_type=JSONB)
    status: str = "open"
    sections: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    labour_minutes: int = 0
    filed_at: datetime.datetime | None = None
