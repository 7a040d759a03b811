/** The transport to the server. It knows nothing of sessions, retries or records. */
import type { Unsubscribe } from '@/device/types';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  idempotencyKey?: string;
  /** The server refuses the write if a restore has changed its sync epoch from this one. */
  expectedEpoch?: string;
}

export interface ApiResponse {
  status: number;
  body: unknown;
  serverTime?: string;
  syncEpoch?: string;
}

export interface ChangeListener {
  onChange(entities: string[]): void;
  onClose(): void;
}

/** Each promise resolves for any HTTP status, and rejects when no response arrives. */
export interface ApiClient {
  send(request: ApiRequest, accessToken?: string): Promise<ApiResponse>;
  uploadMedia(key: string, accessToken: string): Promise<ApiResponse>;
  downloadMedia(
    key: string,
    accessToken: string,
    onProgress?: (fraction: number) => void,
  ): Promise<ApiResponse>;
  subscribeToChanges(projectId: string, accessToken: string, listener: ChangeListener): Unsubscribe;
}
