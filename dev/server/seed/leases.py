from seed.site import DemoSite


async def seed_leases(site: DemoSite) -> None:
    pass
