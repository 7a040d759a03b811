/** A date is `YYYY-MM-DD` in the project's time zone. An instant is an ISO string or epoch ms. */
import moment from 'moment-timezone';

export type Instant = string | number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Every list row asks for today's date, so the last answer is kept. A date changes on the minute.
let lastLocalDate = { minute: NaN, timeZone: '', date: '' };

export function getLocalDate(instant: Instant, timeZone: string): string {
  const minute = Math.floor(new Date(instant).getTime() / MINUTE_MS);
  if (minute !== lastLocalDate.minute || timeZone !== lastLocalDate.timeZone) {
    lastLocalDate = { minute, timeZone, date: moment.tz(instant, timeZone).format('YYYY-MM-DD') };
  }
  return lastLocalDate.date;
}

/** Returns the ISO timestamp of `time` (`HH:mm`) on `date`. */
export function getTimestamp(date: string, time: string, timeZone: string): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return Math.round((Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS);
}

/** Weeks run from Monday to Sunday. */
export function getWeekStart(date: string): string {
  return moment.utc(date).startOf('isoWeek').format('YYYY-MM-DD');
}

/** The default pattern gives "Mon 4 Jan". */
export function formatDate(date: string, pattern = 'ddd D MMM'): string {
  return moment.utc(date).format(pattern);
}

export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 1) return 'Tomorrow';
  return Math.abs(dayCount) < 180 ? formatDate(date) : formatDate(date, 'D MMM YYYY');
}

export function formatTime(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format('HH:mm');
}

/** "10 h 14", or "25 min" under an hour. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.round(durationMs / MINUTE_MS));
  if (minuteCount < 60) return `${minuteCount} min`;
  return `${Math.floor(minuteCount / 60)} h ${String(minuteCount % 60).padStart(2, '0')}`;
}
