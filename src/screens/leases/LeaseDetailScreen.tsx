import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListCard, Section } from '@/components/common/Card';
import { HistorySection } from '@/components/common/HistorySection';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { RecordLoader } from '@/components/common/RecordLoader';
import { ScaffoldLink } from '@/components/common/ScaffoldLink';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { SignatureImage } from '@/components/common/SignatureImage';
import { ThreadLink } from '@/components/messages/ThreadLink';
import { getLeaseStatus, type Lease } from '@/domain/leases';
import { formatDate } from '@/domain/time';
import { usePersonNames, useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { HireSummary } from './components/HireSummary';

const DATE_PATTERN = 'ddd D MMM YYYY';

function describeChange({ start, end }: Partial<Lease>): string {
  if (start) return 'Handed over';
  return end ? `Off-hire set for ${formatDate(end)}` : 'Updated';
}

function LeaseDetail({ lease }: { lease: Lease }): ReactElement {
  const { id, scaffoldId, start, end, handoverNote, offHireNote } = lease;
  const { openRoute, canOpenRoute } = useRouter();
  const getName = usePersonNames();
  const isEnded = getLeaseStatus(lease, useToday()) === 'offHired';
  return (
    <Screen
      title="Lease"
      subtitle={useRecord('scaffolds', scaffoldId)?.name}
      footer={
        !isEnded &&
        canOpenRoute('leaseEnd') && (
          <Button
            label={end ? 'Change the off-hire date' : 'Off-hire'}
            onPress={() => openRoute('leaseEnd', { id })}
          />
        )
      }
    >
      <HireSummary lease={lease} />
      <SendStateNotice entity="leases" id={id} />
      <ListCard>
        <ScaffoldLink scaffoldId={scaffoldId} />
        {canOpenRoute('thread') && <ThreadLink parentType="scaffold" parentId={scaffoldId} />}
      </ListCard>
      {end && (
        <Section title="Off-hire">
          <ListCard>
            <DetailRow label="Last day on hire" value={formatDate(end, DATE_PATTERN)} />
            <DetailRow label="Recorded by" value={getName(lease.offHiredBy)} />
            {offHireNote !== '' && <DetailRow label="Note" value={offHireNote} />}
          </ListCard>
        </Section>
      )}
      <Section title="Handover">
        <ListCard>
          <ListRow
            title={lease.recipientName}
            subtitle={`From ${getName(lease.createdBy)}`}
            trailing={<SignatureImage mediaKey={lease.signatureUri} />}
          />
          <DetailRow label="First day on hire" value={formatDate(start, DATE_PATTERN)} />
          {handoverNote !== '' && <DetailRow label="Note" value={handoverNote} />}
        </ListCard>
      </Section>
      <HistorySection entity="leases" record={lease} describeChange={describeChange} />
    </Screen>
  );
}

export function LeaseDetailScreen({ params }: RouteProps<'leaseDetail'>): ReactElement {
  return (
    <RecordLoader entity="leases" id={params.id} title="Lease">
      {(lease) => <LeaseDetail lease={lease} />}
    </RecordLoader>
  );
}
