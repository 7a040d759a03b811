from datetime import date
from typing import Literal

from pydantic import Field

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, MediaKey, ShortText

Activity = Literal["build", "modify", "dismantle"]


class WorkPackFields(ApiModel):
    number: int = Field(ge=1, le=99999)
    scope: LongText = Field(min_length=1)
    build_type: ShortText
    activity: Activity
    planned_date: date | None
    status: Literal["active", "on_hold", "complete"]
    drawing_keys: list[MediaKey] = Field(max_length=50)


class WorkPackWrite(WorkPackFields, RecordWrite):
    pass


class WorkPackRead(WorkPackFields, RecordRead):
    pass
