from putlog.work_packs.models import WorkPack
from seed.drawings import create_drawing_pdf
from seed.people import PRIYA
from seed.site import DemoSite

BUILD_TYPES = ["Tower", "Birdcage", "Cantilever", "Hanging", "Independent", "Stair tower"]
WORK_PACKS = [
    (7, "Cooling tower west fan deck access", "build", "complete"),
    (15, "Flare knockout drum insulation repair", "build", "active"),
    (23, "Crude column tray inspection access", "build", "active"),
    (31, "Desalter nozzle replacement", "modify", "active"),
    (44, "Tank 204 roof seal replacement", "build", "complete"),
    (50, "Heater H-1 tube inspection", "build", "on_hold"),
    (62, "Unit 4 pipe rack access", "build", "active"),
    (77, "Reformer catalyst change platforms", "build", "active"),
    (85, "Sulphur pit vent line painting", "dismantle", "active"),
    (96, "Jetty loading arm overhaul", "build", "on_hold"),
    (118, "Column C-301 manway access", "modify", "active"),
    (134, "Boiler house steam header lagging", "build", "active"),
    (240, "Exchanger E-101 and E-118 bundle pull", "build", "active"),
    (412, "Tank farm fire main supports", "dismantle", "active"),
    (901, "Hydrotreater reactor stair tower", "build", "active"),
    (1203, "Compressor house crane rail survey", "build", "active"),
]
# Reports default to the planned date, so the work packs that crews book against are planned today.
PLANNED_TODAY = (62, 240, 901)
# Bays and lifts of each drawing.
DRAWINGS = {"WP-00062": (5, 4), "WP-00240": (3, 3)}


def choose_day_offset(site: DemoSite, number: int, status: str) -> int:
    if status == "complete":
        return -20
    return 0 if number in PLANNED_TODAY else site.random.randint(-2, 9)


async def seed_work_packs(site: DemoSite) -> None:
    entries = (
        WORK_PACKS if site.is_main else [(62, "Grain silo conveyor access", "build", "active")]
    )
    site.work_packs = [
        WorkPack(
            project_id=site.project_id,
            id=f"WP-{number:05d}",
            number=number,
            scope=scope,
            build_type=site.random.choice(BUILD_TYPES),
            activity=activity,
            planned_date=site.get_date(choose_day_offset(site, number, status)),
            status=status,
            drawing_keys=[site.create_media_key("pdf")] if f"WP-{number:05d}" in DRAWINGS else [],
            created_by=PRIYA,
            created_at=site.get_datetime(-61, 9),
        )
        for number, scope, activity, status in entries
    ]
    await site.writer.save_all(site.work_packs)
    for work_pack in site.work_packs:
        for key in work_pack.drawing_keys:
            title = f"{work_pack.id}  {work_pack.scope}"
            await site.attach_file(
                work_pack, key, create_drawing_pdf(title, *DRAWINGS[work_pack.id])
            )
