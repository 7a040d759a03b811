import { screen } from '@testing-library/react-native';

import { MUSTER_POLL_INTERVAL_MS } from '@/runtime/musterAlerts';

import { renderApp, settleApp } from '../support/renderApp';
import type { TestPhone } from '../support/TestPhone';
import { createMuster, getTime } from './musterRecords';

const PUSH_MESSAGE = { type: 'muster', projectId: 'project-1', musterId: 'muster-1' } as const;

async function renderWithoutSocket(): Promise<TestPhone> {
  const phone = await renderApp();
  await settleApp(() => phone.network.setFault('noSocket'));
  return phone;
}

function callMuster(phone: TestPhone): Promise<void> {
  return settleApp(() => phone.server.database.saveRecord('musters', createMuster()));
}

function expectOneAlert({ device }: TestPhone): void {
  expect(screen.getByText('Muster: gas release')).toBeOnTheScreen();
  expect(device.haptics.patterns).toEqual(['alert']);
  expect(device.notifications.shown).toMatchObject([
    { title: 'Muster: gas release', isUrgent: true },
  ]);
}

test('the WebSocket gives the alert', async () => {
  const phone = await renderApp();

  await callMuster(phone);

  expectOneAlert(phone);
});

test('a push message gives the alert', async () => {
  const phone = await renderWithoutSocket();
  await callMuster(phone);

  await settleApp(() => phone.device.push.emit(PUSH_MESSAGE));

  expectOneAlert(phone);
});

test('the poll gives the alert when every other request fails', async () => {
  const phone = await renderWithoutSocket();
  phone.server.interceptRequest = ({ query }) =>
    query?.status === 'active' ? undefined : { status: 503, body: '' };
  await callMuster(phone);

  await settleApp(() => phone.advanceClock(MUSTER_POLL_INTERVAL_MS));

  expectOneAlert(phone);
});

test('a muster that arrives by several channels alerts once', async () => {
  const phone = await renderApp();
  await callMuster(phone);

  await settleApp(() => phone.device.push.emit(PUSH_MESSAGE));
  await settleApp(() => phone.advanceClock(MUSTER_POLL_INTERVAL_MS));

  expectOneAlert(phone);
});

test('the end of the muster removes the banner and replaces the notification', async () => {
  const phone = await renderApp({ records: { musters: [createMuster()] } });
  const ended = createMuster({ status: 'ended', endedAt: getTime(0) });

  await settleApp(() => phone.server.database.saveRecord('musters', ended));

  expect(screen.queryByText('Muster: gas release')).toBeNull();
  expect(phone.device.notifications.shown).toMatchObject([{ title: 'The muster has ended' }]);
});
