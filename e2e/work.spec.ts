import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function saveProgress(phone: Phone, expectedWaitingCount: number): Promise<void> {
  await phone.pressButton('Save progress');
  await expect(phone.syncBar).toContainText(`${expectedWaitingCount} waiting`);
}

async function reopenOwnReport(phone: Phone): Promise<void> {
  await phone.restartApp();
  await phone.pressButton(/^Progress reports/);
  await phone.pressButton(/WP-00901/);
}

test('acceptance 8: a requisition raised from a tag lists all 3 tags of its scaffold', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('crew');
  await phone.openLink('tagDetail/tag-0019');

  await phone.pressButton('Requisition');
  await phone.selectChoice('Type of work', 'Modify');
  await phone.getInput('Purpose').fill('Open up the east end');

  for (const code of ['T-0019', 'T-0020', 'T-0021']) {
    await expect(phone.getButton(new RegExp(code))).toBeVisible();
  }
  await phone.pressButton('Submit for approval');
  await expect(phone.getText(/^RQ-\d{4}$/)).toBeVisible();
  const stored = (await server.listRecords('requisitions')).find(
    ({ purpose }) => purpose === 'Open up the east end',
  );
  expect(stored?.tagIds.sort()).toEqual(['tag-0019', 'tag-0020', 'tag-0021']);
});

test('a report built offline in three parts, with restarts between, arrives whole', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('crew');
  await phone.setConnected(false);
  await phone.openLink('progressReport');
  await phone.pickOption('Work pack', 'WP-00901');
  await phone.getInput('What was done').fill('Built two lifts');
  await saveProgress(phone, 1);

  await reopenOwnReport(phone);
  await phone.pressButton('Add materials');
  await phone.page.getByRole('dialog').getByRole('textbox').fill('base jack');
  await phone.page.getByRole('checkbox', { name: 'Base jack' }).click();
  await phone.pressButton(/^Done/);
  await phone.getInput('Base jack').fill('10');
  await saveProgress(phone, 2);

  await reopenOwnReport(phone);
  await phone.getInput('What held you up').fill('Waited for the permit');
  await phone.pressButton('Take photo');
  await phone.getButton('Photo 1').waitFor();
  await phone.pressButton('File report');
  await phone.pressButton('File and lock');
  await expect(phone.syncBar).toContainText('3 waiting');
  await phone.setConnected(true);

  await phone.waitUntilAllSent();
  const reports = await server.listRecords('progress-reports');
  const stored = reports.filter(({ workPackId }) => workPackId === 'WP-00901');
  expect(stored).toMatchObject([
    {
      status: 'filed',
      fieldCopyAuthorId: 'user-40203',
      workDone: 'Built two lifts',
      materials: [{ itemId: 'base-jack', qty: 10 }],
      delays: 'Waited for the permit',
    },
  ]);
  expect(new Set(stored[0].sections.map(({ savedAt }) => savedAt)).size).toBe(3);
  expect((await server.send('supervisor', 'GET', `/media/${stored[0].photoKeys[0]}`)).ok).toBe(
    true,
  );
});

test('two people editing one requisition gives a Conflict that can be reapplied', async ({
  openPhone,
  server,
}) => {
  const getStored = async () =>
    (await server.listRecords('requisitions')).find(({ id }) => id === 'requisition-1');
  const phone = await openPhone('crew');
  await phone.setConnected(false);
  await phone.openLink('requisition/requisition-1');
  await phone.getInput('Purpose').fill('Add two lifts');
  await phone.pressButton('Save changes');
  await server.putRecord('supervisor', 'requisitions', {
    ...(await getStored()),
    priority: 'urgent',
  });

  await phone.setConnected(true);
  await phone.syncBar.click();
  await phone.pressButton('Compare');
  await phone.pressButton('Reapply my change');

  await phone.waitUntilAllSent();
  expect(await getStored()).toMatchObject({ purpose: 'Add two lifts', priority: 'urgent' });
});
