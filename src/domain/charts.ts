import { addDays, formatDate, getTimestamp } from './time';

export interface DailyCount {
  label: string;
  value: number;
  isHighlighted: boolean;
}

/** Counts ISO timestamps on each of the seven local days that end with `today`. */
export function countByDay(timestamps: string[], today: string, timeZone: string): DailyCount[] {
  return [-6, -5, -4, -3, -2, -1, 0].map((offset) => {
    const date = addDays(today, offset);
    const start = getTimestamp(date, '00:00', timeZone);
    const end = getTimestamp(addDays(date, 1), '00:00', timeZone);
    const value = timestamps.filter((timestamp) => timestamp >= start && timestamp < end).length;
    return { label: formatDate(date, 'ddd'), value, isHighlighted: offset === 0 };
  });
}
