from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, WritableEntity
from putlog.scaffolds.models import Scaffold
from putlog.scaffolds.schemas import ScaffoldRead, ScaffoldWrite


class ScaffoldEntity(WritableEntity[Scaffold, ScaffoldWrite]):
    table = Scaffold
    read_schema = ScaffoldRead
    write_schema = ScaffoldWrite
    read_permission = Permission.SCAFFOLDS_READ
    write_permission = Permission.SCAFFOLDS_WRITE


ENTITIES: list[AnyEntity] = [ScaffoldEntity()]
