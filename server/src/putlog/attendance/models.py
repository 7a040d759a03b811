from datetime import datetime

from sqlalchemy import Index

from putlog.records.models import RecordTable, create_reference, create_revision_index


class AttendanceRecord(RecordTable, table=True):
    """One sign-in or sign-out. A person is on site while their latest record is a sign-in."""

    __tablename__ = "attendance_records"
    __table_args__ = (
        create_revision_index("attendance_records"),
        create_reference("user_id", "people"),
        Index("ix_attendance_records_user", "project_id", "user_id", "at"),
    )

    user_id: str
    type: str
    at: datetime
    lat: float | None = None
    lng: float | None = None
    inside_boundary: bool | None = None
    fit_for_work: bool | None = None
    signature_uri: str | None = None
    recorded_by: str
    auto: bool = False
