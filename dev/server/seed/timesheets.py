from seed.site import DemoSite


async def seed_timesheets(site: DemoSite) -> None:
    pass
