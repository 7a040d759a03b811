from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, Entity
from putlog.scaffolds.models import Scaffold
from putlog.scaffolds.schemas import ScaffoldRead


class ScaffoldEntity(Entity[Scaffold]):
    table = Scaffold
    read_schema = ScaffoldRead
    read_permission = Permission.SCAFFOLDS_READ


ENTITIES: list[AnyEntity] = [ScaffoldEntity()]
