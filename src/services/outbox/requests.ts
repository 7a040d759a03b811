/** The requests that carry outbox items: one record alone, or a backlog as a batch. */
import type { ApiRequest } from '@/services/api/apiClient';
import type { Schemas } from '@/types/api';

import { getWriteDefinition } from './definitions';
import type { OutboxItem } from './outboxItem';
import { selectBatch, type QueueEntry } from './queue';

export const MIN_BATCH_SIZE = 5;
export const MAX_BATCH_SIZE = 100;
/** A character is 3 bytes at most, so a batch stays far below the server's 1 MB limit. */
const MAX_BATCH_PAYLOAD_LENGTH = 100_000;
/** The status of a batch's write that the server did not attempt. */
export const NOT_ATTEMPTED = 424;

function buildBody(item: OutboxItem, sentAt: string): Record<string, unknown> {
  const { recordId: id, projectId, payload, baseRevision, createdAt } = item;
  return { ...payload, id, projectId, baseRevision, deviceTime: createdAt, sentAt };
}

export function buildRecordRequest(item: OutboxItem, sentAt: string): ApiRequest {
  const endpoint = getWriteDefinition(item.entity).getEndpoint?.(item.payload, item.projectId);
  return {
    ...(endpoint ?? { method: 'PUT', path: `/${item.entity}/${item.recordId}` }),
    idempotencyKey: item.id,
    body: buildBody(item, sentAt),
  };
}

export function buildBatchRequest(batch: QueueEntry[], sentAt: string): ApiRequest {
  const writes = batch.map(({ item, dependencies }): Schemas['BatchWrite'] => ({
    idempotencyKey: item.id,
    entity: item.entity,
    id: item.recordId,
    body: buildBody(item, sentAt),
    dependsOn: [...new Set(dependencies.map((dependency) => dependency.item.id))],
  }));
  return { method: 'POST', path: '/writes', body: { writes } };
}

export function hasResultForEach({ results }: { results?: unknown }, items: OutboxItem[]): boolean {
  return (
    Array.isArray(results) && items.every(({ id }, index) => results[index]?.idempotencyKey === id)
  );
}

/** An item that has failed goes alone, so that its backoff and its error are its own. */
function isBatchable(item: OutboxItem): boolean {
  const { getEndpoint, getMaxUnsentMs } = getWriteDefinition(item.entity);
  return item.state === 'pending' && !item.lastError && !getEndpoint && !getMaxUnsentMs;
}

/** Returns the batch that starts at `firstItem`: one user's items for one project. */
export function planBatch(
  queue: QueueEntry[],
  firstItem: OutboxItem,
  sizeLimit: number,
): QueueEntry[] {
  let payloadLength = 0;
  return selectBatch(queue, firstItem, (item, batchSize) => {
    payloadLength += JSON.stringify(item.payload).length;
    const isSameScope = item.userId === firstItem.userId && item.projectId === firstItem.projectId;
    const isWithinLimits = batchSize < sizeLimit && payloadLength <= MAX_BATCH_PAYLOAD_LENGTH;
    return isSameScope && isWithinLimits && isBatchable(item);
  });
}
