from datetime import date
from typing import Annotated, Self

from pydantic import Field, model_validator

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, MediaKey, Name, RecordId

LeaseDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2200, 1, 1))]


class LeaseFields(ApiModel):
    scaffold_id: RecordId
    start: LeaseDate
    end: LeaseDate | None
    minimum_days: int = Field(ge=0, le=365)
    recipient_name: Name
    signature_uri: MediaKey
    handover_note: LongText
    off_hire_note: LongText


class LeaseWrite(LeaseFields, RecordWrite):
    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.end and self.end < self.start:
            raise ValueError(f"end {self.end} is before start {self.start}")
        return self


class LeaseRead(LeaseFields, RecordRead):
    off_hired_by: RecordId | None
