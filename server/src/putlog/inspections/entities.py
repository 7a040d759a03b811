from putlog.inspections.models import ChecklistTemplate
from putlog.inspections.schemas import ChecklistTemplateRead
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, Entity


class ChecklistTemplateEntity(Entity[ChecklistTemplate]):
    table = ChecklistTemplate
    read_schema = ChecklistTemplateRead
    read_permission = Permission.INSPECTIONS_READ


ENTITIES: list[AnyEntity] = [ChecklistTemplateEntity()]
