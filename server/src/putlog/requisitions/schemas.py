from datetime import date
from typing import Literal, Self

from pydantic import Field, model_validator

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, MediaKey, RecordId, ShortText, Timestamp


class RequisitionFields(ApiModel):
    work_type: Literal["build", "modify", "dismantle", "other"]
    purpose: LongText = Field(min_length=1)
    scaffold_id: RecordId | None
    location: ShortText
    due_date: date | None
    priority: Literal["low", "normal", "urgent"]
    work_pack_id: RecordId | None
    tag_ids: list[RecordId] = Field(max_length=500)
    photo_keys: list[MediaKey] = Field(max_length=20)
    status: Literal["submitted", "approved", "rejected", "in_progress", "complete"]
    rejection_reason: LongText


class RequisitionWrite(RequisitionFields, RecordWrite):
    @model_validator(mode="after")
    def check_required_fields(self) -> Self:
        if self.scaffold_id is None and not self.location.strip():
            raise ValueError("scaffoldId or location is required")
        if self.status == "rejected" and not self.rejection_reason.strip():
            raise ValueError("rejectionReason is required when status is rejected")
        return self


class RequisitionRead(RequisitionFields, RecordRead):
    number: int
    decided_by: RecordId | None
    closed_at: Timestamp | None
