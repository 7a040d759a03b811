from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from putlog.records.models import RecordTable, create_reference, create_revision_index


class InventoryItem(RecordTable, table=True):
    __tablename__ = "inventory_items"
    __table_args__ = (create_revision_index("inventory_items"),)

    name: str
    size: str = ""
    unit: str = "each"
    is_active: bool = True
    # Negative when more has left the yard than it held.
    qty_on_hand: int = Field(default=0, sa_type=BigInteger)
    counted_at: datetime | None = None
    # Gives the item a new revision on every movement, even one that leaves qty_on_hand unchanged.
    last_movement_id: str | None = None


class InventoryMovement(RecordTable, table=True):
    __tablename__ = "inventory_movements"
    __table_args__ = (
        create_revision_index("inventory_movements"),
        Index("ix_inventory_movements_created_at", "project_id", "created_at"),
        create_reference("scaffold_id", "scaffolds"),
    )

    movement_type: str
    materials: list[dict[str, Any]] = Field(sa_type=JSONB)
    scaffold_id: str | None = None
    note: str = ""
    shortfall_item_ids: list[str] = Field(default_factory=list, sa_type=JSONB)


class ScaffoldBalance(RecordTable, table=True):
    """The material on one scaffold, derived from all its movements. `id` is the scaffold's id."""

    __tablename__ = "scaffold_balances"
    __table_args__ = (
        create_revision_index("scaffold_balances"),
        create_reference("id", "scaffolds"),
    )

    qty_by_item_id: dict[str, int] = Field(default_factory=dict, sa_type=JSONB)
