from typing import Any

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

DEFAULT_INSPECTION_INTERVAL_DAYS = 7


class Project(SQLModel, table=True):
    __tablename__ = "projects"

    id: str = Field(primary_key=True)
    revision: int = Field(default=0, sa_type=BigInteger)
    name: str = Field(unique=True)
    time_zone: str
    # A GeoJSON Polygon or MultiPolygon.
    boundary: dict[str, Any] = Field(sa_type=JSONB)
    auto_sign_out: bool = False
    inspection_interval_days: int = DEFAULT_INSPECTION_INTERVAL_DAYS

    @classmethod
    def get_entity_name(cls) -> str:
        return "projects"


class ProjectCounter(SQLModel, table=True):
    """The project's latest revision. Its row lock orders all writes to the project."""

    __tablename__ = "project_counters"

    project_id: str = Field(primary_key=True, foreign_key="projects.id")
    revision: int = Field(default=0, sa_type=BigInteger)


class ServerState(SQLModel, table=True):
    """One row. `sync_epoch` changes when a backup is restored."""

    __tablename__ = "server_state"

    sync_epoch: str = Field(primary_key=True)
