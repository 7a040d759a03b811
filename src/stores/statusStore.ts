/** The state of the connection, the server's clock and the phone's storage. */
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/device/types';
import type { VersionedStorage } from '@/services/storage/versionedStorage';

const STORAGE_KEY = 'serverTime';
const SERVER_TIME_RESOLUTION_MS = 30_000;

export interface StatusState {
  isConnected: boolean;
  /** Whether the WebSocket is subscribed. */
  isLive: boolean;
  /** The error code of the latest pull, or null if it succeeded. */
  pullErrorCode: string | null;
  lastServerTimeMs: number;
  /** Server clock minus device clock, at the latest response. */
  clockOffsetMs: number;
  /** Stored drafts and outbox items that could not be read and were set aside. */
  quarantinedCount: number;
}

export interface StatusStore extends StoreApi<StatusState> {
  load(): Promise<void>;
  recordServerTime(serverTime: string): void;
  /** Returns the later of the device clock and the last known server time. */
  getTrustedNow(): number;
}

export function createStatusStore(storage: VersionedStorage, clock: Clock): StatusStore {
  const store = createStore<StatusState>(() => ({
    isConnected: false,
    isLive: false,
    pullErrorCode: null,
    lastServerTimeMs: 0,
    clockOffsetMs: 0,
    quarantinedCount: 0,
  }));

  return {
    ...store,
    async load() {
      store.setState({ lastServerTimeMs: (await storage.readValue(STORAGE_KEY, z.number())) ?? 0 });
    },
    recordServerTime(serverTime) {
      const serverTimeMs = Date.parse(serverTime);
      const clockOffsetMs = serverTimeMs - clock.now();
      const previous = store.getState();
      const changeMs = Math.max(
        Math.abs(serverTimeMs - previous.lastServerTimeMs),
        Math.abs(clockOffsetMs - previous.clockOffsetMs),
      );
      if (!(changeMs >= SERVER_TIME_RESOLUTION_MS)) return;
      store.setState({ lastServerTimeMs: serverTimeMs, clockOffsetMs });
      // The next response stores the time again if this write fails.
      storage.commit({ [STORAGE_KEY]: serverTimeMs }).catch(() => undefined);
    },
    getTrustedNow: () => Math.max(clock.now(), store.getState().lastServerTimeMs),
  };
}
