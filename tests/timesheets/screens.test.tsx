import { fireEvent, screen } from '@testing-library/react-native';

import { createPerson } from '../support/records';
import { pressButton, renderApp, settleApp, typeText } from '../support/renderApp';
import type { TestPhone } from '../support/TestPhone';
import { createAttendance, createEntry, createTimesheet, SITE_RECORDS, TODAY } from './fixtures';

function listStoredTimesheets(phone: TestPhone) {
  return phone.server.database.listRecords('timesheets');
}

async function toggleCheckbox(name: RegExp) {
  await settleApp(() => void fireEvent.press(screen.getByRole('checkbox', { name })));
}

async function setEndTime(time: string) {
  await pressButton(/^Set times/);
  await pressButton(/^End:/);
  await typeText('time picker', time);
  await pressButton('Done');
  await pressButton('Apply');
}

test('a single company is chosen automatically', async () => {
  await renderApp({ records: SITE_RECORDS, link: 'timesheet' });

  expect(screen.getByRole('button', { name: 'Company: Northline Access' })).toBeOnTheScreen();
});

test('with no shift the form says so and cannot be saved', async () => {
  await renderApp({ records: { ...SITE_RECORDS, shifts: [] }, link: 'timesheet' });

  expect(screen.getByText('No shift set up for this project')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save timesheet' })).toBeDisabled();
});

test('Fill from attendance saves the signed times', async () => {
  const attendance = [
    createAttendance('dale', 'in', `${TODAY}T05:02`),
    createAttendance('dale', 'out', `${TODAY}T09:31`),
  ];
  const records = { ...SITE_RECORDS, 'attendance-records': attendance };
  const phone = await renderApp({ records, link: 'timesheet' });

  await pressButton('Fill from attendance');
  await pressButton('Save timesheet');

  expect(listStoredTimesheets(phone)).toMatchObject([
    { date: TODAY, entries: [createEntry('dale', '05:02', '09:31')] },
  ]);
});

test('one end time is set for 2,000 people, and each keeps their own start', async () => {
  const people = Array.from({ length: 2000 }, (_, index) =>
    createPerson({ id: `person-${index}`, name: `Person ${index}` }),
  );
  const entries = people.map(({ id }, index) => createEntry(id, index % 2 ? '06:00' : '07:00'));
  const records = { ...SITE_RECORDS, people, timesheets: [createTimesheet({ entries })] };
  const phone = await renderApp({ records, link: 'timesheet/timesheet-1' });

  await toggleCheckbox(/^Select all 2,000/);
  await setEndTime('15:30');
  await pressButton('Save timesheet');

  expect(listStoredTimesheets(phone)).toMatchObject([
    { entries: entries.map((entry) => ({ ...entry, end: '15:30' })) },
  ]);
});

test('reapplying an edit keeps the person whom another supervisor added', async () => {
  const records = { ...SITE_RECORDS, timesheets: [createTimesheet()] };
  const phone = await renderApp({ records, link: 'timesheet/timesheet-1', isConnected: false });
  await toggleCheckbox(/^Dale/);
  await setEndTime('15:30');
  await pressButton('Save timesheet');
  const entries = [createEntry('dale'), createEntry('amar')];
  phone.server.database.saveRecord('timesheets', createTimesheet({ entries }));
  await settleApp(() => phone.setConnected(true));

  await pressButton(/^Outbox:/);
  await pressButton(/Compare/);
  await pressButton('Reapply my change');

  expect(listStoredTimesheets(phone)).toMatchObject([
    { entries: [createEntry('amar'), createEntry('dale', '07:00', '15:30')] },
  ]);
});

test('pressing a day’s bar totals that day only', async () => {
  const monday = createTimesheet({ id: 'timesheet-2', date: '2027-01-11' });
  const records = { ...SITE_RECORDS, timesheets: [createTimesheet(), monday] };
  await renderApp({ records, link: 'timesheets' });
  expect(screen.getByLabelText('Hours: 20')).toBeOnTheScreen();

  await pressButton('Mon: 10');

  expect(screen.getByLabelText('Hours: 10')).toBeOnTheScreen();
});

test('exporting an old week offline warns that hours may be missing', async () => {
  const records = { ...SITE_RECORDS, timesheets: [createTimesheet({ date: '2026-10-05' })] };
  await renderApp({ records, link: 'timesheets', isConnected: false });
  await pressButton(/^Week:/);
  await typeText('date picker', '2026-10-05');
  await pressButton('Done');

  await pressButton('Export');

  expect(screen.getByText(/does not have all of this week/)).toBeOnTheScreen();
});
