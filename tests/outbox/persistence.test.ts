import { DAY_MS } from '@/domain/time';
import { removeExpiredItems } from '@/services/outbox/retention';
import { createUpdate } from '@/services/outbox/writeDefinition';

import { createFakeUser, FAKE_USER } from '../../dev/fakes/fakeAccounts';
import { createHazardWrite } from '../support/records';
import { flushPromises, START_TIME_MS, TestPhone } from '../support/TestPhone';

let phone: TestPhone;
const listStored = () => phone.server.database.listRecords('hazard-assessments');

beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

test('an item survives a restart while offline', async () => {
  await phone.setConnected(false);
  await phone.enqueue(createHazardWrite('a'));

  await phone.restartApp();
  await phone.setConnected(true);

  expect(listStored()).toMatchObject([{ id: 'a' }]);
});

test('an item that was sending when the app was killed returns to pending', async () => {
  phone.network.setFault('delay');
  await phone.enqueue(createHazardWrite('a'));
  expect(phone.items).toMatchObject([{ state: 'sending' }]);
  phone.device.connectivity.isConnected = false;

  await phone.restartApp();

  expect(phone.items).toMatchObject([{ state: 'pending' }]);
});

test('a failing storage write rejects and queues nothing', async () => {
  phone.device.storage.isFailing = true;

  await expect(phone.enqueue(createHazardWrite('a'))).rejects.toThrow();

  expect(phone.items).toEqual([]);
});

test('stored items still send while storage is failing', async () => {
  await phone.setConnected(false);
  await phone.enqueue(createHazardWrite('a'));
  phone.device.storage.isFailing = true;

  await phone.setConnected(true);

  expect(listStored()).toHaveLength(1);
});

test('an unreadable item is set aside and reported', async () => {
  await phone.device.storage.setMany({ 'outbox/user-1/a': '{"version":1,"da' });

  await phone.restartApp();

  const key = 'quarantine/outbox/user-1/a';
  expect(await phone.device.storage.getMany([key])).toEqual({ [key]: '{"version":1,"da' });
  expect(phone.runtime.status.getState().quarantinedCount).toBe(1);
});

test.each([
  [6, 1],
  [8, 0],
])('after %i days the phone holds %i sent items', async (dayCount, expectedCount) => {
  await phone.enqueue(createHazardWrite('a'));

  const serverTimeMs = START_TIME_MS + dayCount * DAY_MS;
  await removeExpiredItems(phone.runtime.outbox, phone.device.files, serverTimeMs);

  expect(phone.items).toHaveLength(expectedCount);
});

test('a new sync epoch resends sent items under their original keys', async () => {
  await phone.enqueue(createHazardWrite('a'));
  phone.server.database.clear();
  phone.server.syncEpoch = 'epoch-2';

  await phone.runtime.puller.pull();
  await flushPromises();

  const [firstKey, secondKey] = phone.writeRequests.map((request) => request.idempotencyKey);
  expect(secondKey).toBe(firstKey);
  expect(listStored()).toMatchObject([{ id: 'a' }]);
});

test('an unsent edit does not overtake an older one that a restore removed', async () => {
  await phone.enqueue(createHazardWrite('a', { task: 'Older' }));
  const [stored] = listStored();
  phone.server.database.clear();
  phone.server.syncEpoch = 'epoch-2';

  await phone.enqueue(createUpdate('hazard-assessments', stored, { task: 'Newer' }));
  await phone.advanceClock(5000);

  expect(listStored()).toMatchObject([{ task: 'Newer' }]);
});

test('an old muster call that the server holds needs no new confirmation', async () => {
  const payload = { musterType: 'gas', status: 'active', endReason: '' } as const;
  await phone.enqueue({ entity: 'musters', id: 'muster-1', payload });
  phone.device.clock.setTime(START_TIME_MS + DAY_MS);
  phone.server.syncEpoch = 'epoch-2';

  await phone.runtime.puller.pull();
  await flushPromises();

  expect(phone.items).toMatchObject([{ state: 'sent', receipt: { syncEpoch: 'epoch-2' } }]);
});

describe('when a second user signs in on a phone with unsent work', () => {
  beforeEach(async () => {
    phone.server.users = [FAKE_USER, createFakeUser('user-2', 'Dale McKinnon')];
    phone.server.interceptRequest = ({ idempotencyKey }) =>
      idempotencyKey ? { status: 503, body: '' } : undefined;
    await phone.enqueue(createHazardWrite('a'));
    await phone.runtime.account.logOut();
    await phone.signIn('user-2');
    phone.server.interceptRequest = undefined;
  });

  test('the work is sent under its author', async () => {
    await phone.advanceClock(5000);

    expect(listStored()).toMatchObject([{ id: 'a', createdBy: 'user-1' }]);
  });

  test('the second user does not see the unsent record', () => {
    expect(phone.runtime.records.getRecords('hazard-assessments').size).toBe(0);
  });

  test('the author sees the sent record before their next pull', async () => {
    await phone.advanceClock(5000);
    await phone.runtime.account.logOut();
    phone.server.interceptRequest = ({ path }) =>
      path.endsWith('/revisions') ? { status: 503, body: '' } : undefined;

    await phone.signIn('user-1');

    expect(phone.runtime.records.getRecords('hazard-assessments').has('a')).toBe(true);
  });

  test('the author’s token is revoked once the work is sent', async () => {
    await phone.advanceClock(5000);

    expect([...phone.server.signedInUserIds]).toEqual(['user-2']);
    expect(await phone.runtime.tokenVault.getTokens('user-1')).toBeNull();
  });
});
