import { getLatestRecords, type AttendanceRecord } from '@/domain/attendance';
import type { RecordMap } from '@/types/api';

type Records = RecordMap<'attendance-records'>;

const latestRecordsCache = new WeakMap<Records, ReadonlyMap<string, AttendanceRecord>>();

/** Each person's latest record. All readers share one pass over each version of `records`. */
export function selectLatestRecords(records: Records): ReadonlyMap<string, AttendanceRecord> {
  const latestRecords = latestRecordsCache.get(records) ?? getLatestRecords(records.values());
  latestRecordsCache.set(records, latestRecords);
  return latestRecords;
}

/** The person's sign-in, if they are on site. */
export function selectOpenSignIn(records: Records, userId: string): AttendanceRecord | undefined {
  const latest = selectLatestRecords(records).get(userId);
  return latest?.type === 'in' ? latest : undefined;
}
