from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class Role(RecordTable, table=True):
    __tablename__ = "roles"
    __table_args__ = (create_revision_index("roles"),)

    name: str
    permissions: list[str] = Field(sa_type=JSONB)


class Company(RecordTable, table=True):
    __tablename__ = "companies"
    __table_args__ = (create_revision_index("companies"),)

    name: str


class Shift(RecordTable, table=True):
    __tablename__ = "shifts"
    __table_args__ = (create_revision_index("shifts"),)

    name: str
    start_time: str
    end_time: str


class Crew(RecordTable, table=True):
    __tablename__ = "crews"
    __table_args__ = (create_revision_index("crews"),)

    name: str
    # No foreign key: people refer to crews, and the two would form a cycle.
    supervisor_id: str | None = None


class Person(RecordTable, table=True):
    """An account's membership of a project. `id` is the account's id."""

    __tablename__ = "people"
    __table_args__ = (
        create_revision_index("people"),
        create_reference("company_id", "companies"),
        create_reference("crew_id", "crews"),
    )

    id: str = Field(primary_key=True, foreign_key="accounts.id", index=True)
    name: str
    employee_number: str
    job_title: str = ""
    phone: str = ""
    company_id: str | None = None
    crew_id: str | None = None
    role_ids: list[str] = Field(sa_type=JSONB)
    has_login: bool = False
    is_active: bool = True
