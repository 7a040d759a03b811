import { useCallback, useMemo, useState, useEffect, useSyncExternalStore } from 'react';

import { formatRelativeDate, formatTime, getLocalDate, type Instant } from '@/domain/time';
import type { Unsubscribe } from '@/device/types';
import { setRepeatingTimer } from '@/services/concurrency';

import { useRuntime } from './useRuntime';
import { useProject } from './useSession';

const TICK_INTERVAL_MS = 15_000;

function useTimeSubscription(): (listener: () => void) => Unsubscribe {
  const { clock, status, lifecycle } = useRuntime();
  return useCallback(
    (listener) => {
      const subscriptions = [
        setRepeatingTimer(clock, listener, TICK_INTERVAL_MS),
        status.subscribe(listener),
        lifecycle.subscribe(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [clock, status, lifecycle],
  );
}

/** The later of the device clock and the last known server time, updated every 15 s. */
export function useNow(): number {
  const { status } = useRuntime();
  const subscribe = useTimeSubscription();
  const [now, setNow] = useState(status.getTrustedNow);
  useEffect(() => subscribe(() => setNow(status.getTrustedNow())), [subscribe, status]);
  return now;
}

/** Today in the project's time zone, by the clock of `useNow`. Re-renders only when it changes. */
export function useToday(): string {
  const { status } = useRuntime();
  const { timeZone } = useProject();
  return useSyncExternalStore(useTimeSubscription(), () =>
    getLocalDate(status.getTrustedNow(), timeZone),
  );
}

export interface DateFormats {
  /** "06:52" */
  formatTime(instant: Instant): string;
  /** "Today" or "Mon 4 Jan", for a `YYYY-MM-DD` date. */
  formatDate(date: string): string;
  /** "Today" or "Mon 4 Jan", for an instant. */
  formatDay(instant: Instant): string;
  /** "Today, 06:52" */
  formatDateTime(instant: Instant): string;
}

export function useDateFormats(): DateFormats {
  const { timeZone } = useProject();
  const today = useToday();
  return useMemo(() => {
    const formatDay = (instant: Instant): string =>
      formatRelativeDate(getLocalDate(instant, timeZone), today);
    return {
      formatDay,
      formatTime: (instant) => formatTime(instant, timeZone),
      formatDate: (date) => formatRelativeDate(date, today),
      formatDateTime: (instant) => `${formatDay(instant)}, ${formatTime(instant, timeZone)}`,
    };
  }, [timeZone, today]);
}
