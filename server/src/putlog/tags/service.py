from datetime import datetime

from sqlmodel import col, select

from putlog.records.entity import WriteContext
from putlog.tags.models import Tag


async def list_scaffold_tags(context: WriteContext, scaffold_id: str) -> list[Tag]:
    statement = (
        select(Tag)
        .where(Tag.project_id == context.project.id, Tag.scaffold_id == scaffold_id)
        .order_by(col(Tag.code))
    )
    return list(await context.session.exec(statement))


def limit_event_time(context: WriteContext, at: datetime, device_time: datetime | None) -> datetime:
    """Return `at`, but no later than the moment of submission on the server's clock."""
    return min(at, context.correct_device_time(device_time or at))
