from typing import Literal

from pydantic import Field, field_validator

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, RecordId, Timestamp


class MessageFields(ApiModel):
    parent_type: Literal["requisition", "scaffold"]
    parent_id: RecordId
    text: LongText = Field(min_length=1)


class MessageWrite(MessageFields, RecordWrite):
    @field_validator("text")
    @classmethod
    def check_not_blank(cls, text: str) -> str:
        if not text.strip():
            raise ValueError("text must not be blank")
        return text


class MessageRead(MessageFields, RecordRead):
    author_id: RecordId
    at: Timestamp
