from seed.site import DemoSite


async def seed_inspections(site: DemoSite) -> None:
    pass
