"""Derives stock from movements, with the same result for any order of arrival.

An item's qty_on_hand is its latest count plus every movement recorded after that count. "Latest"
and "after" compare `created_at`, the time at which the phone recorded the movement.
"""

from collections import Counter
from datetime import datetime

from sqlmodel import col, select

from putlog.inventory.models import InventoryItem, InventoryMovement, ScaffoldBalance
from putlog.records.writer import ProjectWriter

YARD_SIGNS = {"receive": 1, "issue": -1, "return": 1, "damage": -1, "count": 0}


def get_yard_sign(movement_type: str, scaffold_id: str | None) -> int:
    """Return the direction of the change to qty_on_hand. Damage on a scaffold changes nothing."""
    return 0 if movement_type == "damage" and scaffold_id else YARD_SIGNS[movement_type]


def is_counted_since(item: InventoryItem, recorded_at: datetime) -> bool:
    """Return whether the item's latest count already includes a movement at `recorded_at`."""
    return item.counted_at is not None and item.counted_at >= recorded_at


def get_quantities(movement: InventoryMovement) -> dict[str, int]:
    return {line["itemId"]: line["qty"] for line in movement.materials}


async def sum_changes_after(writer: ProjectWriter, counted_at: datetime) -> Counter[str]:
    statement = select(InventoryMovement).where(
        InventoryMovement.project_id == writer.project.id,
        InventoryMovement.created_at > counted_at,
    )
    changes: Counter[str] = Counter()
    for movement in await writer.session.exec(statement):
        sign = get_yard_sign(movement.movement_type, movement.scaffold_id)
        for item_id, qty in get_quantities(movement).items():
            changes[item_id] += sign * qty
    return changes


async def update_yard_stock(writer: ProjectWriter, movement: InventoryMovement) -> None:
    quantities = get_quantities(movement)
    is_count = movement.movement_type == "count"
    later_changes = await sum_changes_after(writer, movement.created_at) if is_count else None
    sign = get_yard_sign(movement.movement_type, movement.scaffold_id)
    statement = select(InventoryItem).where(
        InventoryItem.project_id == writer.project.id, col(InventoryItem.id).in_(quantities)
    )
    items = list(await writer.session.exec(statement))
    for item in items:
        item.last_movement_id = movement.id
        if is_counted_since(item, movement.created_at):
            continue
        if later_changes is None:
            item.qty_on_hand += sign * quantities[item.id]
        else:
            item.qty_on_hand = quantities[item.id] + later_changes[item.id]
            item.counted_at = movement.created_at
    await writer.save_all(items)


async def update_scaffold_balance(writer: ProjectWriter, movement: InventoryMovement) -> None:
    if movement.scaffold_id is None:
        return
    balance = await writer.session.get(ScaffoldBalance, (writer.project.id, movement.scaffold_id))
    if balance is None:
        balance = ScaffoldBalance(project_id=writer.project.id, id=movement.scaffold_id)
    sign = 1 if movement.movement_type == "issue" else -1
    totals = Counter(balance.qty_by_item_id)
    for item_id, qty in get_quantities(movement).items():
        totals[item_id] += sign * qty
    # A negative total is kept, because a return can arrive before its issue.
    balance.qty_by_item_id = {item_id: qty for item_id, qty in totals.items() if qty != 0}
    await writer.save(balance)


async def apply_movement(writer: ProjectWriter, movement: InventoryMovement) -> None:
    """Update the derived records. `movement` must already be saved."""
    await update_yard_stock(writer, movement)
    await update_scaffold_balance(writer, movement)
