import { rebaseOnServerRecord } from '@/services/outbox/conflicts';
import { createUpdate } from '@/services/outbox/writeDefinition';
import type { PayloadOf } from '@/types/api';

import { createHazardAssessment, createHazardWrite } from '../support/records';
import { createServer, flushPromises, TestPhone } from '../support/TestPhone';

let phone: TestPhone;
const getVisible = () => phone.runtime.records.getRecords('hazard-assessments').get('hazard-1')!;
const listStored = () => phone.server.database.listRecords('hazard-assessments');
const editVisible = (changes: Partial<PayloadOf<'hazard-assessments'>>) =>
  phone.enqueue(createUpdate('hazard-assessments', getVisible(), changes));

beforeEach(async () => {
  const server = createServer();
  server.database.saveRecord('hazard-assessments', createHazardAssessment());
  phone = await TestPhone.createSignedIn(server);
  await phone.setConnected(false);
  await editVisible({ status: 'under_review' });
  server.database.saveRecord('hazard-assessments', createHazardAssessment({ task: 'Theirs' }));
});

test('a 409 keeps the server copy', async () => {
  await phone.setConnected(true);

  expect(getVisible()).toMatchObject({ task: 'Theirs', status: 'submitted' });
});

test('a 409 folds the later unsent edits into one Conflict', async () => {
  await editVisible({ reviewComment: 'Mine' });

  await phone.setConnected(true);

  expect(phone.items).toMatchObject([
    { state: 'conflict', payload: { status: 'under_review', reviewComment: 'Mine' } },
  ]);
});

test('reapplying sets only the changed fields on the server copy', async () => {
  await phone.setConnected(true);
  const [conflict] = phone.items;

  await phone.runtime.outboxService.replaceConflict(conflict, rebaseOnServerRecord(conflict));
  await flushPromises();

  expect(listStored()).toMatchObject([{ task: 'Theirs', status: 'under_review' }]);
});

test('queued items follow a Conflict that is given a new id', async () => {
  await phone.enqueue(createHazardWrite('child', { parentId: 'hazard-1' }));
  await phone.setConnected(true);

  await phone.runtime.outboxService.replaceConflict(phone.items[0], createHazardWrite('renamed'));
  await flushPromises();

  expect(listStored().at(-1)).toMatchObject({ id: 'child', parentId: 'renamed' });
});

test('a pull does not overwrite an unsent edit', async () => {
  phone.server.interceptRequest = ({ idempotencyKey }) =>
    idempotencyKey ? { status: 503, body: '' } : undefined;

  await phone.setConnected(true);

  expect(phone.runtime.cache.getRecords('hazard-assessments').get('hazard-1')?.task).toBe('Theirs');
  expect(getVisible().status).toBe('under_review');
});

describe('when the user edits the server copy of a record that is in Conflict', () => {
  const reapplyConflict = async () => {
    const [conflict] = phone.items;
    await phone.runtime.outboxService.replaceConflict(conflict, rebaseOnServerRecord(conflict));
    await flushPromises();
  };

  beforeEach(async () => {
    await phone.setConnected(true);
    await editVisible({ reviewComment: 'Mine' });
  });

  test('the later edit does not undo the reapplied one', async () => {
    await reapplyConflict();

    expect(listStored()).toMatchObject([{ status: 'under_review', reviewComment: 'Mine' }]);
  });

  test('a second 409 keeps the values of both edits', async () => {
    phone.server.database.saveRecord('hazard-assessments', createHazardAssessment());

    await reapplyConflict();

    expect(phone.items).toMatchObject([
      { state: 'conflict', payload: { status: 'under_review', reviewComment: 'Mine' } },
    ]);
  });
});
