from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import col, or_

from putlog.errors import RuleError
from putlog.inventory.models import InventoryItem
from putlog.people.models import Person
from putlog.people.permissions import Permission
from putlog.progress_reports.models import ProgressReport
from putlog.progress_reports.rules import authorize_edit, build_sections, count_labour_minutes
from putlog.progress_reports.schemas import ProgressReportRead, ProgressReportWrite
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext

RECENT_WINDOW = timedelta(days=30)


class ProgressReportEntity(WritableEntity[ProgressReport, ProgressReportWrite]):
    table = ProgressReport
    read_schema = ProgressReportRead
    write_schema = ProgressReportWrite
    read_permission = Permission.PROGRESS_REPORTS_READ
    write_permission = Permission.PROGRESS_REPORTS_WRITE
    filter_columns = ("status", "work_pack_id", "created_at")
    max_page_size = 1000

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        filed_at = col(ProgressReport.filed_at)
        return or_(filed_at.is_(None), filed_at > now - RECENT_WINDOW)

    async def build_values(
        self, context: WriteContext, payload: ProgressReportWrite, existing: ProgressReport | None
    ) -> ColumnValues:
        if existing:
            authorize_edit(context, existing)
        await context.list_referenced(Person, payload.user_ids)
        await context.list_referenced(InventoryItem, [line.item_id for line in payload.materials])
        values = self.get_payload_values(payload)
        saved_at = context.correct_device_time(payload.device_time or context.now)
        sections = build_sections(values, existing, saved_at)
        if payload.status == "filed" and not sections:
            raise RuleError("report_empty", "a filed report needs content in at least one section")
        return values | {
            "sections": sections,
            "labour_minutes": count_labour_minutes(payload, ZoneInfo(context.project.time_zone)),
            "filed_at": saved_at if payload.status == "filed" else None,
        }

    def get_media_keys(self, payload: ProgressReportWrite) -> list[str]:
        return payload.photo_keys


ENTITIES: list[AnyEntity] = [ProgressReportEntity()]
