import { createHazardWrite } from '../support/records';
import { flushPromises, TestPhone } from '../support/TestPhone';

const SECOND_MS = 1000;

let phone: TestPhone;
const listStored = () => phone.server.database.listRecords('hazard-assessments');
const respondToWrites = (status: number) => {
  phone.server.interceptRequest = ({ idempotencyKey }) =>
    idempotencyKey ? { status, body: { code: 'test_error', detail: 'a detail' } } : undefined;
};

beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

test('nothing is attempted or counted without a connection', async () => {
  await phone.setConnected(false);

  await phone.enqueue(createHazardWrite('a'));
  await phone.advanceClock(600 * SECOND_MS);

  expect(phone.writeRequests).toEqual([]);
  expect(phone.items).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test('a 2xx with the expected record marks the item sent', async () => {
  await phone.enqueue(createHazardWrite('a'));

  expect(phone.items).toMatchObject([{ state: 'sent' }]);
});

test('a 2xx with a Wi-Fi login page is a network error', async () => {
  phone.network.setFault('loginPage');

  await phone.enqueue(createHazardWrite('a'));

  expect(phone.items).toMatchObject([{ state: 'pending', lastError: { code: 'network_error' } }]);
});

test.each([408, 429, 500, 503])('status %i leaves the item pending', async (status) => {
  respondToWrites(status);

  await phone.enqueue(createHazardWrite('a'));

  expect(phone.items).toMatchObject([{ state: 'pending', lastError: { isTransient: true } }]);
});

test('retries follow after 5 s, 30 s, and then every 2 min', async () => {
  const attemptTimes: number[] = [];
  const startTime = phone.device.clock.now();
  phone.server.interceptRequest = ({ idempotencyKey }) => {
    if (!idempotencyKey) return undefined;
    attemptTimes.push((phone.device.clock.now() - startTime) / SECOND_MS);
    return { status: 503, body: '' };
  };

  await phone.enqueue(createHazardWrite('a'));
  await phone.advanceClock(300 * SECOND_MS);

  expect(attemptTimes).toEqual([0, 5, 35, 155, 275]);
});

test('an item shows as failed after 5 attempts', async () => {
  phone.network.setFault('dropRequest');

  await phone.enqueue(createHazardWrite('a'));
  await phone.advanceClock(275 * SECOND_MS);

  expect(phone.items).toMatchObject([{ state: 'failed', attempts: 5 }]);
});

test('an item that failed for a transient cause still retries', async () => {
  phone.network.setFault('dropRequest');
  await phone.enqueue(createHazardWrite('a'));
  await phone.advanceClock(275 * SECOND_MS);

  phone.network.setFault('none');
  await phone.advanceClock(120 * SECOND_MS);

  expect(phone.items).toMatchObject([{ state: 'sent' }]);
});

test.each([
  ['reconnecting', () => phone.device.connectivity.setConnected(true)],
  ['returning to the foreground', () => phone.device.lifecycle.setForeground(true)],
])('%s retries at once', async (_, triggerEvent) => {
  phone.network.setFault('dropRequest');
  await phone.enqueue(createHazardWrite('a'));
  phone.network.setFault('none');

  triggerEvent();
  await flushPromises();

  expect(phone.items).toMatchObject([{ state: 'sent' }]);
});

test('concurrent 401s share one refresh, and the write is sent again', async () => {
  phone.server.expireAccessTokens();

  await Promise.all([phone.runtime.puller.pull(), phone.enqueue(createHazardWrite('a'))]);

  expect(phone.network.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  expect(listStored()).toHaveLength(1);
});

test('a refused refresh pauses the outbox and keeps the item', async () => {
  phone.server.signedInUserIds.clear();

  await phone.enqueue(createHazardWrite('a'));
  await phone.advanceClock(600 * SECOND_MS);

  expect(phone.writeRequests).toHaveLength(1);
  expect(phone.items).toMatchObject([{ state: 'pending' }]);
  expect(phone.runtime.session.getState().expiredUserIds).toEqual(['user-1']);
});

test('a paused outbox resumes when its user signs in again', async () => {
  phone.server.signedInUserIds.clear();
  await phone.enqueue(createHazardWrite('a'));

  await phone.signIn('user-1');

  expect(listStored()).toHaveLength(1);
});

test('any other 4xx fails at once, with lastError and no retry', async () => {
  respondToWrites(422);

  await phone.enqueue(createHazardWrite('a'));
  await phone.advanceClock(600 * SECOND_MS);

  expect(phone.items).toMatchObject([
    { state: 'failed', attempts: 1, lastError: { code: 'test_error', detail: 'a detail' } },
  ]);
});

test('the user can retry a rejected item', async () => {
  respondToWrites(422);
  await phone.enqueue(createHazardWrite('a'));
  phone.server.interceptRequest = undefined;

  await phone.runtime.outboxService.retryItem(phone.items[0]);
  await flushPromises();

  expect(listStored()).toHaveLength(1);
});

test('a lost response stores one record, with no conflict', async () => {
  phone.network.setFault('dropResponse');
  await phone.enqueue(createHazardWrite('a'));

  phone.network.setFault('none');
  await phone.advanceClock(5 * SECOND_MS);

  expect(new Set(phone.writeRequests.map((request) => request.idempotencyKey)).size).toBe(1);
  expect(listStored()).toHaveLength(1);
  expect(phone.items).toMatchObject([{ state: 'sent' }]);
});
