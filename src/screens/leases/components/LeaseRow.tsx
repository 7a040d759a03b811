import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { formatHirePeriod, LEASE_APPEARANCES } from '@/components/leases/leaseAppearance';
import { countDaysOnHire, getLeaseStatus, type Lease } from '@/domain/leases';
import { formatCount, joinParts } from '@/domain/text';
import { useRecord } from '@/hooks/useRecords';

interface Props {
  lease: Lease;
  today: string;
  onPress(): void;
}

export function LeaseRow({ lease, today, onPress }: Props): ReactElement {
  const status = getLeaseStatus(lease, today);
  const { label, tone, icon } = LEASE_APPEARANCES[status];
  const dayCount = countDaysOnHire(lease, today);
  const labels = {
    upcoming: label,
    onHire: `Day ${dayCount}`,
    offHired: formatCount(dayCount, 'day'),
  };
  return (
    <ListRow
      title={useRecord('scaffolds', lease.scaffoldId)?.name ?? 'Scaffold'}
      subtitle={joinParts(formatHirePeriod(lease, today), lease.recipientName)}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <SendStateBadge entity="leases" id={lease.id}>
          <Badge label={labels[status]} tone={tone} />
        </SendStateBadge>
      }
      onPress={onPress}
    />
  );
}
