import type { HeadcountPerson } from '@/domain/headcount';
import { isStored, type Muster } from '@/domain/musters';
import { joinParts } from '@/domain/text';
import { usePersonNames, useRecordMap } from '@/hooks/useRecords';
import { useDateFormats } from '@/hooks/useTime';

/** Returns a function that gives a row's second line, such as "Signed in 06:48". */
export function usePersonStatus(muster: Muster | undefined): (person: HeadcountPerson) => string {
  const { formatTime, formatDay, formatDateTime } = useDateFormats();
  const points = useRecordMap('muster-points');
  const getName = usePersonNames();
  const musterDay = muster ? formatDay(muster.calledAt) : 'Today';
  const formatInstant = (at: string): string =>
    formatDay(at) === musterDay ? formatTime(at) : formatDateTime(at);

  return ({ id, attendance, checkIns }) => {
    const [first] = checkIns;
    const latest = checkIns.at(-1);
    if (!first || !latest) {
      if (!attendance) return 'Not signed in';
      return `Signed ${attendance.type} ${formatInstant(attendance.at)}`;
    }
    const action = first.createdBy === id ? 'Checked in' : `Seen by ${getName(first.createdBy)}`;
    return joinParts(
      !checkIns.some(isStored) && 'Not sent yet',
      `${action} ${formatInstant(first.at)}`,
      muster?.endedAt && first.at > muster.endedAt && 'after the end',
      points.get(latest.musterPointId ?? '')?.name,
    );
  };
}
