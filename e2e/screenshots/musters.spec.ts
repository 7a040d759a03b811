import { test } from '../support/fixtures';
import { callMuster, confirmMusterStart } from '../support/musterSteps';

test('musters, for a supervisor', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  const linksByName = {
    list: 'musters',
    past: 'musterHeadcount/muster-4',
    'no-muster': 'musterEnd',
    'roll-call-no-muster': 'musterRollCall',
    start: 'musterStart',
  };
  for (const [name, link] of Object.entries(linksByName)) {
    await phone.openLink(link);
    await phone.captureScreen(`musters/${name}`);
  }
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
  await phone.setConnected(false);
  await phone.pressButton('Check in to the muster');
  await phone.captureScreen('musters/check-in-unsent');
  await phone.setConnected(true);
  await phone.getText('You are counted').waitFor();
  await phone.captureScreen('musters/check-in-counted');
});
