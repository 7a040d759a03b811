import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ThreadParent } from '@/domain/threads';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject, useUser } from '@/hooks/useSession';
import { isRejected } from '@/services/outbox/outboxItem';

import type { BubbleMessage } from './components/MessageBubble';

/** The user's messages that the server refused. The record store omits them. */
export function useRejectedMessages({ parentType, parentId }: ThreadParent): BubbleMessage[] {
  const userId = useUser().id;
  const projectId = useProject().id;
  const rejectedItems = useStore(
    useRuntime().outbox,
    useShallow(({ items }) =>
      items.filter(
        (item) =>
          item.entity === 'messages' &&
          item.userId === userId &&
          item.projectId === projectId &&
          item.payload.parentType === parentType &&
          item.payload.parentId === parentId &&
          isRejected(item),
      ),
    ),
  );
  return useMemo(
    () =>
      rejectedItems.map((item) => ({
        id: item.recordId,
        authorId: item.userId,
        text: String(item.payload.text),
        at: item.createdAt,
      })),
    [rejectedItems],
  );
}
