/** One attempt to send a record or a file, and the item's resulting state. */
import type { Clock, FileStore } from '@/device/types';
import type { ApiClient, ApiRequest } from '@/services/api/apiClient';
import type { AuthorizedApi } from '@/services/api/authorizedApi';
import type { CacheStore } from '@/stores/cacheStore';
import type { OutboxStore } from '@/stores/outboxStore';
import type { RecordEnvelope } from '@/types/api';

import { classifyResponse, classifySendError } from './classifyResponse';
import { mergeIntoConflict } from './conflicts';
import { getWriteDefinition } from './definitions';
import type { OutboxItem, SendError } from './outboxItem';
import { requeueForEpoch } from './retention';

export const CONFIRMATION_EXPIRED = 'confirmation_expired';

/** Each method records a success or a Conflict itself, and returns any other error. */
export interface Transmitter {
  sendRecord(item: OutboxItem): Promise<SendError | null>;
  sendNextFile(item: OutboxItem): Promise<SendError | null>;
}

export interface TransmitterDependencies {
  clock: Clock;
  files: FileStore;
  apiClient: ApiClient;
  api: AuthorizedApi;
  outbox: OutboxStore;
  cache: CacheStore;
}

function buildRequest(item: OutboxItem, sentAt: string): ApiRequest {
  const { entity, recordId: id, projectId, payload, baseRevision, createdAt } = item;
  const endpoint = getWriteDefinition(entity).getEndpoint?.(payload, projectId);
  return {
    ...(endpoint ?? { method: 'PUT', path: `/${entity}/${id}` }),
    idempotencyKey: item.id,
    body: { ...payload, id, projectId, baseRevision, deviceTime: createdAt, sentAt },
  };
}

function getUploadState(uploads: OutboxItem['uploads']): OutboxItem['state'] {
  return uploads.every((upload) => upload.isSent) ? 'sent' : 'pending';
}

export function createTransmitter(dependencies: TransmitterDependencies): Transmitter {
  const { clock, files, apiClient, api, outbox, cache } = dependencies;

  async function sendRecord(item: OutboxItem): Promise<SendError | null> {
    const maxUnsentMs = getWriteDefinition(item.entity).getMaxUnsentMs?.(item.payload) ?? Infinity;
    if (Math.abs(clock.now() - Date.parse(item.createdAt)) > maxUnsentMs) {
      const detail = `item ${item.id} is older than ${maxUnsentMs} ms`;
      return { code: CONFIRMATION_EXPIRED, detail, isTransient: false };
    }

    const sentAt = new Date(clock.now()).toISOString();
    const response = await api.send(item.userId, buildRequest(item, sentAt));
    const { syncEpoch = '', serverTime = sentAt } = response;
    const outcome = classifyResponse(response, (body) => body.id === item.recordId);
    const isRestored = syncEpoch !== '' && (await requeueForEpoch(outbox, syncEpoch));

    if (outcome.type === 'acknowledged') {
      const record = outcome.body as RecordEnvelope;
      await cache.addRecords(item, item.entity, [record]);
      await outbox.updateProgress(item.id, {
        state: getUploadState(item.uploads),
        attempts: 1,
        lastError: null,
        receipt: { revision: record.revision, syncEpoch, at: serverTime },
      });
      return null;
    }
    // After a restore, the refusal can be due to a record that is about to be sent again.
    if (isRestored) return { ...outcome.error, isTransient: true };
    if (outcome.type === 'error') return outcome.error;

    await cache.addRecords(item, item.entity, [outcome.serverRecord]);
    await outbox.commit((items) =>
      items.some(({ id }) => id === item.id)
        ? mergeIntoConflict(items, item, outcome.error, outcome.serverRecord)
        : {},
    );
    return null;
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
    sendNextFile: (item) => sendNextFile(item).catch(classifySendError),
  };
}
