import * as indexedDb from 'idb-keyval';

import { systemClock } from '@/device/systemClock';
import { createHttpApiClient } from '@/services/api/httpApiClient';

import type { BackingStore } from '../fakes/backingStore';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { FaultyApiClient } from '../fakes/FaultyApiClient';
import demoSite from '../demoSite.json';
import { BrowserDatePicker, BrowserPdfViewer, drawSamplePhoto } from './browserComponents';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';
const SIGNAL_KEY = 'isConnected';

/** What the control panel and the end-to-end tests drive, as `window.putlog`. */
export interface PreviewControls {
  apiUrl: string;
  device: FakeDevice;
  network: FaultyApiClient;
  /** The setting survives a reload. */
  setConnected(isConnected: boolean): void;
  /** Moves the device's date. Timers keep running in real time. */
  advanceClock(durationMs: number): void;
}

declare global {
  interface Window {
    putlog: PreviewControls;
  }
}

function createIndexedDbStore<Value>(name: string): BackingStore<Value> {
  const store = indexedDb.createStore(`putlog-${name}`, name);
  return {
    listKeys: () => indexedDb.keys<string>(store),
    getMany: (keys) => indexedDb.getMany(keys, store),
    setMany: (entries) => indexedDb.setMany(entries, store),
    removeMany: (keys) => indexedDb.delMany(keys, store),
  };
}

export function createPreviewControls(): PreviewControls {
  const apiUrl = new URLSearchParams(location.search).get('apiUrl') ?? DEFAULT_API_URL;
  let clockOffsetMs = 0;
  const clock = { ...systemClock, now: () => Date.now() + clockOffsetMs };
  const device: FakeDevice = {
    ...createFakeDevice(clock, createIndexedDbStore),
    DatePicker: BrowserDatePicker,
    PdfViewer: BrowserPdfViewer,
  };
  device.camera.createPhotoUri = drawSamplePhoto;
  device.location.setPosition(demoSite.positions['On site']);
  device.connectivity.setConnected(sessionStorage.getItem(SIGNAL_KEY) !== 'false');
  document.addEventListener('visibilitychange', () =>
    device.lifecycle.setForeground(!document.hidden),
  );

  return {
    apiUrl,
    device,
    network: new FaultyApiClient(createHttpApiClient(apiUrl, device.files), device),
    setConnected(isConnected) {
      sessionStorage.setItem(SIGNAL_KEY, String(isConnected));
      device.connectivity.setConnected(isConnected);
    },
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
  };
}
