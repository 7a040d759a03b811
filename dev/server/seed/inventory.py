from seed.site import DemoSite


async def seed_inventory(site: DemoSite) -> None:
    pass
