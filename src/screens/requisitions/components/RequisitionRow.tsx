import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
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

export function RequisitionRow({ requisition }: { requisition: Requisition }): ReactElement {
  const { id, purpose, status, dueDate, priority, location } = requisition;
  const { openRoute } = useRouter();
  const { formatDate } = useDateFormats();
  const scaffold = useRecord('scaffolds', requisition.scaffoldId);
  const isLate = isOverdue(requisition, useToday());
  const isOpen = isOpenRequisition(requisition);
  const { tone, icon } = STATUS_STYLES[status];
  const statusLabel = REQUISITION_STATUS_LABELS[status];
  return (
    <ListRow
      title={purpose}
      subtitle={joinParts(
        isOpen && priority === 'urgent' && 'Urgent',
        isLate ? statusLabel : isOpen && dueDate && `Due ${formatDate(dueDate)}`,
        formatRequisitionCode(requisition),
        scaffold?.name ?? location,
      )}
      leading={
        isLate ? (
          <IconTile icon={ClockAlert} tone="red" isSolid />
        ) : (
          <IconTile icon={icon} tone={tone} />
        )
      }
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
