/** Unsubmitted forms of every user of this phone. */
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { formSnapshotSchema } from '@/services/outbox/outboxItem';
import type { StorageChanges, VersionedStorage } from '@/services/storage/versionedStorage';

const KEY_PREFIX = 'draft/';

const draftSchema = formSnapshotSchema.extend({
  /** Also the id of the record that the form creates, and the submission's id. */
  id: z.string(),
  userId: z.string(),
  projectId: z.string(),
  updatedAt: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

export interface DraftStore extends StoreApi<{ drafts: Draft[] }> {
  load(): Promise<void>;
  /** Resolves once storage has confirmed the write. */
  saveDraft(draft: Draft): Promise<void>;
  discardDraft(draft: Draft): Promise<void>;
  getDraftDeletion(draft: Draft): StorageChanges;
  /** Removes a draft from memory, after another commit has applied `getDraftDeletion`. */
  forgetDraft(draftId: string): void;
}

function getDraftKey({ userId, id }: Draft): string {
  return `${KEY_PREFIX}${userId}/${id}`;
}

export function createDraftStore(storage: VersionedStorage): DraftStore {
  const store = createStore<{ drafts: Draft[] }>(() => ({ drafts: [] }));
  const listOtherDrafts = (draftId: string): Draft[] =>
    store.getState().drafts.filter((draft) => draft.id !== draftId);
  const getDraftDeletion = (draft: Draft): StorageChanges => ({ [getDraftKey(draft)]: null });
  const forgetDraft = (draftId: string): void =>
    store.setState({ drafts: listOtherDrafts(draftId) });

  return {
    ...store,
    getDraftDeletion,
    forgetDraft,
    async load() {
      const { values } = await storage.readAll(KEY_PREFIX, draftSchema);
      const drafts = [...values.values()].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
      store.setState({ drafts });
    },
    async saveDraft(draft) {
      await storage.commit({ [getDraftKey(draft)]: draft });
      store.setState({ drafts: [draft, ...listOtherDrafts(draft.id)] });
    },
    async discardDraft(draft) {
      await storage.commit(getDraftDeletion(draft));
      forgetDraft(draft.id);
    },
  };
}
