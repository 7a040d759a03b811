from typing import Annotated, Literal

from pydantic import Field

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, MediaKey, Name, RecordId, ShortText, Timestamp
from putlog.tags.schemas import RestrictionIds

AssetType = Literal["ppe", "vehicle", "equipment"]
TargetType = Literal["tag", "ppe", "vehicle", "equipment"]
PhotoKeys = Annotated[list[MediaKey], Field(max_length=1000)]


class ChecklistItem(ApiModel):
    id: RecordId
    section: ShortText
    text: Name


class ChecklistTemplateRead(RecordRead):
    name: Name
    target_type: TargetType
    items: list[ChecklistItem]


class AssetFields(ApiModel):
    name: Name
    target_type: AssetType
    serial_number: ShortText


class AssetWrite(AssetFields, RecordWrite):
    pass


class AssetRead(AssetFields, RecordRead):
    status: Literal["in_service", "out_of_service"]
    restriction_ids: list[RecordId]
    last_inspected_at: Timestamp | None


class ChecklistAnswer(ApiModel):
    """An answer with the wording that it was given against."""

    item_id: RecordId
    section: ShortText
    text: Name
    result: Literal["pass", "fail", "na"]
    note: LongText
    # The subset of the inspection's photos that show this item.
    photo_keys: PhotoKeys


class InspectionFields(ApiModel):
    target_type: TargetType
    target_id: RecordId
    # The server replaces it with the scaffold of the inspected tag.
    scaffold_id: RecordId | None
    template_id: RecordId
    template_name: Name
    answers: list[ChecklistAnswer] = Field(min_length=1, max_length=500)
    photo_keys: PhotoKeys
    action_taken: LongText
    further_action: LongText
    signature_uri: MediaKey | None
    # The failed inspections of an asset that this pass clears.
    cleared_restriction_ids: RestrictionIds
    at: Timestamp


class InspectionWrite(InspectionFields, RecordWrite):
    @property
    def is_failed(self) -> bool:
        return any(answer.result == "fail" for answer in self.answers)


class InspectionRead(InspectionFields, RecordRead):
    result: Literal["pass", "fail"]
