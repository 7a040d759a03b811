from typing import Literal, Self

from pydantic import Field, model_validator

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, Latitude, Longitude, MediaKey, RecordId, Timestamp


class AttendanceRecordFields(ApiModel):
    user_id: RecordId
    type: Literal["in", "out"]
    at: Timestamp
    lat: Latitude | None
    lng: Longitude | None
    fit_for_work: bool | None = Field(description="Null for a sign-out that nobody confirmed.")
    signature_uri: MediaKey | None
    auto: bool


class AttendanceRecordWrite(AttendanceRecordFields, RecordWrite):
    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be set or both be null")
        if self.type == "in" and self.fit_for_work is None:
            raise ValueError("fitForWork is required when type is in")
        if self.type == "in" and self.auto:
            raise ValueError("auto must be false when type is in")
        return self


class AttendanceRecordRead(AttendanceRecordFields, RecordRead):
    inside_boundary: bool | None = Field(description="Null when the record has no position.")
    recorded_by: RecordId
