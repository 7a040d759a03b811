/**
 * Alerts the user to a muster. The WebSocket, a push message and the poll all put the muster into
 * the cache, and the alert follows from the cache, so each channel gives the same alert once.
 */
import type { DeviceServices, LocalNotification, Unsubscribe } from '@/device/types';
import { formatMusterTitle, getActiveMuster, listCheckIns, type Muster } from '@/domain/musters';
import { setRepeatingTimer } from '@/services/concurrency';
import type { RecordMap } from '@/types/api';

import type { Runtime } from './createRuntime';

export const MUSTER_POLL_INTERVAL_MS = 15_000;
const NOTIFICATION_ID = 'muster';

type AlertDevice = Pick<DeviceServices, 'notifications' | 'haptics' | 'push'>;

export function startMusterAlerts(runtime: Runtime, device: AlertDevice): Unsubscribe {
  const { cache, clock, lifecycle, puller, records, session, status } = runtime;
  const { haptics, notifications, push } = device;
  let alertedMusterId: string | undefined;

  // The cache, without the outbox: only the server's copy starts or ends an alert.
  const getStoredMusters = (): RecordMap<'musters'> =>
    cache.getRecords('musters') as RecordMap<'musters'>;

  async function pollMusters(): Promise<void> {
    if (!status.getState().isConnected) return;
    // The next poll tries again.
    await puller.fetchRecords('musters', { status: 'active' }).catch(() => undefined);
    // The poll brings neither the headcount nor the all clear.
    if (getActiveMuster(getStoredMusters().values())) await puller.pull();
  }

  function showNotification(notification: Omit<LocalNotification, 'id'>): void {
    // The banner shows whether or not the phone allows notifications.
    notifications.show({ id: NOTIFICATION_ID, ...notification }).catch(() => undefined);
  }

  function isKnownToUser(muster: Muster): boolean {
    const userId = session.getState().user?.id;
    const checkIns = [...records.getRecords('muster-check-ins').values()];
    const isCheckedIn = listCheckIns(checkIns, getStoredMusters(), muster, clock.now()).some(
      (checkIn) => checkIn.userId === userId && checkIn.musterId === muster.id,
    );
    return isCheckedIn || muster.calledBy === userId;
  }

  function updateAlert(): void {
    const musters = getStoredMusters();
    const muster = getActiveMuster(musters.values());
    if (muster?.id === alertedMusterId) return;
    const previous = musters.get(alertedMusterId ?? '');
    alertedMusterId = muster?.id;
    if (muster && !isKnownToUser(muster)) {
      haptics.vibrate('alert');
      const body = 'Go to your muster point and check in.';
      showNotification({ title: formatMusterTitle(muster), body, isUrgent: true });
    } else if (previous?.status === 'ended' && !previous.replacedById) {
      const body = 'Follow your supervisor’s instructions.';
      showNotification({ title: 'The muster has ended', body, isUrgent: false });
    }
  }

  // Without permission or push, the banner and the poll still work.
  notifications.requestPermission().catch(() => undefined);
  push.register().catch(() => undefined);
  updateAlert();
  const subscriptions = [
    cache.subscribe(updateAlert),
    push.onMessage(() => void pollMusters()),
    lifecycle.subscribe((isForeground) => isForeground && void pollMusters()),
    setRepeatingTimer(clock, () => void pollMusters(), MUSTER_POLL_INTERVAL_MS),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
