/** The phone's copy of the server's stock rules, for movements that are not yet sent. */
import type { PayloadOf, RecordOf } from '@/types/api';

import type { InventoryItem } from './materials';

export type Movement = RecordOf<'inventory-movements'>;
export type MovementType = Movement['movementType'];
type MovementPayload = PayloadOf<'inventory-movements'>;
type MovementKind = Pick<Movement, 'movementType' | 'scaffoldId'>;

export const MOVEMENT_WINDOW_DAYS = 30;

export const MOVEMENT_LABELS: Record<MovementType, string> = {
  receive: 'Received',
  issue: 'Issued',
  return: 'Returned',
  damage: 'Damaged',
  count: 'Counted',
};

const YARD_SIGNS: Record<MovementType, number> = {
  receive: 1,
  issue: -1,
  return: 1,
  damage: -1,
  count: 0,
};

export function canNameScaffold(movementType: MovementType | null): boolean {
  return movementType !== 'receive' && movementType !== 'count';
}

/** The direction of the change to `qtyOnHand`. Damage on a scaffold changes nothing. */
export function getYardSign({ movementType, scaffoldId }: MovementKind): number {
  return movementType === 'damage' && scaffoldId ? 0 : YARD_SIGNS[movementType];
}

export function isShort(item: InventoryItem): boolean {
  return item.qtyOnHand < 0;
}

/** Returns `item` after one line. A count at or after `recordedAt` already includes the line. */
export function applyLineToItem(
  item: InventoryItem,
  movement: MovementKind,
  qty: number,
  recordedAt: string,
): InventoryItem {
  if (item.countedAt !== null && item.countedAt >= recordedAt) return item;
  if (movement.movementType === 'count') return { ...item, qtyOnHand: qty, countedAt: recordedAt };
  return { ...item, qtyOnHand: item.qtyOnHand + getYardSign(movement) * qty };
}

/** Returns a scaffold's quantities after one of its movements, without those that reach zero. */
export function applyMovementToBalance(
  qtyByItemId: Record<string, number>,
  { movementType, materials }: MovementPayload,
): Record<string, number> {
  const sign = movementType === 'issue' ? 1 : -1;
  const totals = { ...qtyByItemId };
  for (const { itemId, qty } of materials) totals[itemId] = (totals[itemId] ?? 0) + sign * qty;
  return Object.fromEntries(Object.entries(totals).filter(([, qty]) => qty !== 0));
}

/** The quantity of each item on all scaffolds. A negative balance counts as none. */
export function sumIssuedByItem(balances: RecordOf<'scaffold-balances'>[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { qtyByItemId } of balances) {
    for (const [itemId, qty] of Object.entries(qtyByItemId)) {
      totals.set(itemId, (totals.get(itemId) ?? 0) + Math.max(0, qty));
    }
  }
  return totals;
}
