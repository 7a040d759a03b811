from seed.site import DemoSite


async def seed_requisitions(site: DemoSite) -> None:
    pass
