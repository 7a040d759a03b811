/** Keeps one WebSocket open to the active project, and pulls on each announcement. */
import type { Clock, Unsubscribe } from '@/device/types';
import type { ApiClient } from '@/services/api/apiClient';
import type { TokenVault } from '@/services/api/tokenVault';
import type { StatusStore } from '@/stores/statusStore';

import type { CacheScope } from './cacheSegments';
import type { Puller } from './puller';

const RECONNECT_DELAY_MS = 5_000;

interface Dependencies {
  clock: Clock;
  apiClient: ApiClient;
  tokenVault: TokenVault;
  status: StatusStore;
  puller: Puller;
}

export function startLiveUpdates(scope: CacheScope, dependencies: Dependencies): Unsubscribe {
  const { clock, apiClient, tokenVault, status, puller } = dependencies;
  let isStopped = false;
  let cancelCurrentStep: Unsubscribe | undefined;

  function scheduleReconnect(): void {
    status.setState({ isLive: false });
    cancelCurrentStep = clock.setTimeout(() => {
      // The pull refreshes an expired access token, which the socket then uses.
      void puller.pull().then(connect);
    }, RECONNECT_DELAY_MS);
  }

  async function connect(): Promise<void> {
    const tokens = await tokenVault.getTokens(scope.userId).catch(() => null);
    if (isStopped) return;
    if (!tokens) return scheduleReconnect();
    cancelCurrentStep = apiClient.subscribeToChanges(scope.projectId, tokens.accessToken, {
      onChange() {
        status.setState({ isLive: true });
        void puller.pull();
      },
      onClose: scheduleReconnect,
    });
  }

  void connect();
  return () => {
    isStopped = true;
    cancelCurrentStep?.();
    status.setState({ isLive: false });
  };
}
