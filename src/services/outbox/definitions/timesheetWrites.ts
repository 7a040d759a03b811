import { groupBy, sortBy } from '@/domain/collections';
import { formatCount, joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import {
  countPeople,
  formatTimeRange,
  mergeEntries,
  rebaseEntries,
  type TimesheetEntry,
} from '@/domain/timesheets';
import type { RecordMap } from '@/types/api';

import { createUpdate, type WriteDefinitions } from '../writeDefinition';

const MAX_COMPARED_TIME_RANGES = 12;
const MAX_COMPARED_NAMES = 12;

function joinTruncated(parts: string[], maxCount: number, separator: string): string {
  const omittedCount = parts.length - maxCount;
  const remainder = omittedCount > 0 ? [`and ${omittedCount} more`] : [];
  return [...parts.slice(0, maxCount), ...remainder].join(separator);
}

/** Lists each time range with its people. Unusual times and late additions come first. */
function describeEntries(entries: TimesheetEntry[], people: RecordMap<'people'>): string {
  const groups = groupBy([...entries].reverse(), formatTimeRange);
  const paragraphs = sortBy(groups, ([, group]) => group.length).map(([times, group]) => {
    const names = group.map(({ userId }) => people.get(userId)?.name ?? 'Unknown person');
    return `${times}\n${joinTruncated(names, MAX_COMPARED_NAMES, ', ')}`;
  });
  return joinTruncated(paragraphs, MAX_COMPARED_TIME_RANGES, '\n\n');
}

export const timesheetWrites: WriteDefinitions = {
  timesheets: {
    area: 'timesheets',
    errorMessages: {
      duplicate_key:
        'Someone else raised this timesheet first. Add your people to it; anyone already on it keeps those hours.',
      conflict:
        'Someone else changed this timesheet. Reapplying changes only the people you changed.',
    },
    describeWrite: ({ date, companyId }, getRecords) => ({
      title: 'Timesheet',
      subtitle: joinParts(formatDate(date), getRecords('companies').get(companyId)?.name),
    }),
    predictFields: () => ({}),
    describeFields: ({ date, companyId, shiftId, entries }, getRecords) => [
      { label: 'Date', value: formatDate(date) },
      { label: 'Company', value: getRecords('companies').get(companyId)?.name ?? '' },
      { label: 'Shift', value: getRecords('shifts').get(shiftId)?.name ?? '' },
      { label: 'People', value: formatCount(countPeople(entries), 'person', 'people') },
      { label: 'Times', value: describeEntries(entries, getRecords('people')) },
    ],
    resolveDuplicate: ({ entries }, serverRecord) => ({
      label: 'Add my people to it',
      write: createUpdate('timesheets', serverRecord, {
        entries: mergeEntries(serverRecord.entries, entries),
      }),
    }),
    rebaseEdit: ({ shiftId, entries }, serverRecord, base) =>
      createUpdate('timesheets', serverRecord, {
        shiftId: base && shiftId !== base.shiftId ? shiftId : serverRecord.shiftId,
        entries: rebaseEntries(base?.entries ?? [], entries, serverRecord.entries),
      }),
  },
};
