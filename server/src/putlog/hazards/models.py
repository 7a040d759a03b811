from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class HazardAssessment(RecordTable, table=True):
    __tablename__ = "hazard_assessments"
    __table_args__ = (
        create_revision_index("hazard_assessments"),
        create_reference("work_pack_id", "work_packs"),
        create_reference("parent_id", "hazard_assessments"),
    )

    work_pack_id: str | None = None
    task: str
    hazards: list[dict[str, Any]] = Field(sa_type=JSONB)
    user_ids: list[str] = Field(sa_type=JSONB)
    signatures: list[dict[str, Any]] = Field(sa_type=JSONB)
    version: int = 1
    parent_id: str | None = None
    superseded_by_id: str | None = None
    status: str = "submitted"
    reviewer_id: str | None = None
    review_comment: str = ""
    sign_off: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    signed_off_by: str | None = None
    signed_off_at: datetime | None = None
