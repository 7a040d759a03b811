import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform, Vibration } from 'react-native';
import * as NativeKeychain from 'react-native-keychain';
import notifier from 'react-native-notify-kit';

import { createConnectivity } from '@/device/native/connectivity';
import { keychain } from '@/device/native/keychain';
import { createForegroundService, createNotifications } from '@/device/native/notifications';
import { createKeyValueStorage } from '@/device/native/storage';
import { haptics, lifecycle, links, unavailablePushChannel } from '@/device/native/system';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => ({})),
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: {},
}));
jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  default: {
    onBackgroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 0 })),
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(),
  },
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_LOCATION: 8 },
  AndroidImportance: { LOW: 2, DEFAULT: 3, HIGH: 4 },
  AuthorizationStatus: { AUTHORIZED: 1 },
}));

const NOTICE = { title: 'Title', body: 'Body' };

function reportNetworkStates(...states: object[]) {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  states.forEach(jest.mocked(NetInfo.addEventListener).mock.lastCall![0] as () => void);
  return listener.mock.calls.flat();
}

beforeEach(jest.clearAllMocks);

test('storage opens the database that earlier versions wrote', () => {
  createKeyValueStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('putlog');
});

test('a network with no internet counts as connected', () => {
  const state = { type: 'wifi', isConnected: true, isInternetReachable: false };

  expect(reportNetworkStates(state)).toEqual([true]);
});

test('a change of signal strength is not reported', () => {
  const wifi = { type: 'wifi', isConnected: true };

  expect(reportNetworkStates(wifi, wifi, { type: 'none', isConnected: false })).toEqual([
    true,
    false,
  ]);
});

test('a missing keychain item is null', async () => {
  expect(await keychain.getSecret('absent')).toBeNull();
});

test('keychain items are readable while the phone is locked', async () => {
  await keychain.setSecret('name', 'value');

  const options = jest.mocked(NativeKeychain.setGenericPassword).mock.lastCall?.[2];
  expect(options).toMatchObject({ service: 'name', accessible: 'afterFirstUnlock' });
});

test('a refused keychain write rejects', async () => {
  jest.mocked(NativeKeychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychain.setSecret('name', 'value')).rejects.toThrow('refused');
});

test('an inactive app is not in the background', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const handleState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  (['inactive', 'background', 'active'] as const).forEach((state) => handleState(state));

  expect(listener.mock.calls.flat()).toEqual([false, true]);
});

test('unsubscribing removes the link listener', () => {
  const remove = jest.fn();
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove } as never);

  links.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});

test('an alert vibrates in a pattern', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  haptics.vibrate('alert');

  expect(vibrate).toHaveBeenCalledWith(expect.any(Array));
});

test('the push channel reports that it is unavailable', async () => {
  await expect(unavailablePushChannel.register()).rejects.toThrow('no push provider');
});

test('a refused notification permission is denied', async () => {
  expect(await createNotifications().requestPermission()).toBe('denied');
});

test('an urgent notification uses the high-importance channel', async () => {
  await createNotifications().show({ ...NOTICE, id: 'muster', isUrgent: true });

  expect(notifier.createChannel).toHaveBeenCalledWith(expect.objectContaining({ importance: 4 }));
});

test('the Android service is a location foreground service', async () => {
  Platform.OS = 'android';

  await createForegroundService().start(NOTICE);

  expect(jest.mocked(notifier.displayNotification).mock.lastCall?.[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [8],
  });
});

test('iOS starts no service', async () => {
  Platform.OS = 'ios';

  await createForegroundService().start(NOTICE);

  expect(notifier.displayNotification).not.toHaveBeenCalled();
});
