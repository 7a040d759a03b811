/** Totals of a period's timesheets. The screen and both exports are built from these. */
import { groupBy, sortBy, sumBy } from './collections';
import { formatCount, normalizeForSearch } from './text';
import { addDays, countDaysBetween, formatDate, getWeekStart, MINUTE_MS } from './time';
import {
  createIntervalResolver,
  isOvernight,
  type Timesheet,
  type TimesheetEntry,
} from './timesheets';

export const NO_SUPERVISOR_NAME = 'No supervisor';

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export interface WorkedShift extends TimesheetEntry {
  timesheet: Timesheet;
  minutes: number;
}

export interface PersonTotal {
  /** Unique across supervisors: a person can work under several in one period. */
  id: string;
  userId: string;
  name: string;
  shifts: WorkedShift[];
  minutes: number;
}

export interface SupervisorTotal {
  name: string;
  people: PersonTotal[];
  minutes: number;
}

export function getWeekRange(date: string): DateRange {
  const from = getWeekStart(date);
  return { from, to: addDays(from, 6) };
}

export function listDates({ from, to }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** "4 – 10 January", "28 Dec – 3 Jan", or "Monday 4 January". */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from, 'dddd D MMMM');
  return formatDate(from, 'MM') === formatDate(to, 'MM')
    ? `${formatDate(from, 'D')} – ${formatDate(to, 'D MMMM')}`
    : `${formatDate(from, 'D MMM')} – ${formatDate(to, 'D MMM')}`;
}

/** In date order. */
export function listWorkedShifts(
  timesheets: Timesheet[],
  { from, to }: DateRange,
  timeZone: string,
): WorkedShift[] {
  const inRange = timesheets.filter(({ date }) => date >= from && date <= to);
  return sortBy(inRange, ({ date }) => date).flatMap((timesheet) => {
    const getInterval = createIntervalResolver(timesheet.date, timeZone);
    return timesheet.entries.map(({ userId, supervisorId, start, end }) => {
      const { startMs, endMs } = getInterval({ start, end });
      const minutes = (endMs - startMs) / MINUTE_MS;
      return { userId, supervisorId, start, end, timesheet, minutes };
    });
  });
}

export function sumMinutes(items: { minutes: number }[]): number {
  return sumBy(items, ({ minutes }) => minutes);
}

/** One total for each of `dates`. */
export function sumMinutesByDate(shifts: WorkedShift[], dates: string[]): number[] {
  const shiftsByDate = groupBy(shifts, ({ timesheet }) => timesheet.date);
  return dates.map((date) => sumMinutes(shiftsByDate.get(date) ?? []));
}

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return sortBy(items, ({ name }) => normalizeForSearch(name));
}

export function totalBySupervisor(
  shifts: WorkedShift[],
  getName: (userId: string) => string,
): SupervisorTotal[] {
  const groups = groupBy(shifts, ({ supervisorId }) => supervisorId);
  const totals = [...groups].map(([supervisorId, supervisedShifts]) => {
    const people = [...groupBy(supervisedShifts, ({ userId }) => userId)].map(
      ([userId, personShifts]) => ({
        id: `${supervisorId}/${userId}`,
        userId,
        name: getName(userId),
        shifts: personShifts,
        minutes: sumMinutes(personShifts),
      }),
    );
    const name = supervisorId ? getName(supervisorId) : NO_SUPERVISOR_NAME;
    return { name, people: sortByName(people), minutes: sumMinutes(people) };
  });
  return sortByName(totals);
}

/** "5 shifts · days". */
export function describeShifts(shifts: WorkedShift[]): string {
  const nightCount = shifts.filter(isOvernight).length;
  const nightPattern = nightCount === shifts.length ? 'nights' : 'days and nights';
  return `${formatCount(shifts.length, 'shift')} · ${nightCount === 0 ? 'days' : nightPattern}`;
}
