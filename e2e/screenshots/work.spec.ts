import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function captureLinks(phone: Phone, linksByName: Record<string, string>): Promise<void> {
  for (const [name, link] of Object.entries(linksByName)) {
    await phone.openLink(link);
    await phone.captureScreen(name);
  }
}

async function captureScrolled(phone: Phone, text: string, name: string): Promise<void> {
  await phone.getText(text).evaluate((element) => element.scrollIntoView());
  await phone.captureScreen(name);
}

test('work packs and search', async ({ openPhone, server }) => {
  const phone = await openPhone('supervisor');
  await captureLinks(phone, {
    'work-packs/list': 'workPacks',
    'work-packs/detail': 'workPackDetail/WP-00062',
  });
  await captureScrolled(phone, 'Materials to date', 'work-packs/detail-materials');
  await phone.pressButton(/^Drawing 1/);
  // The browser's PDF viewer signals no completion.
  await phone.page.waitForTimeout(3000);
  await phone.captureScreen('work-packs/drawing');

  await captureLinks(phone, { 'search/empty': 'search' });
  for (const [name, query] of Object.entries({ number: '62', name: 'e-101', none: 'zzz' })) {
    await phone.getInput('Search').fill(query);
    await phone.captureScreen(`search/${name}`);
  }

  await phone.setConnected(false);
  await phone.openLink('workPack');
  await phone.getInput('Scope').fill('Alkylation unit valve access');
  await phone.captureScreen('work-packs/form');
  await phone.pressButton('Create work pack');
  await phone.captureScreen('work-packs/detail-waiting');
  const [other] = await server.listRecords('work-packs');
  const rival = { ...other, id: 'WP-01204', number: 1204, revision: undefined };
  await server.putRecord('secondSupervisor', 'work-packs', rival);
  await phone.setConnected(true);
  await phone.syncBar.click();
  await phone.pressButton('Compare');
  await phone.captureScreen('work-packs/renumber');
});

test('requisitions and progress reports', async ({ openPhone }) => {
  const phone = await openPhone('secondSupervisor');
  await captureLinks(phone, {
    'requisitions/list': 'requisitions',
    'requisitions/submitted': 'requisitionDetail/requisition-1',
    'requisitions/overdue': 'requisitionDetail/requisition-2',
    'requisitions/rejected': 'requisitionDetail/requisition-9',
    'requisitions/rejection': 'requisitionRejection/requisition-1',
    'requisitions/form': 'requisition',
  });
  await phone.pressButton('Submit for approval');
  await phone.captureScreen('requisitions/form-errors');
  await phone.openLink('tagDetail/tag-0019');
  await phone.pressButton('Requisition');
  await phone.captureScreen('requisitions/form-from-tag');

  await captureLinks(phone, {
    'progress-reports/list': 'progressReports',
    'progress-reports/filed': 'progressReportDetail/report-62-1',
    'progress-reports/form-new': 'progressReport',
    'progress-reports/form-open': 'progressReport/report-240-0',
  });
  await captureScrolled(phone, 'Materials used', 'progress-reports/form-materials');
  await phone.pressButton('File report');
  await phone.captureScreen('progress-reports/file-dialog');
  await phone.pressButton('Cancel');

  await phone.openLink('progressReports');
  await phone.pressButton('Voice assistant');
  await phone.page.waitForFunction(() => window.putlog.device.speech.isListening);
  await phone.page.evaluate(() =>
    window.putlog.device.speech.speak('we used 32 5 foot ledgers and 10 base jacks'),
  );
  await phone.pressButton('Confirm');
  await phone.captureScreen('progress-reports/form-heard');
});

test('a project with no requisitions or reports', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn('supervisor', 'Harbour Grain Terminal');
  await phone.setConnected(false);
  await captureLinks(phone, {
    'requisitions/list-empty': 'requisitions',
    'progress-reports/list-empty': 'progressReports',
    'work-packs/detail-offline': 'workPackDetail/WP-00062',
  });
  await phone.pressButton(/^Drawing 1/);
  await phone.getText('Not on this phone yet').waitFor();
  await phone.captureScreen('work-packs/drawing-offline');
});
