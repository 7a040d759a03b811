from seed.site import DemoSite


async def seed_messages(site: DemoSite) -> None:
    pass
