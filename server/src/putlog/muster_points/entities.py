from putlog.muster_points.models import MusterPoint
from putlog.muster_points.schemas import MusterPointRead
from putlog.records.entity import AnyEntity, Entity


class MusterPointEntity(Entity[MusterPoint]):
    """Has no read permission, because every member must be able to find a muster point."""

    table = MusterPoint
    read_schema = MusterPointRead


ENTITIES: list[AnyEntity] = [MusterPointEntity()]
