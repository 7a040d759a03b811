from pathlib import Path
from typing import BinaryIO

from anyio import to_thread
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.errors import NotFoundError, RuleError
from putlog.media.models import MediaFile
from putlog.media.storage import digest_media, write_media
from putlog.records.models import RecordTable


async def claim_media_keys(
    session: AsyncSession, record: RecordTable, author_id: str | None, keys: list[str]
) -> None:
    """Give each unclaimed key to `record`. Only `author_id` can then upload it."""
    if not keys:
        return
    owner = {
        "project_id": record.project_id,
        "entity": record.get_entity_name(),
        "record_id": record.id,
        "author_id": author_id,
    }
    rows = [{"key": key, **owner} for key in keys]
    await session.exec(insert(MediaFile).values(rows).on_conflict_do_nothing())


async def get_media_file(session: AsyncSession, key: str, *, lock: bool = False) -> MediaFile:
    media_file = await session.get(MediaFile, key, with_for_update=lock or None)
    if media_file is None:
        raise NotFoundError(f"no record names media key {key}")
    return media_file


async def store_media(media_directory: Path, media_file: MediaFile, source: BinaryIO) -> None:
    """Store the content of a claimed key. Repeating an upload is allowed; changing it is not."""
    digest = await to_thread.run_sync(digest_media, media_file.key, source)
    if media_file.sha256 not in (None, digest.sha256):
        raise RuleError("record_immutable", f"media key {media_file.key} has other content")
    await to_thread.run_sync(write_media, media_directory, media_file.key, source)
    media_file.sha256 = digest.sha256
    media_file.byte_count = digest.byte_count
