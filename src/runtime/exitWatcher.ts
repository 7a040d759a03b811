/** Watches location for one sign-in, and saves the automatic sign-out when the person has left. */
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { DeviceServices, LocationFix, Unsubscribe } from '@/device/types';
import type { AttendanceRecord } from '@/domain/attendance';
import { applyReading, type ExitState } from '@/domain/autoSignOut';
import { getActiveMuster } from '@/domain/musters';
import { formatTime } from '@/domain/time';
import { createAttendanceWrite } from '@/services/attendance/createAttendanceWrite';
import { setRepeatingTimer } from '@/services/concurrency';
import { getActiveProject } from '@/stores/sessionStore';
import type { Project } from '@/types/api';

import type { Runtime } from './createRuntime';

const STORAGE_KEY = 'autoSignOut';
/** A stationary phone may report nothing, so the confirming reading is also polled for. */
const POLL_INTERVAL_MS = 30_000;

const exitStateSchema = z.object({
  signInId: z.string(),
  isPhoneCarried: z.boolean(),
  firstOutsideAtMs: z.number().nullable(),
});

export async function loadExitState(
  { storage }: Runtime,
  signIn: AttendanceRecord,
): Promise<ExitState> {
  const stored = await storage.readValue(STORAGE_KEY, exitStateSchema);
  if (stored?.signInId === signIn.id) return stored;
  const isPhoneCarried = signIn.recordedBy === signIn.userId;
  return { signInId: signIn.id, isPhoneCarried, firstOutsideAtMs: null };
}

export function watchForExit(
  { clock, session, storage, records, outboxService }: Runtime,
  { location, notifications }: Pick<DeviceServices, 'location' | 'notifications'>,
  signIn: AttendanceRecord,
  initialState: ExitState,
): Unsubscribe {
  let state = initialState;
  let isAcceptingFixes = true;

  function updateState(nextState: ExitState): void {
    if (isEqual(nextState, state)) return;
    state = nextState;
    // The state in memory still applies if this write fails.
    storage.commit({ [STORAGE_KEY]: state }).catch(() => undefined);
  }

  async function signOut(project: Project, fix: LocationFix): Promise<void> {
    const atMs = clock.now();
    const { userId } = signIn;
    isAcceptingFixes = false;
    try {
      await outboxService.enqueueWrites([
        createAttendanceWrite({ userId, type: 'out', atMs, fix, fitForWork: null, auto: true }),
      ]);
    } catch {
      // The next outside reading tries again.
      isAcceptingFixes = true;
      return;
    }
    // If the server rejects the record, the sign-in is open again. This prevents a repeat.
    updateState({ ...state, isPhoneCarried: false, firstOutsideAtMs: null });
    await notifications.show({
      id: 'auto-sign-out',
      title: 'Signed out automatically',
      body: `You left ${project.name}, so Putlog signed you out at ${formatTime(atMs, project.timeZone)}. Sign in again if you go back.`,
      isUrgent: false,
    });
  }

  function isMusterActive(): boolean {
    return getActiveMuster(records.getRecords('musters').values()) !== undefined;
  }

  function handleFix(fix: LocationFix | null): void {
    const project = getActiveProject(session.getState());
    if (!fix || !isAcceptingFixes || project?.id !== signIn.projectId) return;
    const result = applyReading(state, fix, {
      boundary: project.boundary,
      isMusterActive: isMusterActive(),
      nowMs: clock.now(),
    });
    updateState(result.state);
    // Only the notification can reject, and the record is stored by then.
    if (result.hasExited) signOut(project, fix).catch(() => undefined);
  }

  function pollFix(): void {
    if (state.firstOutsideAtMs !== null) location.getCurrentFix().then(handleFix, () => undefined);
  }

  const subscriptions = [
    location.watchFixes('background', handleFix),
    setRepeatingTimer(clock, pollFix, POLL_INTERVAL_MS),
  ];
  return () => {
    isAcceptingFixes = false;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
