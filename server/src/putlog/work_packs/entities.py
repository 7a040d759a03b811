from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, Entity
from putlog.work_packs.models import WorkPack
from putlog.work_packs.schemas import WorkPackRead


class WorkPackEntity(Entity[WorkPack]):
    table = WorkPack
    read_schema = WorkPackRead
    read_permission = Permission.WORK_PACKS_READ


ENTITIES: list[AnyEntity] = [WorkPackEntity()]
