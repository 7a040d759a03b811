from seed.site import DemoSite


async def seed_documents(site: DemoSite) -> None:
    pass
