from typing import Literal

from pydantic import Field

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, Latitude, Longitude, LongText, RecordId, Timestamp


class MusterFields(ApiModel):
    muster_type: Literal["fire", "gas", "weather", "drill", "other"]
    status: Literal["active", "ended", "merged"]
    end_reason: LongText


class MusterWrite(MusterFields, RecordWrite):
    pass


class MusterRead(MusterFields, RecordRead):
    called_by: RecordId
    called_at: Timestamp
    merged_into_id: RecordId | None
    replaced_by_id: RecordId | None
    ended_by: RecordId | None
    ended_at: Timestamp | None


class RosterEntry(ApiModel):
    """An expected person, with their latest attendance record's type and time."""

    user_id: RecordId
    type: Literal["in", "out"]
    at: Timestamp


class MusterRosterRead(RecordRead):
    muster_id: RecordId
    entries: list[RosterEntry]


class MusterCheckInFields(ApiModel):
    muster_id: RecordId | None = None
    user_id: RecordId
    muster_point_id: RecordId | None = None
    withdrawn_check_in_id: RecordId | None = Field(
        default=None, description="Makes this record the withdrawal of its author's own check-in."
    )
    at: Timestamp
    lat: Latitude | None = None
    lng: Longitude | None = None
    queued_offline: bool


class MusterCheckInWrite(MusterCheckInFields, RecordWrite):
    pass


class MusterCheckInPost(MusterCheckInWrite):
    # Excluded from dumps, so that a POST and a PUT of one check-in have the same payload hash.
    id: RecordId = Field(exclude=True)


class MusterCheckInRead(MusterCheckInFields, RecordRead):
    requested_muster_id: RecordId | None
