import { useStore } from 'zustand';

import { MINUTE_MS } from '@/domain/time';
import { isWaitingForUser } from '@/services/outbox/outboxItem';

import { useRuntime } from './useRuntime';
import { useIsConnected, useUser } from './useSession';

const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

export interface SyncSummary {
  /** Records of all users of this phone that the server has not fully received. */
  unsentCount: number;
  /** The user's items that are rejected or in Conflict. */
  attentionCount: number;
  isConnected: boolean;
  isSessionExpired: boolean;
  isClockWrong: boolean;
}

export function useSyncSummary(): SyncSummary {
  const { outbox, session, status } = useRuntime();
  const userId = useUser().id;
  return {
    unsentCount: useStore(outbox, ({ items }) => items.filter((i) => i.state !== 'sent').length),
    attentionCount: useStore(
      outbox,
      ({ items }) =>
        items.filter((item) => item.userId === userId && isWaitingForUser(item)).length,
    ),
    isConnected: useIsConnected(),
    isSessionExpired: useStore(session, (state) => state.expiredUserIds.includes(userId)),
    isClockWrong: useStore(status, (state) => Math.abs(state.clockOffsetMs) > MAX_CLOCK_OFFSET_MS),
  };
}
