import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { createLocationService, FIX_TIMEOUT_MS } from '@/device/native/location';
import type { LocationService } from '@/device/types';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeLifecycle } from '../../dev/fakes/system';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const NOW_MS = 1_800_000_000_000;
const geolocation = jest.mocked(Geolocation);
let clock: FakeClock;
let lifecycle: FakeLifecycle;
let location: LocationService;

function emitPosition(accuracy: number, timestamp = NOW_MS) {
  const [handlePosition] = geolocation.watchPosition.mock.lastCall!;
  handlePosition({ coords: { latitude: 1, longitude: 2, accuracy }, timestamp } as never);
}

const countActiveWatches = () =>
  geolocation.watchPosition.mock.calls.length - geolocation.clearWatch.mock.calls.length;
const waitForTimeout = () => clock.advance(FIX_TIMEOUT_MS, async () => undefined);

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  clock = new FakeClock(NOW_MS);
  lifecycle = new FakeLifecycle();
  location = createLocationService(clock, lifecycle);
});

test('an accurate fix resolves at once and ends the watch', async () => {
  const fix = location.getCurrentFix();

  emitPosition(10);

  expect(await fix).toEqual({ lat: 1, lng: 2, accuracyM: 10, timestamp: NOW_MS });
  expect(countActiveWatches()).toBe(0);
});

test('a cached position is not a current fix', async () => {
  const fix = location.getCurrentFix();

  emitPosition(10, NOW_MS - 60_000);
  await waitForTimeout();

  expect(await fix).toBeNull();
});

test('the timeout returns the most accurate rough fix', async () => {
  const fix = location.getCurrentFix();

  [400, 90, 200].forEach((accuracy) => emitPosition(accuracy));
  await waitForTimeout();

  expect((await fix)?.accuracyM).toBe(90);
});

test('a single fix leaves a background watcher running', async () => {
  const listener = jest.fn();
  location.watchFixes('background', listener);
  const fix = location.getCurrentFix();
  emitPosition(10);
  await fix;

  emitPosition(20);

  expect(listener).toHaveBeenCalledTimes(2);
  expect(countActiveWatches()).toBe(1);
});

test.each([
  ['foreground', 0],
  ['background', 1],
] as const)('in the background, a %s watcher holds %i watches', (scope, expectedCount) => {
  location.watchFixes(scope, jest.fn());

  lifecycle.setForeground(false);

  expect(countActiveWatches()).toBe(expectedCount);
});

test('iOS answers a second request although the library stays silent', async () => {
  const firstStatus = location.requestPermission('foreground');
  geolocation.requestAuthorization.mock.lastCall![0]!();
  await firstStatus;

  expect(await location.requestPermission('foreground')).toBe('granted');
});

test('iOS follows a permission that is revoked in Settings', async () => {
  void location.requestPermission('foreground');
  geolocation.requestAuthorization.mock.lastCall![0]!();

  geolocation.requestAuthorization.mock.lastCall![1]!({} as never);

  expect(await location.requestPermission('foreground')).toBe('denied');
});

describe('on Android', () => {
  let showPrompt: jest.SpyInstance;
  let isGranted: boolean;

  beforeEach(() => {
    Platform.OS = 'android';
    isGranted = false;
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => isGranted);
    showPrompt = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({} as never);
    location = createLocationService(clock, lifecycle);
  });

  test('an accepted prompt is granted', async () => {
    showPrompt.mockImplementation(async () => (isGranted = true));

    expect(await location.requestPermission('foreground')).toBe('granted');
  });

  test('a refused prompt is not shown again', async () => {
    await location.requestPermission('foreground');

    expect(await location.requestPermission('foreground')).toBe('denied');
    expect(showPrompt).toHaveBeenCalledTimes(1);
  });
});
