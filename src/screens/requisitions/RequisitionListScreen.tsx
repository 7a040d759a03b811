import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { BarChart } from '@/components/common/BarChart';
import { ChipSelector } from '@/components/common/ChipSelector';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { OlderRecordsLoader } from '@/components/common/OlderRecordsLoader';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics, type Metric } from '@/components/common/SummaryMetrics';
import { RequisitionRow } from '@/components/requisitions/RequisitionRow';
import { AREAS } from '@/constants/areas';
import { NEXT_WEEK_OFFSETS, sumByDate } from '@/domain/charts';
import { sortBy } from '@/domain/collections';
import {
  getRequisitionSearchText,
  isAwaitingApproval,
  isOpenRequisition,
  isOverdue,
  sortByUrgency,
  type Requisition,
} from '@/domain/requisitions';
import { useLoadState, useRecordMap, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

const FILTERS = {
  open: { label: 'Open', emptyTitle: 'No open requisitions' },
  toApprove: { label: 'To approve', emptyTitle: 'Nothing to approve' },
  overdue: { label: 'Overdue', emptyTitle: 'Nothing overdue' },
  closed: { label: 'Closed', emptyTitle: 'Nothing closed lately' },
};
export type RequisitionFilter = keyof typeof FILTERS;

function listByFilter(all: Requisition[], today: string): Record<RequisitionFilter, Requisition[]> {
  const open = sortByUrgency(all.filter(isOpenRequisition));
  const closed = all.filter((requisition) => !isOpenRequisition(requisition));
  return {
    open,
    toApprove: open.filter(isAwaitingApproval),
    overdue: open.filter((requisition) => isOverdue(requisition, today)),
    closed: sortBy(closed, ({ closedAt }) => closedAt ?? '', 'descending'),
  };
}

export function RequisitionListScreen({ params }: RouteProps<'requisitions'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const today = useToday();
  const requisitions = useRecords('requisitions');
  const scaffolds = useRecordMap('scaffolds');
  const [filter, setFilter] = useState(params.filter ?? 'open');
  const lists = useMemo(() => listByFilter(requisitions, today), [requisitions, today]);
  const getSearchText = useCallback(
    (requisition: Requisition) => getRequisitionSearchText(requisition, scaffolds),
    [scaffolds],
  );
  const { query, setQuery, results } = useSearch(lists[filter], getSearchText);
  const dueEntries = lists.open.map(({ dueDate }) => ({ date: dueDate, value: 1 }));
  const createMetric = (name: RequisitionFilter): Metric => ({
    label: FILTERS[name].label,
    value: lists[name].length,
    onPress: () => setFilter(name),
  });
  const createAction = canOpenRoute('requisition') && {
    label: 'New requisition',
    onPress: () => openRoute('requisition'),
  };

  return (
    <Screen
      title="Requisitions"
      isScrollable={false}
      actions={createAction && <IconButton icon={Plus} {...createAction} />}
    >
      <RecordList
        loadState={useLoadState('requisitions')}
        sections={[{ items: results }]}
        renderItem={(requisition) => <RequisitionRow requisition={requisition} />}
        header={
          <>
            <SummaryMetrics
              metrics={[
                createMetric('open'),
                { ...createMetric('toApprove'), tone: 'orange' },
                { ...createMetric('overdue'), tone: 'red' },
              ]}
            />
            <ListControls>
              {query === '' && (
                <BarChart
                  title="Due by day"
                  bars={sumByDate(dueEntries, today, NEXT_WEEK_OFFSETS)}
                />
              )}
              <SearchInput
                placeholder="Number, purpose or scaffold"
                value={query}
                onChange={setQuery}
              />
              <ChipSelector options={FILTERS} value={filter} onChange={setFilter} />
            </ListControls>
          </>
        }
        footer={filter === 'closed' && <OlderRecordsLoader entity="requisitions" periodDays={30} />}
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: AREAS.requisitions.icon,
          title: FILTERS[filter].emptyTitle,
          message: 'Raise a requisition to have a scaffold built, modified or dismantled.',
          action: createAction && { ...createAction, label: 'Raise one' },
        }}
      />
    </Screen>
  );
}
