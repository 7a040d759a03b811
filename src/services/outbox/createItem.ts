import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';

import { getWriteDefinition } from './definitions';
import { getRecordKey, UNATTEMPTED_STATE, type OutboxItem } from './outboxItem';
import type { Write } from './writeDefinition';

export type ItemContext = Pick<
  OutboxItem,
  'sequence' | 'submissionId' | 'userId' | 'projectId' | 'createdAt' | 'form'
>;

export function listReferences(entity: Write['entity'], payload: object): string[] {
  const references = getWriteDefinition(entity).getReferences?.(payload) ?? [];
  return references.flatMap(({ entity: target, id }) => (id ? [getRecordKey(target, id)] : []));
}

export function listMediaKeys(entity: Write['entity'], payload: object | undefined): string[] {
  return payload ? (getWriteDefinition(entity).getMediaKeys?.(payload) ?? []) : [];
}

/**
 * Builds the item for `write`. It uploads each file that `serverRecord` does not already name.
 * A record that the server has not yet stored has revision 0, which gives a null baseRevision.
 */
export function createItem(
  write: Write,
  context: ItemContext,
  serverRecord: object | undefined,
): OutboxItem {
  const payload: Record<string, unknown> = write.payload;
  const base: Record<string, unknown> = write.base ?? {};
  const storedKeys = listMediaKeys(write.entity, serverRecord);
  const newKeys = listMediaKeys(write.entity, payload).filter((key) => !storedKeys.includes(key));
  return {
    ...context,
    ...UNATTEMPTED_STATE,
    id: createUuid(),
    entity: write.entity,
    recordId: write.id,
    payload,
    isCreate: !write.base,
    baseRevision: write.base?.revision || null,
    changedFields: Object.keys(payload).filter((name) => !isEqual(payload[name], base[name])),
    references: listReferences(write.entity, payload),
    uploads: [...new Set(newKeys)].map((key) => ({ key, isSent: false })),
  };
}
