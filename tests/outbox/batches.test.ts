import { createUpdate } from '@/services/outbox/writeDefinition';

import { createHazardAssessment, createHazardWrite } from '../support/records';
import { TestPhone } from '../support/TestPhone';

let phone: TestPhone;
const listStoredIds = () =>
  phone.server.database.listRecords('hazard-assessments').map(({ id }) => id);
const listBatchSizes = () =>
  phone.network.requests
    .filter(({ path }) => path === '/writes')
    .map(({ body }) => (body as { writes: unknown[] }).writes.length);
const getItem = (recordId: string) => phone.items.find((item) => item.recordId === recordId);
const createIds = (count: number) => Array.from({ length: count }, (_, index) => `r${index}`);
const enqueueBacklog = (count: number, task = 'Add a lift') =>
  phone.enqueue(...createIds(count).map((id) => createHazardWrite(id, { task })));

function answerPath(pathSuffix: string, status: number) {
  phone.server.interceptRequest = ({ path }) =>
    path.endsWith(pathSuffix) ? { status, body: '' } : undefined;
}

beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

test('a backlog is sent in order, in batches of 100', async () => {
  await enqueueBacklog(250);

  expect(listBatchSizes()).toEqual([100, 100, 50]);
  expect(listStoredIds()).toEqual(createIds(250));
  expect(phone.items.every(({ state }) => state === 'sent')).toBe(true);
});

test('large records make smaller batches', async () => {
  await enqueueBacklog(18, 'x'.repeat(10_000));

  expect(listBatchSizes()).toEqual([9, 9]);
});

test('a rejected item holds back only its dependents, which count no attempt', async () => {
  answerPath('/r1', 422);
  await phone.setConnected(false);
  await enqueueBacklog(5);
  await phone.enqueue(createHazardWrite('child', { parentId: 'r1' }), createHazardWrite('last'));

  await phone.setConnected(true);

  expect(listStoredIds()).toEqual(['r0', 'r2', 'r3', 'r4', 'last']);
  expect(getItem('r1')).toMatchObject({ state: 'failed', attempts: 1 });
  expect(getItem('child')).toMatchObject({ state: 'pending', attempts: 0 });
});

test('a server error on one item holds back the later items', async () => {
  answerPath('/r2', 500);

  await enqueueBacklog(6);

  expect(listStoredIds()).toEqual(['r0', 'r1']);
  expect(getItem('r2')).toMatchObject({ state: 'pending', lastError: { isTransient: true } });
});

test('a 409 in a batch folds the later edits into one Conflict', async () => {
  const getVisible = () => phone.runtime.records.getRecords('hazard-assessments').get('hazard-1')!;
  phone.server.database.saveRecord('hazard-assessments', createHazardAssessment());
  await phone.runtime.puller.pull();
  await phone.setConnected(false);
  await phone.enqueue(createUpdate('hazard-assessments', getVisible(), { task: 'First' }));
  await phone.enqueue(createUpdate('hazard-assessments', getVisible(), { task: 'Second' }));
  await enqueueBacklog(5);
  phone.server.database.saveRecord('hazard-assessments', createHazardAssessment());

  await phone.setConnected(true);

  expect(phone.items.filter(({ state }) => state !== 'sent')).toMatchObject([
    { state: 'conflict', payload: { task: 'Second' } },
  ]);
});

test('after a lost response, each record is stored once and the next batch is smaller', async () => {
  phone.network.setFault('dropResponse');
  await enqueueBacklog(20);

  phone.network.setFault('none');
  await phone.advanceClock(5000);

  expect(listBatchSizes()).toEqual([20, 10, 9]);
  expect(listStoredIds()).toEqual(createIds(20));
  expect(phone.items.every(({ state }) => state === 'sent')).toBe(true);
});

test('batching continues after a small batch gets no response', async () => {
  phone.network.setFault('dropRequest');
  await enqueueBacklog(6);

  phone.network.setFault('none');
  await phone.advanceClock(5000);

  expect(listBatchSizes()).toEqual([6, 5]);
});

test('a Wi-Fi login page acknowledges nothing', async () => {
  phone.network.setFault('loginPage');

  await enqueueBacklog(5);

  expect(phone.items.map(({ state }) => state)).toEqual(Array(5).fill('pending'));
});

test('if the batch route is refused, the items are sent one at a time', async () => {
  answerPath('/writes', 413);

  await enqueueBacklog(12);

  expect(listStoredIds()).toEqual(createIds(12));
});
