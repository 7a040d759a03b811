import datetime
from typing import Literal

from pydantic import Field

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, MediaKey, Name, RecordId, Timestamp

MAX_ATTENDEE_COUNT = 4000


class DocumentFields(ApiModel):
    title: Name
    date: datetime.date
    notes: LongText
    attendee_ids: list[RecordId] = Field(max_length=MAX_ATTENDEE_COUNT)
    attached_document_id: RecordId | None


class DocumentWrite(DocumentFields, RecordWrite):
    # HSE documents and their files come from the command line.
    kind: Literal["briefing", "toolbox"]


class DocumentRead(DocumentFields, RecordRead):
    kind: Literal["briefing", "toolbox", "hse"]
    file_key: MediaKey | None
    file_byte_count: int | None


class DocumentSignatureFields(ApiModel):
    document_id: RecordId
    user_id: RecordId
    at: Timestamp
    signature_uri: MediaKey


class DocumentSignatureWrite(DocumentSignatureFields, RecordWrite):
    pass


class DocumentSignatureRead(DocumentSignatureFields, RecordRead):
    pass
