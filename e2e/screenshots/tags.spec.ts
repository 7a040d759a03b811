import { mkdirSync, writeFileSync } from 'node:fs';

import { test } from '../support/fixtures';
import { failToeBoards, passEveryItem, scanCode, signInspection } from '../support/inspectionSteps';
import type { Phone } from '../support/Phone';

async function captureLinks(phone: Phone, linksByName: Record<string, string>): Promise<void> {
  for (const [name, link] of Object.entries(linksByName)) {
    await phone.openLink(link);
    await phone.captureScreen(name);
  }
}

async function saveSharedPdf(phone: Phone, buttonName: string, name: string): Promise<void> {
  await phone.page.evaluate(() => void window.putlog.device.sharing.shares.splice(0));
  await phone.pressButton(buttonName);
  await phone.page.waitForFunction(() => window.putlog.device.sharing.shares.length > 0);
  const bytes = await phone.page.evaluate(() => [...window.putlog.device.sharing.shares[0].bytes]);
  mkdirSync('screenshots/pdf', { recursive: true });
  writeFileSync(`screenshots/pdf/${name}.pdf`, Uint8Array.from(bytes));
}

test('tags and scanning', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await captureLinks(phone, {
    'tags/list': 'tags',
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
  await phone.pressButton('Back');
  await phone.captureScreen('tags/scan-denied');
});

test('scaffolds', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await captureLinks(phone, {
    'scaffolds/list': 'scaffolds',
    'scaffolds/detail': 'scaffoldDetail/scaffold-6',
    'scaffolds/detail-untagged': 'scaffoldDetail/scaffold-7',
    'scaffolds/form': 'scaffoldRegistration',
  });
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
