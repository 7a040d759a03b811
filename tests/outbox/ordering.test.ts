import { DAY_MS } from '@/domain/time';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import { buildQueue, selectPriorityItem } from '@/services/outbox/queue';
import { createUpdate, PRIORITY } from '@/services/outbox/writeDefinition';

import { FAULT_DELAY_MS } from '../../dev/fakes/FaultyApiClient';
import { createHazardWrite } from '../support/records';
import { flushPromises, START_TIME_MS, TestPhone } from '../support/TestPhone';

let phone: TestPhone;
const listStoredIds = () =>
  phone.server.database.listRecords('hazard-assessments').map(({ id }) => id);

function refuseRecord(id: string, status: number) {
  phone.server.interceptRequest = ({ path }) =>
    path.endsWith(`/${id}`) ? { status, body: '' } : undefined;
}

async function createSignedWrite(id: string) {
  const signatureUri = await phone.runtime.media.saveSignature('M0 0L9 9');
  const signatures = [{ userId: 'user-1', at: '2027-01-13T00:00:00.000Z', signatureUri }];
  return { signatureUri, write: createHazardWrite(id, { signatures }) };
}

beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

test('creation order survives a clock change', async () => {
  await phone.setConnected(false);
  await phone.enqueue(createHazardWrite('first'));
  phone.device.clock.setTime(START_TIME_MS - DAY_MS);
  await phone.enqueue(createHazardWrite('second'));

  await phone.restartApp();
  await phone.setConnected(true);

  expect(listStoredIds()).toEqual(['first', 'second']);
});

test('an item in backoff holds back later items', async () => {
  refuseRecord('first', 503);

  await phone.enqueue(createHazardWrite('first'), createHazardWrite('second'));

  expect(listStoredIds()).toEqual([]);
});

test('later items pass an item that the server keeps failing', async () => {
  refuseRecord('first', 500);

  await phone.enqueue(createHazardWrite('first'), createHazardWrite('second'));
  await phone.advanceClock(275_000);

  expect(listStoredIds()).toEqual(['second']);
});

test('a rejected item holds back only the items that refer to its record', async () => {
  refuseRecord('parent', 422);

  await phone.enqueue(
    createHazardWrite('parent'),
    createHazardWrite('child', { parentId: 'parent' }),
    createHazardWrite('unrelated'),
  );

  expect(listStoredIds()).toEqual(['unrelated']);
});

test('an edit saved while the earlier save is in flight is sent after it', async () => {
  phone.network.setFault('delay');
  await phone.enqueue(createHazardWrite('a'));
  const unsent = phone.runtime.records.getRecords('hazard-assessments').get('a')!;

  await phone.enqueue(createUpdate('hazard-assessments', unsent, { status: 'under_review' }));
  await phone.advanceClock(2 * FAULT_DELAY_MS);

  expect(phone.items.map(({ state }) => state)).toEqual(['sent', 'sent']);
  expect(phone.server.database.listRecords('hazard-assessments')).toMatchObject([
    { status: 'under_review' },
  ]);
});

test('a high-priority item takes along the unsent record that it refers to', async () => {
  await phone.setConnected(false);
  await phone.enqueue(
    createHazardWrite('unrelated'),
    createHazardWrite('parent'),
    createHazardWrite('urgent', { parentId: 'parent' }),
  );
  const getPriority = (item: OutboxItem) =>
    item.recordId === 'urgent' ? PRIORITY.redEvent : PRIORITY.normal;

  const nextItem = selectPriorityItem(buildQueue(phone.items, getPriority), () => false);

  expect(nextItem?.recordId).toBe('parent');
});

test('a stalled upload holds back no other record', async () => {
  phone.network.setFault('stallUploads');

  await phone.enqueue((await createSignedWrite('signed')).write, createHazardWrite('later'));

  expect(listStoredIds()).toEqual(['signed', 'later']);
});

test('a record waits until its last file is acknowledged', async () => {
  phone.network.setFault('stallUploads');
  const { write, signatureUri } = await createSignedWrite('signed');
  await phone.enqueue(write);
  expect(phone.items).toMatchObject([{ state: 'pending' }]);

  phone.network.setFault('none');
  await flushPromises();

  expect(phone.items).toMatchObject([{ state: 'sent' }]);
  expect(await phone.server.mediaStore.listKeys()).toEqual([signatureUri]);
});

test('an upload stays pending however often it fails', async () => {
  phone.network.uploadMedia = async () => ({ status: 503, body: '' });

  await phone.enqueue((await createSignedWrite('signed')).write);
  await phone.advanceClock(1_000_000);

  expect(phone.items).toMatchObject([{ state: 'pending' }]);
});
