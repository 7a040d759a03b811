import asyncio
from itertools import permutations

import pytest

from putlog.inventory.models import InventoryItem
from tests.support.site import create_id
from tests.support.yard import add_scaffold, format_past_time

ENTITY = "inventory-movements"


@pytest.fixture(autouse=True)
async def ledgers(site):
    await site.add_record(InventoryItem, id="ledger", name="Ledger", size="5 ft", qty_on_hand=100)


@pytest.fixture
async def scaffold_id(site):
    return await add_scaffold(site)


def build_movement(movement_type, qty, scaffold_id=None, **fields):
    return {
        "id": create_id(),
        "movementType": movement_type,
        "materials": [{"itemId": "ledger", "qty": qty}],
        "scaffoldId": scaffold_id,
        "note": "",
        **fields,
    }


async def get_qty_on_hand(phone):
    return (await phone.get("/inventory-items/ledger")).json()["qtyOnHand"]


async def get_balance(phone):
    (balance,) = await phone.list_records("scaffold-balances", recent=True)
    return balance["qtyByItemId"]


@pytest.mark.parametrize(
    ("movement_type", "expected_qty"),
    [("receive", 110), ("return", 110), ("damage", 90), ("count", 10)],
)
async def test_movement_changes_qty_on_hand(supervisor, movement_type, expected_qty):
    await supervisor.store(ENTITY, build_movement(movement_type, 10))

    assert await get_qty_on_hand(supervisor) == expected_qty


async def test_concurrent_issues_from_two_phones_both_apply(site, supervisor, scaffold_id):
    other_supervisor = await site.add_member("supervisor")

    await asyncio.gather(
        supervisor.store(ENTITY, build_movement("issue", 30, scaffold_id)),
        other_supervisor.store(ENTITY, build_movement("issue", 12, scaffold_id)),
    )

    assert await get_qty_on_hand(supervisor) == 58
    assert await get_balance(supervisor) == {"ledger": 42}


async def test_replayed_movement_applies_once(supervisor, scaffold_id):
    movement, key = build_movement("issue", 30, scaffold_id), create_id()
    await supervisor.store(ENTITY, movement, key=key)

    await supervisor.store(ENTITY, movement, key=key)

    assert await get_qty_on_hand(supervisor) == 70
    assert await get_balance(supervisor) == {"ledger": 30}


async def test_shortfall_is_stored_and_flagged(supervisor, scaffold_id):
    movement = await supervisor.store(ENTITY, build_movement("issue", 101, scaffold_id))

    assert movement["shortfallItemIds"] == ["ledger"]
    assert await get_qty_on_hand(supervisor) == -1


@pytest.mark.parametrize("arrival_order", list(permutations(range(3))))
async def test_count_gives_the_same_stock_in_any_arrival_order(supervisor, arrival_order):
    movements = [
        build_movement("receive", 40, deviceTime=format_past_time(hours=3)),
        build_movement("count", 135, deviceTime=format_past_time(hours=2)),
        build_movement("damage", 5, deviceTime=format_past_time(hours=1)),
    ]

    for index in arrival_order:
        await supervisor.store(ENTITY, movements[index])

    assert await get_qty_on_hand(supervisor) == 130


async def test_late_count_does_not_replace_a_newer_count(supervisor):
    await supervisor.store(ENTITY, build_movement("count", 0))

    await supervisor.store(
        ENTITY, build_movement("count", 80, deviceTime=format_past_time(hours=1))
    )

    assert await get_qty_on_hand(supervisor) == 0


async def test_damage_on_a_scaffold_leaves_the_yard_unchanged(supervisor, scaffold_id):
    await supervisor.store(ENTITY, build_movement("issue", 30, scaffold_id))

    await supervisor.store(ENTITY, build_movement("damage", 4, scaffold_id))

    assert await get_qty_on_hand(supervisor) == 70
    assert await get_balance(supervisor) == {"ledger": 26}


async def test_balance_includes_movements_outside_the_recent_window(supervisor, scaffold_id):
    await supervisor.store(
        ENTITY, build_movement("issue", 30, scaffold_id, deviceTime=format_past_time(days=90))
    )

    assert await supervisor.list_records(ENTITY, recent=True) == []
    assert await get_balance(supervisor) == {"ledger": 30}


@pytest.mark.parametrize(
    "fields",
    [
        {"materials": []},
        {"materials": [{"itemId": "ledger", "qty": 0}]},
        {"materials": [{"itemId": "ledger", "qty": 10**12}]},
        {"materials": [{"itemId": "ledger", "qty": 1}] * 2},
        {"materials": [{"itemId": "unknown", "qty": 1}]},
        {"movementType": "issue"},
        {"scaffoldId": "unknown"},
    ],
)
async def test_invalid_movement_returns_422(supervisor, fields):
    response = await supervisor.put(ENTITY, build_movement("return", 1) | fields)

    assert response.status_code == 422


async def test_crew_cannot_record_a_movement(crew):
    assert (await crew.put(ENTITY, build_movement("receive", 1))).status_code == 403
