import { expect, test } from './support/fixtures';
import { fillHazardAssessment } from './support/hazardSteps';

const TASK = 'Fit a loading bay at bay 14';

test('acceptance 1: an offline hazard assessment is saved, then sent on reconnect', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('crew');
  await phone.setConnected(false);

  await fillHazardAssessment(phone, TASK);
  await expect(phone.getText('Saved on device')).toBeVisible();
  await phone.pressButton('Submit for review');
  await expect(phone.syncBar).toContainText('1 waiting');
  await phone.setConnected(true);

  await expect(phone.syncBar).toContainText('All sent', { timeout: 30_000 });
  const stored = (await server.listRecords('hazard-assessments')).filter((a) => a.task === TASK);
  expect(stored).toMatchObject([{ createdBy: 'user-40203', workPackId: 'WP-00062' }]);
  const signaturePath = `/media/${stored[0].signatures[0].signatureUri}`;
  expect((await server.send('supervisor', 'GET', signaturePath)).status).toBe(200);
});

test('acceptance 10: signing off an approved assessment closes it', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('crew');
  await phone.pressButton(/^Safety/);
  await phone.pressButton(/Deck out Exchanger E-101/);

  await phone.pressButton('Sign off');
  await phone.selectChoice('Is the area clear?', 'Yes');
  await phone.selectChoice('Is the permit closed?', 'Yes');
  await phone.selectChoice('Does any hazard remain?', 'No');
  await phone.addSignature();
  await phone.pressButton('Sign off and close');
  await expect(phone.getText('Sign-off')).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getButton(/Add a lift at bay 12/)).toBeVisible();
  await expect(phone.getButton(/Deck out Exchanger E-101/)).toBeHidden();
  await phone.waitUntilAllSent();
  const stored = await server.listRecords('hazard-assessments');
  expect(stored.find(({ id }) => id === 'hazard-5')?.status).toBe('closed');
});

test('a draft survives a restart while offline', async ({ openPhone }) => {
  const phone = await openPhone('crew');
  await phone.setConnected(false);
  await phone.pressButton('Hazards');
  await phone.getInput('Task').fill(TASK);
  await expect(phone.getText('Saved on device')).toBeVisible();

  await phone.restartApp();
  await phone.pressButton(/Draft, not sent/);

  await expect(phone.getInput('Task')).toHaveValue(TASK);
});

test('a review and the revision that it requests both work offline', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('supervisor');
  await phone.setConnected(false);
  await phone.openLink('hazardDetail/hazard-1');

  await phone.pressButton('Review');
  await phone.selectChoice('Decision', 'Request revision');
  await phone.getInput('Comment').fill('Add the crane.');
  await phone.pressButton('Send decision');
  await phone.pressButton('Revise');
  await phone.pressButton('Cranes');
  await phone.addSignature(/^Sign as/);
  await phone.pressButton('Submit for review');
  await expect(phone.syncBar).toContainText('3 waiting');
  await phone.setConnected(true);

  await phone.waitUntilAllSent();
  const stored = await server.listRecords('hazard-assessments');
  const revision = stored.find(({ parentId }) => parentId === 'hazard-1');
  expect(revision).toMatchObject({ version: 2, task: 'Add a lift at bay 12' });
  expect(stored.find(({ id }) => id === 'hazard-1')?.supersededById).toBe(revision?.id);
});
