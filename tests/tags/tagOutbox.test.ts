import type { Tag, TagColour } from '@/domain/tagStatus';
import type { Write } from '@/services/outbox/writeDefinition';

import { createHazardWrite, createScaffold, createTag } from '../support/records';
import { createServer, TestPhone } from '../support/TestPhone';

const RED_TAG: Partial<Tag> = { colour: 'red', restrictionIds: ['r0'] };

function createChange(id: string, colour: TagColour, clearedRestrictionIds: string[] = []): Write {
  const at = '2027-01-13T00:00:00.000Z';
  const payload = { tagId: 'tag-1', colour, reason: 'Test', at, clearedRestrictionIds };
  return { entity: 'tag-status-changes', id, payload };
}

async function createOfflinePhone(tagFields: Partial<Tag> = {}): Promise<TestPhone> {
  const server = createServer();
  server.database.saveRecord('scaffolds', createScaffold());
  server.database.saveRecord('tags', createTag(tagFields));
  const phone = await TestPhone.createSignedIn(server);
  await phone.setConnected(false);
  return phone;
}

function getColour(phone: TestPhone) {
  return phone.runtime.records.getRecords('tags').get('tag-1')?.colour;
}

test('a red is sent before older normal items', async () => {
  const phone = await createOfflinePhone();
  await phone.enqueue(createHazardWrite('hazard-1'), createChange('r1', 'red'));

  await phone.setConnected(true);

  expect(phone.writeRequests[0].path).toBe('/tag-status-changes/r1');
});

test('green then red offline shows red', async () => {
  const phone = await createOfflinePhone(RED_TAG);

  await phone.enqueue(createChange('g1', 'green', ['r0']), createChange('r1', 'red'));

  expect(getColour(phone)).toBe('red');
});

test('an unsent green shows on the phone', async () => {
  const phone = await createOfflinePhone(RED_TAG);

  await phone.enqueue(createChange('g1', 'green', ['r0']));

  expect(getColour(phone)).toBe('green');
});

test.each([
  ['green relaxes nothing', RED_TAG, createChange('g1', 'green', ['r0'])],
  ['red still shows', {}, createChange('r1', 'red')],
])('a rejected %s', async (_, tagFields, change) => {
  const phone = await createOfflinePhone(tagFields);
  await phone.enqueue(change);
  phone.network.setFault('refuseWrites');

  await phone.setConnected(true);

  expect(getColour(phone)).toBe('red');
});

test('a green waits for the unsent red that it clears', async () => {
  const phone = await createOfflinePhone();
  await phone.enqueue(createChange('r1', 'red'), createChange('g1', 'green', ['r1']));
  phone.network.setFault('refuseWrites');

  await phone.setConnected(true);

  expect(phone.writeRequests.map(({ path }) => path)).toEqual(['/tag-status-changes/r1']);
});
