/** One attempt to send a record, a batch or a file, and each item's resulting state. */
import type { Clock, FileStore } from '@/device/types';
import type { ApiClient, ApiRequest, ApiResponse } from '@/services/api/apiClient';
import type { AuthorizedApi } from '@/services/api/authorizedApi';
import { readSuccessBody } from '@/services/api/errors';
import type { CacheStore } from '@/stores/cacheStore';
import type { OutboxStore } from '@/stores/outboxStore';
import type { RecordEnvelope, Schemas } from '@/types/api';

import { classifyResponse, classifySendError } from './classifyResponse';
import { mergeIntoConflict } from './conflicts';
import { getWriteDefinition } from './definitions';
import type { OutboxItem, SendError } from './outboxItem';
import type { QueueEntry } from './queue';
import { buildBatchRequest, buildRecordRequest, hasResultForEach, NOT_ATTEMPTED } from './requests';
import { requeueForEpoch } from './retention';

export const CONFIRMATION_EXPIRED = 'confirmation_expired';

/** Each method records a success or a Conflict itself, and returns any other error. */
export interface Transmitter {
  sendRecord(item: OutboxItem): Promise<SendError | null>;
  sendBatch(batch: QueueEntry[]): Promise<BatchOutcome>;
  sendNextFile(item: OutboxItem): Promise<SendError | null>;
}

export type BatchOutcome =
  | { type: 'answered'; errors: ItemError[]; unattemptedItems: OutboxItem[] }
  | { type: 'error'; error: SendError };

export interface ItemError {
  item: OutboxItem;
  error: SendError;
}

interface ItemResponse {
  item: OutboxItem;
  response: ApiResponse;
}

export interface TransmitterDependencies {
  clock: Clock;
  files: FileStore;
  apiClient: ApiClient;
  api: AuthorizedApi;
  outbox: OutboxStore;
  cache: CacheStore;
}

function getUploadState(uploads: OutboxItem['uploads']): OutboxItem['state'] {
  return uploads.every((upload) => upload.isSent) ? 'sent' : 'pending';
}

export function createTransmitter(dependencies: TransmitterDependencies): Transmitter {
  const { clock, files, apiClient, api, outbox, cache } = dependencies;

  const getTimestamp = (): string => new Date(clock.now()).toISOString();

  async function sendWrites(userId: string, request: ApiRequest): Promise<ApiResponse> {
    // Without the precondition, an edit could be stored before an older one that a restore removed.
    const sentItem = outbox.getState().items.find(({ receipt }) => receipt?.syncEpoch);
    const expectedEpoch = sentItem?.receipt?.syncEpoch;
    const response = await api.send(userId, { ...request, expectedEpoch });
    if (response.syncEpoch) await requeueForEpoch(outbox, response.syncEpoch);
    return response;
  }

  async function recordReceipts(
    records: Map<OutboxItem, RecordEnvelope>,
    { syncEpoch = '', serverTime = getTimestamp() }: ApiResponse,
  ): Promise<void> {
    const entries = [...records];
    for (const entity of new Set(entries.map(([item]) => item.entity))) {
      const group = entries.filter(([item]) => item.entity === entity);
      const groupRecords = group.map(([, record]) => record);
      if (group[0]) await cache.addRecords(group[0][0], entity, groupRecords);
    }
    const revisions = new Map(entries.map(([item, record]) => [item.id, record.revision]));
    await outbox.updateProgress([...records.keys()], ({ id, uploads }) => ({
      state: getUploadState(uploads),
      attempts: 1,
      lastError: null,
      receipt: { revision: revisions.get(id) ?? 0, syncEpoch, at: serverTime },
    }));
  }

  /** The items belong to one user and project. `envelope` is the HTTP response that held theirs. */
  async function recordResponses(
    itemResponses: ItemResponse[],
    envelope: ApiResponse,
  ): Promise<ItemError[]> {
    const records = new Map<OutboxItem, RecordEnvelope>();
    const errors: ItemError[] = [];
    for (const { item, response } of itemResponses) {
      const outcome = classifyResponse(response, (body) => body.id === item.recordId);
      if (outcome.type === 'acknowledged') {
        records.set(item, outcome.body as RecordEnvelope);
      } else if (outcome.type === 'error') {
        errors.push({ item, error: outcome.error });
      } else {
        await cache.addRecords(item, item.entity, [outcome.serverRecord]);
        await outbox
          .commit((items) =>
            items.some(({ id }) => id === item.id)
              ? mergeIntoConflict(items, item, outcome.error, outcome.serverRecord)
              : {},
          )
          .catch((error) => errors.push({ item, error: classifySendError(error) }));
      }
    }
    await recordReceipts(records, envelope);
    return errors;
  }

  /** An earlier attempt can have succeeded: its response was lost, or a restore requeued it. */
  async function isAlreadyStored(item: OutboxItem): Promise<boolean> {
    if (item.attempts <= 1) return false;
    const response = await api.send(item.userId, {
      method: 'GET',
      path: `/${item.entity}/${item.recordId}`,
      query: { projectId: item.projectId },
    });
    return (
      response.status !== 404 && readSuccessBody<RecordEnvelope>(response).id === item.recordId
    );
  }

  async function sendRecord(item: OutboxItem): Promise<SendError | null> {
    const maxUnsentMs = getWriteDefinition(item.entity).getMaxUnsentMs?.(item.payload) ?? Infinity;
    const isExpired = Math.abs(clock.now() - Date.parse(item.createdAt)) > maxUnsentMs;
    if (isExpired && !(await isAlreadyStored(item))) {
      const detail = `item ${item.id} is older than ${maxUnsentMs} ms`;
      return { code: CONFIRMATION_EXPIRED, detail, isTransient: false };
    }
    const response = await sendWrites(item.userId, buildRecordRequest(item, getTimestamp()));
    const [itemError] = await recordResponses([{ item, response }], response);
    return itemError?.error ?? null;
  }

  async function sendBatch(batch: QueueEntry[]): Promise<BatchOutcome> {
    const items = batch.map(({ item }) => item);
    const userId = items[0]?.userId ?? '';
    const response = await sendWrites(userId, buildBatchRequest(batch, getTimestamp()));
    const outcome = classifyResponse(response, (body) => hasResultForEach(body, items));
    if (outcome.type !== 'acknowledged') return { type: 'error', error: outcome.error };

    const { results } = outcome.body as Schemas['BatchResponse'];
    const itemResponses = results.flatMap((result, index) =>
      items[index] ? [{ item: items[index], response: result }] : [],
    );
    const isAttempted = (entry: ItemResponse): boolean => entry.response.status !== NOT_ATTEMPTED;
    return {
      type: 'answered',
      errors: await recordResponses(itemResponses.filter(isAttempted), response),
      unattemptedItems: itemResponses
        .filter((entry) => !isAttempted(entry))
        .map(({ item }) => item),
    };
  }

  async function sendNextFile(item: OutboxItem): Promise<SendError | null> {
    const key = item.uploads.find((upload) => !upload.isSent)?.key ?? '';
    if (!(await files.hasFile(key))) {
      return { code: 'file_missing', detail: `file ${key} does not exist`, isTransient: false };
    }
    const response = await api.call(item.userId, (token) => apiClient.uploadMedia(key, token));
    if (response.syncEpoch && response.syncEpoch !== item.receipt?.syncEpoch) {
      await requeueForEpoch(outbox, response.syncEpoch);
      return null;
    }
    const outcome = classifyResponse(response, (body) => body.key === key);
    if (outcome.type !== 'acknowledged') return outcome.error;

    const uploads = item.uploads.map((upload) =>
      upload.key === key ? { key, isSent: true } : upload,
    );
    await outbox.commit((items) => ({
      saved: items
        .filter(({ id, receipt }) => id === item.id && receipt)
        .map((latest) => ({ ...latest, uploads, state: getUploadState(uploads), lastError: null })),
    }));
    return null;
  }

  return {
    sendRecord: (item) => sendRecord(item).catch(classifySendError),
    sendBatch: (batch) =>
      sendBatch(batch).catch((error) => ({ type: 'error', error: classifySendError(error) })),
    sendNextFile: (item) => sendNextFile(item).catch(classifySendError),
  };
}
