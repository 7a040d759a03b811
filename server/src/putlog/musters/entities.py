from putlog.records.entity import AnyEntity

ENTITIES: list[AnyEntity] = []
