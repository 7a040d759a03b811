import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { BarChart } from '@/components/common/BarChart';
import { ChipSelector } from '@/components/common/ChipSelector';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { OlderRecordsLoader } from '@/components/common/OlderRecordsLoader';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics, type Metric } from '@/components/common/SummaryMetrics';
import { HazardRow } from '@/components/hazards/HazardRow';
import { countByDay } from '@/domain/charts';
import { sortBy } from '@/domain/collections';
import { isAwaitingReview, isOpen, type HazardAssessment } from '@/domain/hazards';
import { useLoadState, usePersonNames, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import { useProject } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

const FILTERS = {
  open: { label: 'Open', emptyTitle: 'No open assessments' },
  toReview: { label: 'To review', emptyTitle: 'Nothing to review' },
  toRevise: { label: 'Sent back', emptyTitle: 'Nothing to revise' },
  approved: { label: 'Approved', emptyTitle: 'Nothing to sign off' },
  closed: { label: 'Closed', emptyTitle: 'Nothing closed lately' },
};
export type HazardFilter = keyof typeof FILTERS;

function listByFilter(assessments: HazardAssessment[]): Record<HazardFilter, HazardAssessment[]> {
  const all = sortBy(assessments, ({ createdAt }) => createdAt, 'descending');
  const open = all.filter(isOpen);
  return {
    open,
    toReview: open.filter(isAwaitingReview),
    toRevise: open.filter(({ status }) => status === 'revision_requested'),
    approved: open.filter(({ status }) => status === 'approved'),
    closed: all.filter((assessment) => !isOpen(assessment)),
  };
}

export function HazardListScreen({ params }: RouteProps<'hazardAssessments'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const { timeZone } = useProject();
  const today = useToday();
  const getName = usePersonNames();
  const assessments = useRecords('hazard-assessments');
  const [filter, setFilter] = useState(params.filter ?? 'open');
  const lists = useMemo(() => listByFilter(assessments), [assessments]);
  const getSearchText = useCallback(
    ({ task, workPackId, createdBy }: HazardAssessment) =>
      [task, workPackId, getName(createdBy)].join(' '),
    [getName],
  );
  const { query, setQuery, results } = useSearch(lists[filter], getSearchText);
  const bars = useMemo(
    () =>
      countByDay(
        assessments.map(({ createdAt }) => createdAt),
        today,
        timeZone,
      ),
    [assessments, today, timeZone],
  );
  const createMetric = (name: HazardFilter): Metric => ({
    label: FILTERS[name].label,
    value: lists[name].length,
    onPress: () => setFilter(name),
  });
  const createAction = canOpenRoute('hazardAssessment') && {
    label: 'New hazard assessment',
    onPress: () => openRoute('hazardAssessment'),
  };

  return (
    <Screen
      title="Hazard assessments"
      isScrollable={false}
      actions={createAction && <IconButton icon={Plus} {...createAction} />}
    >
      <RecordList
        loadState={useLoadState('hazard-assessments')}
        sections={[{ items: results }]}
        header={
          <>
            <SummaryMetrics
              metrics={[
                createMetric('open'),
                { ...createMetric('toReview'), tone: 'orange' },
                { ...createMetric('toRevise'), tone: 'red' },
                { ...createMetric('approved'), tone: 'green' },
              ]}
            />
            <ListControls>
              {query === '' && <BarChart title="Raised by day" bars={bars} />}
              <SearchInput
                placeholder="Task, work pack or name"
                value={query}
                onChange={setQuery}
              />
              <ChipSelector options={FILTERS} value={filter} onChange={setFilter} />
            </ListControls>
          </>
        }
        footer={
          filter === 'closed' && <OlderRecordsLoader entity="hazard-assessments" periodDays={30} />
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: ShieldCheck,
          title: FILTERS[filter].emptyTitle,
          message: 'Do a hazard assessment before each task, and again when conditions change.',
          action: createAction && { ...createAction, label: 'Start one' },
        }}
        renderItem={(assessment) => (
          <HazardRow
            assessment={assessment}
            onPress={() => openRoute('hazardDetail', { id: assessment.id })}
          />
        )}
      />
    </Screen>
  );
}
