from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col

from putlog.inventory.models import InventoryItem, InventoryMovement, ScaffoldBalance
from putlog.inventory.schemas import (
    InventoryItemRead,
    InventoryMovementRead,
    InventoryMovementWrite,
    ScaffoldBalanceRead,
)
from putlog.inventory.stock import apply_movement, get_yard_sign, is_counted_since
from putlog.people.permissions import Permission
from putlog.records.entity import AnyEntity, ColumnValues, Entity, WritableEntity, WriteContext

RECENT_WINDOW = timedelta(days=30)


class InventoryItemEntity(Entity[InventoryItem]):
    table = InventoryItem
    read_schema = InventoryItemRead
    read_permission = Permission.INVENTORY_READ


class ScaffoldBalanceEntity(Entity[ScaffoldBalance]):
    table = ScaffoldBalance
    read_schema = ScaffoldBalanceRead
    read_permission = Permission.INVENTORY_READ


class InventoryMovementEntity(WritableEntity[InventoryMovement, InventoryMovementWrite]):
    table = InventoryMovement
    read_schema = InventoryMovementRead
    write_schema = InventoryMovementWrite
    read_permission = Permission.INVENTORY_READ
    write_permission = Permission.INVENTORY_WRITE
    is_append_only = True
    filter_columns = ("scaffold_id", "created_at")

    def build_recent_filter(self, now: datetime) -> ColumnElement[bool]:
        return col(InventoryMovement.created_at) > now - RECENT_WINDOW

    async def build_values(
        self,
        context: WriteContext,
        payload: InventoryMovementWrite,
        existing: InventoryMovement | None,
    ) -> ColumnValues:
        """Flag each item that the movement takes below zero. A shortfall is never refused."""
        quantities = {line.item_id: line.qty for line in payload.materials}
        items = await context.list_referenced(InventoryItem, quantities)
        recorded_at = context.correct_device_time(payload.device_time or context.now)
        is_outgoing = get_yard_sign(payload.movement_type, payload.scaffold_id) < 0
        shortfall_item_ids = [
            item.id
            for item in items
            if is_outgoing
            and not is_counted_since(item, recorded_at)
            and quantities[item.id] > item.qty_on_hand
        ]
        return self.get_payload_values(payload) | {"shortfall_item_ids": sorted(shortfall_item_ids)}

    async def apply_effects(
        self, context: WriteContext, payload: InventoryMovementWrite, record: InventoryMovement
    ) -> None:
        await apply_movement(context.writer, record)


ENTITIES: list[AnyEntity] = [
    InventoryItemEntity(),
    InventoryMovementEntity(),
    ScaffoldBalanceEntity(),
]
