import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hammer from 'lucide-react-native/icons/hammer';
import Inbox from 'lucide-react-native/icons/inbox';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import {
  formatRequisitionCode,
  isOpenRequisition,
  isOverdue,
  REQUISITION_STATUS_LABELS,
  type Requisition,
} from '@/domain/requisitions';
import { joinParts } from '@/domain/text';
import { useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats, useToday } from '@/hooks/useTime';
import type { Tone } from '@/theme/tones';

export const STATUS_STYLES: Record<Requisition['status'], { tone: Tone; icon: LucideIcon }> = {
  submitted: { tone: 'orange', icon: Inbox },
  approved: { tone: 'blue', icon: ThumbsUp },
  rejected: { tone: 'neutral', icon: CircleX },
  in_progress: { tone: 'purple', icon: Hammer },
  complete: { tone: 'green', icon: CircleCheck },
};

export const OVERDUE_STYLE = { tone: 'red', icon: CalendarX } as const;

export function RequisitionRow({ requisition }: { requisition: Requisition }): ReactElement {
  const { id, purpose, status, dueDate, priority, location } = requisition;
  const { openRoute } = useRouter();
  const { formatDate } = useDateFormats();
  const scaffold = useRecord('scaffolds', requisition.scaffoldId);
  const isLate = isOverdue(requisition, useToday());
  const { tone } = STATUS_STYLES[status];
  const statusLabel = REQUISITION_STATUS_LABELS[status];
  const timing = joinParts(
    priority === 'urgent' && 'Urgent',
    isLate ? statusLabel : dueDate && `Due: ${formatDate(dueDate)}`,
  );
  const reference = joinParts(formatRequisitionCode(requisition), scaffold?.name ?? location);
  return (
    <ListRow
      title={purpose}
      subtitle={[isOpenRequisition(requisition) && timing, reference].filter(Boolean).join('\n')}
      leading={<IconTile {...(isLate ? OVERDUE_STYLE : STATUS_STYLES[status])} />}
      trailing={
        <SendStateBadge entity="requisitions" id={id}>
          {isLate ? (
            <Badge label="Overdue" tone="red" />
          ) : (
            <Badge label={statusLabel} tone={tone} />
          )}
        </SendStateBadge>
      }
      onPress={() => openRoute('requisitionDetail', { id })}
    />
  );
}
