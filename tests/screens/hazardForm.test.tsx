import { fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '@/hooks/useDraftAutosave';

import { createHazardAssessment } from '../support/records';
import {
  drawSignature,
  pressButton,
  renderApp,
  renderPhone,
  settleApp,
  typeText,
} from '../support/renderApp';
import type { TestPhone } from '../support/TestPhone';

async function signForm() {
  await pressButton('Sign as Priya Nair');
  drawSignature();
  await pressButton('Save signature');
}

async function fillForm() {
  await typeText('Task', 'Add a lift');
  await pressButton('Falls');
  await signForm();
}

async function listDraftKeys(phone: TestPhone) {
  return (await phone.device.storage.getAllKeys()).filter((key) => key.startsWith('draft/'));
}

test.each([
  ['on blur', () => fireEvent(screen.getByLabelText('Task'), 'blur')],
  ['shortly after a change', (phone: TestPhone) => phone.advanceClock(AUTOSAVE_DELAY_MS)],
  ['in the background', (phone: TestPhone) => phone.device.lifecycle.setForeground(false)],
])('the draft is saved %s', async (_, triggerSave) => {
  const phone = await renderApp({ link: 'hazardAssessment' });
  await typeText('Task', 'Add a lift');

  await settleApp(() => triggerSave(phone));

  expect(screen.getByText('Saved on device')).toBeOnTheScreen();
  expect(await listDraftKeys(phone)).toHaveLength(1);
});

test('when storage fails, the form says so and keeps its input', async () => {
  const phone = await renderApp({ link: 'hazardAssessment' });
  phone.device.storage.isFailing = true;

  await typeText('Task', 'Add a lift');
  await settleApp(() => phone.advanceClock(AUTOSAVE_DELAY_MS));

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Add a lift');
});

test('an incomplete form shows its errors and sends nothing', async () => {
  const phone = await renderApp({ link: 'hazardAssessment' });

  await pressButton('Submit for review');

  expect(screen.getByText('Add at least one hazard')).toBeOnTheScreen();
  expect(phone.writeRequests).toEqual([]);
});

test.each(['Task', 'Control 1'])(
  'editing %s after signing clears the signatures',
  async (label) => {
    await renderApp({ link: 'hazardAssessment' });
    await fillForm();

    await typeText(label, 'Something else');

    expect(screen.getByRole('button', { name: 'Sign as Priya Nair' })).toBeOnTheScreen();
    expect(screen.getByText('Signatures cleared')).toBeOnTheScreen();
  },
);

test('a draft keeps its signatures across a restart', async () => {
  const phone = await renderApp({ link: 'hazardAssessment' });
  await fillForm();
  await settleApp(() => phone.advanceClock(AUTOSAVE_DELAY_MS));

  await settleApp(() => screen.unmount());
  await renderPhone(phone);

  expect(await screen.findByLabelText('Task')).toHaveDisplayValue('Add a lift');
  expect(screen.queryByRole('button', { name: 'Sign as Priya Nair' })).toBeNull();
});

test('submitting turns the draft into one outbox item', async () => {
  const phone = await renderApp({ link: 'hazardAssessment', isConnected: false });
  await fillForm();
  await settleApp(() => phone.advanceClock(AUTOSAVE_DELAY_MS));

  await pressButton('Submit for review');

  expect(screen.getByText('1 waiting to send')).toBeOnTheScreen();
  expect(await listDraftKeys(phone)).toEqual([]);
});

test('editing a rejected item replaces it', async () => {
  const phone = await renderApp({ link: 'hazardAssessment' });
  phone.network.setFault('refuseWrites');
  await fillForm();
  await pressButton('Submit for review');
  phone.network.setFault('none');

  await pressButton(/^Outbox:/);
  await pressButton('Edit');
  await typeText('Task', 'Add two lifts');
  await signForm();
  await pressButton('Submit for review');

  expect(screen.getByText('All sent')).toBeOnTheScreen();
  expect(phone.server.database.listRecords('hazard-assessments')).toMatchObject([
    { task: 'Add two lifts' },
  ]);
});

test('a revision opens with the prior answers and no signatures', async () => {
  const signatures = [{ userId: 'user-1', at: '2027-01-12T22:00:00.000Z', signatureUri: 'a.sig' }];
  const records = { 'hazard-assessments': [createHazardAssessment({ signatures })] };

  await renderApp({ records, link: 'hazardRevision/hazard-1' });

  expect(screen.getByLabelText('Control 1')).toHaveDisplayValue('Harness');
  expect(screen.getByRole('button', { name: 'Sign as Priya Nair' })).toBeOnTheScreen();
});

test('an author is not offered the review of their own assessment', async () => {
  const records = { 'hazard-assessments': [createHazardAssessment({ createdBy: 'user-1' })] };

  await renderApp({ records, link: 'hazardDetail/hazard-1' });

  expect(screen.getByRole('button', { name: 'Revise' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});
