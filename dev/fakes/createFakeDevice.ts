import type { Clock, DeviceServices } from '@/device/types';

import { createMemoryStore, type BackingStore } from './backingStore';
import { createFakeQrScanner, FakeBaseMap, FakeDatePicker, FakePdfViewer } from './components';
import { FakeCamera, FakeLocationService, FakeSpeechRecognizer } from './sensors';
import { createFakeKeychain, FakeFileStore, FakeKeyValueStorage } from './storage';
import {
  FakeConnectivity,
  FakeForegroundService,
  FakeHaptics,
  FakeLifecycle,
  FakeLinks,
  FakeNotifications,
  FakePushChannel,
  FakeSharing,
} from './system';

export interface FakeDevice<DeviceClock extends Clock = Clock> extends DeviceServices {
  clock: DeviceClock;
  storage: FakeKeyValueStorage;
  files: FakeFileStore;
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  location: FakeLocationService;
  foregroundService: FakeForegroundService;
  notifications: FakeNotifications;
  haptics: FakeHaptics;
  speech: FakeSpeechRecognizer;
  camera: FakeCamera;
  sharing: FakeSharing;
  push: FakePushChannel;
}

export function createFakeDevice<DeviceClock extends Clock>(
  clock: DeviceClock,
  createStore: <Value>(name: string) => BackingStore<Value> = createMemoryStore,
): FakeDevice<DeviceClock> {
  const camera = new FakeCamera();
  return {
    clock,
    camera,
    storage: new FakeKeyValueStorage(createStore('storage')),
    keychain: createFakeKeychain(createStore('keychain')),
    files: new FakeFileStore(createStore('files')),
    connectivity: new FakeConnectivity(),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    location: new FakeLocationService(clock),
    foregroundService: new FakeForegroundService(),
    notifications: new FakeNotifications(),
    haptics: new FakeHaptics(),
    speech: new FakeSpeechRecognizer(),
    sharing: new FakeSharing(),
    push: new FakePushChannel(),
    QrScanner: createFakeQrScanner(camera),
    BaseMap: FakeBaseMap,
    PdfViewer: FakePdfViewer,
    DatePicker: FakeDatePicker,
  };
}
