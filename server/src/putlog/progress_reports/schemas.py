import datetime
from typing import Literal

from pydantic import Field

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, MediaKey, RecordId, ShortText, TimeOfDay, Timestamp
from putlog.work_packs.schemas import Activity


class ReportMaterial(ApiModel):
    item_id: RecordId
    qty: int = Field(ge=1, le=999_999)


class ReportSection(ApiModel):
    """When the content of one section last changed. An empty section has no entry."""

    key: Literal["work", "crew", "materials", "delays", "photos"]
    saved_at: Timestamp


class ProgressReportFields(ApiModel):
    work_pack_id: RecordId
    date: datetime.date = Field(ge=datetime.date(1970, 1, 1), lt=datetime.date(2200, 1, 1))
    field_copy_author_id: RecordId
    build_type: ShortText
    activity: Activity
    work_done: LongText
    user_ids: list[RecordId] = Field(max_length=200)
    start_time: TimeOfDay | None
    end_time: TimeOfDay | None
    materials: list[ReportMaterial] = Field(max_length=200)
    delays: LongText
    delay_minutes: int = Field(ge=0, le=24 * 60)
    photo_keys: list[MediaKey] = Field(max_length=20)
    status: Literal["open", "filed"]


class ProgressReportWrite(ProgressReportFields, RecordWrite):
    pass


class ProgressReportRead(ProgressReportFields, RecordRead):
    sections: list[ReportSection]
    labour_minutes: int
    filed_at: Timestamp | None
