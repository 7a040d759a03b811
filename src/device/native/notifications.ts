import { Platform } from 'react-native';
import notifier, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
} from 'react-native-notify-kit';

import type { ForegroundService, Notifications } from '../types';

const SERVICE_NOTIFICATION_ID = 'location-service';
const ANDROID_DEFAULTS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

const CHANNELS = {
  urgent: { id: 'musters', name: 'Muster alerts', importance: AndroidImportance.HIGH },
  normal: { id: 'updates', name: 'Attendance', importance: AndroidImportance.DEFAULT },
  service: { id: 'location', name: 'Automatic sign-out', importance: AndroidImportance.LOW },
};

export function createNotifications(): Notifications {
  // The library requires a background handler. A press only opens the app.
  notifier.onBackgroundEvent(async () => undefined);
  return {
    async requestPermission() {
      const { authorizationStatus } = await notifier.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
    },
    async show({ id, title, body, isUrgent }) {
      const channel = isUrgent ? CHANNELS.urgent : CHANNELS.normal;
      const channelId = await notifier.createChannel({ ...channel, sound: 'default' });
      await notifier.displayNotification({
        id,
        title,
        body,
        android: { ...ANDROID_DEFAULTS, channelId },
        ios: { sound: 'default' },
      });
    },
    cancel: (id) => notifier.cancelNotification(id),
  };
}

/** iOS needs no service: its location background mode keeps the app running. */
export function createForegroundService(): ForegroundService {
  if (Platform.OS !== 'android')
    return { start: async () => undefined, stop: async () => undefined };
  // The service runs until `stopForegroundService`, so its task never resolves.
  notifier.registerForegroundService(() => new Promise(() => undefined));
  return {
    async start({ title, body }) {
      await notifier.displayNotification({
        id: SERVICE_NOTIFICATION_ID,
        title,
        body,
        android: {
          ...ANDROID_DEFAULTS,
          channelId: await notifier.createChannel(CHANNELS.service),
          ongoing: true,
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
        },
      });
    },
    stop: () => notifier.stopForegroundService(),
  };
}
