/** Everything that a user does to the outbox: submit, edit, retry, reapply and discard. */
import { v4 as createUuid } from 'uuid';

import type { Clock } from '@/device/types';
import type { CacheStore } from '@/stores/cacheStore';
import type { Draft, DraftStore } from '@/stores/draftStore';
import type { OutboxChange, OutboxStore } from '@/stores/outboxStore';
import type { SessionStore } from '@/stores/sessionStore';

import { redirectDependents, replaceId } from './conflicts';
import { createItem } from './createItem';
import { getItemRecordKey, getRecordKey, UNATTEMPTED_STATE, type OutboxItem } from './outboxItem';
import { buildQueue } from './queue';
import type { Sender } from './sender';
import { CONFIRMATION_EXPIRED } from './transmitter';
import type { Write } from './writeDefinition';

export interface OutboxService {
  /**
   * Stores the writes and deletes `draft` in one commit, replacing any rejected items from an
   * earlier submission of that draft. Rejects, storing nothing, if storage fails.
   */
  enqueueWrites(writes: Write[], draft?: Draft): Promise<void>;
  /** Saves a rejected item's form as a draft. The item stays until the draft is submitted. */
  reopenAsDraft(item: OutboxItem): Promise<Draft>;
  retryItem(item: OutboxItem): Promise<void>;
  /** Sends `write` in the place of an item in Conflict. */
  replaceConflict(item: OutboxItem, write: Write): Promise<void>;
  discardItem(item: OutboxItem): Promise<void>;
}

interface Dependencies {
  clock: Clock;
  session: SessionStore;
  outbox: OutboxStore;
  drafts: DraftStore;
  cache: CacheStore;
  sender: Sender;
}

/** Returns the `candidates` that the server cannot have stored: unattempted, rejected or held. */
function listReplaceableItems(items: OutboxItem[], candidates: OutboxItem[]): OutboxItem[] {
  if (candidates.length === 0) return [];
  const heldItems = buildQueue(items).flatMap(({ item, isHeld }) => (isHeld ? [item] : []));
  return candidates.filter((item) => item.attempts === 0 || heldItems.includes(item));
}

export function createOutboxService(dependencies: Dependencies): OutboxService {
  const { clock, session, outbox, drafts, cache, sender } = dependencies;
  const getTimestamp = (): string => new Date(clock.now()).toISOString();

  function planSubmission(items: OutboxItem[], writes: Write[], draft?: Draft): OutboxChange {
    const userId = draft?.userId ?? session.getState().user?.id;
    const projectId = draft?.projectId ?? session.getState().activeProjectId;
    if (!userId || !projectId) throw new Error('enqueueWrites needs a user and an active project');

    const submissionId = draft?.id ?? createUuid();
    const earlierItems = items.filter((item) => item.submissionId === submissionId);
    const replacedItems = listReplaceableItems(items, earlierItems);
    const retainedKeys = earlierItems
      .filter((item) => !replacedItems.includes(item))
      .map(getItemRecordKey);
    const unsentItems = items.filter(
      (item) =>
        item.receipt === null &&
        item.userId === userId &&
        item.projectId === projectId &&
        !replacedItems.includes(item),
    );
    const form = draft
      ? { routeName: draft.routeName, params: draft.params, values: draft.values, base: draft.base }
      : null;
    const context = { submissionId, userId, projectId, form, createdAt: getTimestamp() };
    // A replacement keeps its predecessor's sequence, so that held items still follow it.
    const freeSequences = replacedItems.map((item) => item.sequence);
    let lastSequence = items.at(-1)?.sequence ?? 0;

    const newWrites = writes.filter(
      (write) => write.base || !retainedKeys.includes(getRecordKey(write.entity, write.id)),
    );
    const saved = newWrites.map((write) => {
      const sequence = freeSequences.shift() ?? ++lastSequence;
      const serverRecord = write.base ? cache.getRecords(write.entity).get(write.id) : undefined;
      const item = createItem(write, { ...context, sequence }, serverRecord);
      const earlierEdit = unsentItems.find(
        (other) => other.sequence < sequence && getItemRecordKey(other) === getItemRecordKey(item),
      );
      return earlierEdit ? { ...item, baseRevision: earlierEdit.baseRevision } : item;
    });
    const otherChanges = draft && drafts.getDraftDeletion(draft);
    return { saved, removed: replacedItems, otherChanges };
  }

  async function replaceItem(item: OutboxItem, replacement: OutboxItem): Promise<void> {
    await outbox.commit((items) =>
      items.some(({ id }) => id === item.id)
        ? { saved: [replacement, ...redirectDependents(items, item, replacement)], removed: [item] }
        : {},
    );
  }

  async function redirectDrafts(item: OutboxItem, newId: string): Promise<void> {
    for (const draft of drafts.getState().drafts) {
      const isSameScope = draft.userId === item.userId && draft.projectId === item.projectId;
      if (isSameScope && draft.id !== item.recordId) {
        await drafts.saveDraft(replaceId(draft, item.recordId, newId));
      }
    }
  }

  return {
    async enqueueWrites(writes, draft) {
      await outbox.commit((items) => planSubmission(items, writes, draft));
      if (draft) drafts.forgetDraft(draft.id);
    },

    async reopenAsDraft({ id: itemId, submissionId: id, userId, projectId, form }) {
      if (!form) throw new Error(`outbox item ${itemId} was not created by a form`);
      const existingDraft = drafts.getState().drafts.find((draft) => draft.id === id);
      const draft = existingDraft ?? { ...form, id, userId, projectId, updatedAt: getTimestamp() };
      await drafts.saveDraft(draft);
      return draft;
    },

    async retryItem(item) {
      if (item.lastError?.code === CONFIRMATION_EXPIRED) {
        const renewal = { ...UNATTEMPTED_STATE, id: createUuid(), createdAt: getTimestamp() };
        await replaceItem(item, { ...item, ...renewal });
        return;
      }
      await outbox.commit((items) => ({
        saved: items
          .filter(({ id, state }) => id === item.id && state === 'failed')
          .map((failedItem) => ({ ...failedItem, state: 'pending', lastError: null })),
      }));
      sender.retryNow();
    },

    async replaceConflict(item, write) {
      const { sequence, submissionId, userId, projectId, createdAt, form } = item;
      const context = { sequence, submissionId, userId, projectId, createdAt, form };
      await replaceItem(item, createItem(write, context, write.base ?? undefined));
      if (write.id !== item.recordId) await redirectDrafts(item, write.id);
    },

    async discardItem(item) {
      await outbox.commit((items) => ({
        removed: items.filter(({ id, state }) => id === item.id && state !== 'sent'),
      }));
    },
  };
}
