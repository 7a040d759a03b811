import { screen } from '@testing-library/react-native';

import { createScaffold } from '../support/records';
import {
  drawSignature,
  pressButton,
  renderApp,
  renderPhone,
  settleApp,
  typeText,
} from '../support/renderApp';
import type { TestPhone } from '../support/TestPhone';
import { createInventoryItem, createLease, createMessage } from './records';

const scaffolds = [createScaffold()];

async function openThread(isConnected = true): Promise<TestPhone> {
  const records = { scaffolds, messages: [createMessage()] };
  const phone = await renderApp({ records, isConnected, link: 'inbox' });
  await screen.findByText('1 new');
  await pressButton(/^E-101/);
  return phone;
}

async function restartApp(phone: TestPhone): Promise<void> {
  await settleApp(() => screen.unmount());
  await renderPhone(phone);
}

describe('a thread', () => {
  // FlatList updates its cells on a timeout, which would otherwise fire outside act().
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.useRealTimers());

  test('marks an offline message as waiting', async () => {
    await openThread(false);
    await typeText('Message', 'On my way');

    await pressButton('Send');

    expect(screen.getByText('On my way')).toBeOnTheScreen();
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  test('sends consecutive messages as separate records', async () => {
    const phone = await openThread();

    for (const text of ['First', 'Second']) {
      await typeText('Message', text);
      await pressButton('Send');
    }

    const texts = phone.server.database.listRecords('messages').map(({ text }) => text);
    expect(texts).toEqual(['Crane at two', 'First', 'Second']);
  });

  test('keeps a refused message visible', async () => {
    const phone = await openThread();
    phone.network.setFault('refuseWrites');
    await typeText('Message', 'On my way');

    await pressButton('Send');

    expect(screen.getByRole('button', { name: /On my way.*Not sent/ })).toBeOnTheScreen();
  });

  test('shows another user’s message as it arrives', async () => {
    const { server } = await openThread();

    await settleApp(() =>
      server.database.saveRecord('messages', createMessage({ id: 'new', text: 'Crane is late' })),
    );

    expect(await screen.findByText('Crane is late')).toBeOnTheScreen();
  });

  test('keeps typed text across a restart', async () => {
    const phone = await openThread();
    await typeText('Message', 'Half a thought');

    await restartApp(phone);
    await pressButton(/^E-101/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('keeps typed text when storage fails on send', async () => {
    const phone = await openThread();
    await typeText('Message', 'On my way');
    phone.device.storage.isFailing = true;

    await pressButton('Send');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
  });

  test('counts only newer messages as unread after a restart', async () => {
    const phone = await openThread();
    await settleApp(() => screen.unmount());
    for (const id of ['second', 'third']) {
      phone.server.database.saveRecord('messages', createMessage({ id }));
    }

    phone.device.links.initialUrl = null;
    await renderPhone(phone);

    expect(await screen.findByRole('button', { name: 'Inbox: 2 unread' })).toBeOnTheScreen();
  });
});

describe('a lease', () => {
  test('cannot start on a scaffold that is on hire', async () => {
    const records = { scaffolds, leases: [createLease()] };

    await renderApp({ records, link: 'leaseStart/scaffold-1' });

    expect(screen.getByRole('button', { name: 'Put on hire' })).toBeDisabled();
  });

  test('needs a new signature after its terms change', async () => {
    await renderApp({ records: { scaffolds }, link: 'leaseStart/scaffold-1' });
    await pressButton('Tap to sign');
    drawSignature();
    await pressButton('Save signature');
    await screen.findByRole('button', { name: 'Sign again' });

    await pressButton('Increase Minimum period');

    expect(screen.getByRole('button', { name: 'Tap to sign' })).toBeOnTheScreen();
  });
});

test('inventory search matches a component and a size together', async () => {
  const items = [createInventoryItem(), createInventoryItem({ id: 'ledger-7-ft', size: '7 ft' })];
  await renderApp({ records: { 'inventory-items': items }, link: 'inventory' });

  await typeText('Search', 'ledgers 7ft');

  expect(screen.getByText('Ledger 7 ft')).toBeOnTheScreen();
  expect(screen.queryByText('Ledger 5 ft')).toBeNull();
});
