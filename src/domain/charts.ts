import { addDays, formatDate, getTimestamp } from './time';

export const PAST_WEEK_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
export const NEXT_WEEK_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

export interface DailyCount {
  label: string;
  value: number;
  isHighlighted: boolean;
}

/** Counts ISO timestamps on each of the seven local days that end with `today`. */
export function countByDay(timestamps: string[], today: string, timeZone: string): DailyCount[] {
  return PAST_WEEK_OFFSETS.map((offset) => {
    const date = addDays(today, offset);
    const start = getTimestamp(date, '00:00', timeZone);
    const end = getTimestamp(addDays(date, 1), '00:00', timeZone);
    const value = timestamps.filter((timestamp) => timestamp >= start && timestamp < end).length;
    return { label: formatDate(date, 'ddd'), value, isHighlighted: offset === 0 };
  });
}

/** Sums the values on each date that is `dayOffsets` from `today`, rounded to a whole number. */
export function sumByDate(
  entries: { date: string | null; value: number }[],
  today: string,
  dayOffsets: number[],
): DailyCount[] {
  const totals = new Map<string | null, number>();
  for (const { date, value } of entries) totals.set(date, (totals.get(date) ?? 0) + value);
  return dayOffsets.map((offset) => {
    const date = addDays(today, offset);
    const value = Math.round(totals.get(date) ?? 0);
    return { label: formatDate(date, 'ddd'), value, isHighlighted: offset === 0 };
  });
}
