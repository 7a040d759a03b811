import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { BackingStore } from './backingStore';

export interface DirectoryStore extends BackingStore<Uint8Array> {
  removeDirectory(): void;
}

/** Files in a new temporary directory. For Node only. */
export function createTemporaryDirectoryStore(): DirectoryStore {
  const directory = mkdtempSync(join(tmpdir(), 'putlog-media-'));
  const getPath = (key: string): string => join(directory, key);
  return {
    listKeys: async () => readdirSync(directory),
    getMany: async (keys) =>
      keys.map(getPath).map((path) => (existsSync(path) ? readFileSync(path) : undefined)),
    setMany: async (entries) => entries.forEach(([key, data]) => writeFileSync(getPath(key), data)),
    removeMany: async (keys) => keys.forEach((key) => rmSync(getPath(key), { force: true })),
    removeDirectory: () => rmSync(directory, { recursive: true, force: true }),
  };
}
