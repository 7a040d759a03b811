/** Photos, signatures and documents on the phone. A file's name is its media key. */
import { v4 as createUuid } from 'uuid';

import type { FileStore, PhotoResult } from '@/device/types';
import type { ApiClient } from '@/services/api/apiClient';
import type { AuthorizedApi } from '@/services/api/authorizedApi';
import { ApiError } from '@/services/api/errors';
import type { SessionStore } from '@/stores/sessionStore';

import { decodeSignature, encodeSignature } from './signatureFormat';

export interface MediaService {
  /** Copies the photo into app storage and returns its new key. */
  savePhoto(photo: Extract<PhotoResult, { status: 'captured' }>): Promise<string>;
  saveSignature(path: string): Promise<string>;
  /** Downloads the file unless the phone has it. Rejects with `ApiError`. */
  ensureFile(key: string, onProgress?: (fraction: number) => void): Promise<void>;
  loadFileUri(key: string): Promise<string>;
  loadFileBytes(key: string): Promise<Uint8Array>;
  loadSignaturePath(key: string): Promise<string>;
}

interface Dependencies {
  files: FileStore;
  apiClient: ApiClient;
  api: AuthorizedApi;
  session: SessionStore;
}

export function createMediaService({ files, apiClient, api, session }: Dependencies): MediaService {
  const ensureFile: MediaService['ensureFile'] = async (key, onProgress) => {
    if (await files.hasFile(key)) return;
    const { status } = await api.call(session.getState().user?.id ?? '', (accessToken) =>
      apiClient.downloadMedia(key, accessToken, onProgress),
    );
    if (status !== 200) {
      const code = status === 404 ? 'not_found' : `http_${status}`;
      throw new ApiError(code, `GET /media/${key} returned ${status}`);
    }
  };

  async function loadFileBytes(key: string): Promise<Uint8Array> {
    await ensureFile(key);
    return files.readFile(key);
  }

  return {
    ensureFile,
    loadFileBytes,
    loadSignaturePath: async (key) => decodeSignature(await loadFileBytes(key)),
    async loadFileUri(key) {
      await ensureFile(key);
      return files.getFileUri(key);
    },
    async savePhoto({ temporaryUri, extension }) {
      const key = `${createUuid()}.${extension}`;
      await files.importFile(temporaryUri, key);
      return key;
    },
    async saveSignature(path) {
      const key = `${createUuid()}.sig`;
      await files.writeFile(key, encodeSignature(path));
      return key;
    },
  };
}
