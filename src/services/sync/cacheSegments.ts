/**
 * The cache's storage format. Each entity is a log of segments, each a JSON array of records, and
 * a cursor. Replaying the log keeps each record's highest revision.
 */
import { z } from 'zod';

import type { StorageChanges, VersionedStorage } from '@/services/storage/versionedStorage';
import type { RecordEnvelope } from '@/types/api';

/** Far below the 2 MB row limit of Android's storage. */
const MAX_SEGMENT_LENGTH = 300_000;

export interface CacheScope {
  userId: string;
  projectId: string;
}

const cursorSchema = z.object({
  revision: z.number(),
  /** Whether the first pull has reached its last page. */
  isComplete: z.boolean(),
});
export type Cursor = z.infer<typeof cursorSchema>;

const entrySchema = z.union([z.custom<RecordEnvelope[]>(Array.isArray), cursorSchema]);

export interface EntityCache {
  records: ReadonlyMap<string, RecordEnvelope>;
  cursor: Cursor;
  segmentIndexes: number[];
}

export const EMPTY_ENTITY_CACHE: EntityCache = {
  records: new Map(),
  cursor: { revision: 0, isComplete: false },
  segmentIndexes: [],
};

export function getScopePrefix({ userId, projectId }: CacheScope): string {
  return `cache/${userId}/${projectId}/`;
}

export function getEntityKey(scope: CacheScope, entity: string, suffix: number | 'cursor'): string {
  return `${getScopePrefix(scope)}entities/${entity}/${suffix}`;
}

export function mergeRecords(target: Map<string, RecordEnvelope>, records: RecordEnvelope[]): void {
  for (const record of records) {
    if (record.revision >= (target.get(record.id)?.revision ?? 0)) target.set(record.id, record);
  }
}

/** Splits `records` until each part serialises to at most `MAX_SEGMENT_LENGTH` characters. */
export function splitIntoSegments(records: RecordEnvelope[]): RecordEnvelope[][] {
  if (records.length === 0) return [];
  const partCount = Math.ceil(JSON.stringify(records).length / MAX_SEGMENT_LENGTH);
  if (partCount === 1 || records.length === 1) return [records];
  const partSize = Math.ceil(records.length / (partCount + 1));
  const segments: RecordEnvelope[][] = [];
  for (let start = 0; start < records.length; start += partSize) {
    segments.push(...splitIntoSegments(records.slice(start, start + partSize)));
  }
  return segments;
}

export async function getScopeDeletion(
  storage: VersionedStorage,
  scope: CacheScope,
): Promise<StorageChanges> {
  const keys = await storage.listKeys(getScopePrefix(scope));
  return Object.fromEntries(keys.map((key) => [key, null]));
}

/** Returns null if any entry is unreadable, because the cursors would then skip its records. */
export async function readEntityCaches(
  storage: VersionedStorage,
  scope: CacheScope,
): Promise<Record<string, EntityCache> | null> {
  const prefix = `${getScopePrefix(scope)}entities/`;
  const { values, unreadableCount } = await storage.readAll(prefix, entrySchema);
  if (unreadableCount > 0) return null;

  const caches: Record<string, EntityCache & { records: Map<string, RecordEnvelope> }> = {};
  for (const [key, entry] of values) {
    const [entity = '', suffix] = key.slice(prefix.length).split('/');
    caches[entity] ??= { ...EMPTY_ENTITY_CACHE, records: new Map(), segmentIndexes: [] };
    if (Array.isArray(entry)) {
      mergeRecords(caches[entity].records, entry);
      caches[entity].segmentIndexes.push(Number(suffix));
    } else {
      caches[entity].cursor = entry;
    }
  }
  return caches;
}
