import re
from datetime import datetime

from putlog.inventory.models import InventoryItem, InventoryMovement
from putlog.inventory.stock import apply_movement
from seed.people import LUIS, PRIYA
from seed.site import DemoSite

# Each component's opening stock, by size.
CATALOGUE = {
    "Ledger": {
        "3 ft 6 in": 640,
        "5 ft": 1480,
        "7 ft": 1920,
        "10 ft": 860,
        "1.57 m": 420,
        "2.07 m": 510,
    },
    "Standard": {"1 m": 720, "2 m": 1650, "3 m": 980},
    "Transom": {"0.73 m": 560, "1.09 m": 740},
    "Bay brace": {"7 ft": 480, "10 ft": 310},
    "Steel deck": {"5 ft": 690, "7 ft": 1120, "10 ft": 540},
    "Toe board": {"5 ft": 380, "7 ft": 620},
    "Tube": {"8 ft": 450, "13 ft": 390, "21 ft": 160},
    "Ladder": {"3 ft": 85, "6 ft": 140},
    "Base jack": {"": 760},
    "Base collar": {"": 700},
    "Sole board": {"": 430},
    "Right-angle coupler": {"": 3200},
    "Swivel coupler": {"": 1150},
    "Beam clamp": {"": 240},
    "Side bracket": {"": 190},
    "Swing gate": {"": 6},
    "Caster": {"": 0},
}
TOWER = {
    "standard-2-m": 24,
    "ledger-5-ft": 32,
    "ledger-7-ft": 40,
    "steel-deck-7-ft": 18,
    "toe-board-7-ft": 8,
    "base-jack": 8,
    "swing-gate": 1,
}
# Day offset, type, scaffold, quantities and note.
MOVEMENTS = [
    (-40, "issue", "scaffold-6", TOWER, ""),
    (-38, "issue", "scaffold-1", TOWER, ""),
    (-21, "issue", "scaffold-2", TOWER, ""),
    (-12, "issue", "scaffold-3", TOWER, ""),
    (-6, "issue", "scaffold-4", TOWER, ""),
    (-5, "receive", None, {"ledger-5-ft": 200, "right-angle-coupler": 500}, "Docket 88412"),
    (-4, "issue", "scaffold-5", TOWER, ""),
    (-3, "return", "scaffold-2", {"ledger-5-ft": 12, "steel-deck-7-ft": 6}, "Top lift struck"),
    (-2, "damage", None, {"ledger-5-ft": 3}, "Bent by a forklift"),
    (-1, "issue", "scaffold-1", {"ledger-5-ft": 16, "swing-gate": 2}, "Extra lift at bay 12"),
]


def create_item_id(name: str, size: str) -> str:
    return re.sub(r"[^a-z0-9]+", "-", f"{name} {size}".strip().lower())


async def add_movement(
    site: DemoSite,
    recorded_at: datetime,
    movement_type: str,
    scaffold_id: str | None,
    quantities: dict[str, int],
    note: str,
) -> None:
    movement = InventoryMovement(
        project_id=site.project_id,
        id=site.create_id(),
        movement_type=movement_type,
        scaffold_id=scaffold_id,
        materials=[{"itemId": item_id, "qty": qty} for item_id, qty in quantities.items()],
        note=note,
        # The last issue takes two more swing gates than the yard holds.
        shortfall_item_ids=["swing-gate"] if quantities.get("swing-gate") == 2 else [],
        created_by=site.random.choice([PRIYA, LUIS]) if site.is_main else PRIYA,
        created_at=recorded_at,
    )
    await site.writer.save(movement)
    await apply_movement(site.writer, movement)


async def seed_inventory(site: DemoSite) -> None:
    items = [
        InventoryItem(
            project_id=site.project_id, id=create_item_id(name, size), name=name, size=size
        )
        for name, sizes in CATALOGUE.items()
        for size in sizes
    ]
    await site.writer.save_all(items)
    opening_stock = {item.id: CATALOGUE[item.name][item.size] for item in items}
    await add_movement(site, site.get_datetime(-45, 7), "count", None, opening_stock, "Stocktake")
    for day_offset, *movement in MOVEMENTS if site.is_main else []:
        await add_movement(site, site.get_datetime(day_offset, 8, 15), *movement)
