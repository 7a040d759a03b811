from putlog.requisitions.models import Requisition
from putlog.requisitions.rules import CLOSED_STATUSES
from seed.people import AMAR, DALE, LUIS, PRIYA
from seed.site import DemoSite

STEPS_TO_STATUS = {
    "submitted": [],
    "approved": ["approved"],
    "rejected": ["rejected"],
    "in_progress": ["approved", "in_progress"],
    "complete": ["approved", "in_progress", "complete"],
}
REJECTION_REASON = "Operations will not release the area before the shutdown. Raise it again then."
# Purpose, type of work, scaffold id or location, priority, status, and days until it is due.
REQUISITIONS = [
    ("Add a lift for the pipefitters", "modify", "scaffold-1", "normal", "submitted", 2),
    ("Replace the bent standard", "modify", "scaffold-3", "urgent", "in_progress", -1),
    ("Access for a relief valve change", "build", "Crude unit, PSV-114", "urgent", "submitted", 1),
    ("Strip the stair tower", "dismantle", "scaffold-4", "low", "approved", 5),
    ("Loading bay for the bundle pull", "modify", "scaffold-5", "normal", "approved", -3),
    ("Weather sheeting for insulators", "other", "scaffold-7", "normal", "submitted", 4),
    ("Tower for lighting repairs", "build", "Jetty, berth 2", "low", "in_progress", 2),
    ("Move the ladder off the escape route", "modify", "scaffold-2", "urgent", "complete", -4),
    ("Birdcage inside the sulphur pit", "build", "Sulphur pit", "normal", "rejected", 6),
]


async def seed_requisitions(site: DemoSite) -> None:
    if not site.is_main:
        return
    scaffolds = {scaffold.id: scaffold for scaffold in site.scaffolds}
    for number, entry in enumerate(REQUISITIONS, start=1):
        purpose, work_type, target, priority, status, days_until_due = entry
        scaffold = scaffolds.get(target)
        steps = STEPS_TO_STATUS[status]
        day_offset = min(days_until_due, 0) - len(steps) - 1
        requisition = Requisition(
            project_id=site.project_id,
            id=f"requisition-{number}",
            number=number,
            work_type=work_type,
            purpose=purpose,
            scaffold_id=scaffold.id if scaffold else None,
            location="" if scaffold else target,
            due_date=site.get_date(days_until_due),
            priority=priority,
            work_pack_id=scaffold.work_pack_id if scaffold else None,
            tag_ids=[tag.id for tag in site.tags if tag.scaffold_id == target],
            created_by=DALE if number % 2 else AMAR,
            created_at=site.get_datetime(day_offset, 9, number * 5),
        )
        await site.save_as(requisition.created_by, requisition.created_at, requisition)
        for days_later, step in enumerate(steps, start=1):
            changed_at = site.get_datetime(day_offset + days_later, 8, 10)
            requisition.status = step
            requisition.decided_by = PRIYA if number % 2 else LUIS
            requisition.rejection_reason = REJECTION_REASON if step == "rejected" else ""
            requisition.closed_at = changed_at if step in CLOSED_STATUSES else None
            await site.save_as(requisition.decided_by, changed_at, requisition)
