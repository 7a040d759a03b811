from typing import Literal

from putlog.records.schemas import RecordRead
from putlog.schemas import ApiModel, Name, RecordId, ShortText

TargetType = Literal["tag", "ppe", "vehicle", "equipment"]


class ChecklistItem(ApiModel):
    id: RecordId
    section: ShortText
    text: Name


class ChecklistTemplateRead(RecordRead):
    name: Name
    target_type: TargetType
    items: list[ChecklistItem]
