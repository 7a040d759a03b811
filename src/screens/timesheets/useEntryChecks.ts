import { useMemo } from 'react';

import { listShiftsOnDate, type AttendanceShift } from '@/domain/attendance';
import { addDays, DAY_MS, getTimestamp, MINUTE_MS } from '@/domain/time';
import { checkEntries, type CheckedEntry } from '@/domain/timesheetAttendance';
import type { Timesheet } from '@/domain/timesheets';
import { useLoadState, useOlderRecords, useRecordMap } from '@/hooks/useRecords';
import { usePermission, useProject } from '@/hooks/useSession';
import { useNow } from '@/hooks/useTime';

/** How far back the first pull of attendance reaches. */
const RECENT_ATTENDANCE_MS = 14 * DAY_MS;
/** Flags depend on the time only loosely, and checking 2,000 entries on each tick is wasteful. */
const RECHECK_INTERVAL_MS = 5 * MINUTE_MS;

/** The shifts that start on `date`, or null if the phone does not have everyone's. */
export function useAttendanceShifts(date: string): AttendanceShift[] | null {
  const { timeZone } = useProject();
  const canRead = usePermission('attendance:read');
  const records = useRecordMap('attendance-records');
  const from = getTimestamp(addDays(date, -1), '00:00', timeZone);
  const to = getTimestamp(addDays(date, 2), '00:00', timeZone);
  const isOld = useNow() - Date.parse(from) > RECENT_ATTENDANCE_MS;
  const olderRecords = useOlderRecords(
    'attendance-records',
    canRead && isOld ? { field: 'at', from, to } : null,
  );
  const loadState = useLoadState('attendance-records');
  const isAvailable = canRead && loadState === 'ready' && olderRecords.state === 'ready';
  return useMemo(
    () => (isAvailable ? listShiftsOnDate(records.values(), date, timeZone) : null),
    [isAvailable, records, date, timeZone],
  );
}

/** `companyId` tells this timesheet from the others of its date. */
export function useCheckedEntries(
  { date, companyId, entries }: Pick<Timesheet, 'date' | 'entries'> & { companyId: string | null },
  attendanceShifts: AttendanceShift[] | null,
): CheckedEntry[] {
  const { timeZone } = useProject();
  const timesheets = useRecordMap('timesheets');
  const nowMs = Math.floor(useNow() / RECHECK_INTERVAL_MS) * RECHECK_INTERVAL_MS;
  return useMemo(() => {
    const [from, to] = [addDays(date, -1), addDays(date, 1)];
    const adjacentTimesheets = [...timesheets.values()]
      .filter((other) => other.date >= from && other.date <= to)
      .filter((other) => other.date !== date || other.companyId !== companyId);
    return checkEntries(entries, { date, timeZone, nowMs, adjacentTimesheets, attendanceShifts });
  }, [timesheets, date, companyId, entries, timeZone, nowMs, attendanceShifts]);
}
