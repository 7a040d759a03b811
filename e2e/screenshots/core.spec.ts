import { test } from '../support/fixtures';
import { fillHazardAssessment } from '../support/hazardSteps';

test('sign-in, projects and Home', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getText('Your employer issues').waitFor();
  await phone.captureScreen('core/sign-in');
  await phone.setConnected(false);
  await phone.captureScreen('core/sign-in-offline');
  await phone.setConnected(true);
  await phone.getInput('Email or employee number').fill('40117');
  await phone.page.getByLabel('Password', { exact: true }).fill('incorrect');
  await phone.pressButton('Sign in');
  await phone.getText('Check your credentials').waitFor();
  await phone.captureScreen('core/sign-in-refused');
  await phone.submitCredentials('supervisor');
  await phone.getText('Choose a project').waitFor();
  await phone.captureScreen('core/project-picker');
  await phone.getText('Eastbank Refinery').click();
  await phone.getText(/^Updated/).waitFor();
  await phone.captureScreen('core/home');
  await phone.getButton(/All areas and forms/).scrollIntoViewIfNeeded();
  await phone.captureScreen('core/home-tiles');
  for (const route of ['menu', 'outbox', 'projectSwitch', 'reauthentication', 'passwordChange']) {
    await phone.openLink(route);
    await phone.captureScreen(`core/${route}`);
  }
});

test('hazard assessments', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await fillHazardAssessment(phone, 'Fit a loading bay at bay 14');
  await phone.captureScreen('hazards/form-signed');
  await phone.getInput('Task').scrollIntoViewIfNeeded();
  await phone.pressButton(/^Crew:/);
  await phone.captureScreen('hazards/crew-picker');
  await phone.pressButton(/^Done/);
  await phone.captureScreen('hazards/form');
  const linksByName = {
    list: 'hazardAssessments',
    detail: 'hazardDetail/hazard-1',
    closed: 'hazardDetail/hazard-7',
    missing: 'hazardDetail/absent',
    chooser: 'hazardReview',
    review: 'hazardReview/hazard-1',
    revision: 'hazardRevision/hazard-4',
    'sign-off': 'hazardSignOff/hazard-5',
  };
  for (const [name, link] of Object.entries(linksByName)) {
    await phone.openLink(link);
    await phone.captureScreen(`hazards/${name}`);
  }
  await phone.pressButton('Tap to sign');
  await phone.drawSignature();
  await phone.captureScreen('hazards/signature-pad');
});

test('the Outbox and a Conflict', async ({ openPhone, server }) => {
  const phone = await openPhone('supervisor');
  await phone.setFault('refuseWrites');
  await fillHazardAssessment(phone, 'Fit a loading bay at bay 14');
  await phone.pressButton('Submit for review');
  await phone.getText('1 to fix').waitFor();
  await phone.setConnected(false);
  await phone.setFault('none');
  await phone.openLink('hazardDetail/hazard-1');
  await phone.pressButton('Review');
  await phone.selectChoice('Decision', 'Approve');
  await phone.pressButton('Send decision');
  await phone.getText('Waiting to send').waitFor();
  await phone.captureScreen('hazards/detail-waiting');
  await phone.syncBar.click();
  await phone.captureScreen('core/outbox-waiting');

  const assessments = await server.listRecords('hazard-assessments');
  const assessment = assessments.find(({ id }) => id === 'hazard-1');
  await server.putRecord('secondSupervisor', 'hazard-assessments', {
    ...assessment,
    status: 'under_review',
  });
  await phone.setConnected(true);
  await phone.pressButton('Compare');
  await phone.captureScreen('core/conflict');
  await phone.pressButton('Discard mine');
  await phone.captureScreen('core/discard-dialog');
});

test('a route without its permission', async ({ openPhone }) => {
  const phone = await openPhone('crew');
  await phone.captureScreen('core/home-crew');
  await phone.openLink('hazardReview');
  await phone.captureScreen('core/not-available');
});
