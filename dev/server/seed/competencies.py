from seed.site import DemoSite


async def seed_competencies(site: DemoSite) -> None:
    pass
