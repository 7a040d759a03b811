from putlog.muster_points.models import MusterPoint
from seed.site import DemoSite

# Id, name, kind, location description, latitude and longitude.
REFINERY_POINTS = [
    ("muster-point-a", "Muster A", "muster", "North gate", -27.3967, 153.1498),
    ("muster-point-b", "Muster B", "muster", "Tank farm road", -27.4031, 153.1506),
    ("muster-point-c", "Muster C", "muster", "East car park", -27.4, 153.154),
    ("site-office", "Site office", "meeting", "Main entrance", -27.4002, 153.1465),
]
TERMINAL_POINTS = [
    ("muster-point-a", "Muster A", "muster", "Weighbridge", -27.379, 153.1688),
    ("site-office", "Site office", "meeting", "Wharf gate", -27.381, 153.1712),
]


async def seed_muster_points(site: DemoSite) -> None:
    points = REFINERY_POINTS if site.is_main else TERMINAL_POINTS
    await site.writer.save_all(
        [
            MusterPoint(
                project_id=site.project_id,
                id=point_id,
                name=name,
                kind=kind,
                location_description=location_description,
                lat=lat,
                lng=lng,
            )
            for point_id, name, kind, location_description, lat, lng in points
        ]
    )
