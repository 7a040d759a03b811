import { listShifts, type AttendanceRecord } from '@/domain/attendance';
import { checkEntries, proposeTimes, type CheckContext } from '@/domain/timesheetAttendance';
import { mergeEntries, rebaseEntries, type TimesheetEntry } from '@/domain/timesheets';
import { getWeekRange, listWorkedShifts } from '@/domain/timesheetSummary';

import { createAttendance, createEntry, createTimesheet, TIME_ZONE, TODAY } from './fixtures';

describe('hours', () => {
  test.each([
    ['an ordinary night', '2027-01-16', 10],
    ['the night the clocks go forward', '2027-03-27', 9],
    ['the night the clocks go back', '2027-10-30', 11],
  ])('19:00 to 05:00 on %s', (_, date, expectedHours) => {
    const timesheet = createTimesheet({ date, entries: [createEntry('dale', '19:00', '05:00')] });

    const [shift] = listWorkedShifts([timesheet], getWeekRange(date), 'Europe/London');

    expect(shift.minutes).toBe(expectedHours * 60);
  });

  test('a Sunday night shift adds nothing to the next week', () => {
    const entries = [createEntry('dale', '19:00', '05:00')];
    const timesheet = createTimesheet({ date: '2027-01-10', entries });

    expect(listWorkedShifts([timesheet], getWeekRange('2027-01-11'), TIME_ZONE)).toEqual([]);
  });
});

describe('merging a duplicate', () => {
  test('keeps the first hours of a person who is on both', () => {
    const added = [createEntry('dale', '06:00', '18:00'), createEntry('amar')];

    expect(mergeEntries([createEntry('dale')], added)).toEqual([createEntry('dale'), added[1]]);
  });

  test('adds a second shift that does not overlap the first', () => {
    const callOut = createEntry('dale', '22:00', '02:00');

    expect(mergeEntries([createEntry('dale')], [callOut])).toEqual([createEntry('dale'), callOut]);
  });
});

describe('reapplying an edit', () => {
  const base = [createEntry('dale'), createEntry('amar')];

  test('keeps what the other supervisor added and changed', () => {
    const local = [createEntry('dale', '07:00', '19:00'), base[1]];
    const server = [base[0], createEntry('amar', '09:00'), createEntry('tom')];

    expect(rebaseEntries(base, local, server)).toEqual([server[1], server[2], local[0]]);
  });

  test('keeps the user’s removal', () => {
    expect(rebaseEntries(base, [base[1]], base)).toEqual([base[1]]);
  });
});

describe('flags', () => {
  const signIn = createAttendance('dale', 'in', `${TODAY}T06:50`);
  const signOutAt = (time: string) => createAttendance('dale', 'out', `${TODAY}T${time}`);

  function listFlags(entries: TimesheetEntry[], context: Partial<CheckContext>) {
    return checkEntries(entries, {
      date: TODAY,
      timeZone: TIME_ZONE,
      nowMs: Date.parse('2027-01-15'),
      adjacentTimesheets: [],
      attendanceShifts: null,
      ...context,
    }).map(({ flag }) => flag);
  }

  test.each<[string, AttendanceRecord[], string | null]>([
    ['times within 30 minutes', [signIn, signOutAt('17:20')], null],
    ['an early sign-out', [signIn, signOutAt('15:00')], 'timesDiffer'],
    ['no sign-in', [], 'notSignedIn'],
    ['no sign-out', [signIn], 'notSignedOut'],
    [
      'a break off site',
      [
        signIn,
        signOutAt('12:00'),
        createAttendance('dale', 'in', `${TODAY}T12:30`),
        signOutAt('17:00'),
      ],
      null,
    ],
  ])('07:00 to 17:00 against attendance with %s', (_, records, expectedFlag) => {
    const attendanceShifts = listShifts(records);

    expect(listFlags([createEntry('dale')], { attendanceShifts })).toEqual([expectedFlag]);
  });

  test('a shift that is still running needs no sign-out', () => {
    const context = {
      attendanceShifts: listShifts([signIn]),
      nowMs: Date.parse(signOutAt('10:00').at),
    };

    expect(listFlags([createEntry('dale')], context)).toEqual([null]);
  });

  test('an entry overlaps the previous night’s shift', () => {
    const entries = [createEntry('dale', '20:00', '08:00')];
    const adjacentTimesheets = [createTimesheet({ date: '2027-01-12', entries })];

    expect(listFlags([createEntry('dale')], { adjacentTimesheets })).toEqual(['overlap']);
  });

  test('back-to-back entries do not overlap', () => {
    const entries = [createEntry('dale'), createEntry('dale', '17:00', '19:00')];

    expect(listFlags(entries, {})).toEqual([null, null]);
  });

  test('a mistyped end that makes a 23-hour shift is flagged', () => {
    expect(listFlags([createEntry('dale', '07:00', '06:00')], {})).toEqual(['tooLong']);
  });
});

test('a night worker who is still on site is proposed until the night shift ends', () => {
  const shifts = listShifts([createAttendance('dale', 'in', `${TODAY}T18:45`)]);
  const plannedShifts = [
    { start: '07:00', end: '17:00' },
    { start: '19:00', end: '05:00' },
  ];

  expect(proposeTimes(shifts, plannedShifts, TIME_ZONE)).toEqual([
    { userId: 'dale', start: '18:45', end: '05:00' },
  ]);
});
