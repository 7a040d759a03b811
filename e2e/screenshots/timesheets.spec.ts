import { test } from '../support/fixtures';
import { saveSharedFile } from '../support/timesheetSteps';

test('timesheets', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await phone.pressButton(/^Timesheets:/);
  await phone.pressButton('Next week');
  await phone.captureScreen('timesheets/week-empty');
  await phone.pressButton('Previous week');
  await phone.pressButton('Previous week');
  await phone.captureScreen('timesheets/week');
  await phone.pressButton(/shifts? · /);
  await phone.captureScreen('timesheets/person');
  await phone.pressButton('Close');
  await phone.setConnected(false);
  await phone.pressButton('Export');
  await phone.selectChoice('Format', 'PDF');
  await phone.captureScreen('timesheets/export');
  await phone.pressButton('Email');
  await saveSharedFile(phone);
  await phone.setConnected(true);
  await phone.pressButton('By day');
  await phone.captureScreen('timesheets/week-by-day');
  await phone.pressButton(/Northline Access/);
  await phone.captureScreen('timesheets/detail');

  await phone.openLink('timesheet');
  await phone.pickOption('Company', 'Northline Access');
  await phone.captureScreen('timesheets/form-duplicate');
  await phone.pickOption('Company', 'Apex Industrial');
  await phone.captureScreen('timesheets/form');
  await phone.pressButton(/^Date:/);
  await phone.pressButton('Today');
  await phone.pressButton('Fill from attendance');
  await phone.page.getByRole('checkbox', { name: /^Select all/ }).click();
  await phone.page.getByRole('checkbox').nth(3).scrollIntoViewIfNeeded();
  await phone.captureScreen('timesheets/form-selected');
  await phone.pressButton(/^Set times/);
  await phone.captureScreen('timesheets/form-set-times');
  await phone.pressButton('Close');

  await phone.openLink('projectSwitch');
  await phone.getText('Harbour Grain Terminal').click();
  await phone.getText('PUTLOG').waitFor();
  await phone.openLink('timesheet');
  await phone.getText('No shift set up for this project').waitFor();
  await phone.captureScreen('timesheets/form-no-shift');
});

test('briefings and documents', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  const linksByName = {
    list: 'documents',
    document: 'documentDetail/rescue-plan',
    'document-signatures': 'documentSignatures/site-rules',
    acknowledgement: 'documentAcknowledgement/rescue-plan',
    'briefing-form': 'dailyBriefing',
    'talk-form': 'toolboxTalk',
    talk: 'documentDetail/talk-1',
  };
  for (const [name, link] of Object.entries(linksByName)) {
    await phone.openLink(link);
    // The browser's PDF viewer signals no completion.
    if (name === 'document') await phone.page.waitForTimeout(3000);
    await phone.captureScreen(`documents/${name}`);
  }
  await phone.addSignature(/^Pass to/);
  await phone.pressButton('Share as PDF');
  await saveSharedFile(phone);
  await phone.page.mouse.wheel(0, 500);
  await phone.captureScreen('documents/talk-signed');
  await phone.setConnected(false);
  await phone.openLink('documentReader/h2s');
  await phone.getText('Not on this phone yet').waitFor();
  await phone.captureScreen('documents/document-offline');
});
