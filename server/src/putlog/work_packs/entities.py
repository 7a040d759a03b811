from putlog.errors import RuleError
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, WritableEntity, WriteContext
from putlog.work_packs.models import WorkPack
from putlog.work_packs.schemas import WorkPackRead, WorkPackWrite


class WorkPackEntity(WritableEntity[WorkPack, WorkPackWrite]):
    """The id is derived from the number, so creating a taken number gives `duplicate_key`."""

    table = WorkPack
    read_schema = WorkPackRead
    write_schema = WorkPackWrite
    read_permission = Permission.WORK_PACKS_READ
    write_permission = Permission.WORK_PACKS_WRITE

    async def build_values(
        self, context: WriteContext, payload: WorkPackWrite, existing: WorkPack | None
    ) -> ColumnValues:
        expected_id = f"WP-{payload.number:05d}"
        if context.record_id != expected_id:
            detail = f"number {payload.number} requires id {expected_id}, not {context.record_id}"
            raise RuleError("validation_failed", detail)
        return self.get_payload_values(payload)

    def get_media_keys(self, payload: WorkPackWrite) -> list[str]:
        return payload.drawing_keys


ENTITIES: list[AnyEntity] = [WorkPackEntity()]
