"""Every synchronised entity, by its path name. Importing this module registers all tables."""

from putlog.attendance import entities as attendance
from putlog.competencies import entities as competencies
from putlog.documents import entities as documents
from putlog.errors import NotFoundError
from putlog.hazards import entities as hazards
from putlog.inspections import entities as inspections
from putlog.inventory import entities as inventory
from putlog.leases import entities as leases
from putlog.messages import entities as messages
from putlog.muster_points import entities as muster_points
from putlog.musters import entities as musters
from putlog.people import entities as people
from putlog.progress_reports import entities as progress_reports
from putlog.records.entity import AnyEntity
from putlog.requisitions import entities as requisitions
from putlog.scaffolds import entities as scaffolds
from putlog.tags import entities as tags
from putlog.timesheets import entities as timesheets
from putlog.work_packs import entities as work_packs

ENTITIES: dict[str, AnyEntity] = {
    entity.name: entity
    for entity in (
        *people.ENTITIES,
        *work_packs.ENTITIES,
        *scaffolds.ENTITIES,
        *tags.ENTITIES,
        *inspections.ENTITIES,
        *hazards.ENTITIES,
        *attendance.ENTITIES,
        *muster_points.ENTITIES,
        *musters.ENTITIES,
        *requisitions.ENTITIES,
        *progress_reports.ENTITIES,
        *leases.ENTITIES,
        *inventory.ENTITIES,
        *messages.ENTITIES,
        *timesheets.ENTITIES,
        *documents.ENTITIES,
        *competencies.ENTITIES,
    )
}


def get_entity(name: str) -> AnyEntity:
    if name not in ENTITIES:
        raise NotFoundError(f"entity {name!r} does not exist")
    return ENTITIES[name]
