import { screen } from '@testing-library/react-native';

import { pressButton, renderPhone } from '../support/renderApp';
import { createStoredPhone, STORED_FILE_KEYS } from '../support/storedPhone';

test('nothing that version 1.0.0 stored is set aside', async () => {
  const phone = await createStoredPhone();

  await phone.restartApp();

  expect(await phone.runtime.storage.listQuarantinedKeys()).toEqual([]);
  expect(phone.runtime.records.getRecords('tags').get('tag')?.code).toBe('T-1');
});

test('its sending item and its queued photo reach the server', async () => {
  const phone = await createStoredPhone();
  await phone.restartApp();

  await phone.setConnected(true);

  expect(phone.items.map(({ recordId, state }) => [recordId, state])).toEqual([
    ['sending-assessment', 'sent'],
    ['queued-requisition', 'sent'],
  ]);
  expect((await phone.server.mediaStore.listKeys()).sort()).toEqual([...STORED_FILE_KEYS].sort());
});

test('its draft opens with its values', async () => {
  await renderPhone(await createStoredPhone());

  await pressButton(/Draft, not sent/);

  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Half-written task');
});
