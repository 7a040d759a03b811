from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, or_, select

from putlog.accounts.caller import Member
from putlog.documents.models import Document, DocumentSignature
from putlog.documents.schemas import (
    DocumentRead,
    DocumentSignatureRead,
    DocumentSignatureWrite,
    DocumentWrite,
)
from putlog.people.models import Person
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext

RECENT_WINDOW = timedelta(days=14)


def build_recent_document_filter(now: datetime) -> ColumnElement[bool]:
    """Match recent talks, and every document that has a file."""
    return or_(col(Document.file_key).is_not(None), Document.created_at > now - RECENT_WINDOW)


class DocumentEntity(WritableEntity[Document, DocumentWrite]):
    table = Document
    read_schema = DocumentRead
    write_schema = DocumentWrite
    read_permission = Permission.DOCUMENTS_READ
    write_permission = Permission.DOCUMENTS_WRITE
    # An offline phone may hold signatures for it, so its content can never change.
    is_append_only = True
    filter_columns = ("created_at",)

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return build_recent_document_filter(now)

    async def build_values(
        self, context: WriteContext, payload: DocumentWrite, existing: Document | None
    ) -> ColumnValues:
        await context.list_referenced(Person, payload.attendee_ids)
        if payload.attached_document_id:
            await context.get_referenced(Document, payload.attached_document_id)
        return self.get_payload_values(payload)


class DocumentSignatureEntity(WritableEntity[DocumentSignature, DocumentSignatureWrite]):
    table = DocumentSignature
    read_schema = DocumentSignatureRead
    write_schema = DocumentSignatureWrite
    read_permission = Permission.DOCUMENTS_READ
    write_permission = Permission.DOCUMENTS_SIGN
    is_append_only = True
    filter_columns = ("document_id",)

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return (
            select(Document.id)
            .where(
                Document.project_id == DocumentSignature.project_id,
                Document.id == DocumentSignature.document_id,
                build_recent_document_filter(now),
            )
            .exists()
        )

    def authorize_write(self, member: Member, payload: DocumentSignatureWrite) -> None:
        super().authorize_write(member, payload)
        if payload.user_id != member.user_id:
            member.require_permission(Permission.DOCUMENTS_WRITE)

    async def build_values(
        self,
        context: WriteContext,
        payload: DocumentSignatureWrite,
        existing: DocumentSignature | None,
    ) -> ColumnValues:
        return self.get_payload_values(payload) | {"at": context.correct_device_time(payload.at)}

    def get_media_keys(self, payload: DocumentSignatureWrite) -> list[str]:
        return [payload.signature_uri]


ENTITIES: list[AnyEntity] = [DocumentEntity(), DocumentSignatureEntity()]
