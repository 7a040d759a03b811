from datetime import UTC, datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class RecordTable(SQLModel):
    """Base of every project record. The table name, in kebab case, is the entity's path name."""

    project_id: str = Field(primary_key=True, foreign_key="projects.id")
    id: str = Field(primary_key=True)
    revision: int = Field(default=0, sa_type=BigInteger)
    created_by: str | None = None
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))

    @classmethod
    def get_entity_name(cls) -> str:
        return str(cls.__tablename__).replace("_", "-")


def create_revision_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_revision", "project_id", "revision")


def create_reference(column_name: str, target_table_name: str) -> ForeignKeyConstraint:
    """Return a foreign key that keeps `column_name` inside the record's project."""
    return ForeignKeyConstraint(
        ["project_id", column_name],
        [f"{target_table_name}.project_id", f"{target_table_name}.id"],
    )


class AuditEntry(SQLModel, table=True):
    """One row per revision. Replay detection, the conflict check and History read this table."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index("ix_audit_entries_record", "project_id", "entity", "record_id"),
        UniqueConstraint("project_id", "idempotency_key"),
    )

    project_id: str = Field(primary_key=True, foreign_key="projects.id")
    revision: int = Field(primary_key=True, sa_type=BigInteger)
    entity: str
    record_id: str
    user_id: str | None
    device_id: str
    idempotency_key: str | None = None
    payload_hash: str | None = None
    device_time: datetime | None = None
    server_time: datetime
    changes: dict[str, Any] = Field(sa_type=JSONB)
