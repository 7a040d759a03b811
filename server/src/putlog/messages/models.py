from datetime import datetime

from sqlalchemy import Index

from putlog.records.models import RecordTable, create_revision_index


class Message(RecordTable, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        create_revision_index("messages"),
        Index("ix_messages_parent", "project_id", "parent_id"),
    )

    parent_type: str
    parent_id: str
    author_id: str
    text: str
    at: datetime
