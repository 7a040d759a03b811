import { projectId } from '../dev/demoSite.json';
import { expect, test } from './support/fixtures';
import { fillTimesheet, readWorkbook, saveSharedFile } from './support/timesheetSteps';

function parseNumber(text: string | null): number {
  return Number(/[\d,.]+(?= h$|$)/.exec(text ?? '')?.[0].replaceAll(',', ''));
}

test('acceptance 9: a second timesheet for today and the company offers the existing one', async ({
  openPhone,
  server,
}) => {
  const timesheetCount = (await server.listRecords('timesheets')).length;
  const phone = await openPhone('supervisor');
  await phone.pressButton(/^Timesheets:/);
  await phone.pressButton('New timesheet');

  await phone.pickOption('Company', 'Northline Access');
  await expect(phone.getText('A timesheet already exists')).toBeVisible();
  await phone.pressButton('Open existing timesheet');

  await expect(phone.getText('Edit timesheet')).toBeVisible();
  await expect(phone.getText(/^Select all \d+/)).toBeVisible();
  expect(await server.listRecords('timesheets')).toHaveLength(timesheetCount);
});

test('acceptance 11: without the permission there is no tile, screen or data', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('crew');
  await expect(phone.getButton(/^Safety:/)).toBeVisible();
  await expect(phone.getButton(/^Timesheets/)).toBeHidden();

  await phone.openLink('timesheets');

  await expect(phone.getText('Not available for your account')).toBeVisible();
  const response = await server.send('crew', 'GET', `/timesheets?projectId=${projectId}`);
  expect(response.status).toBe(403);
});

test('acceptance 12: a week exported offline as XLSX holds the figures on screen', async ({
  openPhone,
}) => {
  const phone = await openPhone('office');
  await phone.setConnected(false);
  await phone.pressButton(/^Timesheets:/);
  await phone.pressButton('Previous week');
  await phone.pressButton('All supervisors');
  await phone.page.getByRole('dialog').getByText('Priya Nair').click();
  const totalHours = parseNumber(await phone.page.getByLabel(/^Hours:/).getAttribute('aria-label'));
  const personRow = phone.getButton(/Amar Singh/);
  const personHours = parseNumber(await personRow.getByText(/ h$/).textContent());

  await phone.pressButton('Export');
  await phone.pressButton('Share');

  const { path, fileName, channel } = await saveSharedFile(phone);
  const { 'By supervisor': summary, Payroll: payroll } = readWorkbook(path);
  const shifts = payroll.slice(1);
  expect([channel, fileName]).toEqual(['sheet', expect.stringMatching(/\.xlsx$/)]);
  expect(summary.at(-1)?.at(-1)).toBe(totalHours);
  expect(summary.find((row) => row[1] === 'Amar Singh')?.at(-1)).toBe(personHours);
  expect(shifts.reduce((sum, row) => sum + (row[7] as number), 0)).toBe(totalHours);
  expect(new Set(shifts.map((row) => row[4]))).toEqual(new Set(['Priya Nair']));
  expect(shifts.map((row) => row[2])).toContain('Łukasz Wiśniewski');
  expect(shifts[0][5]).toMatch(/^\d{4}-\d\d-\d\d 07:00:00$/);
});

test('two phones that raise one timesheet offline end with everyone on it', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('supervisor');
  await phone.setConnected(false);
  await fillTimesheet(phone, 'Amar Singh');
  await phone.pressButton('Save timesheet');
  const dates = (await server.listRecords('timesheets')).map(({ date }) => date).sort();
  const tomorrow = new Date(Date.parse(dates.at(-1)!) + 86_400_000).toISOString().slice(0, 10);
  await server.putRecord('secondSupervisor', 'timesheets', {
    date: tomorrow,
    companyId: 'northline',
    shiftId: 'days',
    entries: [{ userId: 'user-40203', start: '06:00', end: '14:00', supervisorId: null }],
  });

  await phone.setConnected(true);
  await phone.syncBar.click();
  await phone.pressButton(/Compare/);
  await phone.pressButton('Add my people to it');

  await phone.waitUntilAllSent();
  const stored = (await server.listRecords('timesheets')).filter(({ date }) => date === tomorrow);
  expect(stored).toMatchObject([{ entries: [{ userId: 'user-40203' }, { userId: 'user-40204' }] }]);
});
