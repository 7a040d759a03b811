from putlog.progress_reports.models import ProgressReport
from putlog.progress_reports.rules import SECTION_COLUMNS
from putlog.schemas import format_timestamp
from putlog.work_packs.models import WorkPack
from seed.people import AMAR, LUIS
from seed.site import DemoSite

DAY_COUNT = 12
SHIFT_HOURS = 8
# Priya and Dale have no open report, so that each can start one.
AUTHOR_IDS = {"WP-00062": AMAR, "WP-00240": LUIS, "WP-00118": "user-40208"}
WORK_DONE = [
    "Based out and built the first two lifts.",
    "Decked out lift 3 and fitted guardrails and toe boards.",
    "Fitted ties and bay bracing on the north face.",
    "Added a hop-up for the insulators and moved the ladder.",
]
DELAYS = ["Waited for the permit.", "Stood down for a crane lift.", "Wind over the site limit."]
ITEM_IDS = ["ledger-5-ft", "ledger-7-ft", "standard-2-m", "steel-deck-7-ft", "base-jack"]
SECTION_HOURS = {"crew": 7, "work": 10, "delays": 11, "materials": 14}


def create_report(site: DemoSite, work_pack: WorkPack, day_offset: int) -> ProgressReport:
    """Today's report is open, and each earlier one is filed."""
    author_id = AUTHOR_IDS[work_pack.id]
    crew_id = next(person.crew_id for person in site.people if person.id == author_id)
    crew_ids = [person.id for person in site.people if person.crew_id == crew_id]
    user_ids = site.random.sample(crew_ids, site.random.randint(2, 5))
    has_delay = site.random.random() < 0.3
    report = ProgressReport(
        project_id=site.project_id,
        id=f"report-{work_pack.number}-{-day_offset}",
        work_pack_id=work_pack.id,
        date=site.get_date(day_offset),
        field_copy_author_id=author_id,
        build_type=work_pack.build_type,
        activity=work_pack.activity,
        work_done=site.random.choice(WORK_DONE),
        user_ids=user_ids,
        start_time="07:00",
        end_time=f"{7 + SHIFT_HOURS}:00",
        labour_minutes=len(user_ids) * SHIFT_HOURS * 60,
        materials=[
            {"itemId": item_id, "qty": site.random.randint(2, 16) * 2}
            for item_id in site.random.sample(ITEM_IDS, 3)
        ],
        delays=site.random.choice(DELAYS) if has_delay else "",
        delay_minutes=site.random.choice([30, 45, 90]) if has_delay else 0,
        status="filed" if day_offset < 0 else "open",
        filed_at=site.get_datetime(day_offset, 15, 10) if day_offset < 0 else None,
        created_by=author_id,
        created_at=site.get_datetime(day_offset, 7, 15),
    )
    report.sections = [
        {
            "key": key,
            "savedAt": format_timestamp(site.get_datetime(day_offset, SECTION_HOURS[key], 15)),
        }
        for key, columns in SECTION_COLUMNS.items()
        if any(getattr(report, name) for name in columns)
    ]
    return report


async def seed_progress_reports(site: DemoSite) -> None:
    if not site.is_main:
        return
    reports = [
        create_report(site, work_pack, day_offset)
        for day_offset in range(1 - DAY_COUNT, 1)
        for work_pack in site.work_packs
        if work_pack.id in AUTHOR_IDS
    ]
    for report in reports:
        await site.save_as(report.created_by, report.filed_at or report.created_at, report)
