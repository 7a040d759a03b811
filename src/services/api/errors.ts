import type { Schemas } from '@/types/api';

import type { ApiResponse } from './apiClient';

/** A failed request. `code` is the server's, or `network_error` if the server did not answer. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Returns the server's error body, or a substitute for a response from a proxy. */
export function readErrorBody({ status, body }: ApiResponse): Schemas['ErrorBody'] {
  if (isObject(body) && typeof body.code === 'string') return body as Schemas['ErrorBody'];
  return { code: `http_${status}`, detail: `HTTP status ${status}`, serverRecord: null };
}

/** Returns the JSON body of a 2xx response. Any other 2xx body is a Wi-Fi login page. */
export function readSuccessBody<Body>(response: ApiResponse): Body {
  if (!isSuccessStatus(response.status)) {
    const { code, detail } = readErrorBody(response);
    throw new ApiError(code, detail);
  }
  if (!isObject(response.body)) {
    throw new ApiError('network_error', `the body of a ${response.status} response is not JSON`);
  }
  return response.body as Body;
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'device_error';
}
