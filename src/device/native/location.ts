/**
 * All readings come from one native watch. The library's watch ids collide when watches overlap,
 * and on iOS its `getCurrentPosition` ends a running watch.
 */
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';

import type { AppLifecycle, Clock, LocationFix, LocationScope, LocationService } from '../types';
import { configureGeolocation, createLocationPermissionRequest } from './locationPermission';

export const FIX_TIMEOUT_MS = 15_000;
/** A watch often starts with the last cached position, or a rough one. Wait for better. */
const MAX_FIX_AGE_MS = 10_000;
const TARGET_ACCURACY_M = 50;

interface Watcher {
  scope: LocationScope;
  listener(fix: LocationFix): void;
}

export function createLocationService(clock: Clock, lifecycle: AppLifecycle): LocationService {
  const watchers = new Set<Watcher>();
  let watchId: number | undefined;
  let isForeground = true;

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    const fix = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestamp,
    };
    // iOS marks an invalid position with a negative accuracy.
    if (fix.accuracyM >= 0) [...watchers].forEach((watcher) => watcher.listener(fix));
  }

  function updateWatch(): void {
    const hasBackgroundWatcher = [...watchers].some(({ scope }) => scope === 'background');
    // iOS may refuse to start a watch in the background, so a running one is left alone there.
    if (!isForeground && hasBackgroundWatcher && watchId !== undefined) return;
    // Restarting recovers a watch that began while the phone's location was switched off.
    if (watchId !== undefined) Geolocation.clearWatch(watchId);
    watchId = undefined;
    if (!hasBackgroundWatcher && !(isForeground && watchers.size > 0)) return;
    configureGeolocation(hasBackgroundWatcher ? 'background' : 'foreground');
    // An error only means that no fix arrives, which each caller already handles.
    watchId = Geolocation.watchPosition(handlePosition, () => undefined, {
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  }

  const watchFixes: LocationService['watchFixes'] = (scope, listener) => {
    const watcher = { scope, listener };
    watchers.add(watcher);
    updateWatch();
    return () => {
      watchers.delete(watcher);
      updateWatch();
    };
  };

  lifecycle.subscribe((isNowForeground) => {
    isForeground = isNowForeground;
    updateWatch();
  });

  return {
    watchFixes,
    requestPermission: createLocationPermissionRequest(),
    getCurrentFix: () =>
      new Promise((resolve) => {
        let bestFix: LocationFix | null = null;
        const cancelTimer = clock.setTimeout(finish, FIX_TIMEOUT_MS);
        const stopWatching = watchFixes('foreground', (fix) => {
          if (clock.now() - fix.timestamp > MAX_FIX_AGE_MS) return;
          if (!bestFix || fix.accuracyM <= bestFix.accuracyM) bestFix = fix;
          if (fix.accuracyM <= TARGET_ACCURACY_M) finish();
        });
        function finish(): void {
          cancelTimer();
          stopWatching();
          resolve(bestFix);
        }
      }),
  };
}
