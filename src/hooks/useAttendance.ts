import { useMemo } from 'react';

import {
  groupShiftsByDay,
  listShifts,
  type AttendanceDay,
  type AttendanceRecord,
} from '@/domain/attendance';
import { countDaysBetween, getLocalDate } from '@/domain/time';
import { selectLatestRecords, selectOpenSignIn } from '@/stores/attendanceSelectors';

import { useRecordMap } from './useRecords';
import { useProject } from './useSession';
import { useDateFormats, useToday } from './useTime';

/** Each person's latest record, by person id. */
export function useLatestAttendance(): ReadonlyMap<string, AttendanceRecord> {
  return selectLatestRecords(useRecordMap('attendance-records'));
}

/** The person's sign-in, if they are on site. */
export function useOpenSignIn(userId: string): AttendanceRecord | undefined {
  return selectOpenSignIn(useRecordMap('attendance-records'), userId);
}

/** The person's history, newest day first. */
export function useAttendanceDays(userId: string): AttendanceDay[] {
  const records = useRecordMap('attendance-records');
  const { timeZone } = useProject();
  return useMemo(() => {
    const ownRecords = [...records.values()].filter((record) => record.userId === userId);
    return groupShiftsByDay(listShifts(ownRecords), timeZone);
  }, [records, userId, timeZone]);
}

/** Returns a formatter that gives "06:52" for today, and "Fri 8 Jan, 06:52" for another day. */
export function useRecordTimeFormat(): (at: string) => string {
  const { formatTime, formatDateTime } = useDateFormats();
  const { timeZone } = useProject();
  const today = useToday();
  return (at) => {
    const ageDays = countDaysBetween(getLocalDate(at, timeZone), today);
    if (ageDays === 0) return formatTime(at);
    return ageDays === 1 ? `yesterday, ${formatTime(at)}` : formatDateTime(at);
  };
}

/** Returns a function that words a latest record, such as "On site since 06:52". */
export function usePresenceFormat(): (latest: AttendanceRecord | undefined) => string {
  const formatRecordTime = useRecordTimeFormat();
  return (latest) => {
    if (!latest) return 'Not signed in';
    const time = formatRecordTime(latest.at);
    return latest.type === 'in' ? `On site since ${time}` : `Signed out ${time}`;
  };
}
