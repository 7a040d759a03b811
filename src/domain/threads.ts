/** Threads and their unread messages. */
import type { RecordMap, RecordOf } from '@/types/api';

import { groupBy, sortBy } from './collections';

export type Message = RecordOf<'messages'>;
export type ThreadParent = Pick<Message, 'parentType' | 'parentId'>;
/** The id of the last message that the user has seen, by thread id. */
export type ReadMarkers = Readonly<Record<string, string>>;

export interface Thread extends ThreadParent {
  id: string;
  messages: Message[];
  unreadCount: number;
}

export const MESSAGE_WINDOW_DAYS = 30;

export function getThreadId({ parentType, parentId }: ThreadParent): string {
  return `${parentType}/${parentId}`;
}

/** Arrival order, so that a message written offline is not buried. Unsent ones have revision 0. */
export function getArrivalOrder({ revision }: Message): number {
  return revision || Infinity;
}

export function findLastStoredMessage(thread: Thread): Message | undefined {
  return thread.messages.filter(({ revision }) => revision > 0).at(-1);
}

/** Groups messages by thread id. Nothing is unread until `markers` has loaded. */
export function buildThreads(
  messages: RecordMap<'messages'>,
  markers: ReadMarkers | undefined,
  userId: string,
): Map<string, Thread> {
  const threads = new Map<string, Thread>();
  for (const [id, group] of groupBy(sortBy(messages.values(), getArrivalOrder), getThreadId)) {
    const { parentType, parentId } = group[0] as Message;
    const readRevision = markers ? (messages.get(markers[id] ?? '')?.revision ?? 0) : Infinity;
    const unreadMessages = group.filter(
      ({ authorId, revision }) => authorId !== userId && revision > readRevision,
    );
    threads.set(id, {
      id,
      parentType,
      parentId,
      messages: group,
      unreadCount: unreadMessages.length,
    });
  }
  return threads;
}
