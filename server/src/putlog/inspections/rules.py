"""A pass must be complete. A fail is accepted as it is, because refusing it would hide a defect."""

from putlog.errors import RuleError
from putlog.inspections.models import Asset, ChecklistTemplate, Inspection
from putlog.inspections.schemas import InspectionWrite


def check_pass(payload: InspectionWrite, template: ChecklistTemplate, target_type: str) -> None:
    if not payload.target_type == template.target_type == target_type:
        detail = f"template {template.id} and targetType must both be for {target_type}"
        raise RuleError("validation_failed", detail)
    if all(answer.result == "na" for answer in payload.answers):
        raise RuleError("validation_failed", "answers must hold at least one pass or fail")
    if payload.signature_uri is None:
        raise RuleError("validation_failed", "signatureUri is required for a passed inspection")


def apply_asset_inspection(asset: Asset, inspection: Inspection) -> None:
    """A pass returns the asset to service only if it lists every fail in force."""
    if inspection.result == "fail":
        asset.status = "out_of_service"
        asset.restriction_ids = [*asset.restriction_ids, inspection.id]
    elif set(asset.restriction_ids) <= set(inspection.cleared_restriction_ids):
        asset.status = "in_service"
        asset.restriction_ids = []
    asset.last_inspected_at = max(inspection.at, asset.last_inspected_at or inspection.at)
