from datetime import datetime
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class Muster(RecordTable, table=True):
    """One start. A start that joined another muster has status `merged`, and only points to it."""

    __tablename__ = "musters"
    __table_args__ = (
        create_revision_index("musters"),
        create_reference("merged_into_id", "musters"),
        Index(
            "ix_musters_active",
            "project_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    muster_type: str
    status: str = "active"
    called_by: str
    called_at: datetime
    merged_into_id: str | None = None
    # No foreign key: a muster ends before the row of its replacement exists.
    replaced_by_id: str | None = None
    ended_by: str | None = None
    ended_at: datetime | None = None
    end_reason: str = ""


class MusterRoster(RecordTable, table=True):
    """An append-only part of a muster's expected list. A person's latest entry applies."""

    __tablename__ = "muster_rosters"
    __table_args__ = (
        create_revision_index("muster_rosters"),
        create_reference("muster_id", "musters"),
        Index("ix_muster_rosters_muster", "project_id", "muster_id"),
    )

    muster_id: str
    entries: list[dict[str, Any]] = Field(sa_type=JSONB)


class MusterCheckIn(RecordTable, table=True):
    """A person's own check-in, a marshal's mark, or the withdrawal of one of those."""

    __tablename__ = "muster_check_ins"
    __table_args__ = (
        create_revision_index("muster_check_ins"),
        create_reference("muster_id", "musters"),
        create_reference("user_id", "people"),
        Index("ix_muster_check_ins_muster", "project_id", "muster_id"),
    )

    # The muster that counts this check-in, or None while there is none.
    muster_id: str | None = None
    # The next three have no foreign key: an unknown value must not refuse a check-in.
    requested_muster_id: str | None = None
    muster_point_id: str | None = None
    withdrawn_check_in_id: str | None = None
    user_id: str
    at: datetime
    lat: float | None = None
    lng: float | None = None
    queued_offline: bool = False
