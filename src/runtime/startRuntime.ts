/** Loads stored state, then sends and pulls in response to device events. */
import type { Unsubscribe } from '@/device/types';
import { coalesceCalls, setRepeatingTimer } from '@/services/concurrency';
import { removeExpiredItems } from '@/services/outbox/retention';
import type { CacheScope } from '@/services/sync/cacheSegments';
import { startLiveUpdates } from '@/services/sync/liveUpdates';
import { isSameScope } from '@/stores/cacheStore';
import type { SessionState } from '@/stores/sessionStore';

import type { Runtime } from './createRuntime';

export const POLL_INTERVAL_MS = 60_000;

function getSessionScope({ user, activeProjectId }: SessionState): CacheScope | null {
  return user && activeProjectId ? { userId: user.id, projectId: activeProjectId } : null;
}

async function loadStoredState(runtime: Runtime): Promise<void> {
  const { session, status, outbox, drafts, cache, storage } = runtime;
  await Promise.all([session.load(), status.load(), outbox.load(), drafts.load()]);
  await cache.open(getSessionScope(session.getState()));
  const quarantinedKeys = await storage.listQuarantinedKeys();
  // A cache is pulled again, so only the user's own work is reported.
  const quarantinedCount = quarantinedKeys.filter((key) => /^(outbox|draft)\//.test(key)).length;
  status.setState({ quarantinedCount });
}

/** Rejects if storage cannot be read; nothing is reset, and the caller can try again. */
export async function startRuntime(runtime: Runtime): Promise<Unsubscribe> {
  const { clock, files, session, status, outbox, cache, account, sender, puller } = runtime;
  await loadStoredState(runtime);
  let stopLiveUpdates: Unsubscribe | undefined;
  let isRunning = true;

  function restartLiveUpdates(): void {
    stopLiveUpdates?.();
    const { scope } = cache.getState();
    const isAvailable = isRunning && scope && status.getState().isConnected;
    stopLiveUpdates = isAvailable ? startLiveUpdates(scope, runtime) : undefined;
  }

  function revokeIdleTokens(): void {
    if (!status.getState().isConnected || session.getState().loggedOutUserIds.length === 0) return;
    // The next poll tries again.
    account.revokeIdleTokens().catch(() => undefined);
  }

  const openSessionScope = coalesceCalls(async () => {
    const scope = getSessionScope(session.getState());
    if (isSameScope(scope, cache.getState().scope)) return;
    // If storage fails, the cache stays closed and the next poll tries again.
    await cache.open(scope).catch(() => undefined);
    restartLiveUpdates();
    void puller.pull();
  });

  function poll(): void {
    void openSessionScope();
    void puller.pull();
    revokeIdleTokens();
    // The next poll tries again.
    removeExpiredItems(outbox, files, status.getState().lastServerTimeMs).catch(() => undefined);
  }

  function resume(): void {
    sender.retryNow();
    restartLiveUpdates();
    poll();
  }

  const subscriptions = [
    sender.start(),
    outbox.subscribe(revokeIdleTokens),
    session.subscribe((state, previous) => {
      void openSessionScope();
      if (state.loggedOutUserIds !== previous.loggedOutUserIds) revokeIdleTokens();
      const hasSignedInAgain = state.expiredUserIds.length < previous.expiredUserIds.length;
      const hasChangedPassword =
        previous.user?.mustChangePassword && !state.user?.mustChangePassword;
      if (hasSignedInAgain || hasChangedPassword) resume();
    }),
    runtime.connectivity.subscribe((isConnected) => {
      status.setState({ isConnected });
      resume();
    }),
    runtime.lifecycle.subscribe((isForeground) => {
      if (isForeground) resume();
    }),
    setRepeatingTimer(clock, poll, POLL_INTERVAL_MS),
  ];
  return () => {
    isRunning = false;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopLiveUpdates?.();
  };
}
