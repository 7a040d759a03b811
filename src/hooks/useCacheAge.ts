import { useStore } from 'zustand';

import { formatCount } from '@/domain/text';
import { DAY_MS, formatDuration, MINUTE_MS } from '@/domain/time';

import { useCacheUpdatedAt } from './useRecords';
import { useRuntime } from './useRuntime';
import { useNow } from './useTime';

/** Several polls. A weak signal can stall requests without the phone reporting a disconnection. */
export const MAX_CURRENT_CACHE_AGE_MS = 2 * MINUTE_MS;

export interface CacheAge {
  /** Worded to follow "Updated", such as "25 min ago". */
  ageText: string;
  /** False when the server can hold a change that the phone has not pulled. */
  isCurrent: boolean;
}

function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < DAY_MS) return `${formatDuration(ageMs)} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

export function useIsServerReachable(): boolean {
  return useStore(useRuntime().status, (state) => state.isConnected && !state.pullErrorCode);
}

export function useCacheAge(): CacheAge {
  const { clock } = useRuntime();
  const updatedAt = useCacheUpdatedAt();
  const isServerReachable = useIsServerReachable();
  // Only for its periodic render: `updatedAt` is a device time, so the age uses the device clock.
  useNow();
  // A negative age means that the clock was set back after the pull.
  if (updatedAt === null || updatedAt > clock.now()) {
    return { ageText: 'at an unknown time', isCurrent: false };
  }
  const ageMs = clock.now() - updatedAt;
  return {
    ageText: formatAge(ageMs),
    isCurrent: isServerReachable && ageMs <= MAX_CURRENT_CACHE_AGE_MS,
  };
}
