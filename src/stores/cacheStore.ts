/** The server's records for one user and project, as last received. */
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createMutex } from '@/services/concurrency';
import type { StorageChanges, VersionedStorage } from '@/services/storage/versionedStorage';
import {
  EMPTY_ENTITY_CACHE,
  getEntityKey,
  getScopeDeletion,
  getScopePrefix,
  mergeRecords,
  readEntityCaches,
  splitIntoSegments,
  type CacheScope,
  type Cursor,
  type EntityCache,
} from '@/services/sync/cacheSegments';
import type { RecordEnvelope, RecordMap, RecordReader } from '@/types/api';

/** An entity's log is rewritten when it has this many segments more than its records need. */
const MAX_EXCESS_SEGMENTS = 200;
const MIN_RECORDS_PER_SEGMENT = 100;

const metadataSchema = z.object({
  /** Identifies the sync epoch and the permissions that the records were pulled under. */
  validityKey: z.string(),
  /** When a pull last brought every entity up to date, in milliseconds since the Unix epoch. */
  updatedAt: z.number().nullable(),
});
type Metadata = z.infer<typeof metadataSchema>;
const EMPTY_METADATA: Metadata = { validityKey: '', updatedAt: null };

export interface CacheState extends Metadata {
  scope: CacheScope | null;
  entities: Record<string, EntityCache>;
}

/** A method whose `scope` is no longer open changes nothing. */
export interface CacheStore extends StoreApi<CacheState> {
  open(scope: CacheScope | null): Promise<void>;
  getRecords: RecordReader;
  getCursor(entity: string): Cursor;
  /** Empties the cache if it was filled under another `validityKey`. */
  ensureValid(scope: CacheScope, validityKey: string): Promise<void>;
  /** Stores a page of a list pull and its cursor, atomically. */
  addPage(scope: CacheScope, entity: string, page: CachePage): Promise<void>;
  /** Adds records from any other response. The cursor does not move. */
  addRecords(scope: CacheScope, entity: string, records: RecordEnvelope[]): Promise<void>;
  markUpdated(scope: CacheScope, updatedAt: number): Promise<void>;
}

interface CachePage {
  records: RecordEnvelope[];
  cursor: Cursor;
  validityKey: string;
}

export function isSameScope(a: CacheScope | null, b: CacheScope | null): boolean {
  return a?.userId === b?.userId && a?.projectId === b?.projectId;
}

function getMetadataKey(scope: CacheScope): string {
  return `${getScopePrefix(scope)}metadata`;
}

function planAppend(
  scope: CacheScope,
  entity: string,
  previous: EntityCache,
  newRecords: RecordEnvelope[],
): { next: EntityCache; changes: StorageChanges } {
  if (newRecords.length === 0) return { next: previous, changes: {} };
  const records = new Map(previous.records);
  mergeRecords(records, newRecords);

  const { segmentIndexes } = previous;
  const isCompacting =
    segmentIndexes.length > MAX_EXCESS_SEGMENTS + records.size / MIN_RECORDS_PER_SEGMENT;
  const segments = splitIntoSegments(isCompacting ? [...records.values()] : newRecords);
  const firstIndex = Math.max(0, ...segmentIndexes) + 1;
  const nextIndexes = isCompacting ? [] : [...segmentIndexes];
  const changes: StorageChanges = {};
  for (const index of isCompacting ? segmentIndexes : []) {
    changes[getEntityKey(scope, entity, index)] = null;
  }
  segments.forEach((segment, offset) => {
    changes[getEntityKey(scope, entity, firstIndex + offset)] = segment;
    nextIndexes.push(firstIndex + offset);
  });
  return { next: { ...previous, records, segmentIndexes: nextIndexes }, changes };
}

export function createCacheStore(storage: VersionedStorage): CacheStore {
  const store = createStore<CacheState>(() => ({ ...EMPTY_METADATA, scope: null, entities: {} }));
  const runExclusive = createMutex();

  const getEntityCache = (entity: string): EntityCache =>
    store.getState().entities[entity] ?? EMPTY_ENTITY_CACHE;
  const setEntityCache = (entity: string, entityCache: EntityCache): void =>
    store.setState(({ entities }) => ({ entities: { ...entities, [entity]: entityCache } }));
  const runInScope = (scope: CacheScope, task: () => Promise<void>): Promise<void> =>
    runExclusive(async () => {
      if (isSameScope(scope, store.getState().scope)) await task();
    });

  return {
    ...store,
    getRecords: (entity) => getEntityCache(entity).records as RecordMap<typeof entity>,
    getCursor: (entity) => getEntityCache(entity).cursor,

    open: (scope) =>
      runExclusive(async () => {
        store.setState({ ...EMPTY_METADATA, scope: null, entities: {} });
        if (!scope) return;
        const entities = await readEntityCaches(storage, scope);
        if (!entities) await storage.commit(await getScopeDeletion(storage, scope));
        const metadata = await storage.readValue(getMetadataKey(scope), metadataSchema);
        store.setState({ ...metadata, scope, entities: entities ?? {} });
      }),

    ensureValid: (scope, validityKey) =>
      runInScope(scope, async () => {
        if (store.getState().validityKey === validityKey) return;
        const metadata = { validityKey, updatedAt: null };
        const deletion = await getScopeDeletion(storage, scope);
        await storage.commit({ ...deletion, [getMetadataKey(scope)]: metadata });
        store.setState({ ...metadata, entities: {} });
      }),

    addPage: (scope, entity, { records, cursor, validityKey }) =>
      runInScope(scope, async () => {
        if (store.getState().validityKey !== validityKey) return;
        const { next, changes } = planAppend(scope, entity, getEntityCache(entity), records);
        await storage.commit({ ...changes, [getEntityKey(scope, entity, 'cursor')]: cursor });
        setEntityCache(entity, { ...next, cursor });
      }),

    addRecords: (scope, entity, records) =>
      runInScope(scope, async () => {
        const previous = getEntityCache(entity);
        const newRecords = records.filter(
          ({ id, revision }) => revision > (previous.records.get(id)?.revision ?? 0),
        );
        const { next, changes } = planAppend(scope, entity, previous, newRecords);
        try {
          await storage.commit(changes);
          setEntityCache(entity, next);
        } catch {
          // The records are still shown. After a restart they are fetched again.
          setEntityCache(entity, { ...previous, records: next.records });
        }
      }),

    markUpdated: (scope, updatedAt) =>
      runInScope(scope, async () => {
        const metadata = { validityKey: store.getState().validityKey, updatedAt };
        await storage.commit({ [getMetadataKey(scope)]: metadata });
        store.setState(metadata);
      }),
  };
}
