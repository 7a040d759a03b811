from sqlmodel import Field, SQLModel


class MediaFile(SQLModel, table=True):
    """A key, claimed by the first record that names it. `sha256` is set by the upload."""

    __tablename__ = "media_files"

    key: str = Field(primary_key=True)
    project_id: str = Field(foreign_key="projects.id", index=True)
    entity: str
    record_id: str
    author_id: str | None
    sha256: str | None = None
    byte_count: int | None = None
