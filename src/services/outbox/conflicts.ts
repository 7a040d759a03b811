/** Pure changes to the outbox when a write conflicts, and when its author reapplies it. */
import type { OutboxChange } from '@/stores/outboxStore';

import { listReferences } from './createItem';
import { getWriteDefinition } from './definitions';
import { getItemRecordKey, type OutboxItem, type SendError } from './outboxItem';
import type { Write } from './writeDefinition';

export function listLaterEdits(items: OutboxItem[], item: OutboxItem): OutboxItem[] {
  return items.filter(
    (other) =>
      other.sequence > item.sequence &&
      other.receipt === null &&
      other.userId === item.userId &&
      other.projectId === item.projectId &&
      getItemRecordKey(other) === getItemRecordKey(item),
  );
}

/** Sets the fields that `edit` changed. Its other fields can come from an older copy. */
function applyEdit(payload: OutboxItem['payload'], edit: OutboxItem): OutboxItem['payload'] {
  const changes = edit.changedFields.map((name) => [name, edit.payload[name]]);
  return { ...payload, ...Object.fromEntries(changes) };
}

/** Folds `item` and the later unsent edits of its record into one Conflict. */
export function mergeIntoConflict(
  items: OutboxItem[],
  item: OutboxItem,
  lastError: SendError,
  serverRecord: OutboxItem['serverRecord'],
): OutboxChange {
  const laterEdits = listLaterEdits(items, item);
  const edits = [item, ...laterEdits];
  const latestEdit = laterEdits.at(-1) ?? item;
  const conflict: OutboxItem = {
    ...latestEdit,
    form: latestEdit.form && { ...latestEdit.form, base: item.form?.base ?? null },
    id: item.id,
    sequence: item.sequence,
    payload: edits.reduce(applyEdit, latestEdit.payload),
    changedFields: [...new Set(edits.flatMap((edit) => edit.changedFields))],
    state: 'conflict',
    lastError,
    serverRecord,
  };
  return { saved: [conflict], removed: laterEdits };
}

/** Returns a write that sets the user's changed fields on the server's copy. */
export function rebaseOnServerRecord(conflict: OutboxItem): Write {
  const serverRecord: Record<string, unknown> = conflict.serverRecord ?? {};
  const { rebaseEdit } = getWriteDefinition(conflict.entity);
  if (rebaseEdit) return rebaseEdit(conflict.payload, serverRecord, conflict.form?.base ?? null);
  const fields = Object.entries(conflict.payload).map(([name, localValue]) => [
    name,
    conflict.changedFields.includes(name) ? localValue : serverRecord[name],
  ]);
  return {
    entity: conflict.entity,
    id: conflict.recordId,
    payload: Object.fromEntries(fields),
    base: conflict.serverRecord,
  } as Write;
}

/** Replaces each string equal to `oldId`, at any depth. */
export function replaceId<Value>(value: Value, oldId: string, newId: string): Value {
  return JSON.parse(JSON.stringify(value), (_, nested) => (nested === oldId ? newId : nested));
}

/** Returns the items held behind `original`, changed to follow `replacement`. */
export function redirectDependents(
  items: OutboxItem[],
  original: OutboxItem,
  replacement: OutboxItem,
): OutboxItem[] {
  const recordKey = getItemRecordKey(original);
  const laterEdits = listLaterEdits(items, original).map((edit, index, edits) => ({
    ...edit,
    payload: edits.slice(0, index + 1).reduce(applyEdit, replacement.payload),
    recordId: replacement.recordId,
    baseRevision: replacement.baseRevision,
  }));
  if (original.recordId === replacement.recordId) return laterEdits;

  const referrers = items
    .filter((item) => item.sequence > original.sequence && item.receipt === null)
    .filter((item) => item.userId === original.userId && item.projectId === original.projectId)
    .filter((item) => item.references.includes(recordKey))
    .map((item) => {
      const payload = replaceId(item.payload, original.recordId, replacement.recordId);
      const form = replaceId(item.form, original.recordId, replacement.recordId);
      return { ...item, payload, form, references: listReferences(item.entity, payload) };
    });
  return [...laterEdits, ...referrers];
}
