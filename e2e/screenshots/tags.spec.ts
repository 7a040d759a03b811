import { captureLinks, saveSharedPdf } from '../support/captureSteps';
import { test } from '../support/fixtures';
import { failToeBoards, passEveryItem, scanCode, signInspection } from '../support/inspectionSteps';

test('tags and scanning', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await captureLinks(phone, { 'tags/list': 'tags' });
  await phone.getInput('Search').fill('Jetty');
  await phone.captureScreen('tags/list-no-results');
  await captureLinks(phone, {
    'tags/detail-green': 'tagDetail/tag-0019',
    'tags/detail-red': 'tagDetail/tag-1101',
    'tags/detail-expired': 'tagDetail/tag-1042',
    'tags/detail-yellow': 'tagDetail/tag-0877',
  });
  await phone.getText('History').scrollIntoViewIfNeeded();
  await phone.captureScreen('tags/detail-history');
  await phone.pressButton('Change status');
  await phone.selectChoice('New status', 'Green');
  await phone.captureScreen('tags/status-change');
  await captureLinks(phone, { 'tags/chooser': 'tagStatusChange', 'tags/issue': 'tagIssue' });
  await phone.pressButton('Scan the code');
  await phone.captureScreen('tags/issue-scanner');
  await phone.getInput('Type the code').fill('T-3000');
  await phone.pressButton('Enter');

  await phone.setConnected(false);
  await scanCode(phone, 'T-9999');
  await phone.captureScreen('tags/scan-unknown');
  await phone.page.evaluate(() => void (window.putlog.device.camera.permission = 'denied'));
  await scanCode(phone, 'T-0913');
  await phone.captureScreen('tags/detail-offline');
  await phone.pressButton('Report unsafe');
  await phone.getInput('What is wrong?').fill('Standard bent by a forklift');
  await phone.captureScreen('tags/report-unsafe');
  await phone.pressButton('Turn tag red');
  await phone.getText('Do not use').waitFor();
  await phone.captureScreen('tags/detail-waiting');
  await phone.pressButton('Back');
  await phone.captureScreen('tags/scan-denied');
});

test('scaffolds', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await captureLinks(phone, {
    'scaffolds/list': 'scaffolds',
    'scaffolds/detail-untagged': 'scaffoldDetail/scaffold-7',
    'scaffolds/detail': 'scaffoldDetail/scaffold-6',
    'scaffolds/detail-on-hire': 'scaffoldDetail/scaffold-1',
  });
  await phone.getButton('Issue material').scrollIntoViewIfNeeded();
  await phone.captureScreen('scaffolds/detail-materials');
  await captureLinks(phone, { 'scaffolds/form': 'scaffoldRegistration' });
  await phone.pressButton('Use my position');
  await phone.captureScreen('scaffolds/form-position');
});

test('inspections and assets', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await captureLinks(phone, {
    'inspections/list': 'inspections',
    'inspections/assets': 'assets',
    'inspections/asset-detail': 'assetDetail/harness-23',
    'inspections/asset-form': 'assetRegistration',
    'inspections/asset-chooser': 'ppeInspection',
    'inspections/vehicle': 'vehicleInspection/truck-12',
    'inspections/equipment-chooser': 'equipmentInspection',
    'inspections/round': 'inspectionRound',
  });
  await phone.openLink('tagDetail/tag-0877');
  await phone.getButton('Report unsafe').waitFor();
  await phone.pressButton('Inspect');
  await passEveryItem(phone);
  await phone.pressButton('Review and sign');
  await phone.captureScreen('inspections/review-passed');
  await phone.pressButton('Back');
  await failToeBoards(phone, 2);
  await phone.captureScreen('inspections/checklist');
  await phone.pressButton('Review and sign');
  await phone.captureScreen('inspections/review-failed');
  await signInspection(phone);
  await phone.captureScreen('inspections/detail');
  await saveSharedPdf(phone, 'Share report', 'inspection-report');
  await phone.pressButton('Done');
  await saveSharedPdf(phone, 'Share register', 'inspection-register');
});
