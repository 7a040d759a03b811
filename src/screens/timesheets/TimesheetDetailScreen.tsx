import Pencil from 'lucide-react-native/icons/pencil';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { HistorySection } from '@/components/common/HistorySection';
import { IconButton } from '@/components/common/IconButton';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { SheetBody } from '@/components/overlay/BottomSheet';
import { useModals } from '@/components/overlay/ModalHost';
import { groupBy, sortBy } from '@/domain/collections';
import { formatCount, joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { convertToHours, countPeople, formatHours, type Timesheet } from '@/domain/timesheets';
import { NO_SUPERVISOR_NAME, sumMinutes } from '@/domain/timesheetSummary';
import { usePersonNames, useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import type { RouteProps } from '@/navigation/types';

import { EntryFilterControls } from './components/EntryFilterControls';
import { EntryRow } from './components/EntryRow';
import { useAttendanceShifts, useCheckedEntries } from './useEntryChecks';
import { useEntryFilter } from './useEntryFilter';

function describeChange({ entries }: Partial<Timesheet>, isFirst: boolean): string {
  const peopleText = entries && formatCount(countPeople(entries), 'person', 'people');
  return joinParts(isFirst ? 'Raised' : 'Changed', peopleText);
}

function TimesheetDetail({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const { id, date, companyId, shiftId } = timesheet;
  const { openRoute, canOpenRoute } = useRouter();
  const { openSheet } = useModals();
  const getName = usePersonNames();
  const attendanceShifts = useAttendanceShifts(date);
  const entries = useCheckedEntries(timesheet, attendanceShifts);
  const filter = useEntryFilter(entries);
  const { results, flaggedCount } = filter;
  const sections = useMemo(() => {
    const groups = [...groupBy(results, ({ supervisorId }) => supervisorId)];
    const unsortedSections = groups.map(([supervisorId, group]) => ({
      title: supervisorId ? getName(supervisorId) : NO_SUPERVISOR_NAME,
      detail: formatHours(sumMinutes(group)),
      items: group.map((entry) => ({ id: String(entry.index), entry })),
    }));
    return sortBy(unsortedSections, ({ title }) => title);
  }, [results, getName]);

  function openHistory(): void {
    openSheet({
      title: 'Changes to this timesheet',
      render: () => (
        <SheetBody>
          <HistorySection entity="timesheets" record={timesheet} describeChange={describeChange} />
        </SheetBody>
      ),
    });
  }

  return (
    <Screen
      title={formatDate(date, 'dddd D MMMM')}
      subtitle={joinParts(
        useRecord('companies', companyId)?.name,
        useRecord('shifts', shiftId)?.name,
      )}
      isScrollable={false}
      actions={<IconButton icon={History} label="History" onPress={openHistory} />}
      footer={
        canOpenRoute('timesheet') && (
          <Button
            icon={Pencil}
            label="Edit timesheet"
            onPress={() => openRoute('timesheet', { id })}
          />
        )
      }
    >
      <RecordList
        loadState="ready"
        sections={sections}
        header={
          <>
            <SummaryMetrics
              metrics={[
                { label: 'Hours', value: convertToHours(sumMinutes(entries)) },
                { label: 'People', value: countPeople(entries) },
                { label: 'To check', value: flaggedCount, tone: flaggedCount ? 'orange' : 'green' },
              ]}
            />
            <ListControls>
              <SendStateNotice entity="timesheets" id={id} />
              <EntryFilterControls filter={filter} isAttendanceMissing={!attendanceShifts} />
            </ListControls>
          </>
        }
        onClearFilters={filter.query !== '' && (() => filter.setQuery(''))}
        empty={{
          icon: Users,
          title: 'Nobody on this timesheet',
          message: 'A supervisor can edit it to add people.',
        }}
        renderItem={({ entry }) => <EntryRow entry={entry} />}
      />
    </Screen>
  );
}

export function TimesheetDetailScreen({ params }: RouteProps<'timesheetDetail'>): ReactElement {
  return (
    <RecordLoader entity="timesheets" id={params.id} title="Timesheet">
      {(timesheet) => <TimesheetDetail timesheet={timesheet} />}
    </RecordLoader>
  );
}
