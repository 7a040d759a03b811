import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { RecordList, type ListSection } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { groupBy, sortBy } from '@/domain/collections';
import { formatCount, joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { convertToHours, countPeople, formatHours } from '@/domain/timesheets';
import {
  sumMinutes,
  totalBySupervisor,
  type PersonTotal,
  type SupervisorTotal,
} from '@/domain/timesheetSummary';
import { usePersonNames } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission } from '@/hooks/useSession';
import type { RouteProps } from '@/navigation/types';

import { ExportButton } from './components/ExportButton';
import { WeekControls, type Grouping } from './components/WeekControls';
import { PersonHoursRow, TimesheetRow, type TimesheetTotal } from './components/WeekRows';
import { useTimesheetWeek, type TimesheetWeek } from './useTimesheetWeek';

type WeekItem = PersonTotal | TimesheetTotal;

function listSupervisorSections(supervisors: SupervisorTotal[]): ListSection<WeekItem>[] {
  return supervisors.map(({ name, people, minutes }) => ({
    title: joinParts(name, formatCount(people.length, 'person', 'people')),
    detail: formatHours(minutes),
    items: people,
  }));
}

function listDaySections({
  timesheets,
  shifts,
}: Pick<TimesheetWeek, 'timesheets' | 'shifts'>): ListSection<WeekItem>[] {
  const shiftsByTimesheet = groupBy(shifts, ({ timesheet }) => timesheet.id);
  const totals = timesheets.map((timesheet) => ({
    id: timesheet.id,
    timesheet,
    shifts: shiftsByTimesheet.get(timesheet.id) ?? [],
  }));
  const days = groupBy(totals, ({ timesheet }) => timesheet.date);
  return sortBy(days, ([date]) => date).map(([date, items]) => ({
    title: formatDate(date, 'dddd D MMMM'),
    detail: formatHours(sumMinutes(items.flatMap((item) => item.shifts))),
    items,
  }));
}

export function TimesheetWeekScreen({ params }: RouteProps<'timesheets'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const canExport = usePermission('timesheets:export');
  const getName = usePersonNames();
  const view = useTimesheetWeek(params);
  const { isWholeWeek, filter, changeFilter, shifts, timesheets, loadState } = view;
  const [grouping, setGrouping] = useState<Grouping>('supervisor');
  const supervisors = useMemo(() => totalBySupervisor(shifts, getName), [shifts, getName]);
  const sections = useMemo(
    () =>
      grouping === 'supervisor'
        ? listSupervisorSections(supervisors)
        : listDaySections({ timesheets, shifts }),
    [grouping, supervisors, timesheets, shifts],
  );
  const isFiltered = Boolean(filter.supervisorId || filter.companyId || filter.query);
  const initialValues =
    filter.range.from === filter.range.to ? { date: filter.range.from } : undefined;
  const createAction = canOpenRoute('timesheet') && {
    label: 'New timesheet',
    onPress: () => openRoute('timesheet', { initialValues }),
  };

  return (
    <Screen
      title="Timesheets"
      isScrollable={false}
      actions={
        <>
          {canExport && <ExportButton view={view} supervisors={supervisors} />}
          {createAction && <IconButton icon={Plus} {...createAction} />}
        </>
      }
    >
      <RecordList
        loadState={loadState}
        onRetry={view.retryLoad}
        sections={sections}
        header={
          <>
            <WeekControls view={view} grouping={grouping} onGroupingChange={setGrouping} />
            <SummaryMetrics
              metrics={[
                { label: 'Hours', value: convertToHours(sumMinutes(supervisors)) },
                { label: 'People', value: countPeople(shifts) },
                { label: 'Sheets', value: timesheets.length },
              ]}
            />
          </>
        }
        onClearFilters={
          isFiltered && (() => changeFilter({ supervisorId: null, companyId: null, query: '' }))
        }
        empty={{
          icon: Clock,
          title: isWholeWeek ? 'No hours this week' : 'No hours on this day',
          message: 'Hours appear here once a supervisor raises a timesheet.',
          action: createAction && { ...createAction, label: 'Raise a timesheet' },
        }}
        renderItem={(item) =>
          'timesheet' in item ? <TimesheetRow {...item} /> : <PersonHoursRow person={item} />
        }
      />
    </Screen>
  );
}
