/** Where a fake keeps its data: memory in tests, IndexedDB in the preview. */
export interface BackingStore<Value> {
  listKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<(Value | undefined)[]>;
  setMany(entries: [string, Value][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export function createMemoryStore<Value>(): BackingStore<Value> {
  const values = new Map<string, Value>();
  return {
    listKeys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => values.get(key)),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
