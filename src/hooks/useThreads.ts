import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { z } from 'zod';

import {
  buildThreads,
  findLastStoredMessage,
  getThreadId,
  type Message,
  type ReadMarkers,
  type Thread,
  type ThreadParent,
} from '@/domain/threads';

import { useRecordMap } from './useRecords';
import { useRuntime } from './useRuntime';
import { useProject, useUser } from './useSession';

/** Each marker is stored under this prefix plus its thread id. */
function useMarkerKeyPrefix(): string {
  return `read-marker/${useUser().id}/${useProject().id}/`;
}

function useReadMarkers(): ReadMarkers | undefined {
  const { storage } = useRuntime();
  const keyPrefix = useMarkerKeyPrefix();
  return useQuery({
    queryKey: [keyPrefix],
    networkMode: 'always',
    staleTime: Infinity,
    queryFn: async (): Promise<ReadMarkers> => {
      const { values } = await storage.readAll(keyPrefix, z.string());
      return Object.fromEntries([...values].map(([key, id]) => [key.slice(keyPrefix.length), id]));
    },
  }).data;
}

/** Every thread that has a message on this phone, by thread id. */
export function useThreads(): Map<string, Thread> {
  const messages = useRecordMap('messages');
  const markers = useReadMarkers();
  const userId = useUser().id;
  return useMemo(() => buildThreads(messages, markers, userId), [messages, markers, userId]);
}

/** A thread with no messages yet is empty, never absent. */
export function useThread({ parentType, parentId }: ThreadParent): Thread {
  const allMessages = useRecordMap('messages');
  const markers = useReadMarkers();
  const userId = useUser().id;
  return useMemo(() => {
    const id = getThreadId({ parentType, parentId });
    const messages = new Map<string, Message>();
    allMessages.forEach((message) => {
      if (message.parentId === parentId) messages.set(message.id, message);
    });
    const thread = buildThreads(messages, markers, userId).get(id);
    return thread ?? { id, parentType, parentId, messages: [], unreadCount: 0 };
  }, [allMessages, markers, userId, parentType, parentId]);
}

export function useMarkThreadsRead(): (threads: Thread[]) => void {
  const { storage } = useRuntime();
  const queryClient = useQueryClient();
  const keyPrefix = useMarkerKeyPrefix();
  return useCallback(
    (threads) => {
      const entries = threads.flatMap((thread) => {
        const message = findLastStoredMessage(thread);
        return message && thread.unreadCount > 0 ? [[thread.id, message.id] as const] : [];
      });
      if (entries.length === 0) return;
      queryClient.setQueryData<ReadMarkers>([keyPrefix], (markers) => ({
        ...markers,
        ...Object.fromEntries(entries),
      }));
      const changes = entries.map(([threadId, messageId]) => [keyPrefix + threadId, messageId]);
      // If storage fails, the only effect is that the messages are unread again after a restart.
      storage.commit(Object.fromEntries(changes)).catch(() => undefined);
    },
    [storage, queryClient, keyPrefix],
  );
}
