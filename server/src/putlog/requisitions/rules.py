"""Who may edit a requisition or change its status, and what each change stores."""

from sqlmodel import func, select

from putlog.errors import RuleError
from putlog.people.permissions import Permission
from putlog.records.entity import ColumnValues, WriteContext
from putlog.requisitions.models import Requisition
from putlog.requisitions.schemas import RequisitionWrite

NEXT_STATUSES = {
    "submitted": {"approved", "rejected"},
    "approved": {"in_progress"},
    "in_progress": {"complete"},
}
DECISION_STATUSES = ("approved", "rejected")
CLOSED_STATUSES = ("rejected", "complete")


async def build_submission(
    context: WriteContext, payload: RequisitionWrite, content: ColumnValues
) -> ColumnValues:
    if payload.status != "submitted":
        raise RuleError("invalid_transition", f"a new requisition cannot be {payload.status}")
    statement = select(func.max(Requisition.number)).where(
        Requisition.project_id == context.project.id
    )
    highest_number = (await context.session.exec(statement)).one() or 0
    return content | {"number": highest_number + 1}


def build_update(
    context: WriteContext, payload: RequisitionWrite, content: ColumnValues, existing: Requisition
) -> ColumnValues:
    if any(value != getattr(existing, name) for name, value in content.items()):
        authorize_edit(context, existing)
    if payload.status == existing.status:
        return content
    return content | build_transition(context, payload, existing)


def authorize_edit(context: WriteContext, existing: Requisition) -> None:
    """Admit the author until the decision, and approvers until the requisition is closed."""
    if existing.status in CLOSED_STATUSES:
        raise RuleError("record_immutable", f"requisition {existing.id} is {existing.status}")
    if existing.status != "submitted" or existing.created_by != context.member.user_id:
        context.member.require_permission(Permission.REQUISITIONS_APPROVE)


def build_transition(
    context: WriteContext, payload: RequisitionWrite, existing: Requisition
) -> ColumnValues:
    if payload.status not in NEXT_STATUSES.get(existing.status, ()):
        detail = f"status cannot change from {existing.status} to {payload.status}"
        raise RuleError("invalid_transition", detail)
    values: ColumnValues = {"status": payload.status}
    if payload.status in DECISION_STATUSES:
        context.member.require_permission(Permission.REQUISITIONS_APPROVE)
        values["decided_by"] = context.member.user_id
    if payload.status == "rejected":
        values["rejection_reason"] = payload.rejection_reason
    if payload.status in CLOSED_STATUSES:
        values["closed_at"] = context.correct_device_time(payload.device_time or context.now)
    return values
