from typing import Literal, Self

from pydantic import Field, model_validator

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, LongText, Name, RecordId, ShortText, Timestamp

MovementType = Literal["receive", "issue", "return", "damage", "count"]


class InventoryItemRead(RecordRead):
    name: Name
    size: ShortText
    unit: Name
    is_active: bool
    qty_on_hand: int
    counted_at: Timestamp | None
    last_movement_id: RecordId | None


class MovementLine(ApiModel):
    item_id: RecordId
    qty: int = Field(ge=0, le=99_999)


class InventoryMovementFields(ApiModel):
    movement_type: MovementType
    materials: list[MovementLine] = Field(min_length=1, max_length=500)
    scaffold_id: RecordId | None
    note: LongText


class InventoryMovementWrite(InventoryMovementFields, RecordWrite):
    @model_validator(mode="after")
    def check_materials(self) -> Self:
        if len({line.item_id for line in self.materials}) < len(self.materials):
            raise ValueError("materials must name each itemId once")
        if self.movement_type != "count" and any(line.qty == 0 for line in self.materials):
            raise ValueError("qty can be 0 only when movementType is count")
        return self

    @model_validator(mode="after")
    def check_scaffold(self) -> Self:
        if self.movement_type == "issue" and self.scaffold_id is None:
            raise ValueError("scaffoldId is required when movementType is issue")
        if self.movement_type in ("receive", "count") and self.scaffold_id is not None:
            raise ValueError(f"scaffoldId must be null when movementType is {self.movement_type}")
        return self


class InventoryMovementRead(InventoryMovementFields, RecordRead):
    shortfall_item_ids: list[RecordId]


class ScaffoldBalanceRead(RecordRead):
    qty_by_item_id: dict[str, int]
