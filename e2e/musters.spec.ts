import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { callMuster, confirmMusterStart } from './support/musterSteps';
import type { Phone } from './support/Phone';

const DALE_ID = 'user-40203';
const CHECK_IN_BUTTON = 'Check in to the muster';

function getAccountedFigure(phone: Phone, count: number): Locator {
  return phone.page.getByLabel(`Accounted: ${count}`, { exact: true }).filter({ visible: true });
}

/** The paths of the phone's record writes and uploads, in the order of their attempts. */
function listWritePaths(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(() =>
    window.putlog.network.requests
      .filter(({ idempotencyKey, path }) => idempotencyKey || path === '/media')
      .map(({ path }) => path),
  );
}

async function stallPhotoUpload(phone: Phone): Promise<void> {
  await phone.setFault('stallUploads');
  await phone.openLink('requisition');
  await phone.selectChoice('Type of work', 'Modify');
  await phone.getInput('Purpose').fill('Open up the east end');
  await phone.getInput('Location').fill('Unit 4');
  await phone.pressButton('Take photo');
  await phone.getButton('Photo 1').waitFor();
  await phone.pressButton('Submit for approval');
  await expect.poll(() => listWritePaths(phone)).toContain('/media');
}

async function queueMessages(phone: Phone, count: number): Promise<void> {
  await phone.openLink('threadMessage/scaffold-1');
  for (let index = 1; index <= count; index += 1) {
    await phone.getInput('Message').fill(`Bay ${index} is decked`);
    await phone.pressButton('Send');
    await phone.getInput('Message').and(phone.page.getByPlaceholder('Write a message')).waitFor();
    await expect(phone.getInput('Message')).toHaveValue('');
  }
}

test('acceptance 7: an offline check-in passes twenty records and a stalled upload', async ({
  openPhone,
  server,
}) => {
  const muster = await callMuster(server);
  const [crew, supervisor] = await Promise.all([openPhone('crew'), openPhone('supervisor')]);
  await supervisor.openLink('musterHeadcount');
  await stallPhotoUpload(crew);
  await crew.setConnected(false);
  await queueMessages(crew, 20);

  await crew.pressButton(CHECK_IN_BUTTON);
  await expect(crew.getText('Checked in, not sent yet')).toBeVisible();
  await expect(crew.syncBar).toContainText('22 waiting');
  const earlierWriteCount = (await listWritePaths(crew)).length;
  await crew.setConnected(true);

  await expect(getAccountedFigure(supervisor, 1)).toBeVisible();
  expect((await listWritePaths(crew))[earlierWriteCount]).toBe(`/musters/${muster.id}/checkins`);
  await expect(crew.getButton(/^Outbox: 1 waiting/)).toBeVisible();
  const checkIns = await server.listRecords('muster-check-ins');
  expect(checkIns.filter(({ musterId }) => musterId === muster.id)).toMatchObject([
    { userId: DALE_ID, queuedOffline: true },
  ]);
});

test('a second phone shows the banner, and its check-in changes the headcount', async ({
  openPhone,
}) => {
  const [crew, supervisor] = await Promise.all([openPhone('crew'), openPhone('supervisor')]);
  await supervisor.openLink('musterStart');

  await confirmMusterStart(supervisor, 'Fire');
  await expect(crew.getText('Muster: fire')).toBeVisible();
  await expect(getAccountedFigure(supervisor, 0)).toBeVisible();
  await crew.pressButton(CHECK_IN_BUTTON);

  await expect(getAccountedFigure(supervisor, 1)).toBeVisible();
  await expect(crew.getText('You are counted')).toBeVisible();
});

test('polling alone shows the banner', async ({ openPhone, server }) => {
  const phone = await openPhone('crew');
  // Without the revisions request, no pull can bring the muster.
  await phone.page.route('**/revisions', (route) => route.abort());
  await phone.setFault('noSocket');

  await callMuster(server);

  await expect(phone.getText('Muster: gas release')).toBeVisible();
});

test('a check-in that arrives after the end is in the shared report', async ({
  openPhone,
  server,
}) => {
  const muster = await callMuster(server);
  const phone = await openPhone('supervisor');
  await phone.openLink(`musterHeadcount/${muster.id}`);
  await phone.setConnected(false);
  await phone.pressButton(CHECK_IN_BUTTON);
  const end = { ...muster, status: 'ended', endReason: 'False alarm' } as const;
  await server.putRecord('secondSupervisor', 'musters', end);

  await phone.setConnected(true);
  await phone.waitUntilAllSent();
  await phone.pressButton('Share PDF report');

  await expect(getAccountedFigure(phone, 1)).toBeVisible();
  await expect
    .poll(() => phone.page.evaluate(() => window.putlog.device.sharing.shares[0]?.mimeType))
    .toBe('application/pdf');
});
