import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListCard, SectionTitle } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { ListRow } from '@/components/common/ListRow';
import { FieldError, FieldFrame, useField, useIsHeard } from '@/components/form/Field';
import { formatCount, formatNumber } from '@/domain/text';
import { countPeople, formatHours } from '@/domain/timesheets';
import { sumMinutes } from '@/domain/timesheetSummary';

import { useAttendanceShifts, useCheckedEntries } from '../useEntryChecks';
import { useEntryFilter } from '../useEntryFilter';
import type { TimesheetFormState } from '../useTimesheetForm';
import { AddPeopleActions } from './AddPeopleActions';
import { EntryFilterControls } from './EntryFilterControls';
import { EntryRow } from './EntryRow';

/** The form scrolls as a whole, so it draws its rows a page at a time. */
const PAGE_SIZE = 30;

interface Props {
  state: TimesheetFormState;
  selectedIndexes: ReadonlySet<number>;
  onSelect(selectedIndexes: ReadonlySet<number>): void;
}

export function EntriesField({ state, selectedIndexes, onSelect }: Props): ReactElement {
  const { frame } = useField({ control: state.form.control, name: 'entries', label: 'People' });
  const attendanceShifts = useAttendanceShifts(state.values.date);
  const entries = useCheckedEntries(state.values, attendanceShifts);
  const filter = useEntryFilter(entries);
  const { results } = filter;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isAllSelected = results.every(({ index }) => selectedIndexes.has(index));

  function toggleEntry(index: number): void {
    const nextIndexes = new Set(selectedIndexes);
    if (!nextIndexes.delete(index)) nextIndexes.add(index);
    onSelect(nextIndexes);
  }

  return (
    <FieldFrame label={frame.label} isHeard={useIsHeard('userIds')}>
      <AddPeopleActions state={state} attendanceShifts={attendanceShifts} />
      {frame.error && <FieldError message={frame.error} />}
      {entries.length > 0 && (
        <>
          <EntryFilterControls filter={filter} isAttendanceMissing={!attendanceShifts} />
          <SectionTitle
            title={formatCount(countPeople(entries), 'person', 'people')}
            detail={formatHours(sumMinutes(entries))}
          />
          {results.length === 0 && <AppText variant="secondary">Nobody matches.</AppText>}
        </>
      )}
      {results.length > 0 && (
        <ListCard>
          <ListRow
            title={`Select all ${formatNumber(results.length)}`}
            subtitle="Select people to set their times"
            isChecked={isAllSelected}
            leading={<CheckMark isChecked={isAllSelected} />}
            trailing={false}
            onPress={() => onSelect(new Set(isAllSelected ? [] : results.map((e) => e.index)))}
          />
          {results.slice(0, visibleCount).map((entry) => (
            <EntryRow
              key={entry.index}
              entry={entry}
              isSelected={selectedIndexes.has(entry.index)}
              onToggle={() => toggleEntry(entry.index)}
            />
          ))}
        </ListCard>
      )}
      {results.length > visibleCount && (
        <Button
          variant="secondary"
          label={`Show more (${formatNumber(results.length - visibleCount)} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </FieldFrame>
  );
}
