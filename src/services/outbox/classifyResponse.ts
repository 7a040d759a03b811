/** The one place that decides what a response means for an outbox item. */
import type { ApiResponse } from '@/services/api/apiClient';
import { getErrorCode, isObject, isSuccessStatus, readErrorBody } from '@/services/api/errors';

import type { OutboxItem, SendError } from './outboxItem';

type ServerRecord = NonNullable<OutboxItem['serverRecord']>;

export type SendOutcome =
  | { type: 'acknowledged'; body: Record<string, unknown> }
  | { type: 'conflict'; error: SendError; serverRecord: ServerRecord }
  | { type: 'error'; error: SendError };

/** None refuses the record: 401 arrives only after a successful refresh, and 412 after a restore. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 412, 429];

/** A request that threw got no answer about the record, so it is always retried. */
export function classifySendError(error: unknown): SendError {
  return { code: getErrorCode(error), detail: String(error), isTransient: true };
}

export function classifyResponse(
  response: ApiResponse,
  isExpectedBody: (body: Record<string, unknown>) => boolean,
): SendOutcome {
  const { status, body } = response;
  if (isSuccessStatus(status) && isObject(body) && isExpectedBody(body)) {
    return { type: 'acknowledged', body };
  }
  if (status < 400) {
    const detail = `the body of a ${status} response is not the expected record`;
    return { type: 'error', error: { code: 'network_error', detail, isTransient: true } };
  }

  const { code, detail, serverRecord } = readErrorBody(response);
  const isTransient =
    status >= 500 ||
    TRANSIENT_CLIENT_STATUSES.includes(status) ||
    code === 'password_change_required';
  const error = { code, detail, isTransient };
  if (status === 409 && serverRecord) {
    return { type: 'conflict', error, serverRecord: serverRecord as ServerRecord };
  }
  return { type: 'error', error };
}
