"""Creates DATABASE_URL if it is absent, migrates it, and seeds the demo site once."""

import asyncio

from databases import create_database
from putlog.database import create_engine, create_session
from putlog.migrations.upgrade import upgrade_database
from putlog.settings import Settings
from seed.demo import seed_demo


async def seed_database(settings: Settings) -> None:
    engine = create_engine(settings)
    async with create_session(engine) as session:
        await seed_demo(session, settings.media_directory)
        await session.commit()
    await engine.dispose()


if __name__ == "__main__":
    settings = Settings()
    create_database(settings.database_url)
    upgrade_database(settings.database_url)
    asyncio.run(seed_database(settings))
