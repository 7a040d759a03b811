import { z } from 'zod';

import { isObject } from '@/services/api/errors';
import type { RecordEnvelope, WritableEntityName } from '@/types/api';

/** An item shows as failed after this many transient failures, and still retries. */
export const FAILED_ATTEMPT_COUNT = 5;

const valuesSchema = z.record(z.string(), z.unknown());
const recordSchema = z.custom<RecordEnvelope & Record<string, unknown>>(isObject);

/** What reopens a form as its user left it. */
export const formSnapshotSchema = z.object({
  routeName: z.string(),
  params: valuesSchema,
  values: valuesSchema,
  /** The record that the form edits, as it was when the form first opened. */
  base: recordSchema.nullable(),
});

const sendErrorSchema = z.object({
  code: z.string(),
  detail: z.string(),
  /** A transient error is retried automatically; any other waits for the user. */
  isTransient: z.boolean(),
});
export type SendError = z.infer<typeof sendErrorSchema>;

export const outboxItemSchema = z.object({
  /** The Idempotency-Key. */
  id: z.string(),
  /** Creation order on this phone, independent of its clock. */
  sequence: z.number(),
  /** Shared by the items of one press of a form's button. */
  submissionId: z.string(),
  userId: z.string(),
  projectId: z.string(),
  entity: z.custom<WritableEntityName>((value) => typeof value === 'string'),
  recordId: z.string(),
  payload: valuesSchema,
  isCreate: z.boolean(),
  /** Null for a create, and for an edit of a record that was unsent when its form opened. */
  baseRevision: z.number().nullable(),
  /** The payload fields that the user changed; a reapplied Conflict sets only these. */
  changedFields: z.array(z.string()),
  /** The `getRecordKey` of each record that the payload refers to. */
  references: z.array(z.string()),
  uploads: z.array(z.object({ key: z.string(), isSent: z.boolean() })),
  createdAt: z.string(),
  state: z.enum(['pending', 'sending', 'failed', 'conflict', 'sent']),
  attempts: z.number(),
  lastError: sendErrorSchema.nullable(),
  /** Set once the server has stored the record; the item stays pending until its uploads finish. */
  receipt: z.object({ revision: z.number(), syncEpoch: z.string(), at: z.string() }).nullable(),
  /** The server's copy, for an item in Conflict. */
  serverRecord: recordSchema.nullable(),
  form: formSnapshotSchema.nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const UNATTEMPTED_STATE = {
  state: 'pending',
  attempts: 0,
  lastError: null,
  receipt: null,
  serverRecord: null,
} as const satisfies Partial<OutboxItem>;

export function getRecordKey(entity: string, recordId: string): string {
  return `${entity}/${recordId}`;
}

export function getItemRecordKey(item: OutboxItem): string {
  return getRecordKey(item.entity, item.recordId);
}

/** Whether the item stays unsent until its author edits, retries, reapplies or discards it. */
export function isWaitingForUser({ state, lastError }: OutboxItem): boolean {
  return state === 'conflict' || (state === 'failed' && !lastError?.isTransient);
}

/** Whether the server refused the record itself, as opposed to one of its files. */
export function isRejected(item: OutboxItem): boolean {
  return item.receipt === null && isWaitingForUser(item);
}
