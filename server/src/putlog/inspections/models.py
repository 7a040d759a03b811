from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_revision_index


class ChecklistTemplate(RecordTable, table=True):
    __tablename__ = "checklist_templates"
    __table_args__ = (create_revision_index("checklist_templates"),)

    name: str
    target_type: str
    items: list[dict[str, Any]] = Field(sa_type=JSONB)
