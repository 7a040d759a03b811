from datetime import date
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, RecordId, ShortText, Timestamp

TagColour = Literal["green", "yellow", "red"]
# Printable ASCII, stored in upper case so that uniqueness ignores case.
TagCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[ -~]{1,100}$")
]
RestrictionIds = Annotated[list[RecordId], Field(max_length=5000)]


class TagFields(ApiModel):
    code: TagCode
    scaffold_id: RecordId
    entry_point: ShortText
    colour: TagColour
    duty_rating: Literal["light", "medium", "heavy"]
    precautions: LongText
    is_harness_required: bool


class TagWrite(TagFields, RecordWrite):
    pass


class TagRead(TagFields, RecordRead):
    status: Literal["active", "dismantled"]
    expires_at: date
    restriction_ids: list[RecordId]
    last_inspected_at: Timestamp | None
    last_inspected_by: RecordId | None


class TagStatusChangeFields(ApiModel):
    tag_id: RecordId
    # The server replaces it with the scaffold of `tag_id`.
    scaffold_id: RecordId | None = None
    colour: TagColour
    status: Literal["active", "dismantled"] | None = None
    reason: LongText
    at: Timestamp
    cleared_restriction_ids: RestrictionIds = Field(default_factory=list)


class TagStatusChangeWrite(TagStatusChangeFields, RecordWrite):
    pass


class TagStatusChangeRead(TagStatusChangeFields, RecordRead):
    is_applied: bool
