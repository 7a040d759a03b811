/**
 * Runs the exit watcher exactly while the user is signed in on a project with automatic sign-out.
 * It follows the stores and needs no screen, so it also resumes after a restart.
 */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices, Unsubscribe } from '@/device/types';
import type { AttendanceRecord } from '@/domain/attendance';
import { coalesceCalls } from '@/services/concurrency';
import { selectOpenSignIn } from '@/stores/attendanceSelectors';
import { getActivePermissions, getActiveProject } from '@/stores/sessionStore';

import type { Runtime } from './createRuntime';
import { loadExitState, watchForExit } from './exitWatcher';

export type AutoSignOutStatus = 'off' | 'watching' | 'denied' | 'failed';

export interface AutoSignOutService {
  status: StoreApi<AutoSignOutStatus>;
  start(): Unsubscribe;
  /** Opens the phone's settings, and asks for the permission again on return. */
  openSettings(): Promise<void>;
}

type Device = Pick<DeviceServices, 'location' | 'foregroundService' | 'notifications' | 'links'>;

const SERVICE_NOTICE = {
  title: 'Signed in to the site',
  body: 'Putlog signs you out when you leave. Your route is not stored.',
};

function findSignInToWatch({ session, records }: Runtime): AttendanceRecord | undefined {
  const state = session.getState();
  const project = getActiveProject(state);
  const isAllowed = getActivePermissions(state).includes('attendance:self');
  if (!state.user || !project?.autoSignOut || !isAllowed) return undefined;
  const signIn = selectOpenSignIn(records.getRecords('attendance-records'), state.user.id);
  // For a moment after a switch of project, the cache is still the previous project's.
  return signIn?.projectId === project.id ? signIn : undefined;
}

export function createAutoSignOutService(runtime: Runtime, device: Device): AutoSignOutService {
  const { location, foregroundService, notifications, links } = device;
  const status = createStore<AutoSignOutStatus>(() => 'off');
  let isStarted = false;
  let watchedSignInId: string | undefined;
  let stopWatching: Unsubscribe | undefined;
  let isSettingsOpen = false;

  async function startWatching(signIn: AttendanceRecord): Promise<AutoSignOutStatus> {
    if ((await location.requestPermission('background')) === 'denied') return 'denied';
    // The sign-out is saved whether or not its notification can be shown.
    await notifications.requestPermission();
    const exitState = await loadExitState(runtime, signIn);
    await foregroundService.start(SERVICE_NOTICE);
    stopWatching = watchForExit(runtime, device, signIn, exitState);
    return 'watching';
  }

  const updateWatcher = coalesceCalls(async () => {
    const signIn = isStarted ? findSignInToWatch(runtime) : undefined;
    if (signIn?.id === watchedSignInId) return;
    watchedSignInId = signIn?.id;
    stopWatching?.();
    stopWatching = undefined;
    // Android refuses to start a foreground service while the app is in the background.
    const nextStatus = signIn ? await startWatching(signIn).catch(() => 'failed' as const) : 'off';
    // A service that fails to stop only leaves its notification showing.
    if (nextStatus !== 'watching') await foregroundService.stop().catch(() => undefined);
    status.setState(nextStatus);
  });

  function handleLifecycleChange(isForeground: boolean): void {
    if (!isForeground) return;
    // A permission dialog itself pauses the app, so asking on every return would loop.
    const isRetryDue = status.getState() === (isSettingsOpen ? 'denied' : 'failed');
    isSettingsOpen = false;
    if (!isRetryDue) return;
    watchedSignInId = undefined;
    void updateWatcher();
  }

  return {
    status,
    start() {
      isStarted = true;
      const subscriptions = [
        runtime.records.subscribe(() => void updateWatcher()),
        runtime.lifecycle.subscribe(handleLifecycleChange),
      ];
      void updateWatcher();
      return () => {
        isStarted = false;
        subscriptions.forEach((unsubscribe) => unsubscribe());
        void updateWatcher();
      };
    },
    openSettings() {
      isSettingsOpen = true;
      return links.openSettings();
    },
  };
}
