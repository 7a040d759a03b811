import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_UNSENT_START_MS } from '@/domain/musters';

import { pressButton, renderApp, settleApp, typeText } from '../support/renderApp';
import { START_TIME_MS, type TestPhone } from '../support/TestPhone';
import { createMuster, createRoster, DALE } from './musterRecords';

const RECORDS = {
  people: [DALE],
  musters: [createMuster()],
  'muster-rosters': [createRoster({ [DALE.id]: 'in' })],
};

async function openConfirmation(): Promise<void> {
  await settleApp(() => fireEvent.press(screen.getByRole('radio', { name: 'Fire' })));
  await pressButton('Start muster');
}

async function startOffline(): Promise<TestPhone> {
  const phone = await renderApp({ link: 'musterStart', isConnected: false });
  await openConfirmation();
  await pressButton('Confirm');
  return phone;
}

async function reconnectAfterExpiry(phone: TestPhone): Promise<void> {
  phone.device.clock.setTime(START_TIME_MS + MAX_UNSENT_START_MS + 1);
  await settleApp(() => phone.setConnected(true));
}

test('nothing is sent before Confirm is pressed', async () => {
  const phone = await renderApp({ link: 'musterStart' });

  await openConfirmation();

  expect(screen.getByText('Call a muster: fire?')).toBeOnTheScreen();
  expect(phone.writeRequests).toEqual([]);
});

test('an unsent start says that nobody has been alerted, until the server has it', async () => {
  const phone = await startOffline();
  expect(screen.getByText('Nobody has been alerted')).toBeOnTheScreen();

  await settleApp(() => phone.setConnected(true));

  expect(screen.queryByText(/Nobody has been alerted/)).toBeNull();
});

test('a start that is unsent after 10 minutes is sent only when confirmed again', async () => {
  const phone = await startOffline();
  await reconnectAfterExpiry(phone);
  expect(phone.server.database.listRecords('musters')).toEqual([]);

  await pressButton('Call again');
  await pressButton('Confirm');

  expect(phone.server.database.listRecords('musters')).toMatchObject([{ musterType: 'fire' }]);
});

test('a start that awaits confirmation does not hold back its check-ins', async () => {
  const phone = await startOffline();
  await pressButton('Check in to the muster');

  await reconnectAfterExpiry(phone);

  expect(phone.server.database.listRecords('muster-check-ins')).toHaveLength(1);
});

test('a muster cannot end without a reason while someone is missing', async () => {
  const phone = await renderApp({ records: RECORDS, link: 'musterEnd' });

  await pressButton('End with people missing');

  expect(screen.getAllByText('Say why the muster ends with people missing')).not.toEqual([]);
  expect(phone.writeRequests).toEqual([]);
});

test('a muster ends with its reason', async () => {
  const phone = await renderApp({ records: RECORDS, link: 'musterEnd' });
  await typeText('Reason for ending', 'Dale is at home');

  await pressButton('End with people missing');

  expect(phone.server.database.listRecords('musters')).toMatchObject([
    { status: 'ended', endReason: 'Dale is at home' },
  ]);
});
