"""How events change a scaffold's tags. The app's `domain/tagEvents.ts` has the same rules."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from putlog.inspections.models import Inspection
from putlog.projects.models import Project
from putlog.tags.models import Tag, TagStatusChange

STRICTNESS = {"green": 0, "yellow": 1, "red": 2}
MAX_PRECAUTIONS_LENGTH = 5000


def compute_expiry(project: Project, inspected_at: datetime) -> date:
    local_date = inspected_at.astimezone(ZoneInfo(project.time_zone)).date()
    return local_date + timedelta(days=project.inspection_interval_days)


def list_active(tags: Iterable[Tag]) -> list[Tag]:
    return [tag for tag in tags if tag.status == "active"]


def restrict_tag(tag: Tag, colour: str, restriction_ids: list[str], precautions: str = "") -> None:
    """Add the restrictions, unless `colour` is green or less strict than the tag's."""
    if colour == "green" or STRICTNESS[colour] < STRICTNESS[tag.colour]:
        return
    tag.colour = colour
    tag.restriction_ids = list(dict.fromkeys([*tag.restriction_ids, *restriction_ids]))
    if colour == "yellow" and precautions not in tag.precautions:
        tag.precautions = f"{tag.precautions}\n{precautions}".strip()[-MAX_PRECAUTIONS_LENGTH:]


def list_unseen_restrictions(tag: Tag, change: TagStatusChange) -> list[str]:
    cleared_ids = set(change.cleared_restriction_ids)
    return [event_id for event_id in tag.restriction_ids if event_id not in cleared_ids]


def is_change_applicable(tag: Tag, change: TagStatusChange) -> bool:
    if change.status == "dismantled":
        return True
    if tag.status == "dismantled":
        return False
    is_relaxing = STRICTNESS[change.colour] < STRICTNESS[tag.colour]
    return not (is_relaxing and list_unseen_restrictions(tag, change))


def apply_status_change(scaffold_tags: list[Tag], change: TagStatusChange) -> None:
    """A dismantled tag passes each restriction that its dismantler had not seen to the others."""
    tag = next(tag for tag in scaffold_tags if tag.id == change.tag_id)
    other_tags = [other for other in list_active(scaffold_tags) if other is not tag]
    if tag.status == "dismantled":
        if change.status != "dismantled":
            for other in other_tags:
                restrict_tag(other, change.colour, [change.id], change.reason)
    elif change.status == "dismantled":
        if unseen_ids := list_unseen_restrictions(tag, change):
            for other in other_tags:
                restrict_tag(other, tag.colour, unseen_ids, tag.precautions)
        restrict_tag(tag, change.colour, [change.id])
        tag.status = "dismantled"
    elif is_change_applicable(tag, change):
        if STRICTNESS[change.colour] < STRICTNESS[tag.colour]:
            tag.colour = "green"
            tag.restriction_ids = []
            if change.colour == "green":
                tag.precautions = ""
        restrict_tag(tag, change.colour, [change.id], change.reason)


def apply_inspection(project: Project, scaffold_tags: list[Tag], inspection: Inspection) -> None:
    """An inspection covers the whole scaffold. A pass renews its tags and changes no colour."""
    for tag in list_active(scaffold_tags):
        if inspection.result == "fail":
            restrict_tag(tag, "red", [inspection.id])
        else:
            tag.expires_at = max(tag.expires_at, compute_expiry(project, inspection.at))
        if tag.last_inspected_at is None or tag.last_inspected_at <= inspection.at:
            tag.last_inspected_at = inspection.at
            tag.last_inspected_by = inspection.created_by
