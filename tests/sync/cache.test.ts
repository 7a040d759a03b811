import { createFakeUser } from '../../dev/fakes/fakeAccounts';
import { createHazardWrite, createTag, createWorkPack } from '../support/records';
import { createServer, flushPromises, TestPhone } from '../support/TestPhone';

let phone: TestPhone;
const getTags = () => phone.runtime.records.getRecords('tags');

async function saveTag(fields: Parameters<typeof createTag>[0]) {
  phone.server.database.saveRecord('tags', createTag(fields));
  await flushPromises();
}

beforeEach(async () => {
  const server = createServer();
  server.database.saveRecord('tags', createTag());
  phone = await TestPhone.createSignedIn(server);
});

test('records open after a restart with no signal', async () => {
  await phone.setConnected(false);

  await phone.restartApp();

  expect(getTags().get('tag-1')?.code).toBe('T-1042');
});

test('an announcement pulls the change', async () => {
  await saveTag({ colour: 'red' });

  expect(getTags().get('tag-1')?.colour).toBe('red');
});

test('a refresh with nothing new is one request', async () => {
  phone.network.requests.length = 0;

  await phone.runtime.puller.pull();

  expect(phone.network.requests).toMatchObject([{ path: '/projects/project-1/revisions' }]);
});

test('a page that storage refuses does not advance the cursor', async () => {
  phone.device.storage.isFailing = true;
  await saveTag({ colour: 'red' });
  phone.device.storage.isFailing = false;

  await phone.runtime.puller.pull();

  expect(getTags().get('tag-1')?.colour).toBe('red');
});

test('a change to one entity keeps the others’ record maps', async () => {
  const tagsBefore = getTags();

  phone.server.database.saveRecord('work-packs', createWorkPack());
  await phone.enqueue(createHazardWrite('a'));

  expect(getTags()).toBe(tagsBefore);
});

test('compaction keeps every record', async () => {
  for (let index = 2; index <= 220; index += 1) await saveTag({ id: `tag-${index}` });
  await phone.setConnected(false);

  await phone.restartApp();

  const keys = await phone.device.storage.getAllKeys();
  expect(keys.filter((key) => key.includes('/tags/')).length).toBeLessThan(50);
  expect(getTags().size).toBe(220);
});

test('a change of permissions resets the cache and keeps unsent items', async () => {
  phone.network.setFault('refuseWrites');
  await phone.enqueue(createHazardWrite('a'));
  phone.server.database.clear();
  phone.server.users = [createFakeUser('user-1', 'Priya Nair', ['hazards:read'])];

  await phone.runtime.puller.pull();

  expect(getTags().size).toBe(0);
  expect(phone.items).toHaveLength(1);
});
