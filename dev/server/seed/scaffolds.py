from itertools import count

from putlog.scaffolds.models import Scaffold
from putlog.tags.models import Tag
from seed.people import LUIS, PRIYA
from seed.site import DemoSite

# Each area's centre, as metres east and north of the site's centre, and its equipment.
AREAS = {
    "Crude unit": (-230, 220, ["Column C-1", "Exchanger E-2", "Drum D-1"]),
    "Unit 4": (10, 20, ["Pipe rack 4, bay ", "Pump P-4", "Exchanger E-4"]),
    "Tank farm": (250, -250, ["Tank 3", "Manifold M-"]),
    "Reformer": (220, 230, ["Reactor R-5", "Heater H-5"]),
    "Utilities": (-170, -210, ["Boiler B-", "Cooler K-"]),
}
GENERATED_PER_AREA = 22
# Name, area, work pack, height, and each tag's code, colour and days to expiry.
NAMED_SCAFFOLDS = [
    ("Pipe rack 4, bay 12", "Unit 4", "WP-00062", 8, [("T-0877", "yellow", 0)]),
    ("Heater H-1", "Unit 4", "WP-00050", 6, [("T-1042", "green", -1)]),
    ("Column C-301", "Unit 4", "WP-00118", 10, [("T-1101", "red", 4)]),
    ("Tank 204 stair tower", "Tank farm", "WP-00044", 12, [("T-0913", "green", 2)]),
    ("Exchanger E-118", "Unit 4", "WP-00240", 4, [("T-0650", "green", 6)]),
    (
        "Exchanger E-101",
        "Unit 4",
        "WP-00240",
        6,
        [("T-0019", "green", 18), ("T-0020", "green", 18), ("T-0021", "green", 18)],
    ),
    ("Flare knockout drum", "Utilities", "WP-00015", 5, []),
]
ENTRY_POINTS = ["North ladder", "South ladder", "East stair"]
PRECAUTIONS = "Opening in top deck at the east end."
SITE_CENTRES = {True: (-27.4, 153.15), False: (-27.38, 153.17)}
METRES_PER_DEGREE = (110_800, 98_900)

TagPlan = list[tuple[str, str, int]]


def add_scaffold(
    site: DemoSite, name: str, area: str, work_pack_id: str, height_m: float, tag_plan: TagPlan
) -> None:
    east_m, north_m, _ = AREAS[area]
    index_in_area = sum(scaffold.area == area for scaffold in site.scaffolds)
    east_m += (index_in_area % 6 - 2.5) * 30 + site.random.uniform(-6, 6)
    north_m += (index_in_area // 6 - 2) * 30 + site.random.uniform(-6, 6)
    centre_lat, centre_lng = SITE_CENTRES[site.is_main]
    scaffold = Scaffold(
        project_id=site.project_id,
        id=f"scaffold-{len(site.scaffolds) + 1}",
        name=name,
        area=area,
        work_pack_id=work_pack_id,
        lat=round(centre_lat + north_m / METRES_PER_DEGREE[0], 6),
        lng=round(centre_lng + east_m / METRES_PER_DEGREE[1], 6),
        height_m=height_m,
        length_m=site.random.choice([4, 5, 6, 8, 10]),
        width_m=site.random.choice([2, 3, 4]),
        created_by=PRIYA,
        created_at=site.get_datetime(-site.random.randint(40, 68), 9),
    )
    site.scaffolds.append(scaffold)
    interval_days = site.writer.project.inspection_interval_days
    for (code, colour, days_to_expiry), entry_point in zip(tag_plan, ENTRY_POINTS, strict=False):
        tag_id = f"tag-{code.removeprefix('T-')}"
        site.tags.append(
            Tag(
                project_id=site.project_id,
                id=tag_id,
                code=code,
                scaffold_id=scaffold.id,
                entry_point=entry_point,
                colour=colour,
                expires_at=site.get_date(days_to_expiry),
                duty_rating=site.random.choice(["light", "medium", "medium", "heavy"]),
                precautions=PRECAUTIONS if colour == "yellow" else "",
                is_harness_required=colour == "yellow",
                restriction_ids=[] if colour == "green" else [tag_id],
                last_inspected_at=site.get_datetime(days_to_expiry - interval_days, 7, 20),
                last_inspected_by=site.random.choice([PRIYA, LUIS]) if site.is_main else PRIYA,
                created_by=PRIYA,
                created_at=scaffold.created_at,
            )
        )


def add_generated_scaffolds(site: DemoSite) -> None:
    tag_numbers = count(2001)
    for area, (_, _, prefixes) in AREAS.items():
        for index in range(GENERATED_PER_AREA):
            colour = site.random.choices(["green", "yellow", "red"], [80, 17, 3])[0]
            days_to_expiry = site.random.randint(0, 29)
            tag_count = site.random.choice([1, 1, 2])
            add_scaffold(
                site,
                f"{site.random.choice(prefixes)}{index + 21}",
                area,
                site.random.choice(site.work_packs).id,
                site.random.choice([4, 4, 6, 6, 8, 10, 12, 16]),
                [(f"T-{next(tag_numbers)}", colour, days_to_expiry) for _ in range(tag_count)],
            )


async def seed_scaffolds(site: DemoSite) -> None:
    if site.is_main:
        for named_scaffold in NAMED_SCAFFOLDS:
            add_scaffold(site, *named_scaffold)
        add_generated_scaffolds(site)
    else:
        add_scaffold(site, "Silo 2 conveyor", "Unit 4", "WP-00062", 14, [("G-001", "green", 5)])
    for record in (*site.scaffolds, *site.tags):
        await site.save_as(record.created_by, record.created_at, record)
