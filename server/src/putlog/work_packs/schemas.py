from datetime import date
from typing import Literal

from pydantic import Field

from putlog.records.schemas import RecordRead
from putlog.schemas import ApiModel, LongText, ShortText

Activity = Literal["build", "modify", "dismantle"]


class WorkPackFields(ApiModel):
    number: int = Field(ge=1, le=99999)
    scope: LongText
    build_type: ShortText
    activity: Activity
    planned_date: date | None
    status: Literal["active", "on_hold", "complete"]


class WorkPackRead(WorkPackFields, RecordRead):
    pass
