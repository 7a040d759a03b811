/** JSON values with a format version, atomic commits, and quarantine for unreadable data. */
import type { z } from 'zod';

import type { KeyValueStorage } from '@/device/types';
import { createMutex } from '@/services/concurrency';

export const STORAGE_FORMAT_VERSION = 1;
const QUARANTINE_PREFIX = 'quarantine/';
/** Only `setMany` is atomic, so a commit deletes by writing this value and removes the key later. */
const TOMBSTONE = '';

/** Values by key; null deletes the key. */
export type StorageChanges = Record<string, unknown>;

export interface ReadResult<Value> {
  values: Map<string, Value>;
  unreadableCount: number;
}

export interface VersionedStorage {
  readAll<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<ReadResult<Value>>;
  readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  listKeys(keyPrefix: string): Promise<string[]>;
  commit(changes: StorageChanges): Promise<void>;
  /** Returns the original keys of all quarantined values. */
  listQuarantinedKeys(): Promise<string[]>;
}

function decodeValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
    return version === STORAGE_FORMAT_VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}

export function createVersionedStorage(storage: KeyValueStorage): VersionedStorage {
  const runExclusive = createMutex();

  function writeEntries(entries: Record<string, string>): Promise<void> {
    return runExclusive(async () => {
      await storage.setMany(entries);
      const deletedKeys = Object.keys(entries).filter((key) => entries[key] === TOMBSTONE);
      if (deletedKeys.length > 0) {
        // A tombstone that remains reads as absent, so this failure changes nothing.
        await storage.removeMany(deletedKeys).catch(() => undefined);
      }
    });
  }

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await runExclusive(() => storage.getAllKeys());
    return keys.filter((key) => key.startsWith(keyPrefix)).sort();
  }

  async function readKeys<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<ReadResult<Value>> {
    const texts = keys.length > 0 ? await storage.getMany(keys) : {};
    const result: ReadResult<Value> = { values: new Map(), unreadableCount: 0 };
    for (const key of keys) {
      const text = texts[key];
      if (!text) continue;
      const value = decodeValue(text, schema);
      if (value === undefined) {
        await writeEntries({ [QUARANTINE_PREFIX + key]: text, [key]: TOMBSTONE });
        result.unreadableCount += 1;
      } else {
        result.values.set(key, value);
      }
    }
    return result;
  }

  return {
    listKeys,
    readAll: async (keyPrefix, schema) => readKeys(await listKeys(keyPrefix), schema),
    readValue: async (key, schema) => (await readKeys([key], schema)).values.get(key),
    commit(changes) {
      const entries = Object.entries(changes).map(([key, data]) => [
        key,
        data === null ? TOMBSTONE : JSON.stringify({ version: STORAGE_FORMAT_VERSION, data }),
      ]);
      return entries.length > 0 ? writeEntries(Object.fromEntries(entries)) : Promise.resolve();
    },
    async listQuarantinedKeys() {
      const keys = await listKeys(QUARANTINE_PREFIX);
      return keys.map((key) => key.slice(QUARANTINE_PREFIX.length));
    },
  };
}
