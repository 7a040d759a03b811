from seed.site import DemoSite


async def seed_attendance(site: DemoSite) -> None:
    pass
