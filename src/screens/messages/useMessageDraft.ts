/** The composer's text, kept as a draft until it is sent or cleared. */
import { useCallback, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { showStorageErrorToast } from '@/components/overlay/toasts';
import type { ThreadParent } from '@/domain/threads';
import { useDraftAutosave, type DraftAutosave } from '@/hooks/useDraftAutosave';
import { useDrafts } from '@/hooks/useOutbox';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject, useUser } from '@/hooks/useSession';
import type { Draft } from '@/stores/draftStore';

export interface MessageDraft extends Pick<DraftAutosave, 'saveState' | 'flushSave'> {
  text: string;
  changeText(text: string): void;
  sendMessage(): Promise<void>;
}

export function useMessageDraft(parent: ThreadParent, routeDraftId?: string): MessageDraft {
  const { parentType, parentId } = parent;
  const { clock, drafts, outboxService } = useRuntime();
  const userId = useUser().id;
  const projectId = useProject().id;
  const threadDrafts = useDrafts().filter(
    ({ routeName, params }) =>
      routeName === 'thread' && params.parentType === parentType && params.parentId === parentId,
  );
  const [initial] = useState(() => {
    const saved = threadDrafts.find(({ id }) => id === routeDraftId) ?? threadDrafts[0];
    return { id: saved?.id ?? createUuid(), text: String(saved?.values.text ?? '') };
  });
  const latest = useRef(initial);
  const isSending = useRef(false);
  const [text, setText] = useState(initial.text);

  const getDraft = useCallback(
    (): Draft => ({
      id: latest.current.id,
      userId,
      projectId,
      routeName: 'thread',
      params: { parentType, parentId },
      values: { text: latest.current.text },
      base: null,
      updatedAt: new Date(clock.now()).toISOString(),
    }),
    [userId, projectId, parentType, parentId, clock],
  );
  const { saveState, scheduleSave, flushSave, cancelSave } = useDraftAutosave(getDraft, 'blank');

  function changeText(nextText: string): void {
    latest.current = { ...latest.current, text: nextText };
    setText(nextText);
    if (nextText.trim() !== '') {
      scheduleSave();
      return;
    }
    cancelSave();
    drafts.discardDraft(getDraft()).catch(showStorageErrorToast);
  }

  async function sendMessage(): Promise<void> {
    const draft = getDraft();
    const sentText = latest.current.text;
    if (isSending.current || sentText.trim() === '') return;
    isSending.current = true;
    cancelSave();
    // The next message has its own id, and keeps anything typed while this one is being stored.
    latest.current = { id: createUuid(), text: '' };
    setText('');
    try {
      const payload = { parentType, parentId, text: sentText.trim() };
      await outboxService.enqueueWrites([{ entity: 'messages', id: draft.id, payload }], draft);
    } catch {
      latest.current = { ...latest.current, id: draft.id };
      changeText(sentText + latest.current.text);
      showStorageErrorToast();
    } finally {
      isSending.current = false;
    }
  }

  return { text, saveState, flushSave, changeText, sendMessage };
}
