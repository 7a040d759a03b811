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

type GetProgress = (latestItem: OutboxItem) => Partial<OutboxItem>;

export interface OutboxStore extends StoreApi<{ items: OutboxItem[] }> {
  load(): Promise<void>;
  /** Stores the change, then applies it in memory. Rejects, changing nothing, if storage fails. */
  commit(getChange: (items: OutboxItem[]) => OutboxChange): Promise<OutboxChange>;
  /**
   * Records the progress of a send, in memory even if storage fails: after a restart the items are
   * sent again under the same keys. Resolves to the updated items that still exist.
   */
  updateProgress(items: OutboxItem[], getChanges: GetProgress): Promise<OutboxItem[]>;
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
    updateProgress: (items, getChanges) =>
      runExclusive(async () => {
        const itemIds = new Set(items.map(({ id }) => id));
        const saved = store
          .getState()
          .items.filter(({ id }) => itemIds.has(id))
          .map((item) => ({ ...item, ...getChanges(item) }));
        applyChange({ saved });
        await storeChange({ saved }).catch(() => undefined);
        return saved;
      }),
  };
}
