/** The outbox items of every user of this phone, in sequence order. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createMutex } from '@/services/concurrency';
import { outboxItemSchema, type OutboxItem } from '@/services/outbox/outboxItem';
import type { StorageChanges, VersionedStorage } from '@/services/storage/versionedStorage';

const KEY_PREFIX = 'outbox/';

export interface OutboxChange {
  saved?: OutboxItem[];
  removed?: OutboxItem[];
  /** Written in the same atomic commit. */
  otherChanges?: StorageChanges;
}

export interface OutboxStore extends StoreApi<{ items: OutboxItem[] }> {
  load(): Promise<void>;
  /** Stores the change, then applies it in memory. Rejects, changing nothing, if storage fails. */
  commit(getChange: (items: OutboxItem[]) => OutboxChange): Promise<OutboxChange>;
  /**
   * Records the progress of a send, in memory even if storage fails: after a restart the item is
   * sent again under the same key. Resolves to undefined if the item no longer exists.
   */
  updateProgress(itemId: string, changes: Partial<OutboxItem>): Promise<OutboxItem | undefined>;
}

function getItemKey({ userId, id }: OutboxItem): string {
  return `${KEY_PREFIX}${userId}/${id}`;
}

function sortBySequence(items: OutboxItem[]): OutboxItem[] {
  return items.sort((a, b) => a.sequence - b.sequence);
}

export function createOutboxStore(storage: VersionedStorage): OutboxStore {
  const store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  const runExclusive = createMutex();

  function applyChange({ saved = [], removed = [] }: OutboxChange): void {
    if (saved.length + removed.length === 0) return;
    const changedIds = new Set([...saved, ...removed].map((item) => item.id));
    const unchanged = store.getState().items.filter((item) => !changedIds.has(item.id));
    store.setState({ items: sortBySequence([...unchanged, ...saved]) });
  }

  function storeChange({ saved = [], removed = [], otherChanges }: OutboxChange): Promise<void> {
    return storage.commit({
      ...Object.fromEntries(removed.map((item) => [getItemKey(item), null])),
      ...Object.fromEntries(saved.map((item) => [getItemKey(item), item])),
      ...otherChanges,
    });
  }

  return {
    ...store,
    async load() {
      const { values } = await storage.readAll(KEY_PREFIX, outboxItemSchema);
      const items = [...values.values()].map((item): OutboxItem =>
        item.state === 'sending' ? { ...item, state: 'pending' } : item,
      );
      store.setState({ items: sortBySequence(items) });
    },
    commit: (getChange) =>
      runExclusive(async () => {
        const change = getChange(store.getState().items);
        await storeChange(change);
        applyChange(change);
        return change;
      }),
    updateProgress: (itemId, changes) =>
      runExclusive(async () => {
        const item = store.getState().items.find(({ id }) => id === itemId);
        if (!item) return undefined;
        const updatedItem = { ...item, ...changes };
        applyChange({ saved: [updatedItem] });
        await storeChange({ saved: [updatedItem] }).catch(() => undefined);
        return updatedItem;
      }),
  };
}
