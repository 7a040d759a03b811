/** Proposes timesheet entries from attendance, and checks entries against it and each other. */
import { MAX_SHIFT_MS, type AttendanceShift } from './attendance';
import { groupBy, sortBy } from './collections';
import { formatTime, MINUTE_MS } from './time';
import {
  createIntervalResolver,
  isOverlapping,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  type Interval,
  type TimeRange,
  type Timesheet,
  type TimesheetEntry,
} from './timesheets';

/** An entry agrees with attendance when its start and end are each within this. */
const ATTENDANCE_TOLERANCE_MS = 30 * MINUTE_MS;

export type EntryFlag = 'overlap' | 'tooLong' | 'notSignedIn' | 'notSignedOut' | 'timesDiffer';

export interface CheckedEntry extends TimesheetEntry {
  /** The entry's index in its timesheet. */
  index: number;
  minutes: number;
  flag: EntryFlag | null;
  attendanceShifts: AttendanceShift[];
}

export interface CheckContext {
  date: string;
  timeZone: string;
  nowMs: number;
  /** The other timesheets of this date and of the days before and after it. */
  adjacentTimesheets: Timesheet[];
  /** The shifts that start on `date`, or null if the phone does not have them. */
  attendanceShifts: AttendanceShift[] | null;
}

function isWithinTolerance(timestamp: string, instantMs: number): boolean {
  return Math.abs(Date.parse(timestamp) - instantMs) <= ATTENDANCE_TOLERANCE_MS;
}

/** One entry may span several stays on site, as when a person signs out for lunch. */
function compareWithAttendance(
  { startMs, endMs }: Interval,
  shifts: AttendanceShift[],
  nowMs: number,
): EntryFlag | null {
  if (startMs > nowMs) return null;
  if (shifts.length === 0) return 'notSignedIn';
  if (!shifts.some(({ signIn }) => isWithinTolerance(signIn.at, startMs))) return 'timesDiffer';
  if (shifts.some(({ signOut }) => signOut && isWithinTolerance(signOut.at, endMs))) return null;
  if (shifts.every(({ signOut }) => signOut)) return 'timesDiffer';
  return nowMs > endMs + ATTENDANCE_TOLERANCE_MS ? 'notSignedOut' : null;
}

function listIntervals(
  { date, entries }: Pick<Timesheet, 'date' | 'entries'>,
  timeZone: string,
): (Interval & { entry: TimesheetEntry })[] {
  const getInterval = createIntervalResolver(date, timeZone);
  return entries.map((entry) => ({ entry, ...getInterval(entry) }));
}

export function checkEntries(entries: TimesheetEntry[], context: CheckContext): CheckedEntry[] {
  const { date, timeZone, nowMs, adjacentTimesheets, attendanceShifts } = context;
  const intervals = listIntervals({ date, entries }, timeZone);
  const intervalsByPerson = groupBy(
    [...intervals, ...adjacentTimesheets.flatMap((other) => listIntervals(other, timeZone))],
    ({ entry }) => entry.userId,
  );
  const shiftsByPerson = groupBy(attendanceShifts ?? [], ({ userId }) => userId);

  function findFlag(interval: Interval, userId: string): EntryFlag | null {
    const isOtherOverlapping = (other: Interval): boolean =>
      other !== interval && isOverlapping(other, interval);
    if (intervalsByPerson.get(userId)?.some(isOtherOverlapping)) return 'overlap';
    if (interval.endMs - interval.startMs > MAX_SHIFT_MS) return 'tooLong';
    if (!attendanceShifts) return null;
    return compareWithAttendance(interval, shiftsByPerson.get(userId) ?? [], nowMs);
  }

  return intervals.map((interval, index) => ({
    ...interval.entry,
    index,
    minutes: (interval.endMs - interval.startMs) / MINUTE_MS,
    flag: findFlag(interval, interval.entry.userId),
    attendanceShifts: shiftsByPerson.get(interval.entry.userId) ?? [],
  }));
}

/** The planned shift that starts closest to `start`, before or after it. */
function findClosestShift(start: string, plannedShifts: TimeRange[]): TimeRange | undefined {
  return sortBy(plannedShifts, (shift) => {
    const difference = Math.abs(parseTimeOfDay(shift.start) - parseTimeOfDay(start));
    return Math.min(difference, MINUTES_PER_DAY - difference);
  })[0];
}

/** Signed times, to the minute. A stay with no usable sign-out ends with its planned shift. */
export function proposeTimes(
  attendanceShifts: AttendanceShift[],
  plannedShifts: TimeRange[],
  timeZone: string,
): (TimeRange & { userId: string })[] {
  const timesByMinute = new Map<string, string>();
  function getLocalTime(timestamp: string): string {
    const minute = timestamp.slice(0, 'YYYY-MM-DDTHH:mm'.length);
    const time = timesByMinute.get(minute) ?? formatTime(timestamp, timeZone);
    timesByMinute.set(minute, time);
    return time;
  }
  return attendanceShifts.flatMap(({ userId, signIn, signOut, durationMs }) => {
    const start = getLocalTime(signIn.at);
    const end =
      signOut && durationMs !== null
        ? getLocalTime(signOut.at)
        : findClosestShift(start, plannedShifts)?.end;
    return end && end !== start ? [{ userId, start, end }] : [];
  });
}
