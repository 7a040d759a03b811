import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { MAX_CURRENT_CACHE_AGE_MS } from '@/hooks/useCacheAge';
import type { RecordOf } from '@/types/api';

import { createEnvelope, createScaffold, createTag } from '../support/records';
import { drawSignature, pressButton, renderApp, settleApp, typeText } from '../support/renderApp';
import { START_TIME_MS, type TestPhone } from '../support/TestPhone';

const TEMPLATE: RecordOf<'checklist-templates'> = {
  ...createEnvelope('checklist-tag'),
  name: 'Scaffold inspection',
  targetType: 'tag',
  items: [{ id: 'ties', section: 'Structure', text: 'Ties in place' }],
};
const RED_TAG = createTag({ colour: 'red', restrictionIds: ['r0'] });

function createRecords(tags = [createTag()]) {
  return { tags, scaffolds: [createScaffold()], 'checklist-templates': [TEMPLATE] };
}

function selectChoice(name: string) {
  return settleApp(() => fireEvent.press(screen.getByRole('radio', { name })));
}

function scanCode(phone: TestPhone, text: string) {
  return settleApp(() => phone.device.camera.codes.emit(text));
}

/** Sets the device's date without running the timers in between. */
function setDeviceTime(phone: TestPhone, timeMs: number) {
  jest.spyOn(phone.device.clock, 'now').mockReturnValue(timeMs);
  return settleApp(() => phone.device.lifecycle.setForeground(true));
}

async function submitPass() {
  await selectChoice('Pass');
  await pressButton('Review and sign');
  await pressButton('Tap to sign');
  drawSignature();
  await pressButton('Save signature');
  await pressButton('Submit as passed');
}

describe('expiry in Brisbane, whose midnight is 14:00 UTC', () => {
  const records = createRecords([createTag({ expiresAt: '2027-01-13' })]);

  test.each([
    ['a minute before midnight', -MINUTE_MS, 'Green tag'],
    ['at midnight', 0, 'Expired tag'],
  ])('%s', async (_, offsetMs, expectedLabel) => {
    const phone = await renderApp({ records, link: 'tagDetail/tag-1', isConnected: false });

    await setDeviceTime(phone, START_TIME_MS + 14 * HOUR_MS + offsetMs);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

test('setting the clock back does not revive an expired tag', async () => {
  const records = createRecords([createTag({ expiresAt: '2027-01-12' })]);
  const phone = await renderApp({ records, link: 'tagDetail/tag-1', isConnected: false });

  await setDeviceTime(phone, START_TIME_MS - 3 * DAY_MS);

  expect(screen.getByText('Expired tag')).toBeOnTheScreen();
});

test('scanning a green tag on a red scaffold reads "Do not use"', async () => {
  const records = createRecords([createTag(), { ...RED_TAG, id: 'tag-2', code: 'T-2' }]);
  const phone = await renderApp({ records, link: 'scan', isConnected: false });

  await scanCode(phone, 'T-1042');

  expect(screen.getByText('Do not use')).toBeOnTheScreen();
});

test.each(['T-9999', '', '__proto__', 'https://example.com/?a=(', 'x'.repeat(4000)])(
  'unknown code %# is reported',
  async (text) => {
    const phone = await renderApp({ records: createRecords(), link: 'scan' });

    await scanCode(phone, text);

    expect(screen.getByText('Tag not on this project')).toBeOnTheScreen();
  },
);

test('offline, an unknown code adds the age of the tag list', async () => {
  const phone = await renderApp({ records: createRecords(), link: 'scan', isConnected: false });

  await scanCode(phone, 'T-9999');

  expect(screen.getByText(/The tag list was last updated just now/)).toBeOnTheScreen();
});

test('a status that the server has just confirmed has no warning', async () => {
  await renderApp({ records: createRecords(), link: 'tagDetail/tag-1' });

  expect(screen.queryByText(/^Not live/)).toBeNull();
});

test('a status is marked as not live when the phone has signal but requests fail', async () => {
  const phone = await renderApp({ records: createRecords(), link: 'tagDetail/tag-1' });
  phone.network.setFault('serverError');

  await settleApp(() => phone.advanceClock(MINUTE_MS));

  expect(screen.getByText(/^Not live/)).toBeOnTheScreen();
});

test('a status is marked as not live while an overdue pull has no response', async () => {
  const phone = await renderApp({ records: createRecords(), link: 'tagDetail/tag-1' });
  phone.network.setFault('delay');

  await setDeviceTime(phone, START_TIME_MS + MAX_CURRENT_CACHE_AGE_MS + MINUTE_MS);

  expect(screen.getByText('Not live. Updated 3 min ago')).toBeOnTheScreen();
});

test('a scaffold can be reported unsafe from its own screen', async () => {
  await renderApp({
    records: createRecords(),
    link: 'scaffoldDetail/scaffold-1',
    isConnected: false,
  });
  await pressButton('Report unsafe');
  await typeText('What is wrong?', 'Bent standard');

  await pressButton('Turn tag red');

  expect(screen.getByText('Red tag')).toBeOnTheScreen();
});

test('a checklist that was answered on an earlier day asks for another check', async () => {
  const phone = await renderApp({
    records: createRecords(),
    link: 'tagInspection/tag-1',
    isConnected: false,
  });
  await selectChoice('Pass');

  await setDeviceTime(phone, START_TIME_MS + DAY_MS);

  expect(screen.getByText(/^These answers are old/)).toBeOnTheScreen();
});

test('a member without the tag permission can only turn a tag red', async () => {
  const permissions = ['tags:read' as const, 'scaffolds:read' as const];
  await renderApp({ records: createRecords(), permissions, link: 'tagStatusChange/tag-1' });

  expect(screen.getByRole('button', { name: 'Turn tag red' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Green' })).toBeNull();
});

test('a green does not clear a red that arrived after its form opened', async () => {
  const phone = await renderApp({
    records: createRecords([RED_TAG]),
    link: 'tagStatusChange/tag-1',
  });
  await settleApp(() => {
    phone.server.database.saveRecord('tags', { ...RED_TAG, restrictionIds: ['r0', 'r1'] });
  });
  await screen.findByText('A new problem was reported');

  await selectChoice('Green');
  await typeText('What was put right?', 'Tie replaced');
  await pressButton('Save change');

  expect(phone.server.database.listRecords('tag-status-changes')).toMatchObject([
    { clearedRestrictionIds: ['r0'] },
  ]);
});

test('dismantling the only red tag warns that the scaffold will read as safe', async () => {
  const records = createRecords([RED_TAG, createTag({ id: 'tag-2', code: 'T-2' })]);
  await renderApp({ records, link: 'tagStatusChange/tag-1' });

  await selectChoice('Dismantled');

  expect(screen.getByText('The scaffold will read “Safe to use”')).toBeOnTheScreen();
});

test('a new tag cannot reuse a code', async () => {
  await renderApp({ records: createRecords(), link: 'tagIssue' });
  await typeText('Tag code', 't-1042');

  await pressButton('Raise tag');

  expect(screen.getAllByText('Another tag already has this code')).not.toHaveLength(0);
});

test('a checklist opens with nothing selected', async () => {
  await renderApp({ records: createRecords(), link: 'tagInspection/tag-1' });

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(3);
});

test('a failed item needs a note', async () => {
  await renderApp({ records: createRecords(), link: 'tagInspection/tag-1' });
  await selectChoice('Fail');

  await pressButton('Review and sign');

  expect(screen.getByText('Say what is wrong')).toBeOnTheScreen();
});

test('a pass keeps a red tag red unless another colour is chosen', async () => {
  await renderApp({ records: createRecords([RED_TAG]), link: 'tagInspection/tag-1' });

  await submitPass();

  expect(screen.getByText(/T-1042: red, to/)).toBeOnTheScreen();
});

test('a pass on a phone that is known to be fast renews from the server date', async () => {
  const phone = await renderApp({ records: createRecords(), link: 'tagInspection/tag-1' });
  await setDeviceTime(phone, START_TIME_MS + 40 * DAY_MS);

  await submitPass();

  expect(screen.getByText('T-1042: green, to Wed 20 Jan')).toBeOnTheScreen();
});

test('a red made offline is shown as waiting on its tag', async () => {
  await renderApp({ records: createRecords(), link: 'tagDetail/tag-1', isConnected: false });
  await pressButton('Report unsafe');
  await typeText('What is wrong?', 'Bent standard');

  await pressButton('Turn tag red');

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('a scaffold is registered at the GPS position', async () => {
  const phone = await renderApp({ link: 'scaffoldRegistration' });
  phone.device.location.setPosition({ lat: -27.401, lng: 153.151 });
  await typeText('Name', 'Drum D-9');
  await pressButton('Use my position');
  for (const label of ['Height', 'Length', 'Width']) await typeText(label, '4');

  await pressButton('Register scaffold');

  expect(phone.server.database.listRecords('scaffolds')).toMatchObject([
    { name: 'Drum D-9', lat: -27.401, lng: 153.151, heightM: 4 },
  ]);
});

test('a raised tag opens with its status', async () => {
  await renderApp({ records: createRecords([]), link: 'scaffoldDetail/scaffold-1' });
  await pressButton('Raise a tag');
  await typeText('Tag code', 't-7');
  for (const name of ['Yellow', 'Medium', 'Yes']) await selectChoice(name);

  await pressButton('Raise tag');

  expect(screen.getByText('Use with caution')).toBeOnTheScreen();
});

test('after an inspection, the nearest due tag is offered', async () => {
  const dueTag = (id: string) =>
    createTag({ id, code: id, scaffoldId: id, expiresAt: '2027-01-13' });
  const records = createRecords([createTag(), dueTag('FAR'), dueTag('NEAR')]);
  records.scaffolds.push(
    createScaffold({ id: 'FAR', lat: -27.404 }),
    createScaffold({ id: 'NEAR', lat: -27.401 }),
  );
  await renderApp({ records, link: 'tagInspection/tag-1' });

  await submitPass();

  expect(screen.getByRole('button', { name: 'Next: NEAR' })).toBeOnTheScreen();
});

test('the Home tile opens the tags that it counts', async () => {
  const later = createTag({ id: 'tag-2', code: 'T-2', expiresAt: '2027-02-10' });
  await renderApp({ records: createRecords([createTag(), later]) });

  await pressButton(/^Tags: 1 expiring/);

  expect(screen.getAllByText(/^T-/).map((row) => row.props.children)).toEqual(['T-1042 · E-101']);
});

test('an inspection report is shared as a PDF without signal', async () => {
  const records = createRecords();
  const phone = await renderApp({ records, link: 'tagInspection/tag-1', isConnected: false });
  await submitPass();

  await pressButton('Share report');

  await waitFor(
    () => expect(phone.device.sharing.shares).toMatchObject([{ mimeType: 'application/pdf' }]),
    { timeout: 20_000 },
  );
});
