import axios, { type AxiosRequestConfig } from 'axios';

import type { FileStore } from '@/device/types';

import type { ApiClient, ApiResponse } from './apiClient';
import { ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;
/** Long enough for a full page of records, or for a photo, on a weak signal. */
const PAGE_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 180_000;

function getAuthorizationHeader(accessToken?: string): Record<string, string> {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

function throwNetworkError(error: unknown): never {
  throw new ApiError('network_error', String(error));
}

export function createHttpApiClient(baseUrl: string, files: FileStore): ApiClient {
  const http = axios.create({ baseURL: baseUrl, validateStatus: () => true });

  async function sendRequest(config: AxiosRequestConfig): Promise<ApiResponse> {
    const { status, data, headers } = await http.request(config).catch(throwNetworkError);
    return {
      status,
      body: data,
      serverTime: headers['x-server-time'],
      syncEpoch: headers['x-sync-epoch'],
    };
  }

  return {
    send: ({ method, path, query, body, idempotencyKey, expectedEpoch }, accessToken) =>
      sendRequest({
        method,
        url: path,
        params: query,
        data: body,
        timeout: query?.limit ? PAGE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        headers: {
          ...getAuthorizationHeader(accessToken),
          'Idempotency-Key': idempotencyKey,
          'If-Sync-Epoch': expectedEpoch,
        },
      }),

    async uploadMedia(key, accessToken) {
      const form = new FormData();
      form.append('key', key);
      form.append('file', (await files.getFormPart(key)) as Blob);
      return sendRequest({
        method: 'POST',
        url: '/media',
        data: form,
        timeout: UPLOAD_TIMEOUT_MS,
        headers: { ...getAuthorizationHeader(accessToken), 'Content-Type': 'multipart/form-data' },
      });
    },

    async downloadMedia(key, accessToken, onProgress) {
      const headers = getAuthorizationHeader(accessToken);
      const status = await files
        .downloadFile({ url: `${baseUrl}/media/${key}`, headers, fileName: key, onProgress })
        .catch(throwNetworkError);
      return { status, body: null };
    },

    subscribeToChanges(projectId, accessToken, listener) {
      const socketUrl = `${baseUrl.replace(/^http/, 'ws')}/projects/${projectId}/changes`;
      const socket = new WebSocket(socketUrl);
      socket.onopen = () => socket.send(accessToken);
      socket.onmessage = (event) => listener.onChange(JSON.parse(String(event.data)).entities);
      socket.onclose = () => listener.onClose();
      // A close event follows every error.
      socket.onerror = () => undefined;
      return () => {
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
