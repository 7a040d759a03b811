/** Material lines, as stock movements and progress reports hold them. */
import type { RecordMap, RecordOf } from '@/types/api';

import { sortBy } from './collections';
import type { MaterialLine } from './forms';

export type InventoryItem = RecordOf<'inventory-items'>;

export const MAX_LINE_QTY = 99_999;

/** "Ledger 5 ft", or "Base jack" for an item without a size. */
export function formatItemName(item: Pick<InventoryItem, 'name' | 'size'> | undefined): string {
  return item ? `${item.name} ${item.size}`.trim() : 'Unknown item';
}

/** "32 × Ledger 5 ft, 10 × Base jack" */
export function formatMaterialLines(
  lines: MaterialLine[],
  items: RecordMap<'inventory-items'>,
): string {
  return lines.map(({ itemId, qty }) => `${qty} × ${formatItemName(items.get(itemId))}`).join(', ');
}

/** Sorts by component, then by size: imperial before metric, and 5 ft before 10 ft. */
export function sortItems(items: Iterable<InventoryItem>): InventoryItem[] {
  return sortBy(items, ({ name, size }) => {
    const paddedSize = size.replace(/^\d+/, (digits) => digits.padStart(5, '0'));
    return `${name.toLowerCase()}\t${size.endsWith(' m') ? 1 : 0}${paddedSize}`;
  });
}

/** Adds `addedLines` to `lines`. An item that is already listed keeps its line, with the sum. */
export function addMaterialLines(
  lines: MaterialLine[],
  addedLines: MaterialLine[] = [],
): MaterialLine[] {
  const totals = new Map<string, number>();
  for (const { itemId, qty } of [...lines, ...addedLines]) {
    totals.set(itemId, (totals.get(itemId) ?? 0) + qty);
  }
  return Array.from(totals, ([itemId, qty]) => ({ itemId, qty }));
}
