from datetime import date, datetime

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class Requisition(RecordTable, table=True):
    """`number` counts the project's requisitions in the order in which they reach the server."""

    __tablename__ = "requisitions"
    __table_args__ = (
        create_revision_index("requisitions"),
        create_reference("work_pack_id", "work_packs"),
        create_reference("scaffold_id", "scaffolds"),
        Index("ix_requisitions_number", "project_id", "number"),
    )

    number: int = 0
    work_type: str = "build"
    purpose: str
    scaffold_id: str | None = None
    location: str = ""
    due_date: date | None = None
    priority: str = "normal"
    work_pack_id: str | None = None
    tag_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
    photo_keys: list[str] = Field(default_factory=list, sa_type=JSONB)
    status: str = "submitted"
    rejection_reason: str = ""
    decided_by: str | None = None
    closed_at: datetime | None = None
