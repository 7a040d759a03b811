from putlog.leases.models import Lease
from seed.people import LUIS, PRIYA
from seed.site import DemoSite

RECIPIENTS = [
    "Glen Harker, Eastbank Maintenance",
    "Mei Tan, Coastal Insulation",
    "Rob Keane, Delta Pipework",
    "Ana Costa, Brightcoat Painting",
]
# Scaffold, and the day offsets of the start and the off-hire.
LEASES = [
    ("scaffold-1", -36, None),
    ("scaffold-2", -19, None),
    ("scaffold-3", -10, None),
    ("scaffold-4", -4, None),
    ("scaffold-5", -2, 30),
    ("scaffold-9", -31, 3),
    ("scaffold-14", -29, None),
    ("scaffold-33", -24, None),
    ("scaffold-41", -15, None),
    ("scaffold-58", 2, None),
    ("scaffold-60", -32, -3),
    ("scaffold-77", -27, -9),
]


async def seed_leases(site: DemoSite) -> None:
    if not site.is_main:
        return
    for index, (scaffold_id, start_offset, end_offset) in enumerate(LEASES):
        lease = Lease(
            project_id=site.project_id,
            id=f"lease-{index + 1}",
            scaffold_id=scaffold_id,
            start=site.get_date(start_offset),
            recipient_name=RECIPIENTS[index % len(RECIPIENTS)],
            signature_uri=site.create_media_key("sig"),
            handover_note="Medium duty. Two lifts loaded at most." if index == 0 else "",
            created_by=PRIYA,
            created_at=site.get_datetime(min(start_offset, -1), 14, 10),
        )
        await site.save_as(PRIYA, lease.created_at, lease)
        await site.attach_signature(lease, lease.signature_uri)
        if end_offset is not None:
            lease.end = site.get_date(end_offset)
            lease.off_hired_by = LUIS
            await site.save_as(LUIS, site.get_datetime(min(end_offset, -1), 15, 30), lease)
