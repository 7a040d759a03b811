from putlog.records.models import RecordTable, create_revision_index


class MusterPoint(RecordTable, table=True):
    __tablename__ = "muster_points"
    __table_args__ = (create_revision_index("muster_points"),)

    name: str
    kind: str = "muster"
    location_description: str = ""
    lat: float
    lng: float
    # A point is deactivated and never deleted, because past check-ins refer to it.
    is_active: bool = True
