from datetime import datetime
from pathlib import Path
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.documents.models import Document
from putlog.media.service import claim_media_keys, get_media_file, store_media
from putlog.projects.models import Project
from putlog.records.writer import Actor, write_project


async def add_hse_document(
    session: AsyncSession,
    project: Project,
    actor: Actor,
    title: str,
    path: Path,
    media_directory: Path,
) -> None:
    """Store the PDF at `path` first, so that the project is not locked while it is copied."""
    key = f"{uuid4()}.pdf"
    document = Document(
        project_id=project.id,
        id=str(uuid4()),
        kind="hse",
        date=datetime.now(ZoneInfo(project.time_zone)).date(),
        title=title,
        file_key=key,
    )
    await claim_media_keys(session, document, None, [key])
    media_file = await get_media_file(session, key)
    with path.open("rb") as source:
        await store_media(media_directory, media_file, source)
    async with write_project(session, project.id, actor) as writer:
        document.file_byte_count = media_file.byte_count
        await writer.save(document)
