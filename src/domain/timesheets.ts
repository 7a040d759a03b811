/** An entry starts on its timesheet's date. If `end` is before `start`, it ends on the next day. */
import isEqual from 'fast-deep-equal';

import type { RecordOf, Schemas } from '@/types/api';

import { groupBy } from './collections';
import { formatNumber } from './text';
import { addDays, getTimestamp } from './time';

export type Timesheet = RecordOf<'timesheets'>;
export type TimesheetEntry = Schemas['TimesheetEntry'];
export type TimeRange = Pick<TimesheetEntry, 'start' | 'end'>;

export const MAX_ENTRY_COUNT = 4000;
/** How far back the server's first pull reaches. */
export const RECENT_TIMESHEET_DAYS = 35;
export const MINUTES_PER_DAY = 24 * 60;

export interface Interval {
  startMs: number;
  endMs: number;
}

/** Converts `HH:mm` to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function isOvernight({ start, end }: TimeRange): boolean {
  return end < start;
}

/** Returns a function from local times on `date` to instants, which allows for a clock change. */
export function createIntervalResolver(
  date: string,
  timeZone: string,
): (times: TimeRange) => Interval {
  const nextDate = addDays(date, 1);
  const instants = new Map<string, number>();
  function getInstant(localDate: string, time: string): number {
    const key = localDate + time;
    const instant = instants.get(key) ?? Date.parse(getTimestamp(localDate, time, timeZone));
    instants.set(key, instant);
    return instant;
  }
  return (times) => {
    const startMs = getInstant(date, times.start);
    const endMs = getInstant(isOvernight(times) ? nextDate : date, times.end);
    // A start inside the hour that a clock change skips can resolve to after the end.
    return { startMs, endMs: Math.max(startMs, endMs) };
  };
}

export function isOverlapping(a: Interval, b: Interval): boolean {
  return a.startMs < b.endMs && b.startMs < a.endMs;
}

function hasOverlappingTimes(a: TimeRange, b: TimeRange): boolean {
  const endsAfter = (range: TimeRange, time: string): boolean =>
    isOvernight(range) || range.end > time;
  return endsAfter(a, b.start) && endsAfter(b, a.start);
}

function groupByPerson(entries: TimesheetEntry[]): Map<string, TimesheetEntry[]> {
  return groupBy(entries, ({ userId }) => userId);
}

/** Adds each entry unless its person already has hours at that time, so nobody is paid twice. */
export function mergeEntries(stored: TimesheetEntry[], added: TimesheetEntry[]): TimesheetEntry[] {
  const storedByPerson = groupByPerson(stored);
  const isNew = (entry: TimesheetEntry): boolean =>
    !storedByPerson.get(entry.userId)?.some((other) => hasOverlappingTimes(entry, other));
  return [...stored, ...added.filter(isNew)];
}

/** Applies to `server` only the people whose entries differ between `base` and `local`. */
export function rebaseEntries(
  base: TimesheetEntry[],
  local: TimesheetEntry[],
  server: TimesheetEntry[],
): TimesheetEntry[] {
  const baseByPerson = groupByPerson(base);
  const localByPerson = groupByPerson(local);
  const isChanged = ({ userId }: TimesheetEntry): boolean =>
    !isEqual(baseByPerson.get(userId), localByPerson.get(userId));
  return [...server.filter((entry) => !isChanged(entry)), ...local.filter(isChanged)];
}

export function countPeople(entries: { userId: string }[]): number {
  return new Set(entries.map(({ userId }) => userId)).size;
}

/** Decimal hours, to two places. */
export function convertToHours(minutes: number): number {
  return Math.round((minutes / 60) * 100) / 100;
}

/** "50.0 h", "10.25 h". */
export function formatHours(minutes: number): string {
  const hours = convertToHours(minutes);
  return `${formatNumber(hours)}${Number.isInteger(hours) ? '.0' : ''} h`;
}

/** "07:00–17:00", or "19:00–05:00 next day". */
export function formatTimeRange(times: TimeRange): string {
  return `${times.start}–${times.end}${isOvernight(times) ? ' next day' : ''}`;
}
