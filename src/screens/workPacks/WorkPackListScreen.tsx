import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';

import { BarChart } from '@/components/common/BarChart';
import { ChipSelector } from '@/components/common/ChipSelector';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics, type Metric } from '@/components/common/SummaryMetrics';
import { WorkPackRow } from '@/components/workPacks/WorkPackRow';
import { AREAS } from '@/constants/areas';
import { NEXT_WEEK_OFFSETS, sumByDate } from '@/domain/charts';
import { sortBy } from '@/domain/collections';
import { getWorkPackSearchText, listDueWorkPacks, type WorkPack } from '@/domain/workPacks';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

const FILTERS = {
  all: { label: 'All' },
  active: { label: 'Active' },
  due: { label: 'Due in 7 days' },
  onHold: { label: 'On hold' },
  complete: { label: 'Complete' },
};
export type WorkPackFilter = keyof typeof FILTERS;

function listByFilter(workPacks: WorkPack[], today: string): Record<WorkPackFilter, WorkPack[]> {
  const all = sortBy(workPacks, ({ number }) => number, 'descending');
  return {
    all,
    active: all.filter(({ status }) => status === 'active'),
    due: sortBy(listDueWorkPacks(all, today), ({ plannedDate }) => plannedDate ?? ''),
    onHold: all.filter(({ status }) => status === 'on_hold'),
    complete: all.filter(({ status }) => status === 'complete'),
  };
}

export function WorkPackListScreen({ params }: RouteProps<'workPacks'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const today = useToday();
  const workPacks = useRecords('work-packs');
  const [filter, setFilter] = useState(params.filter ?? 'all');
  const lists = useMemo(() => listByFilter(workPacks, today), [workPacks, today]);
  const { query, setQuery, results } = useSearch(lists[filter], getWorkPackSearchText);
  const dueEntries = lists.due.map(({ plannedDate }) => ({ date: plannedDate, value: 1 }));
  const createMetric = (name: WorkPackFilter): Metric => ({
    label: FILTERS[name].label,
    value: lists[name].length,
    onPress: () => setFilter(name),
  });
  const createAction = canOpenRoute('workPack') && {
    label: 'New work pack',
    onPress: () => openRoute('workPack'),
  };

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      title="Work packs"
      isScrollable={false}
      actions={createAction && <IconButton icon={Plus} {...createAction} />}
    >
      <RecordList
        loadState={useLoadState('work-packs')}
        sections={[{ items: results }]}
        renderItem={(workPack) => <WorkPackRow workPack={workPack} />}
        header={
          <>
            <SummaryMetrics
              metrics={[
                { ...createMetric('active'), tone: 'purple' },
                { ...createMetric('due'), label: 'Due' },
                { ...createMetric('onHold'), tone: 'orange' },
                createMetric('complete'),
              ]}
            />
            <ListControls>
              {query === '' && (
                <BarChart
                  title="Due by day"
                  bars={sumByDate(dueEntries, today, NEXT_WEEK_OFFSETS)}
                />
              )}
              <SearchInput placeholder="Number or scope" value={query} onChange={setQuery} />
              <ChipSelector options={FILTERS} value={filter} onChange={setFilter} />
            </ListControls>
          </>
        }
        onClearFilters={workPacks.length > 0 && clearFilters}
        empty={{
          icon: AREAS.workPacks.icon,
          title: 'No work packs yet',
          message: 'A supervisor sets one up for each job. Scaffolds and reports then link to it.',
          action: createAction && { ...createAction, label: 'Set one up' },
        }}
      />
    </Screen>
  );
}
