from seed.site import DemoSite


async def seed_musters(site: DemoSite) -> None:
    pass
