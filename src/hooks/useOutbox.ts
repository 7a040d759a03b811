import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { showSavedToast, showStorageErrorToast } from '@/components/overlay/toasts';
import { isWaitingForUser } from '@/services/outbox/outboxItem';
import type { Write } from '@/services/outbox/writeDefinition';
import type { Draft } from '@/stores/draftStore';
import type { EntityName } from '@/types/api';

import { useRuntime } from './useRuntime';
import { useProject, useUser } from './useSession';

export type SendState = 'sent' | 'waiting' | 'failed';

export function useSendState(entity: EntityName, recordId: string | undefined): SendState {
  const projectId = useProject().id;
  return useStore(useRuntime().outbox, ({ items }) => {
    const unsentItems = items.filter(
      (item) =>
        item.recordId === recordId &&
        item.entity === entity &&
        item.projectId === projectId &&
        item.state !== 'sent',
    );
    if (unsentItems.some(isWaitingForUser)) return 'failed';
    return unsentItems.length > 0 ? 'waiting' : 'sent';
  });
}

/**
 * For one-tap actions that have no form. The returned function resolves to whether the writes were
 * stored, and tells the user if they were not. `isSilent` omits the "Saved on device" toast.
 */
export function useEnqueue(): (
  writes: Write[],
  options?: { isSilent?: boolean },
) => Promise<boolean> {
  const { outboxService } = useRuntime();
  return useCallback(
    async (writes, { isSilent = false } = {}) => {
      try {
        await outboxService.enqueueWrites(writes);
      } catch {
        showStorageErrorToast();
        return false;
      }
      if (!isSilent) showSavedToast();
      return true;
    },
    [outboxService],
  );
}

/** The user's drafts in the active project, newest first. */
export function useDrafts(): Draft[] {
  const userId = useUser().id;
  const projectId = useProject().id;
  return useStore(
    useRuntime().drafts,
    useShallow(({ drafts }) =>
      drafts.filter((draft) => draft.userId === userId && draft.projectId === projectId),
    ),
  );
}
