import { fromByteArray, toByteArray } from 'base64-js';

import type { DownloadRequest, FileStore, Keychain, KeyValueStorage } from '@/device/types';

import type { BackingStore } from './backingStore';

export class FakeKeyValueStorage implements KeyValueStorage {
  /** While true, every write rejects, as on a full disk. */
  isFailing = false;

  constructor(private readonly store: BackingStore<string>) {}

  getAllKeys = (): Promise<string[]> => this.store.listKeys();

  removeMany = (keys: string[]): Promise<void> => this.store.removeMany(keys);

  getMany = async (keys: string[]): Promise<Record<string, string | null>> => {
    const values = await this.store.getMany(keys);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  };

  setMany = async (entries: Record<string, string>): Promise<void> => {
    if (this.isFailing) throw new Error('the fake storage is set to fail');
    await this.store.setMany(Object.entries(entries));
  };
}

export function createFakeKeychain(store: BackingStore<string>): Keychain {
  return {
    getSecret: async (name) => (await store.getMany([name]))[0] ?? null,
    setSecret: (name, value) => store.setMany([[name, value]]),
    removeSecret: (name) => store.removeMany([name]),
  };
}

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

/** File URIs, temporary or stored, are `data:` URIs. */
export class FakeFileStore implements FileStore {
  constructor(private readonly store: BackingStore<Uint8Array>) {}

  writeFile = (fileName: string, bytes: Uint8Array): Promise<void> =>
    this.store.setMany([[fileName, bytes]]);

  readFile = async (fileName: string): Promise<Uint8Array> => {
    const [bytes] = await this.store.getMany([fileName]);
    if (!bytes) throw new Error(`file ${fileName} does not exist`);
    return bytes;
  };

  importFile = (temporaryUri: string, fileName: string): Promise<void> =>
    this.writeFile(fileName, toByteArray(temporaryUri.split(',')[1] ?? ''));

  hasFile = async (fileName: string): Promise<boolean> =>
    (await this.store.getMany([fileName]))[0] !== undefined;

  removeFile = (fileName: string): Promise<void> => this.store.removeMany([fileName]);

  getFileUri = async (fileName: string): Promise<string> => {
    const mimeType = MIME_TYPES[fileName.split('.').at(-1) ?? ''] ?? 'application/octet-stream';
    return `data:${mimeType};base64,${fromByteArray(await this.readFile(fileName))}`;
  };

  getFormPart = async (fileName: string): Promise<Blob> =>
    new Blob([new Uint8Array(await this.readFile(fileName))]);

  downloadFile = async (request: DownloadRequest): Promise<number> => {
    const response = await fetch(request.url, { headers: request.headers });
    if (response.status !== 200) return response.status;
    await this.writeFile(request.fileName, new Uint8Array(await response.arrayBuffer()));
    request.onProgress?.(1);
    return response.status;
  };
}
