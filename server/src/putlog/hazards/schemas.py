from typing import Literal

from pydantic import Field

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, MediaKey, Name, RecordId, Timestamp

# A draft exists only on the phone.
HazardStatus = Literal["submitted", "under_review", "revision_requested", "approved", "closed"]


class Hazard(ApiModel):
    text: Name
    control: LongText = Field(min_length=1)


class CrewSignature(ApiModel):
    user_id: RecordId
    at: Timestamp
    signature_uri: MediaKey


class HazardSignOff(ApiModel):
    is_area_clear: bool
    is_permit_closed: bool
    has_remaining_hazards: bool
    note: LongText
    signature_uri: MediaKey


class HazardAssessmentFields(ApiModel):
    work_pack_id: RecordId | None
    task: Name
    hazards: list[Hazard] = Field(min_length=1, max_length=100)
    user_ids: list[RecordId] = Field(min_length=1, max_length=200)
    signatures: list[CrewSignature] = Field(min_length=1, max_length=200)
    parent_id: RecordId | None
    status: HazardStatus
    review_comment: LongText
    sign_off: HazardSignOff | None


class HazardAssessmentWrite(HazardAssessmentFields, RecordWrite):
    pass


class HazardAssessmentRead(HazardAssessmentFields, RecordRead):
    version: int
    superseded_by_id: RecordId | None
    reviewer_id: RecordId | None
    signed_off_by: RecordId | None
    signed_off_at: Timestamp | None
