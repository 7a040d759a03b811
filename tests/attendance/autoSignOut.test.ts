import type { AttendanceRecord } from '@/domain/attendance';
import { MINUTE_MS } from '@/domain/time';
import { createAutoSignOutService } from '@/runtime/autoSignOutService';
import type { RecordOf } from '@/types/api';

import { FAKE_PROJECT } from '../../dev/fakes/fakeAccounts';
import type { FakePosition } from '../../dev/fakes/sensors';
import { addCleanup } from '../support/cleanup';
import { createEnvelope } from '../support/records';
import { createServer, flushPromises, TestPhone } from '../support/TestPhone';
import { createAttendance, ON_SITE, OUTSIDE } from './attendanceRecords';

async function createPhone(signInFields: Partial<AttendanceRecord> = {}, autoSignOut = true) {
  const server = createServer();
  server.database.project = { ...FAKE_PROJECT, autoSignOut };
  const signIn = createAttendance('in', '2027-01-12T21:00Z', signInFields);
  server.database.saveRecord('attendance-records', signIn);
  return TestPhone.createSignedIn(server);
}

async function startService(phone: TestPhone) {
  const service = createAutoSignOutService(phone.runtime, phone.device);
  const stopService = service.start();
  addCleanup(stopService);
  await flushPromises();
  return { service, stopService };
}

async function createWatchedPhone(...options: Parameters<typeof createPhone>) {
  const phone = await createPhone(...options);
  await startService(phone);
  return phone;
}

async function stayAt(phone: TestPhone, position: FakePosition, minuteCount: number) {
  phone.device.location.setPosition(position);
  await phone.advanceClock(minuteCount * MINUTE_MS);
}

function listSignOuts(phone: TestPhone) {
  const records = phone.runtime.records.getRecords('attendance-records');
  return [...records.values()].filter((record) => record.type === 'out');
}

test('five minutes outside saves one automatic sign-out', async () => {
  const phone = await createWatchedPhone();

  await stayAt(phone, OUTSIDE, 20);

  expect(listSignOuts(phone)).toMatchObject([{ auto: true, at: '2027-01-13T00:05:00.000Z' }]);
});

test('a notification announces the sign-out', async () => {
  const phone = await createWatchedPhone();

  await stayAt(phone, OUTSIDE, 5);

  expect(phone.device.notifications.shown).toMatchObject([{ title: 'Signed out automatically' }]);
});

test('it works without signal, in the background', async () => {
  const phone = await createWatchedPhone();
  await phone.setConnected(false);
  phone.device.lifecycle.setForeground(false);

  await stayAt(phone, OUTSIDE, 5);

  expect(phone.items).toMatchObject([{ state: 'pending', payload: { auto: true } }]);
});

test('an inside reading restarts the five minutes', async () => {
  const phone = await createWatchedPhone();

  await stayAt(phone, OUTSIDE, 4);
  await stayAt(phone, ON_SITE, 1);
  await stayAt(phone, OUTSIDE, 4);

  expect(listSignOuts(phone)).toEqual([]);
});

test.each([
  ['an inaccurate reading', { ...OUTSIDE, accuracyM: 400 }],
  ['a stale reading', { ...OUTSIDE, ageMs: 10 * MINUTE_MS }],
  ['a reading 30 m outside', { lat: -27.4, lng: 153.1553 }],
])('%s does not confirm an exit', async (_, position) => {
  const phone = await createWatchedPhone();

  await stayAt(phone, OUTSIDE, 1);
  await stayAt(phone, position, 10);

  expect(listSignOuts(phone)).toEqual([]);
});

test('it is suspended during a muster', async () => {
  const phone = await createWatchedPhone();
  const muster = { ...createEnvelope('muster-1'), status: 'active' } as RecordOf<'musters'>;
  phone.server.database.saveRecord('musters', muster);
  await phone.runtime.puller.pull();

  await stayAt(phone, OUTSIDE, 10);
  await stayAt(phone, OUTSIDE, 1);

  expect(listSignOuts(phone)).toEqual([]);
});

test('a phone left at home does not undo a supervisor’s sign-in', async () => {
  const phone = await createWatchedPhone({ recordedBy: 'user-2' });

  await stayAt(phone, OUTSIDE, 10);
  await stayAt(phone, OUTSIDE, 1);

  expect(listSignOuts(phone)).toEqual([]);
});

test('a supervisor’s sign-in ends when a phone that was on site leaves', async () => {
  const phone = await createWatchedPhone({ recordedBy: 'user-2' });

  await stayAt(phone, ON_SITE, 1);
  await stayAt(phone, OUTSIDE, 5);

  expect(listSignOuts(phone)).toHaveLength(1);
});

test('the five minutes continue across a restart', async () => {
  const phone = await createPhone();
  const { stopService } = await startService(phone);
  await stayAt(phone, OUTSIDE, 3);
  stopService();
  await phone.restartApp();
  await startService(phone);

  await phone.advanceClock(2 * MINUTE_MS);

  expect(listSignOuts(phone)).toHaveLength(1);
});

test('a failed save is repeated at the next reading', async () => {
  const phone = await createWatchedPhone();
  phone.device.storage.isFailing = true;
  await stayAt(phone, OUTSIDE, 6);
  phone.device.storage.isFailing = false;

  await phone.advanceClock(MINUTE_MS);

  expect(listSignOuts(phone)).toHaveLength(1);
});

test('a rejected sign-out is not repeated', async () => {
  const phone = await createWatchedPhone();
  jest
    .spyOn(phone.server.database, 'applyWrite')
    .mockReturnValue({ status: 403, body: { code: 'forbidden', detail: 'forbidden' } });

  await stayAt(phone, OUTSIDE, 6);
  await stayAt(phone, OUTSIDE, 6);

  expect(phone.items).toMatchObject([{ state: 'failed' }]);
});

test('the foreground service runs only while signed in', async () => {
  const phone = await createWatchedPhone();
  expect(phone.device.foregroundService.isRunning).toBe(true);

  await stayAt(phone, OUTSIDE, 5);

  expect(phone.device.foregroundService.isRunning).toBe(false);
});

test('location is not watched on a project without automatic sign-out', async () => {
  const phone = await createPhone({}, false);
  const watchFixes = jest.spyOn(phone.device.location, 'watchFixes');

  await startService(phone);

  expect(watchFixes).not.toHaveBeenCalled();
});

test('a denied permission is asked for again on return from the settings', async () => {
  const phone = await createPhone();
  phone.device.location.backgroundPermission = 'denied';
  const { service } = await startService(phone);
  expect(service.status.getState()).toBe('denied');

  await service.openSettings();
  phone.device.location.backgroundPermission = 'granted';
  phone.device.lifecycle.setForeground(true);
  await flushPromises();

  expect(service.status.getState()).toBe('watching');
});
