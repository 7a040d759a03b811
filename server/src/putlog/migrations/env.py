from alembic import context
from sqlalchemy import create_engine
from sqlmodel import SQLModel

# These imports add every table to SQLModel.metadata.
import putlog.api
import putlog.jobs.models  # noqa: F401
from putlog.database import get_driver_url
from putlog.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(get_driver_url(database_url))

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
