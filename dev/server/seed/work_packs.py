from putlog.work_packs.models import WorkPack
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
            planned_date=site.get_date(-20 if status == "complete" else site.random.randint(-2, 9)),
            status=status,
        )
        for number, scope, activity, status in entries
    ]
    await site.writer.save_all(site.work_packs)
