/** Hire periods, in calendar days of the project's time zone with both ends included. */
import type { RecordOf } from '@/types/api';

import { addDays, countDaysBetween } from './time';

export type Lease = RecordOf<'leases'>;
export type LeaseStatus = 'upcoming' | 'onHire' | 'offHired';
type HirePeriod = Pick<Lease, 'start' | 'end'>;

export const DEFAULT_MINIMUM_DAYS = 28;
export const MAX_MINIMUM_DAYS = 365;
export const LEASE_WINDOW_DAYS = 90;

/** A lease is on hire to the end of its off-hire date. */
export function getLeaseStatus({ start, end }: HirePeriod, today: string): LeaseStatus {
  if (end !== null && end < today) return 'offHired';
  return start > today ? 'upcoming' : 'onHire';
}

/** Days from the start to today, or to the off-hire date once that has passed. */
export function countDaysOnHire({ start, end }: HirePeriod, today: string): number {
  const lastDate = end !== null && end < today ? end : today;
  return Math.max(0, countDaysBetween(start, lastDate) + 1);
}

export function getMinimumEndDate({ start, minimumDays }: Lease): string {
  return addDays(start, minimumDays - 1);
}

export function isWithinMinimum(lease: Lease, today: string): boolean {
  return getLeaseStatus(lease, today) === 'onHire' && today <= getMinimumEndDate(lease);
}

/** Returns a lease of the scaffold that shares a day with `period`. */
export function findOverlappingLease(
  leases: Lease[],
  scaffoldId: string,
  period: HirePeriod,
): Lease | undefined {
  return leases.find(
    (lease) =>
      lease.scaffoldId === scaffoldId &&
      (lease.end === null || lease.end >= period.start) &&
      (period.end === null || lease.start <= period.end),
  );
}

/** Returns the scaffold's earliest lease that has not ended, or else its latest. */
export function findCurrentLease(
  leases: Lease[],
  scaffoldId: string,
  today: string,
): Lease | undefined {
  const scaffoldLeases = leases
    .filter((lease) => lease.scaffoldId === scaffoldId)
    .sort((a, b) => countDaysBetween(b.start, a.start));
  const current = scaffoldLeases.find((lease) => getLeaseStatus(lease, today) !== 'offHired');
  return current ?? scaffoldLeases.at(-1);
}
