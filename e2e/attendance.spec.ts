import { movePhone, signInToSite } from './support/attendanceSteps';
import { expect, test } from './support/fixtures';
import type { Server } from './support/Server';

const DALE_ID = 'user-40203';

async function getLastRecord(server: Server) {
  return (await server.listRecords('attendance-records')).at(-1);
}

test('acceptance 5: a sign-in 200 m outside is saved with a warning', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('crew');
  await movePhone(phone, '200 m outside');

  await signInToSite(phone);

  await expect(phone.getText('Signed in outside the site boundary')).toBeVisible();
  await expect
    .poll(() => getLastRecord(server))
    .toMatchObject({ userId: DALE_ID, type: 'in', insideBoundary: false });
});

test('acceptance 6: five minutes outside saves an automatic sign-out', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('crew');
  await signInToSite(phone);
  await phone.waitUntilAllSent();
  await phone.restartApp();
  await phone.page.waitForFunction(() => window.putlog.device.foregroundService.isRunning);

  await movePhone(phone, '200 m outside');
  await phone.page.evaluate(() => window.putlog.advanceClock(5 * 60_000));
  await movePhone(phone, '200 m outside');

  await expect
    .poll(() => getLastRecord(server))
    .toMatchObject({ userId: DALE_ID, type: 'out', auto: true });
});

test('a crew sign-in made offline arrives with its signature', async ({ openPhone, server }) => {
  const phone = await openPhone('supervisor');
  await phone.setConnected(false);
  await phone.pressButton(/^Attendance:/);
  await phone.pressButton('Sign in employees');
  await phone.page.getByRole('checkbox', { name: /Dale McKinnon/ }).click();
  await phone.pressButton('Continue with 1 person');
  await phone.selectChoice('Are you fit for work?', 'Fit');
  await phone.drawSignature();
  await phone.pressButton('Save signature');
  await expect(phone.syncBar).toContainText('1 waiting');

  await phone.setConnected(true);
  await phone.waitUntilAllSent();

  const record = await getLastRecord(server);
  expect(record).toMatchObject({ userId: DALE_ID, recordedBy: 'user-40117', insideBoundary: true });
  expect((await server.send('crew', 'GET', `/media/${record?.signatureUri}`)).status).toBe(200);
});
