/** The services that React Native itself provides. */
import { AppState, Linking, Platform, Vibration } from 'react-native';

import type { AppLifecycle, Haptics, Links, PushChannel } from '../types';

const CONFIRM_DURATION_MS = 60;
/** Android alternates pause and vibration. iOS takes only the pauses between fixed pulses. */
const ALERT_PATTERNS_MS = { android: [0, 800, 300, 800, 300, 800], ios: [0, 600, 600, 600] };

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is inactive behind its own permission dialogs, which is not the background.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

export const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

export const haptics: Haptics = {
  vibrate(pattern) {
    const alertPattern =
      Platform.OS === 'android' ? ALERT_PATTERNS_MS.android : ALERT_PATTERNS_MS.ios;
    Vibration.vibrate(pattern === 'alert' ? alertPattern : CONFIRM_DURATION_MS);
  },
};

/** Putlog has no push vendor. Alerts arrive by WebSocket and by polling. */
export const unavailablePushChannel: PushChannel = {
  register: () => Promise.reject(new Error('this build has no push provider')),
  onMessage: () => () => undefined,
};
