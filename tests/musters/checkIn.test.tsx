import { fireEvent, screen } from '@testing-library/react-native';

import { formatBadgeCode } from '@/domain/badge';
import { MIN_MARK_INTERVAL_MS } from '@/screens/musters/useMarkPresent';

import { pressButton, renderApp, settleApp } from '../support/renderApp';
import {
  AMAR,
  createMuster,
  createMusterPoint,
  createRoster,
  createSignIn,
  DALE,
  getTime,
} from './musterRecords';

const RECORDS = {
  people: [DALE, AMAR],
  musters: [createMuster()],
  'muster-rosters': [createRoster({ [DALE.id]: 'in', [AMAR.id]: 'out' })],
  'muster-points': [
    createMusterPoint('point-a', 'Muster A', -27.396),
    createMusterPoint('point-b', 'Muster B', -27.404),
  ],
};

function pressRow(name: RegExp): Promise<void> {
  return settleApp(() => fireEvent.press(screen.getByRole('checkbox', { name })));
}

test('one tap checks in at the nearest point', async () => {
  const phone = await renderApp({ records: RECORDS });
  await settleApp(() => phone.device.location.setPosition({ lat: -27.403, lng: 153.15 }));

  await pressButton('Check in to the muster');

  expect(phone.writeRequests).toMatchObject([
    { method: 'POST', path: '/musters/muster-1/checkins', body: { musterPointId: 'point-b' } },
  ]);
  expect(screen.getByText('You are counted')).toBeOnTheScreen();
});

test('a check-in needs neither a position nor signal', async () => {
  await renderApp({ records: RECORDS, isConnected: false });

  await pressButton('Check in to the muster');

  expect(screen.getByText('Checked in, not sent yet')).toBeOnTheScreen();
});

test('an offline check-in is sent with its device time and queuedOffline', async () => {
  const phone = await renderApp({ records: RECORDS, isConnected: false });
  await pressButton('Check in to the muster');
  await settleApp(() => phone.advanceClock(5_000));

  await settleApp(() => phone.setConnected(true));

  expect(phone.writeRequests).toMatchObject([{ body: { at: getTime(0), queuedOffline: true } }]);
});

test('the muster point can be changed after checking in', async () => {
  const phone = await renderApp({ records: RECORDS, link: 'musterCheckIn' });
  await pressButton('Check in to the muster');

  await pressRow(/Muster B/);
  await pressButton('Check in at Muster B');

  expect(phone.writeRequests.at(-1)?.body).toMatchObject({ musterPointId: 'point-b' });
});

test('without an alert, a check-in goes to the project and is not yet counted', async () => {
  const phone = await renderApp({ link: 'musterCheckIn' });

  await pressButton('Check in now');

  expect(phone.writeRequests).toMatchObject([{ path: '/projects/project-1/checkins' }]);
  expect(screen.getByText('Received, not yet counted')).toBeOnTheScreen();
});

test('the headcount counts someone who is signed out but unconfirmed as missing', async () => {
  await renderApp({ records: RECORDS, link: 'musterHeadcount' });

  expect(screen.getByText('Signed out, unconfirmed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Missing: 2')).toBeOnTheScreen();
});

test('the call button dials a missing person', async () => {
  const phone = await renderApp({ records: RECORDS, link: 'musterHeadcount' });

  await pressButton('Call Dale McKinnon');

  expect(phone.device.links.openedUrls).toEqual(['tel:0755500014']);
});

test('with no signal and no alert, the roll is called from the cached attendance', async () => {
  const records = { people: [DALE], 'attendance-records': [createSignIn(DALE.id)] };
  await renderApp({ records, link: 'musterRollCall', isConnected: false });

  await pressRow(/Dale McKinnon/);

  expect(screen.getByText('1 of 1 accounted for')).toBeOnTheScreen();
  expect(screen.getByText('List updated just now')).toBeOnTheScreen();
});

test('a marshal can remove a mistaken mark', async () => {
  await renderApp({ records: RECORDS, link: 'musterRollCall' });
  await pressRow(/Dale McKinnon/);

  await pressRow(/Dale McKinnon/);
  await pressButton('Remove mark');

  expect(screen.getByText('0 of 2 accounted for')).toBeOnTheScreen();
});

test.each([
  [formatBadgeCode(DALE.id), 'Dale McKinnon is here', 1],
  ['T-1042', 'Badge not on this project', 0],
])('scanning %s shows "%s"', async (code, message, markCount) => {
  const phone = await renderApp({ records: RECORDS, link: 'musterBadgeScan' });

  await settleApp(() => phone.device.camera.codes.emit(code));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(phone.writeRequests).toHaveLength(markCount);
});

test('an offline roll call keeps someone who was just signed out automatically', async () => {
  const signOut = { ...createSignIn(DALE.id), type: 'out' as const, auto: true, at: getTime(10) };
  const records = { people: [DALE], 'attendance-records': [signOut] };

  await renderApp({ records, link: 'musterRollCall', isConnected: false });

  expect(screen.getByRole('checkbox', { name: /Dale McKinnon/ })).toBeOnTheScreen();
});

test('the headcount includes a stored sign-in that the cached roster lacks', async () => {
  const roster = createRoster({ [DALE.id]: 'in' });
  const records = {
    ...RECORDS,
    'muster-rosters': [roster],
    'attendance-records': [createSignIn(AMAR.id)],
  };

  await renderApp({ records, link: 'musterHeadcount', isConnected: false });

  expect(screen.getByLabelText('Missing: 2')).toBeOnTheScreen();
});

test.each([
  [MIN_MARK_INTERVAL_MS - 1, 1],
  [MIN_MARK_INTERVAL_MS, 2],
])('two presses of Here %i ms apart account for %i', async (intervalMs, expectedCount) => {
  const phone = await renderApp({ records: RECORDS, link: 'musterHeadcount' });
  await pressButton('Dale McKinnon is here');
  await settleApp(() => phone.advanceClock(intervalMs));

  await pressButton('Amar Singh is here');

  expect(screen.getByLabelText(`Accounted: ${expectedCount}`)).toBeOnTheScreen();
});

test.each([
  [30, 1],
  [31, 0],
])(
  '%i minutes after a muster ends, the check-in screen has %i notice of it',
  async (ageMinutes, noticeCount) => {
    const muster = createMuster({
      status: 'ended',
      calledAt: getTime(45),
      endedAt: getTime(ageMinutes),
    });

    await renderApp({ records: { musters: [muster] }, link: 'musterCheckIn' });

    expect(screen.queryAllByText(/^The last muster ended at/)).toHaveLength(noticeCount);
  },
);
