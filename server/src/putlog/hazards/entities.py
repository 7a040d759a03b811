from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_

from putlog.hazards.models import HazardAssessment
from putlog.hazards.rules import build_submission, build_transition
from putlog.hazards.schemas import HazardAssessmentRead, HazardAssessmentWrite
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext

RECENT_WINDOW = timedelta(days=30)


class HazardAssessmentEntity(WritableEntity[HazardAssessment, HazardAssessmentWrite]):
    table = HazardAssessment
    read_schema = HazardAssessmentRead
    write_schema = HazardAssessmentWrite
    read_permission = Permission.HAZARDS_READ
    write_permission = Permission.HAZARDS_WRITE
    filter_columns = ("status", "work_pack_id", "created_at")
    max_page_size = 1000

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        is_open = and_(
            HazardAssessment.status != "closed", col(HazardAssessment.superseded_by_id).is_(None)
        )
        return or_(is_open, HazardAssessment.created_at > now - RECENT_WINDOW)

    async def build_values(
        self,
        context: WriteContext,
        payload: HazardAssessmentWrite,
        existing: HazardAssessment | None,
    ) -> ColumnValues:
        values = self.get_payload_values(payload)
        if existing:
            return build_transition(context, payload, values, existing)
        return await build_submission(context, payload, values)

    async def apply_effects(
        self, context: WriteContext, payload: HazardAssessmentWrite, record: HazardAssessment
    ) -> None:
        """Supersede the parent of a revision, unless it is closed or already superseded."""
        if record.parent_id is None:
            return
        parent = await context.get_referenced(HazardAssessment, record.parent_id)
        if parent.status != "closed" and parent.superseded_by_id is None:
            parent.superseded_by_id = record.id
            await context.writer.save(parent)

    def get_media_keys(self, payload: HazardAssessmentWrite) -> list[str]:
        keys = [signature.signature_uri for signature in payload.signatures]
        return [*keys, payload.sign_off.signature_uri] if payload.sign_off else keys


ENTITIES: list[AnyEntity] = [HazardAssessmentEntity()]
