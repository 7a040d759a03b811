"""The demo: a refinery and a small second project, with dates relative to today."""

import json
from pathlib import Path
from random import Random

from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.projects.models import Project
from putlog.projects.service import create_project
from putlog.records.writer import Actor, write_project
from seed.attendance import seed_attendance
from seed.competencies import seed_competencies
from seed.documents import seed_documents
from seed.hazards import seed_hazards
from seed.inspections import seed_inspections
from seed.inventory import seed_inventory
from seed.leases import seed_leases
from seed.messages import seed_messages
from seed.muster_points import seed_muster_points
from seed.musters import seed_musters
from seed.people import seed_accounts, seed_people
from seed.progress_reports import seed_progress_reports
from seed.requisitions import seed_requisitions
from seed.scaffolds import seed_scaffolds
from seed.site import DEV_DIRECTORY, SEED_DEVICE_ID, DemoSite
from seed.timesheets import seed_timesheets
from seed.work_packs import seed_work_packs

# In dependency order.
SEED_STEPS = (
    seed_people,
    seed_work_packs,
    seed_scaffolds,
    seed_hazards,
    seed_muster_points,
    seed_inspections,
    seed_attendance,
    seed_musters,
    seed_inventory,
    seed_requisitions,
    seed_progress_reports,
    seed_leases,
    seed_messages,
    seed_timesheets,
    seed_documents,
    seed_competencies,
)
SMALL_BOUNDARY = [
    [153.168, -27.3815],
    [153.172, -27.3815],
    [153.172, -27.3785],
    [153.168, -27.3785],
    [153.168, -27.3815],
]


async def seed_demo(session: AsyncSession, media_directory: Path) -> None:
    """Do nothing if the demo is already there."""
    demo_site = json.loads((DEV_DIRECTORY / "demoSite.json").read_text())
    if await session.get(Project, demo_site["projectId"]):
        return
    refinery = Project(
        id=demo_site["projectId"],
        name="Eastbank Refinery",
        time_zone="Australia/Brisbane",
        boundary={"type": "Polygon", "coordinates": [demo_site["boundary"]]},
        auto_sign_out=True,
        inspection_interval_days=30,
    )
    terminal = Project(
        id="harbour",
        name="Harbour Grain Terminal",
        time_zone="Australia/Brisbane",
        boundary={"type": "Polygon", "coordinates": [SMALL_BOUNDARY]},
    )
    actor = Actor(None, SEED_DEVICE_ID)
    await seed_accounts(session)
    for project in (refinery, terminal):
        await create_project(session, project, actor)
        async with write_project(session, project.id, actor) as writer:
            site = DemoSite(writer, media_directory, project is refinery, Random())
            for seed_step in SEED_STEPS:
                # Each step has its own sequence, so a change to one leaves the others' data alone.
                site.random.seed(f"{project.id}/{seed_step.__name__}")
                await seed_step(site)
