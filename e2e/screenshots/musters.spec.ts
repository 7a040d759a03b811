import { captureLinks, saveSharedPdf } from '../support/captureSteps';
import { test } from '../support/fixtures';
import { callMuster, confirmMusterStart } from '../support/musterSteps';

test('musters, for a supervisor', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await captureLinks(phone, {
    'musters/list': 'musters',
    'musters/past': 'musterHeadcount/muster-4',
  });
  await saveSharedPdf(phone, 'Share PDF report', 'muster-report');
  await captureLinks(phone, {
    'musters/no-muster': 'musterEnd',
    'musters/roll-call-no-muster': 'musterRollCall',
    'musters/start': 'musterStart',
  });
  await phone.setConnected(false);
  await confirmMusterStart(phone, 'Gas release');
  await phone.getText('This muster is only on your phone').waitFor();
  await phone.captureScreen('musters/start-unsent');
  await phone.setConnected(true);
  await phone.waitUntilAllSent();
  await phone.pressButton('Check in to the muster');
  await phone.pressButton('Roll call');
  for (const index of [0, 2]) await phone.page.getByRole('checkbox').nth(index).click();
  await phone.captureScreen('musters/roll-call');
  await phone.pressButton('Scan badges');
  await phone.getInput('Employee number').fill('40203');
  await phone.pressButton('Enter');
  await phone.captureScreen('musters/scan');
  await phone.openLink('musterHeadcount');
  await phone.captureScreen('musters/headcount');
  await phone.pressButton('End muster');
  await phone.captureScreen('musters/end');
});

test('musters, for a crew member', async ({ openPhone, server }) => {
  const phone = await openPhone('crew');
  await phone.openLink('musterCheckIn');
  await phone.captureScreen('musters/check-in-no-muster');
  await callMuster(server);
  await phone.getButton('Check in to the muster').waitFor();
  await phone.captureScreen('musters/check-in');
  await phone.selectTab('Map');
  await phone.getText(/^Nearest/).waitFor();
  await phone.captureScreen('musters/map');
  await phone.openLink('musterCheckIn');
  await phone.setConnected(false);
  await phone.pressButton('Check in to the muster');
  await phone.captureScreen('musters/check-in-unsent');
  await phone.setConnected(true);
  await phone.getText('You are counted').waitFor();
  await phone.captureScreen('musters/check-in-counted');
});
