from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, Entity
from putlog.tags.models import Tag
from putlog.tags.schemas import TagRead


class TagEntity(Entity[Tag]):
    table = Tag
    read_schema = TagRead
    read_permission = Permission.TAGS_READ


ENTITIES: list[AnyEntity] = [TagEntity()]
