import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { AREAS } from '@/constants/areas';
import { countDaysOnHire, findCurrentLease, getLeaseStatus } from '@/domain/leases';
import { formatCount, joinParts } from '@/domain/text';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';

import { formatHirePeriod, LEASE_APPEARANCES } from './leaseAppearance';

/** A row for a `ListCard`. Renders nothing without the `leases:read` permission. */
export function ScaffoldLeaseLink({ scaffoldId }: { scaffoldId: string }): ReactElement | null {
  const { openRoute, canOpenRoute } = useRouter();
  const today = useToday();
  const lease = findCurrentLease(useRecords('leases'), scaffoldId, today);
  const isReady = useLoadState('leases') === 'ready';
  if (!usePermission('leases:read')) return null;

  if (!lease) {
    const canStart = isReady && canOpenRoute('leaseStart');
    const startLease = (): void => openRoute('leaseStart', { initialValues: { scaffoldId } });
    return (
      <ListRow
        title={isReady ? 'Not on hire' : 'Lease not on this phone yet'}
        subtitle={canStart ? 'Hand it over to start a lease' : undefined}
        leading={<IconTile icon={AREAS.leases.icon} />}
        onPress={canStart ? startLease : undefined}
      />
    );
  }
  const { label, tone, icon } = LEASE_APPEARANCES[getLeaseStatus(lease, today)];
  const dayCount = countDaysOnHire(lease, today);
  return (
    <ListRow
      title={joinParts(label, dayCount > 0 && formatCount(dayCount, 'day'))}
      subtitle={joinParts(formatHirePeriod(lease, today), lease.recipientName)}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => openRoute('leaseDetail', { id: lease.id })}
    />
  );
}
