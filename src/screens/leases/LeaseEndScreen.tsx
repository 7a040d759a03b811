import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';

import { SearchInput } from '@/components/common/Input';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { AREAS } from '@/constants/areas';
import { sortBy } from '@/domain/collections';
import { getLeaseStatus } from '@/domain/leases';
import { useLoadState, useRecord, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { LeaseRow } from './components/LeaseRow';
import { OffHireForm } from './components/OffHireForm';
import { useLeaseSearch } from './useLeaseSearch';

/** Asks which lease, unless `scaffoldId` has exactly one that has not ended. */
function LeaseChooser({ scaffoldId }: { scaffoldId: string | undefined }): ReactElement {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const today = useToday();
  const leases = useRecords('leases');
  const candidates = useMemo(
    () =>
      sortBy(leases, ({ start }) => start)
        .filter((lease) => getLeaseStatus(lease, today) !== 'offHired')
        .filter((lease) => !scaffoldId || lease.scaffoldId === scaffoldId),
    [leases, today, scaffoldId],
  );
  const { query, setQuery, results } = useLeaseSearch(candidates);
  const scaffold = useRecord('scaffolds', scaffoldId);
  const onlyLeaseId = scaffoldId && candidates.length === 1 ? candidates[0]?.id : undefined;
  useEffect(() => {
    if (onlyLeaseId) navigation.setParams({ id: onlyLeaseId });
  }, [navigation, onlyLeaseId]);

  return (
    <Screen title="Off-hire" subtitle="Choose a lease" isScrollable={false}>
      <RecordList
        loadState={useLoadState('leases')}
        sections={[{ items: results }]}
        header={
          candidates.length > 0 && (
            <ListControls>
              <SearchInput placeholder="Scaffold or recipient" value={query} onChange={setQuery} />
            </ListControls>
          )
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: AREAS.leases.icon,
          title: scaffold ? `${scaffold.name} is not on hire` : 'Nothing on hire',
          message: 'A scaffold can be off-hired once it has been handed over.',
        }}
        renderItem={(lease) => (
          <LeaseRow
            lease={lease}
            today={today}
            onPress={() => navigation.setParams({ id: lease.id })}
          />
        )}
      />
    </Screen>
  );
}

/** The route's `id` is a lease. A spoken scaffold that is not that lease's takes precedence. */
export function LeaseEndScreen({ params }: RouteProps<'leaseEnd'>): ReactElement {
  const scaffoldId = params.initialValues?.scaffoldId;
  const routeLease = useRecord('leases', params.id);
  const isOtherScaffold = scaffoldId && routeLease && routeLease.scaffoldId !== scaffoldId;
  if (!params.id || isOtherScaffold) return <LeaseChooser scaffoldId={scaffoldId} />;
  return (
    <RecordLoader entity="leases" id={params.id} title="Off-hire">
      {(lease) => <OffHireForm key={lease.id} lease={lease} />}
    </RecordLoader>
  );
}
