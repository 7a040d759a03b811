/** Pure selection of the next item to send. `items` are always in sequence order. */
import { getItemRecordKey, isRejected, isWaitingForUser, type OutboxItem } from './outboxItem';
import { PRIORITY } from './writeDefinition';

export interface QueueEntry {
  item: OutboxItem;
  /** Earlier unsent items that write the item's record, or a record that it refers to. */
  dependencies: QueueEntry[];
  /** Whether the item, or an item that it depends on, is rejected or in Conflict. */
  isHeld: boolean;
  priority: number;
}

/** Returns an entry for each record that the server has not acknowledged. */
export function buildQueue(
  items: OutboxItem[],
  getPriority: (item: OutboxItem) => number = () => PRIORITY.normal,
): QueueEntry[] {
  const latestByRecord = new Map<string, QueueEntry>();
  const queue: QueueEntry[] = [];
  for (const item of items) {
    if (item.receipt) continue;
    const scope = `${item.userId}/${item.projectId}/`;
    const recordKey = getItemRecordKey(item);
    const dependencies = [recordKey, ...item.references].flatMap(
      (key) => latestByRecord.get(scope + key) ?? [],
    );
    const isHeld = isRejected(item) || dependencies.some((entry) => entry.isHeld);
    const entry = { item, dependencies, isHeld, priority: getPriority(item) };
    latestByRecord.set(scope + recordKey, entry);
    queue.push(entry);
  }
  // A high-priority item takes its dependencies along.
  for (const entry of [...queue].reverse()) {
    for (const dependency of entry.isHeld ? [] : entry.dependencies) {
      dependency.priority = Math.max(dependency.priority, entry.priority);
    }
  }
  return queue;
}

type IsWaiting = (itemId: string) => boolean;

function isReady({ item, isHeld, dependencies }: QueueEntry, isWaiting: IsWaiting): boolean {
  return !isHeld && dependencies.length === 0 && item.state !== 'sending' && !isWaiting(item.id);
}

export function selectPriorityItem(
  queue: QueueEntry[],
  isWaiting: IsWaiting,
): OutboxItem | undefined {
  return queue
    .filter((entry) => entry.priority > PRIORITY.normal && isReady(entry, isWaiting))
    .sort((a, b) => b.priority - a.priority)[0]?.item;
}

/**
 * Returns the oldest ready item, unless an older one waits for a retry. Once a server error has
 * marked an item as failed, the items that do not depend on it pass it.
 */
export function selectNormalItem(
  queue: QueueEntry[],
  isWaiting: IsWaiting,
): OutboxItem | undefined {
  for (const entry of queue) {
    if (entry.priority > PRIORITY.normal || entry.isHeld || entry.dependencies.length > 0) continue;
    if (isReady(entry, isWaiting)) return entry.item;
    const { state, lastError } = entry.item;
    if (state !== 'failed' || lastError?.code === 'network_error') return undefined;
  }
  return undefined;
}

/**
 * Returns `firstItem` and the items that can follow it in one request, in order. An item may depend
 * on earlier items of the batch. The batch ends before the first item that `canJoin` refuses.
 */
export function selectBatch(
  queue: QueueEntry[],
  firstItem: OutboxItem,
  canJoin: (item: OutboxItem, batchSize: number) => boolean,
): QueueEntry[] {
  const batch = new Set<QueueEntry>();
  for (const entry of queue.slice(queue.findIndex(({ item }) => item === firstItem))) {
    if (entry.priority > PRIORITY.normal || entry.isHeld) continue;
    if (!entry.dependencies.every((dependency) => batch.has(dependency))) continue;
    if (!canJoin(entry.item, batch.size)) break;
    batch.add(entry);
  }
  return [...batch];
}

export function selectUploadItem(
  items: OutboxItem[],
  isWaiting: IsWaiting,
): OutboxItem | undefined {
  return items.find(
    (item) =>
      item.receipt && item.state !== 'sent' && !isWaitingForUser(item) && !isWaiting(item.id),
  );
}
