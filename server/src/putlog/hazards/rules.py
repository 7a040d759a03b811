"""Who may move a hazard assessment between statuses, and what each move stores."""

from putlog.errors import ForbiddenError, RuleError
from putlog.hazards.models import HazardAssessment
from putlog.hazards.schemas import HazardAssessmentWrite
from putlog.people.models import Person
from putlog.people.permissions import Permission
from putlog.records.entity import ColumnValues, WriteContext

NEXT_STATUSES = {
    "submitted": {"under_review"},
    "under_review": {"approved", "revision_requested"},
    "approved": {"closed"},
}
SIGNED_COLUMNS = ("work_pack_id", "task", "hazards", "user_ids", "signatures", "parent_id")


def require_participant(context: WriteContext, assessment: HazardAssessment) -> None:
    """Admit the assessment's author and crew, and reviewers."""
    if context.member.user_id not in (assessment.created_by, *assessment.user_ids):
        context.member.require_permission(Permission.HAZARDS_REVIEW)


async def build_submission(
    context: WriteContext, payload: HazardAssessmentWrite, values: ColumnValues
) -> ColumnValues:
    if payload.status != "submitted":
        raise RuleError("invalid_transition", f"a new assessment cannot be {payload.status}")
    signer_ids = [signature.user_id for signature in payload.signatures]
    await context.list_referenced(Person, [*payload.user_ids, *signer_ids])
    version = 1
    if payload.parent_id:
        parent = await context.get_referenced(HazardAssessment, payload.parent_id)
        require_participant(context, parent)
        version = parent.version + 1
    return {name: values[name] for name in SIGNED_COLUMNS} | {"version": version}


def build_transition(
    context: WriteContext,
    payload: HazardAssessmentWrite,
    values: ColumnValues,
    existing: HazardAssessment,
) -> ColumnValues:
    if any(values[name] != getattr(existing, name) for name in SIGNED_COLUMNS):
        raise RuleError("record_immutable", f"hazard assessment {existing.id} is signed")
    if existing.superseded_by_id or payload.status not in NEXT_STATUSES.get(existing.status, ()):
        detail = f"status cannot change from {existing.status} to {payload.status}"
        raise RuleError("invalid_transition", detail)
    if payload.status == "closed":
        return build_sign_off(context, payload, values, existing)
    return build_review(context, payload, existing)


def build_review(
    context: WriteContext, payload: HazardAssessmentWrite, existing: HazardAssessment
) -> ColumnValues:
    context.member.require_permission(Permission.HAZARDS_REVIEW)
    if existing.created_by == context.member.user_id:
        raise ForbiddenError("an author cannot review their own assessment", "self_review")
    if payload.status == "revision_requested" and not payload.review_comment.strip():
        raise RuleError("validation_failed", "reviewComment is required to request a revision")
    return {
        "status": payload.status,
        "reviewer_id": context.member.user_id,
        "review_comment": payload.review_comment,
    }


def build_sign_off(
    context: WriteContext,
    payload: HazardAssessmentWrite,
    values: ColumnValues,
    existing: HazardAssessment,
) -> ColumnValues:
    require_participant(context, existing)
    if payload.sign_off is None:
        raise RuleError("validation_failed", "signOff is required to close an assessment")
    return {
        "status": "closed",
        "sign_off": values["sign_off"],
        "signed_off_by": context.member.user_id,
        "signed_off_at": context.correct_device_time(payload.device_time or context.now),
    }
