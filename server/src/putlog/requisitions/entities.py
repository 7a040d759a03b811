from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, or_

from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext
from putlog.requisitions.models import Requisition
from putlog.requisitions.rules import build_submission, build_update
from putlog.requisitions.schemas import RequisitionRead, RequisitionWrite
from putlog.tags.models import Tag

RECENT_WINDOW = timedelta(days=30)


class RequisitionEntity(WritableEntity[Requisition, RequisitionWrite]):
    table = Requisition
    read_schema = RequisitionRead
    write_schema = RequisitionWrite
    read_permission = Permission.REQUISITIONS_READ
    write_permission = Permission.REQUISITIONS_WRITE
    filter_columns = ("status", "work_pack_id", "scaffold_id", "created_at")

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        closed_at = col(Requisition.closed_at)
        return or_(closed_at.is_(None), closed_at > now - RECENT_WINDOW)

    async def build_values(
        self, context: WriteContext, payload: RequisitionWrite, existing: Requisition | None
    ) -> ColumnValues:
        await context.list_referenced(Tag, payload.tag_ids)
        content = self.get_payload_values(payload)
        del content["status"], content["rejection_reason"]
        if existing:
            return build_update(context, payload, content, existing)
        return await build_submission(context, payload, content)

    def get_media_keys(self, payload: RequisitionWrite) -> list[str]:
        return payload.photo_keys


ENTITIES: list[AnyEntity] = [RequisitionEntity()]
