from sqlalchemy import ColumnElement, true
from sqlmodel import col

from putlog.accounts.caller import Member
from putlog.competencies.models import CompetencyEvaluation, CompetencyTemplate
from putlog.competencies.schemas import (
    CompetencyEvaluationRead,
    CompetencyEvaluationWrite,
    CompetencyTemplateRead,
)
from putlog.errors import ForbiddenError
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, Entity, WritableEntity, WriteContext


class CompetencyTemplateEntity(Entity[CompetencyTemplate]):
    """Every member reads templates, because their own badge names them."""

    table = CompetencyTemplate
    read_schema = CompetencyTemplateRead


class CompetencyEvaluationEntity(WritableEntity[CompetencyEvaluation, CompetencyEvaluationWrite]):
    table = CompetencyEvaluation
    read_schema = CompetencyEvaluationRead
    write_schema = CompetencyEvaluationWrite
    write_permission = Permission.COMPETENCIES_EVALUATE
    is_append_only = True

    def build_visibility_filter(self, member: Member) -> ColumnElement[bool]:
        if member.has_permission(Permission.COMPETENCIES_READ):
            return true()
        return col(CompetencyEvaluation.user_id) == member.user_id

    def authorize_write(self, member: Member, payload: CompetencyEvaluationWrite) -> None:
        super().authorize_write(member, payload)
        if payload.user_id == member.user_id:
            raise ForbiddenError("userId must differ from the evaluator's id", "self_evaluation")

    async def build_values(
        self,
        context: WriteContext,
        payload: CompetencyEvaluationWrite,
        existing: CompetencyEvaluation | None,
    ) -> ColumnValues:
        return self.get_payload_values(payload) | {
            "at": context.correct_device_time(payload.at),
            "evaluator_id": context.member.user_id,
        }

    def get_media_keys(self, payload: CompetencyEvaluationWrite) -> list[str]:
        return [payload.signature_uri]


ENTITIES: list[AnyEntity] = [CompetencyTemplateEntity(), CompetencyEvaluationEntity()]
