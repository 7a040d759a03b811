import { expect, test } from './support/fixtures';
import { speakCommand } from './support/voiceSteps';

test('acceptance 2: "show me work pack 62" opens WP-00062', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');

  await speakCommand(phone, 'show me work pack 62');
  await phone.pressButton('Confirm');

  await expect(phone.page.getByRole('heading', { name: 'WP-00062' })).toBeVisible();
});

test('acceptance 3: "call a muster" opens Start muster, and no muster exists until Confirm', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('supervisor');
  const listActiveMusters = async () =>
    (await server.listRecords('musters')).filter(({ status }) => status === 'active');

  await speakCommand(phone, 'call a muster');
  await phone.pressButton('Confirm');
  await expect(phone.page.getByRole('heading', { name: 'Start muster' })).toBeVisible();
  await phone.selectChoice('Type of muster', 'Fire');
  await phone.pressButton('Start muster');
  await expect(phone.getText('Call a muster: fire?')).toBeVisible();
  expect(await listActiveMusters()).toEqual([]);

  await phone.pressButton('Confirm');
  await expect.poll(listActiveMusters).toHaveLength(1);
});

test('acceptance 4: a spoken material list fills three lines of the progress report', async ({
  openPhone,
}) => {
  const phone = await openPhone('crew');

  await speakCommand(phone, 'we used 32 5 foot ledgers and 18 2 metre standards and 10 base jacks');
  await phone.pressButton('Confirm');

  await expect(phone.getInput('Ledger 5 ft')).toHaveValue('32');
  await expect(phone.getInput('Standard 2 m')).toHaveValue('18');
  await expect(phone.getInput('Base jack')).toHaveValue('10');
  await expect(phone.syncBar).toContainText('All sent');
});
