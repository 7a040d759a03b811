from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from putlog.accounts.caller import Member
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext
from putlog.tags.models import Tag, TagStatusChange
from putlog.tags.rules import apply_status_change, compute_expiry, is_change_applicable
from putlog.tags.schemas import TagRead, TagStatusChangeRead, TagStatusChangeWrite, TagWrite
from putlog.tags.service import limit_event_time, list_scaffold_tags

RECENT_WINDOW = timedelta(days=90)


class TagEntity(WritableEntity[Tag, TagWrite]):
    """A PUT only raises a tag. Later changes come from status changes and inspections."""

    table = Tag
    read_schema = TagRead
    write_schema = TagWrite
    read_permission = Permission.TAGS_READ
    write_permission = Permission.TAGS_MANAGE
    is_append_only = True

    async def find_duplicate(self, context: WriteContext, payload: TagWrite) -> Tag | None:
        statement = select(Tag).where(
            Tag.project_id == context.project.id, Tag.code == payload.code
        )
        return (await context.session.exec(statement)).first()

    async def build_values(
        self, context: WriteContext, payload: TagWrite, existing: Tag | None
    ) -> ColumnValues:
        raised_at = context.correct_device_time(payload.device_time or context.now)
        return self.get_payload_values(payload) | {
            "expires_at": compute_expiry(context.project, raised_at),
            "restriction_ids": [] if payload.colour == "green" else [context.record_id],
            "last_inspected_at": raised_at,
            "last_inspected_by": context.member.user_id,
        }


class TagStatusChangeEntity(WritableEntity[TagStatusChange, TagStatusChangeWrite]):
    table = TagStatusChange
    read_schema = TagStatusChangeRead
    write_schema = TagStatusChangeWrite
    read_permission = Permission.TAGS_READ
    write_permission = None
    is_append_only = True
    filter_columns = ("tag_id", "scaffold_id")

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return col(TagStatusChange.created_at) > now - RECENT_WINDOW

    def authorize_write(self, member: Member, payload: TagStatusChangeWrite) -> None:
        if payload.colour != "red":
            member.require_permission(Permission.TAGS_MANAGE)

    async def build_values(
        self, context: WriteContext, payload: TagStatusChangeWrite, existing: TagStatusChange | None
    ) -> ColumnValues:
        tag = await context.get_referenced(Tag, payload.tag_id)
        values: ColumnValues = self.get_payload_values(payload) | {
            "scaffold_id": tag.scaffold_id,
            "at": limit_event_time(context, payload.at, payload.device_time),
        }
        # A red is never refused, so without the permission only its dismantling is dropped.
        if not context.member.has_permission(Permission.TAGS_MANAGE):
            values["status"] = None
        change = TagStatusChange(project_id=tag.project_id, id=context.record_id, **values)
        return values | {"is_applied": is_change_applicable(tag, change)}

    async def apply_effects(
        self, context: WriteContext, payload: TagStatusChangeWrite, record: TagStatusChange
    ) -> None:
        tags = await list_scaffold_tags(context, record.scaffold_id)
        apply_status_change(tags, record)
        await context.writer.save_all(tags)


ENTITIES: list[AnyEntity] = [TagEntity(), TagStatusChangeEntity()]
