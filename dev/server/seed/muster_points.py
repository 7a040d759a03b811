from seed.site import DemoSite


async def seed_muster_points(site: DemoSite) -> None:
    pass
