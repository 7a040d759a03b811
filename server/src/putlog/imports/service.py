from collections.abc import Awaitable, Callable

from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.imports.equipment import AssetImporter, ChecklistImporter, InventoryImporter
from putlog.imports.importer import ImportCounts, Importer, Values
from putlog.imports.people import PersonImporter
from putlog.imports.site import MusterPointImporter, ScaffoldImporter, TagImporter, WorkPackImporter
from putlog.records.writer import Actor, write_project

# Each batch holds the project's lock for a few tens of milliseconds.
BATCH_SIZE = 200

IMPORTERS: dict[str, type[Importer]] = {
    "people": PersonImporter,
    "work-packs": WorkPackImporter,
    "scaffolds": ScaffoldImporter,
    "tags": TagImporter,
    "inventory": InventoryImporter,
    "assets": AssetImporter,
    "muster-points": MusterPointImporter,
    "checklists": ChecklistImporter,
}


async def save_batches(
    session: AsyncSession,
    importer: Importer,
    rows: list[Values],
    actor: Actor,
    end_batch: Callable[[int], Awaitable[None]],
) -> ImportCounts:
    """Store `rows`. `end_batch` gets each batch's row count, and must end the transaction."""
    counts = ImportCounts()
    for start in range(0, len(rows), BATCH_SIZE):
        batch = rows[start : start + BATCH_SIZE]
        async with write_project(session, importer.project.id, actor) as writer:
            await importer.save_batch(writer, batch, counts)
        await end_batch(len(batch))
    return counts
