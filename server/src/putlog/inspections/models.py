from datetime import datetime
from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_revision_index


class ChecklistTemplate(RecordTable, table=True):
    __tablename__ = "checklist_templates"
    __table_args__ = (create_revision_index("checklist_templates"),)

    name: str
    target_type: str
    items: list[dict[str, Any]] = Field(sa_type=JSONB)


class Asset(RecordTable, table=True):
    """An item of PPE, a vehicle or a piece of equipment."""

    __tablename__ = "assets"
    __table_args__ = (create_revision_index("assets"),)

    name: str
    target_type: str
    serial_number: str = ""
    status: str = "in_service"
    # The failed inspections that keep the asset out of service.
    restriction_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
    last_inspected_at: datetime | None = None


class Inspection(RecordTable, table=True):
    __tablename__ = "inspections"
    __table_args__ = (
        # With created_at, a first pull skips older rows without reading them.
        Index("ix_inspections_revision", "project_id", "revision", "created_at"),
        Index("ix_inspections_target", "project_id", "target_id"),
        Index("ix_inspections_scaffold", "project_id", "scaffold_id"),
    )

    target_type: str
    target_id: str
    scaffold_id: str | None = None
    template_id: str
    template_name: str
    answers: list[dict[str, Any]] = Field(sa_type=JSONB)
    result: str
    photo_keys: list[str] = Field(default_factory=list, sa_type=JSONB)
    action_taken: str = ""
    further_action: str = ""
    signature_uri: str | None = None
    cleared_restriction_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
    at: datetime
