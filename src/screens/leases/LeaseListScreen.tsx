import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';

import { ChipSelector } from '@/components/common/ChipSelector';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { OlderRecordsLoader } from '@/components/common/OlderRecordsLoader';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { AREAS } from '@/constants/areas';
import { groupBy, sortBy } from '@/domain/collections';
import { getLeaseStatus, isWithinMinimum, LEASE_WINDOW_DAYS, type Lease } from '@/domain/leases';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useTime';

import { LeaseRow } from './components/LeaseRow';
import { useLeaseSearch } from './useLeaseSearch';

const FILTERS = { current: { label: 'Current' }, ended: { label: 'Off hire' } };
const CURRENT_TITLES = ['Starts soon', 'In minimum period', 'Past minimum period'] as const;
const ENDED_TITLES = ['Off hire'] as const;
type SectionTitle = (typeof CURRENT_TITLES | typeof ENDED_TITLES)[number];

function groupLeases(leases: Lease[], today: string): Map<SectionTitle, Lease[]> {
  return groupBy(leases, (lease): SectionTitle => {
    const status = getLeaseStatus(lease, today);
    if (status !== 'onHire') return status === 'upcoming' ? 'Starts soon' : 'Off hire';
    return isWithinMinimum(lease, today) ? 'In minimum period' : 'Past minimum period';
  });
}

function LeaseFigures({ leases, today }: { leases: Lease[]; today: string }): ReactElement {
  const groups = useMemo(() => groupLeases(leases, today), [leases, today]);
  const countLeases = (title: SectionTitle): number => groups.get(title)?.length ?? 0;
  const pastMinimumCount = countLeases('Past minimum period');
  return (
    <SummaryMetrics
      metrics={[
        { label: 'On hire', value: countLeases('In minimum period') + pastMinimumCount },
        { label: 'Past minimum', value: pastMinimumCount, tone: 'orange' },
        { label: 'Starts soon', value: countLeases('Starts soon') },
      ]}
    />
  );
}

export function LeaseListScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const today = useToday();
  const allLeases = useRecords('leases');
  const [filter, setFilter] = useState<keyof typeof FILTERS>('current');
  const isShowingEnded = filter === 'ended';
  const leases = useMemo(() => sortBy(allLeases, ({ start }) => start, 'descending'), [allLeases]);
  const { query, setQuery, results } = useLeaseSearch(leases);
  const sections = useMemo(() => {
    const groups = groupLeases(results, today);
    return (isShowingEnded ? ENDED_TITLES : CURRENT_TITLES).map((title) => {
      const items = groups.get(title) ?? [];
      return { title, detail: String(items.length), items };
    });
  }, [results, today, isShowingEnded]);
  const createAction = canOpenRoute('leaseStart') && {
    label: 'Hand over a scaffold',
    onPress: () => openRoute('leaseStart'),
  };

  return (
    <Screen
      title="Leases"
      isScrollable={false}
      actions={createAction && <IconButton icon={Plus} {...createAction} />}
    >
      <RecordList
        loadState={useLoadState('leases')}
        sections={sections}
        header={
          <>
            <LeaseFigures leases={leases} today={today} />
            <ListControls>
              <SearchInput placeholder="Scaffold or recipient" value={query} onChange={setQuery} />
              <ChipSelector options={FILTERS} value={filter} onChange={setFilter} />
            </ListControls>
          </>
        }
        footer={
          isShowingEnded && <OlderRecordsLoader entity="leases" periodDays={LEASE_WINDOW_DAYS} />
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: AREAS.leases.icon,
          title: isShowingEnded ? 'Nothing off-hired lately' : 'Nothing on hire',
          message: 'A lease starts when a scaffold is handed over and signed for.',
          action: createAction,
        }}
        renderItem={(lease) => (
          <LeaseRow
            lease={lease}
            today={today}
            onPress={() => openRoute('leaseDetail', { id: lease.id })}
          />
        )}
      />
    </Screen>
  );
}
