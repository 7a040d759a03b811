from seed.site import DemoSite


async def seed_progress_reports(site: DemoSite) -> None:
    pass
