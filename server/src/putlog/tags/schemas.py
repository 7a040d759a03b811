from datetime import date
from typing import Literal

from putlog.records.schemas import RecordRead
from putlog.schemas import ApiModel, LongText, Name, RecordId, ShortText, Timestamp

TagColour = Literal["green", "yellow", "red"]


class TagFields(ApiModel):
    code: Name
    scaffold_id: RecordId
    entry_point: ShortText
    colour: TagColour
    duty_rating: Literal["light", "medium", "heavy"]
    precautions: LongText
    is_harness_required: bool


class TagRead(TagFields, RecordRead):
    status: Literal["active", "dismantled"]
    expires_at: date
    restriction_ids: list[RecordId]
    last_inspected_at: Timestamp | None
    last_inspected_by: RecordId | None
