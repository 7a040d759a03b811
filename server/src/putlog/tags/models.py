from datetime import date, datetime

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class Tag(RecordTable, table=True):
    __tablename__ = "tags"
    __table_args__ = (
        create_revision_index("tags"),
        create_reference("scaffold_id", "scaffolds"),
        UniqueConstraint("project_id", "code"),
        Index("ix_tags_scaffold", "project_id", "scaffold_id"),
    )

    code: str
    scaffold_id: str
    entry_point: str = ""
    colour: str
    status: str = "active"
    expires_at: date
    duty_rating: str = "medium"
    precautions: str = ""
    is_harness_required: bool = False
    restriction_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
    last_inspected_at: datetime | None = None
    last_inspected_by: str | None = None


class TagStatusChange(RecordTable, table=True):
    __tablename__ = "tag_status_changes"
    __table_args__ = (
        create_revision_index("tag_status_changes"),
        create_reference("tag_id", "tags"),
        Index("ix_tag_status_changes_scaffold", "project_id", "scaffold_id"),
    )

    tag_id: str
    scaffold_id: str
    colour: str
    status: str | None = None
    reason: str
    at: datetime
    cleared_restriction_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
    # False when the tag kept a stricter colour, or was already dismantled.
    is_applied: bool = True
