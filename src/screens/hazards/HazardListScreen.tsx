import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { BarChart } from '@/components/common/BarChart';
import { Chip, ChipRow } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { OlderRecordsLoader } from '@/components/common/OlderRecordsLoader';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { countByDay } from '@/domain/charts';
import { sortBy } from '@/domain/collections';
import { isAwaitingReview, isOpen, type HazardAssessment } from '@/domain/hazards';
import { useLoadState, usePersonNames, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import { useProject } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { HazardRow } from './components/HazardRow';

const FILTERS = {
  open: { label: 'Open', isMatch: isOpen },
  toReview: { label: 'To review', isMatch: isAwaitingReview },
  closed: { label: 'Closed', isMatch: (assessment: HazardAssessment) => !isOpen(assessment) },
};
export type HazardFilter = keyof typeof FILTERS;

function SafetyFigures({ assessments }: { assessments: HazardAssessment[] }): ReactElement {
  const openAssessments = assessments.filter(isOpen);
  const countStatus = (status: HazardAssessment['status']): number =>
    openAssessments.filter((assessment) => assessment.status === status).length;
  return (
    <SummaryMetrics
      metrics={[
        { label: 'Open', value: openAssessments.length },
        { label: 'To review', value: assessments.filter(isAwaitingReview).length, tone: 'orange' },
        { label: 'To revise', value: countStatus('revision_requested'), tone: 'red' },
        { label: 'Approved', value: countStatus('approved'), tone: 'green' },
      ]}
    />
  );
}

export function HazardListScreen({ params }: RouteProps<'hazardAssessments'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const { timeZone } = useProject();
  const today = useToday();
  const getName = usePersonNames();
  const assessments = useRecords('hazard-assessments');
  const [filter, setFilter] = useState(params.filter ?? 'open');
  const filtered = useMemo(
    () => sortBy(assessments.filter(FILTERS[filter].isMatch), (a) => a.createdAt, 'descending'),
    [assessments, filter],
  );
  const getSearchText = useCallback(
    ({ task, workPackId, createdBy }: HazardAssessment) =>
      [task, workPackId, getName(createdBy)].join(' '),
    [getName],
  );
  const { query, setQuery, results } = useSearch(filtered, getSearchText);
  const bars = useMemo(
    () =>
      countByDay(
        assessments.map(({ createdAt }) => createdAt),
        today,
        timeZone,
      ),
    [assessments, today, timeZone],
  );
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
            <SafetyFigures assessments={assessments} />
            <ListControls>
              <BarChart title="Raised by day" bars={bars} />
              <SearchInput
                placeholder="Task, work pack or name"
                value={query}
                onChange={setQuery}
              />
              <ChipRow>
                {Object.entries(FILTERS).map(([name, { label }]) => (
                  <Chip
                    key={name}
                    label={label}
                    isSelected={name === filter}
                    onPress={() => setFilter(name as HazardFilter)}
                  />
                ))}
              </ChipRow>
            </ListControls>
          </>
        }
        footer={
          filter === 'closed' && <OlderRecordsLoader entity="hazard-assessments" periodDays={30} />
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: ShieldCheck,
          title: 'None in this list',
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
