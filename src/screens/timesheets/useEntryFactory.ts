import type { TimeRange, TimesheetEntry } from '@/domain/timesheets';
import { useRecordMap } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';

/** A new entry's supervisor leads the person's crew, or else is the user. */
export function useEntryFactory(): (userId: string, times: TimeRange) => TimesheetEntry {
  const people = useRecordMap('people');
  const crews = useRecordMap('crews');
  const ownUserId = useUser().id;
  return (userId, { start, end }) => {
    const crew = crews.get(people.get(userId)?.crewId ?? '');
    return { userId, start, end, supervisorId: crew?.supervisorId ?? ownUserId };
  };
}
