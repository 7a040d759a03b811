import {
  countPeopleByDay,
  getOpenSignIns,
  groupShiftsByDay,
  listAttendanceFlags,
  listShifts,
  listShiftsOnDate,
} from '@/domain/attendance';
import { HOUR_MS } from '@/domain/time';

import { createAttendance } from './attendanceRecords';

const LONDON = 'Europe/London';

function listDailyHours(...times: ['in' | 'out', string][]) {
  const shifts = listShifts(times.map(([type, time]) => createAttendance(type, time)));
  return groupShiftsByDay(shifts, LONDON).map((day) => [day.id, day.durationMs / HOUR_MS]);
}

test('a night shift belongs to the date on which it starts', () => {
  const days = listDailyHours(['in', '2027-01-11T19:00Z'], ['out', '2027-01-12T05:00Z']);

  expect(days).toEqual([['2027-01-11', 10]]);
});

test('a night shift is an hour shorter when the clocks go forward', () => {
  const days = listDailyHours(['in', '2027-03-27T19:00+00:00'], ['out', '2027-03-28T05:00+01:00']);

  expect(days).toEqual([['2027-03-27', 9]]);
});

test('a night shift is an hour longer when the clocks go back', () => {
  const days = listDailyHours(['in', '2027-10-30T19:00+01:00'], ['out', '2027-10-31T05:00+00:00']);

  expect(days).toEqual([['2027-10-30', 11]]);
});

test('a day adds up its shifts, in whatever order the records arrived', () => {
  const days = listDailyHours(
    ['out', '2027-01-11T17:00Z'],
    ['in', '2027-01-11T07:00Z'],
    ['in', '2027-01-11T13:00Z'],
    ['out', '2027-01-11T12:00Z'],
  );

  expect(days).toEqual([['2027-01-11', 9]]);
});

test('a repeated sign-in keeps the first time', () => {
  const days = listDailyHours(
    ['in', '2027-01-11T07:00Z'],
    ['in', '2027-01-11T08:00Z'],
    ['out', '2027-01-11T17:00Z'],
  );

  expect(days).toEqual([['2027-01-11', 10]]);
});

test('a forgotten sign-out does not take hours from the next day', () => {
  const days = listDailyHours(
    ['in', '2027-01-11T07:00Z'],
    ['in', '2027-01-12T07:00Z'],
    ['out', '2027-01-12T17:00Z'],
  );

  expect(days).toEqual([
    ['2027-01-12', 10],
    ['2027-01-11', 0],
  ]);
});

test('a sign-out on the following day counts no hours', () => {
  const days = listDailyHours(['in', '2027-01-11T07:00Z'], ['out', '2027-01-12T09:00Z']);

  expect(days).toEqual([['2027-01-11', 0]]);
});

test('a date’s shifts exclude the night shift that ends on it', () => {
  const records = [
    createAttendance('in', '2027-01-11T19:00Z'),
    createAttendance('out', '2027-01-12T05:00Z'),
  ];

  expect(listShiftsOnDate(records, '2027-01-12', LONDON)).toEqual([]);
});

test('a person who is not fit is still on site', () => {
  const signIn = createAttendance('in', '2027-01-11T07:00Z', { fitForWork: false });

  expect(getOpenSignIns([signIn]).get('user-1')).toBe(signIn);
});

test('an unsent sign-out applies even if the phone’s clock is behind', () => {
  const records = [
    createAttendance('in', '2027-01-11T07:00Z'),
    createAttendance('out', '2027-01-11T06:00Z', { revision: 0 }),
  ];

  expect(getOpenSignIns(records).size).toBe(0);
});

test('a sign-in is flagged as forgotten after 16 hours', () => {
  const signIn = createAttendance('in', '2027-01-11T07:00Z');

  expect(listAttendanceFlags(signIn, Date.parse('2027-01-11T23:01Z'))).toEqual(['forgotten']);
});

test('the chart counts a person once a day', () => {
  const records = ['07:00', '13:00'].map((time) => createAttendance('in', `2027-01-11T${time}Z`));

  const bars = countPeopleByDay(records, '2027-01-12', LONDON);

  expect(bars.map((bar) => bar.value)).toEqual([0, 0, 0, 0, 0, 1, 0]);
});
