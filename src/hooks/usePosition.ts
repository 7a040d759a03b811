import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { LocationFix, Unsubscribe } from '@/device/types';
import { isFixFresh } from '@/domain/boundary';
import { setRepeatingTimer } from '@/services/concurrency';

import { useDevice } from './useRuntime';

/** A watcher reports nothing while the phone is stationary, so the fix is also polled. */
export const FIX_POLL_INTERVAL_MS = 20_000;

export type Position =
  | { status: 'located'; fix: LocationFix }
  | { status: 'locating' | 'denied' | 'unavailable'; fix: null };

const LOCATING: Position = { status: 'locating', fix: null };

/**
 * The phone's live position. Location is watched only while the screen is focused and the app is in
 * the foreground. A stale fix is dropped at the next poll.
 */
export function usePosition(): Position {
  const { clock, lifecycle, location } = useDevice();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [position, setPosition] = useState<Position>(LOCATING);

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    let isCancelled = false;
    const subscriptions: Unsubscribe[] = [];
    const isFresh = (fix: LocationFix | null): fix is LocationFix =>
      fix !== null && isFixFresh(fix, clock.now());

    function handleFix(fix: LocationFix | null): void {
      if (isCancelled) return;
      setPosition((previous) => {
        if (isFresh(fix)) return { status: 'located', fix };
        return isFresh(previous.fix) ? previous : { status: 'unavailable', fix: null };
      });
    }

    function pollFix(): void {
      location.getCurrentFix().then(handleFix, () => handleFix(null));
    }

    async function startWatching(): Promise<void> {
      const permission = await location.requestPermission('foreground');
      if (isCancelled) return;
      if (permission === 'denied') return setPosition({ status: 'denied', fix: null });
      setPosition((previous) => (isFresh(previous.fix) ? previous : LOCATING));
      subscriptions.push(
        location.watchFixes('foreground', handleFix),
        setRepeatingTimer(clock, pollFix, FIX_POLL_INTERVAL_MS),
      );
      pollFix();
    }

    startWatching().catch(() => handleFix(null));
    return () => {
      isCancelled = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [clock, location, isFocused, isForeground]);

  return position;
}
