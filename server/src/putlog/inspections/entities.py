from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import aliased
from sqlmodel import col, or_, select

from putlog.accounts.caller import Member
from putlog.inspections.models import Asset, ChecklistTemplate, Inspection
from putlog.inspections.rules import apply_asset_inspection, check_pass
from putlog.inspections.schemas import (
    AssetRead,
    AssetWrite,
    ChecklistTemplateRead,
    InspectionRead,
    InspectionWrite,
)
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, Entity, WritableEntity, WriteContext
from putlog.tags.models import Tag
from putlog.tags.rules import apply_inspection
from putlog.tags.service import limit_event_time, list_scaffold_tags

RECENT_WINDOW = timedelta(days=30)
# An inspection takes about 3 kB of the phone's memory.
MAX_RECENT_COUNT = 5000


class ChecklistTemplateEntity(Entity[ChecklistTemplate]):
    table = ChecklistTemplate
    read_schema = ChecklistTemplateRead
    read_permission = Permission.INSPECTIONS_READ


class AssetEntity(WritableEntity[Asset, AssetWrite]):
    table = Asset
    read_schema = AssetRead
    write_schema = AssetWrite
    read_permission = Permission.INSPECTIONS_READ
    write_permission = Permission.INVENTORY_WRITE
    is_append_only = True


class InspectionEntity(WritableEntity[Inspection, InspectionWrite]):
    table = Inspection
    read_schema = InspectionRead
    write_schema = InspectionWrite
    read_permission = Permission.INSPECTIONS_READ
    write_permission = Permission.INSPECTIONS_WRITE
    is_append_only = True
    filter_columns = ("target_id", "scaffold_id", "created_at")
    max_page_size = 500

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return col(Inspection.created_at) > now - RECENT_WINDOW

    def build_recent_count_filter(self, project_id: str) -> ColumnElement[bool]:
        """Match the newest inspections, and every failure, because it explains a red tag."""
        other = aliased(Inspection)
        first_excluded_revision = (
            select(other.revision)
            .where(other.project_id == project_id)
            .order_by(col(other.revision).desc())
            .offset(MAX_RECENT_COUNT)
            .limit(1)
            .scalar_subquery()
        )
        return or_(
            col(Inspection.revision) > func.coalesce(first_excluded_revision, 0),
            col(Inspection.result) == "fail",
        )

    def authorize_write(self, member: Member, payload: InspectionWrite) -> None:
        if not payload.is_failed:
            member.require_permission(self.write_permission)

    async def build_values(
        self, context: WriteContext, payload: InspectionWrite, existing: Inspection | None
    ) -> ColumnValues:
        if payload.target_type == "tag":
            tag = await context.get_referenced(Tag, payload.target_id)
            target_type, scaffold_id = "tag", tag.scaffold_id
        else:
            asset = await context.get_referenced(Asset, payload.target_id)
            target_type, scaffold_id = asset.target_type, None
        if not payload.is_failed:
            template = await context.get_referenced(ChecklistTemplate, payload.template_id)
            check_pass(payload, template, target_type)
        return self.get_payload_values(payload) | {
            "target_type": target_type,
            "scaffold_id": scaffold_id,
            "result": "fail" if payload.is_failed else "pass",
            "at": limit_event_time(context, payload.at, payload.device_time),
        }

    async def apply_effects(
        self, context: WriteContext, payload: InspectionWrite, record: Inspection
    ) -> None:
        if record.scaffold_id:
            tags = await list_scaffold_tags(context, record.scaffold_id)
            apply_inspection(context.project, tags, record)
            await context.writer.save_all(tags)
        else:
            asset = await context.get_referenced(Asset, record.target_id)
            apply_asset_inspection(asset, record)
            await context.writer.save(asset)

    def get_media_keys(self, payload: InspectionWrite) -> list[str]:
        keys = payload.photo_keys
        return [*keys, payload.signature_uri] if payload.signature_uri else keys


ENTITIES: list[AnyEntity] = [ChecklistTemplateEntity(), AssetEntity(), InspectionEntity()]
