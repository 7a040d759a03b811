import { useMemo } from 'react';

import { listAttendanceFlags, type AttendanceFlag } from '@/domain/attendance';
import { useLatestAttendance } from '@/hooks/useAttendance';
import { useRecordMap } from '@/hooks/useRecords';
import { useNow } from '@/hooks/useTime';
import type { RecordOf } from '@/types/api';

export type AttendanceFilter = 'onSite' | 'offSite' | AttendanceFlag;
type AttendanceGroups = Record<AttendanceFilter, RecordOf<'people'>[]>;

/** The people behind each figure. The tile, the figures and the list all read these. */
export function useAttendanceGroups(): AttendanceGroups {
  const people = useRecordMap('people');
  const latestRecords = useLatestAttendance();
  const nowMs = useNow();
  return useMemo(() => {
    const groups: AttendanceGroups = {
      onSite: [],
      offSite: [],
      notFit: [],
      forgotten: [],
      outside: [],
    };
    for (const person of people.values()) {
      const latest = latestRecords.get(person.id);
      // Someone who left the project while signed in stays listed until they are signed out.
      if (latest?.type === 'in') groups.onSite.push(person);
      else if (person.isActive) groups.offSite.push(person);
      for (const flag of latest ? listAttendanceFlags(latest, nowMs) : []) {
        groups[flag].push(person);
      }
    }
    return groups;
  }, [people, latestRecords, nowMs]);
}
