from putlog.records.models import RecordTable, create_reference, create_revision_index


class Scaffold(RecordTable, table=True):
    __tablename__ = "scaffolds"
    __table_args__ = (
        create_revision_index("scaffolds"),
        create_reference("work_pack_id", "work_packs"),
    )

    name: str
    area: str = ""
    work_pack_id: str | None = None
    lat: float
    lng: float
    height_m: float
    length_m: float
    width_m: float
