import { movePhone, signInToSite } from '../support/attendanceSteps';
import { captureLinks } from '../support/captureSteps';
import { test } from '../support/fixtures';

test('You and own attendance', async ({ openPhone }) => {
  const phone = await openPhone('crew');
  await phone.captureScreen('you/home');
  await phone.selectTab('You');
  await phone.captureScreen('you/signed-out');
  await phone.pressButton('Enlarge your badge code');
  await phone.captureScreen('you/badge-code');
  await phone.pressButton('Close');
  await movePhone(phone, null);
  await phone.pressButton('Sign in to site');
  await phone.captureScreen('you/sign-in-no-position');
  await movePhone(phone, '200 m outside');
  await phone.selectChoice('Are you fit for work?', 'Not fit');
  await phone.captureScreen('you/sign-in-outside');
  await phone.pressButton('Back');
  await movePhone(phone, 'On site');
  await phone.setConnected(false);
  await signInToSite(phone);
  await phone.captureScreen('you/signed-in-waiting');
  await phone.openLink('selfSignOut');
  await phone.captureScreen('you/sign-out');
  await phone.openLink('myAttendance');
  await phone.captureScreen('you/my-attendance');
  await phone.pressButton(/auto sign-out/);
  await phone.captureScreen('you/day');
  await phone.pressButton('Close');
  await phone.page.evaluate(() => (window.putlog.device.location.permission = 'denied'));
  await phone.openLink('selfSignIn');
  await phone.captureScreen('you/sign-in-denied');
});

test('crew attendance, people and competencies', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await phone.pressButton(/^Attendance:/);
  await phone.captureScreen('attendance/list');
  await phone.pressButton(/^Overdue:/);
  await phone.captureScreen('attendance/overdue');
  await phone.pressButton('Sign in employees');
  await phone.pressButton(/^Select my crew/);
  await phone.captureScreen('attendance/roster');
  await phone.pressButton('Scan badges');
  await phone.getInput('Employee number').fill('40204');
  await phone.pressButton('Enter');
  await phone.captureScreen('attendance/scan');
  await phone.pressButton(/^Continue with/);
  await phone.captureScreen('attendance/confirm');
  await phone.selectChoice('Are you fit for work?', 'Fit');
  await phone.drawSignature();
  await phone.captureScreen('attendance/signature');
  await phone.pressButton('Save signature');
  await phone.getText(/^2 of/).waitFor();
  while (await phone.getButton('Skip').isVisible()) await phone.pressButton('Skip');
  await phone.captureScreen('attendance/summary');
  await phone.openLink('crewSignOut/user-40217');
  await phone.pressButton(/^Continue with/);
  await phone.captureScreen('attendance/confirm-sign-out');

  await captureLinks(phone, { 'people/list': 'people' });
  await phone.getInput('Search').fill('Zzyzx');
  await phone.captureScreen('people/list-no-results');
  await captureLinks(phone, {
    'people/profile': 'personDetail/user-40204',
    'people/profile-overdue': 'personDetail/user-40240',
    'people/attendance': 'personAttendance/user-40240',
    'people/competency': 'competencyDetail/evaluation-40203-ringlock',
    'people/evaluation-empty': 'competencyEvaluation',
  });
  await phone.pickOption('Person', 'Sam Whitford');
  await phone.pickOption('Competency', 'Working at height');
  await phone.selectChoice('Inspects and fits a harness', 'Pass');
  await phone.captureScreen('people/evaluation');
  await phone.selectChoice('Explains the rescue plan', 'Fail');
  await phone.getButton('Tap to sign').scrollIntoViewIfNeeded();
  await phone.captureScreen('people/evaluation-failed');
});
