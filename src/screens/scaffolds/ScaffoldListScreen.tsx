import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';

import { BarChart } from '@/components/common/BarChart';
import { ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { ScaffoldRow } from '@/components/tags/ScaffoldRow';
import { AREAS } from '@/constants/areas';
import { groupBy, sortBy } from '@/domain/collections';
import { formatNumber } from '@/domain/text';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import type { RouteProps } from '@/navigation/types';

import { useScaffoldsByColour, type Scaffold, type ScaffoldGroup } from './useScaffoldsByColour';

const MAX_BAR_COUNT = 4;
const COLOUR_OPTIONS = [
  { value: 'green', label: 'Safe' },
  { value: 'yellow', label: 'Caution' },
  { value: 'red', label: 'Do not use' },
] as const;

const getArea = ({ area }: Scaffold): string => area || 'No area';
const getSearchText = ({ name, area, workPackId }: Scaffold): string =>
  [name, area, workPackId].join(' ');

export function ScaffoldListScreen({ params }: RouteProps<'scaffolds'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const loadState = useLoadState('tags', 'scaffolds');
  const scaffolds = useRecords('scaffolds');
  const [filter, setFilter] = useState<ScaffoldGroup | null>(params.filter ?? null);
  const sorted = useMemo(
    () => sortBy(scaffolds, (scaffold) => `${getArea(scaffold)}\n${scaffold.name}`.toLowerCase()),
    [scaffolds],
  );
  const groups = useScaffoldsByColour(sorted);
  const filtered = useMemo(
    () => (filter ? (groups.get(filter) ?? []) : sorted),
    [filter, groups, sorted],
  );
  const { query, setQuery, results } = useSearch(filtered, getSearchText);
  const sections = useMemo(
    () =>
      [...groupBy(results, getArea)].map(([title, items]) => ({
        title,
        items,
        detail: formatNumber(items.length),
      })),
    [results],
  );
  const bars = useMemo(() => {
    const areas = groupBy(groups.get('red') ?? [], getArea);
    return sortBy(areas, ([, items]) => items.length, 'descending')
      .slice(0, MAX_BAR_COUNT)
      .map(([label, items], index) => ({ label, value: items.length, isHighlighted: index === 0 }));
  }, [groups]);
  const createAction = canOpenRoute('scaffoldRegistration') && {
    label: 'Register a scaffold',
    onPress: () => openRoute('scaffoldRegistration'),
  };

  function showOnly(nextFilter: ScaffoldGroup | null): void {
    setFilter(nextFilter);
    setQuery('');
  }

  const header = (
    <>
      <SummaryMetrics
        metrics={COLOUR_OPTIONS.map(({ value, label }) => ({
          label,
          value: groups.get(value)?.length ?? 0,
          tone: value,
          onPress: () => showOnly(value),
        }))}
      />
      <ListControls>
        {bars.length > 0 && <BarChart title="Areas with most out of use" bars={bars} />}
        <SearchInput placeholder="Name, area or work pack" value={query} onChange={setQuery} />
        <ChipRow>
          <FilterChip<ScaffoldGroup>
            allLabel="Any status"
            options={[...COLOUR_OPTIONS, { value: 'dismantled', label: 'Dismantled' }]}
            value={filter}
            onChange={setFilter}
          />
        </ChipRow>
      </ListControls>
    </>
  );
  return (
    <Screen
      title="Scaffolds"
      isScrollable={false}
      actions={createAction && <IconButton icon={Plus} {...createAction} />}
    >
      <RecordList
        loadState={loadState}
        sections={loadState === 'ready' ? sections : []}
        header={loadState === 'ready' && header}
        onClearFilters={scaffolds.length > 0 && (() => showOnly(null))}
        empty={{
          icon: AREAS.scaffolds.icon,
          title: 'No scaffolds yet',
          message: 'A supervisor registers each scaffold, then raises its tags.',
          action: createAction,
        }}
        renderItem={(scaffold) => <ScaffoldRow scaffold={scaffold} />}
      />
    </Screen>
  );
}
