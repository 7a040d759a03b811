from datetime import UTC, datetime

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel


class MailMessage(SQLModel, table=True):
    """Mail waits here, not in Redis, so an outage of Redis or SMTP loses none of it."""

    __tablename__ = "mail_messages"
    __table_args__ = (
        Index(
            "ix_mail_messages_pending", "created_at", postgresql_where=text("status = 'pending'")
        ),
    )

    # Names the occasion and the recipient, so that queueing a message twice stores it once.
    id: str = Field(primary_key=True)
    recipient: str
    subject: str
    # Encrypted, because it can hold a temporary password. Emptied once the message is settled.
    encrypted_body: str
    # pending, sent or refused.
    status: str = "pending"
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
