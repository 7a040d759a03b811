from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col

from putlog.accounts.caller import Member
from putlog.messages.models import Message
from putlog.messages.schemas import MessageRead, MessageWrite
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext
from putlog.records.models import RecordTable
from putlog.requisitions.models import Requisition
from putlog.scaffolds.models import Scaffold

RECENT_WINDOW = timedelta(days=30)
PARENT_TABLES: dict[str, type[RecordTable]] = {"requisition": Requisition, "scaffold": Scaffold}
PARENT_PERMISSIONS = {
    "requisition": Permission.REQUISITIONS_READ,
    "scaffold": Permission.SCAFFOLDS_READ,
}


class MessageEntity(WritableEntity[Message, MessageWrite]):
    table = Message
    read_schema = MessageRead
    write_schema = MessageWrite
    read_permission = Permission.MESSAGES_READ
    write_permission = Permission.MESSAGES_WRITE
    is_append_only = True
    filter_columns = ("parent_id", "created_at")

    def build_visibility_filter(self, member: Member) -> ColumnElement[bool]:
        """A thread is readable only with the permission to read its parent."""
        parent_types = [
            parent_type
            for parent_type, permission in PARENT_PERMISSIONS.items()
            if permission in member.permissions
        ]
        return col(Message.parent_type).in_(parent_types)

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return col(Message.created_at) > now - RECENT_WINDOW

    def authorize_write(self, member: Member, payload: MessageWrite) -> None:
        super().authorize_write(member, payload)
        member.require_permission(PARENT_PERMISSIONS[payload.parent_type])

    async def build_values(
        self, context: WriteContext, payload: MessageWrite, existing: Message | None
    ) -> ColumnValues:
        await context.get_referenced(PARENT_TABLES[payload.parent_type], payload.parent_id)
        return self.get_payload_values(payload) | {
            "author_id": context.member.user_id,
            "at": context.correct_device_time(payload.device_time or context.now),
        }


ENTITIES: list[AnyEntity] = [MessageEntity()]
