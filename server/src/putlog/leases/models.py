from datetime import date

from sqlalchemy import Index, text

from putlog.records.models import RecordTable, create_reference, create_revision_index


class Lease(RecordTable, table=True):
    __tablename__ = "leases"
    __table_args__ = (
        create_revision_index("leases"),
        create_reference("scaffold_id", "scaffolds"),
        Index(
            "ix_leases_open_scaffold",
            "project_id",
            "scaffold_id",
            unique=True,
            postgresql_where=text('"end" IS NULL'),
        ),
    )

    scaffold_id: str
    start: date
    end: date | None = None
    minimum_days: int = 28
    recipient_name: str
    signature_uri: str
    handover_note: str = ""
    off_hire_note: str = ""
    off_hired_by: str | None = None
