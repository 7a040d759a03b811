import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { BarChart } from '@/components/common/BarChart';
import { ChipSelector } from '@/components/common/ChipSelector';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { OlderRecordsLoader } from '@/components/common/OlderRecordsLoader';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { ReportRow } from '@/components/progressReports/ReportRow';
import { AREAS } from '@/constants/areas';
import { PAST_WEEK_OFFSETS, sumByDate } from '@/domain/charts';
import { sortBy, sumBy } from '@/domain/collections';
import {
  formatLabourHours,
  isOpenReport,
  isOwnReport,
  type ProgressReport,
} from '@/domain/progressReports';
import { useLoadState, usePersonNames, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import { useUser } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

const FILTERS = {
  all: { label: 'All', emptyTitle: 'No recent reports' },
  open: { label: 'Open', emptyTitle: 'No open reports' },
  today: { label: 'Today', emptyTitle: 'No reports today' },
  mine: { label: 'Mine', emptyTitle: 'You have no recent reports' },
};
export type ReportFilter = keyof typeof FILTERS;

function listByFilter(
  reports: ProgressReport[],
  today: string,
  userId: string,
): Record<ReportFilter, ProgressReport[]> {
  const all = sortBy(reports, ({ date, createdAt }) => date + createdAt, 'descending');
  return {
    all,
    open: all.filter(isOpenReport),
    today: all.filter(({ date }) => date === today),
    mine: all.filter((report) => isOwnReport(report, userId)),
  };
}

export function ProgressReportListScreen({ params }: RouteProps<'progressReports'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const today = useToday();
  const userId = useUser().id;
  const getName = usePersonNames();
  const reports = useRecords('progress-reports');
  const [filter, setFilter] = useState(params.filter ?? 'all');
  const lists = useMemo(() => listByFilter(reports, today, userId), [reports, today, userId]);
  const getSearchText = useCallback(
    ({ workPackId, fieldCopyAuthorId, workDone }: ProgressReport) =>
      [workPackId, getName(fieldCopyAuthorId), workDone].join(' '),
    [getName],
  );
  const { query, setQuery, results } = useSearch(lists[filter], getSearchText);
  const bars = useMemo(() => {
    const entries = reports.map(({ date, labourMinutes }) => ({ date, value: labourMinutes / 60 }));
    return sumByDate(entries, today, PAST_WEEK_OFFSETS);
  }, [reports, today]);
  const todayMinutes = sumBy(lists.today, ({ labourMinutes }) => labourMinutes);
  const createAction = canOpenRoute('progressReport') && {
    label: 'New progress report',
    onPress: () => openRoute('progressReport'),
  };

  return (
    <Screen
      title="Progress reports"
      isScrollable={false}
      actions={createAction && <IconButton icon={Plus} {...createAction} />}
    >
      <RecordList
        loadState={useLoadState('progress-reports')}
        sections={[{ items: results }]}
        renderItem={(report) => <ReportRow report={report} />}
        header={
          <>
            <SummaryMetrics
              metrics={[
                {
                  label: 'Open',
                  value: lists.open.length,
                  tone: 'purple',
                  onPress: () => setFilter('open'),
                },
                { label: 'Today', value: lists.today.length, onPress: () => setFilter('today') },
                { label: 'Hours today', value: formatLabourHours(todayMinutes) },
              ]}
            />
            <ListControls>
              {query === '' && <BarChart title="Hours booked by day" bars={bars} />}
              <SearchInput
                placeholder="Work pack, name or work"
                value={query}
                onChange={setQuery}
              />
              <ChipSelector options={FILTERS} value={filter} onChange={setFilter} />
            </ListControls>
          </>
        }
        footer={
          (filter === 'all' || filter === 'mine') && (
            <OlderRecordsLoader entity="progress-reports" periodDays={30} />
          )
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: AREAS.progressReports.icon,
          title: FILTERS[filter].emptyTitle,
          message: 'Start a report in the morning, add to it as you go, and file it at the end.',
          action: createAction && { ...createAction, label: 'Start one' },
        }}
      />
    </Screen>
  );
}
