import datetime

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class Document(RecordTable, table=True):
    """A briefing or toolbox talk held on `date`, or an HSE document issued on it."""

    __tablename__ = "documents"
    __table_args__ = (
        create_revision_index("documents"),
        create_reference("attached_document_id", "documents"),
    )

    kind: str
    title: str
    date: datetime.date
    notes: str = ""
    attendee_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
    attached_document_id: str | None = None
    file_key: str | None = None
    file_byte_count: int | None = None


class DocumentSignature(RecordTable, table=True):
    """`user_id` signed on the phone of `created_by`. Two phones may each record one person."""

    __tablename__ = "document_signatures"
    __table_args__ = (
        create_revision_index("document_signatures"),
        Index("ix_document_signatures_document", "project_id", "document_id"),
        create_reference("document_id", "documents"),
        create_reference("user_id", "people"),
    )

    document_id: str
    user_id: str
    at: datetime.datetime
    signature_uri: str
