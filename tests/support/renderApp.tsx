import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { EntityName, Permission, RecordOf } from '@/types/api';

import { createFakeUser, FAKE_USER } from '../../dev/fakes/fakeAccounts';
import type { FakeServer } from '../../dev/fakes/FakeServer';
import { createPerson } from './records';
import { createServer, flushPromises, TestPhone } from './TestPhone';

export interface RenderOptions {
  /** The server's records. The user's own person record is always there. */
  records?: { [Name in EntityName]?: RecordOf<Name>[] };
  permissions?: Permission[];
  /** Opens `putlog://<link>`. */
  link?: string;
  isConnected?: boolean;
  server?: FakeServer;
}

/** Renders the app on `phone`, and waits until its stored state has loaded. */
export async function renderPhone(phone: TestPhone): Promise<void> {
  render(<App device={phone.device} apiClient={phone.network} />);
  await settleApp();
}

/** Renders the whole app, signed in and synchronised. Assert through `screen` and `phone.server`. */
export async function renderApp(options: RenderOptions = {}): Promise<TestPhone> {
  const { records = {}, permissions, link, isConnected = true, server = createServer() } = options;
  if (permissions) server.users = [createFakeUser(FAKE_USER.id, FAKE_USER.name, permissions)];
  server.database.saveRecord('people', createPerson({ id: FAKE_USER.id, name: FAKE_USER.name }));
  for (const [entity, entityRecords] of Object.entries(records)) {
    entityRecords.forEach((record) => server.database.saveRecord(entity as EntityName, record));
  }
  const phone = await TestPhone.createSignedIn(server);
  phone.stopApp();
  phone.device.connectivity.setConnected(isConnected);
  phone.device.links.initialUrl = link ? `putlog://${link}` : null;
  await renderPhone(phone);
  return phone;
}

/** Runs `action`, then lets promises and renders finish. */
export async function settleApp(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await flushPromises();
  });
  await act(flushPromises);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await settleApp(() => void fireEvent.press(button));
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await settleApp(() => fireEvent.changeText(input, text));
}

/** Draws on the open signature pad, without saving. */
export function drawSignature(): void {
  const pad = screen.getByLabelText('Signature pad');
  fireEvent(pad, 'responderGrant', { nativeEvent: { locationX: 10, locationY: 10 } });
  for (const locationX of [20, 30, 40, 50]) {
    fireEvent(pad, 'responderMove', { nativeEvent: { locationX, locationY: 20 } });
  }
}
