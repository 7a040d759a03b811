/** Returns a sorted copy. Keys are computed once and compared by code unit, which is fast in Hermes. */
export function sortBy<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? -sign : sign))
    .map(({ item }) => item);
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: Iterable<Item>, getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
