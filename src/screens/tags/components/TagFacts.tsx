import type { ReactElement } from 'react';

import { ListCard } from '@/components/common/Card';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { WorkPackLink } from '@/components/common/WorkPackLink';
import { ScaffoldRow } from '@/components/tags/ScaffoldRow';
import { DUTY_LABELS, isActive, type Tag } from '@/domain/tagStatus';
import { formatDate } from '@/domain/time';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useTime';

export function TagFacts({ tag }: { tag: Tag }): ReactElement {
  const today = useToday();
  const scaffold = useRecord('scaffolds', tag.scaffoldId);
  const isExpired = tag.expiresAt < today;
  const isLastDay = tag.expiresAt === today;
  const expiry = isLastDay ? 'Today' : formatDate(tag.expiresAt, 'D MMM');
  return (
    <ListCard>
      <SummaryMetrics
        metrics={[
          {
            label: isExpired ? 'Expired' : 'Expires',
            value: isActive(tag) ? expiry : '–',
            tone: isExpired ? 'red' : isLastDay ? 'orange' : undefined,
          },
          { label: 'Height', value: scaffold ? `${scaffold.heightM} m` : '–' },
          { label: 'Duty', value: DUTY_LABELS[tag.dutyRating] },
        ]}
      />
      {scaffold && <ScaffoldRow scaffold={scaffold} />}
      {scaffold?.workPackId && <WorkPackLink workPackId={scaffold.workPackId} />}
    </ListCard>
  );
}
