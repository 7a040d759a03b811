from datetime import date, datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class CompetencyTemplate(RecordTable, table=True):
    __tablename__ = "competency_templates"
    __table_args__ = (create_revision_index("competency_templates"),)

    name: str
    criteria: list[str] = Field(sa_type=JSONB)
    validity_months: int
    is_active: bool = True


class CompetencyEvaluation(RecordTable, table=True):
    __tablename__ = "competency_evaluations"
    __table_args__ = (
        create_revision_index("competency_evaluations"),
        create_reference("user_id", "people"),
        create_reference("template_id", "competency_templates"),
    )

    user_id: str
    evaluator_id: str
    template_id: str
    # Each answer holds its criterion's text, so a later edit of the template changes nothing here.
    answers: list[dict[str, Any]] = Field(sa_type=JSONB)
    result: str
    at: datetime
    expires_at: date | None = None
    note: str = ""
    signature_uri: str
