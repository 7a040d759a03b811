/** Who is on site, and for how long. Everything here derives from append-only records. */
import type { RecordOf } from '@/types/api';

import type { DailyCount } from './charts';
import { groupBy, sortBy, sumBy } from './collections';
import { addDays, DAY_MS, formatDate, getLocalDate, getTimestamp, HOUR_MS } from './time';

export type AttendanceRecord = RecordOf<'attendance-records'>;
export type AttendanceType = AttendanceRecord['type'];

/** A longer stay is treated as a forgotten sign-out. */
export const MAX_SHIFT_MS = 16 * HOUR_MS;

/**
 * Orders one person's records. An unsent record (revision 0) comes last: its time is from this
 * phone's clock, which the server has not yet corrected.
 */
function compareRecords(a: AttendanceRecord, b: AttendanceRecord): number {
  if ((a.revision === 0) !== (b.revision === 0)) return a.revision === 0 ? 1 : -1;
  if (a.at !== b.at) return a.at < b.at ? -1 : 1;
  return a.revision - b.revision;
}

/** Each person's latest record, by person id. */
export function getLatestRecords(
  records: Iterable<AttendanceRecord>,
): Map<string, AttendanceRecord> {
  const latestRecords = new Map<string, AttendanceRecord>();
  for (const record of records) {
    const latest = latestRecords.get(record.userId);
    if (!latest || compareRecords(record, latest) >= 0) latestRecords.set(record.userId, record);
  }
  return latestRecords;
}

/** The sign-in of each person who is on site, by person id. Forgotten sign-outs are included. */
export function getOpenSignIns(records: Iterable<AttendanceRecord>): Map<string, AttendanceRecord> {
  return new Map([...getLatestRecords(records)].filter(([, record]) => record.type === 'in'));
}

export function isSignOutForgotten(signIn: AttendanceRecord, nowMs: number): boolean {
  return nowMs - Date.parse(signIn.at) > MAX_SHIFT_MS;
}

export type AttendanceFlag = 'notFit' | 'forgotten' | 'outside';

/** What a supervisor should know about a person's latest record, most urgent first. */
export function listAttendanceFlags(latest: AttendanceRecord, nowMs: number): AttendanceFlag[] {
  const isOnSite = latest.type === 'in';
  const isRecent = isOnSite || nowMs - Date.parse(latest.at) < DAY_MS;
  const flags: AttendanceFlag[] = [];
  if (isRecent && latest.fitForWork === false) flags.push('notFit');
  if (isOnSite && isSignOutForgotten(latest, nowMs)) flags.push('forgotten');
  if (isOnSite && latest.insideBoundary === false) flags.push('outside');
  return flags;
}

/** Whether a record of `type` is the person's next step. A forgotten sign-out allows either. */
export function isNextStep(
  type: AttendanceType,
  latest: AttendanceRecord | undefined,
  nowMs: number,
): boolean {
  if (latest?.type !== 'in') return type === 'in';
  return type === 'out' || isSignOutForgotten(latest, nowMs);
}

/** One stay on site. */
export interface AttendanceShift {
  userId: string;
  signIn: AttendanceRecord;
  signOut: AttendanceRecord | null;
  /** Null while the shift is open, and when its sign-out was forgotten. */
  durationMs: number | null;
}

function listPersonShifts(records: AttendanceRecord[]): AttendanceShift[] {
  const shifts: AttendanceShift[] = [];
  let openShift: AttendanceShift | null = null;
  for (const record of records.sort(compareRecords)) {
    const elapsedMs: number = openShift
      ? Date.parse(record.at) - Date.parse(openShift.signIn.at)
      : Infinity;
    // A repeated sign-in, such as from a second phone, continues the shift.
    if (record.type === 'in' && elapsedMs > MAX_SHIFT_MS) {
      openShift = { userId: record.userId, signIn: record, signOut: null, durationMs: null };
      shifts.push(openShift);
    } else if (record.type === 'out' && openShift) {
      openShift.signOut = record;
      openShift.durationMs = elapsedMs > MAX_SHIFT_MS ? null : Math.max(0, elapsedMs);
      openShift = null;
    }
  }
  return shifts;
}

/** Pairs sign-ins with sign-outs. Each person's shifts are oldest first. */
export function listShifts(records: Iterable<AttendanceRecord>): AttendanceShift[] {
  return [...groupBy(records, (record) => record.userId).values()].flatMap(listPersonShifts);
}

/** The shifts that start on `date`. A night shift belongs to the date on which it starts. */
export function listShiftsOnDate(
  records: Iterable<AttendanceRecord>,
  date: string,
  timeZone: string,
): AttendanceShift[] {
  const getDayStart = (offset: number): string =>
    getTimestamp(addDays(date, offset), '00:00', timeZone);
  const [from, start, end, to] = [getDayStart(-1), getDayStart(0), getDayStart(1), getDayStart(2)];
  const nearbyRecords = [...records].filter(({ at }) => at >= from && at < to);
  return listShifts(nearbyRecords).filter(({ signIn }) => signIn.at >= start && signIn.at < end);
}

export interface AttendanceDay {
  /** The date on which the shifts start. */
  id: string;
  shifts: AttendanceShift[];
  durationMs: number;
}

/** Groups one person's shifts by start date, newest first. */
export function groupShiftsByDay(shifts: AttendanceShift[], timeZone: string): AttendanceDay[] {
  const groups = groupBy(shifts, ({ signIn }) => getLocalDate(signIn.at, timeZone));
  return sortBy(groups, ([date]) => date, 'descending').map(([date, dayShifts]) => ({
    id: date,
    shifts: dayShifts,
    durationMs: sumBy(dayShifts, (shift) => shift.durationMs ?? 0),
  }));
}

/** How many people signed in on each of the seven days that end with `today`. */
export function countPeopleByDay(
  records: Iterable<AttendanceRecord>,
  today: string,
  timeZone: string,
): DailyCount[] {
  const days = [0, -1, -2, -3, -4, -5, -6].map((offset) => {
    const date = addDays(today, offset);
    return { date, start: getTimestamp(date, '00:00', timeZone), userIds: new Set<string>() };
  });
  for (const { type, at, userId } of records) {
    if (type === 'in') days.find(({ start }) => at >= start)?.userIds.add(userId);
  }
  return days.reverse().map(({ date, userIds }) => ({
    label: formatDate(date, 'ddd'),
    value: userIds.size,
    isHighlighted: date === today,
  }));
}
