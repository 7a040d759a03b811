import type { Clock, Unsubscribe } from '@/device/types';

export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000] as const;
export const PRIORITY_RETRY_DELAY_MS = 5_000;

export function getRetryDelayMs(attemptCount: number): number {
  return RETRY_DELAYS_MS[attemptCount - 1] ?? RETRY_DELAYS_MS[2];
}

/** Items that wait for a retry. Timers, not timestamps, so that a clock change has no effect. */
export interface Backoff {
  isWaiting(itemId: string): boolean;
  delayItem(itemId: string, delayMs: number): void;
  clear(): void;
}

export function createBackoff(clock: Clock, onDelayEnd: () => void): Backoff {
  const timersByItemId = new Map<string, Unsubscribe>();
  return {
    isWaiting: (itemId) => timersByItemId.has(itemId),
    delayItem(itemId, delayMs) {
      timersByItemId.get(itemId)?.();
      const cancelTimer = clock.setTimeout(() => {
        timersByItemId.delete(itemId);
        onDelayEnd();
      }, delayMs);
      timersByItemId.set(itemId, cancelTimer);
    },
    clear() {
      timersByItemId.forEach((cancelTimer) => cancelTimer());
      timersByItemId.clear();
    },
  };
}
