import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { AREAS } from '@/constants/areas';
import { formatCount, joinParts } from '@/domain/text';
import { useRuntime } from '@/hooks/useRuntime';
import { useDateFormats } from '@/hooks/useTime';
import { getWriteDefinition } from '@/services/outbox/definitions';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import type { QueueEntry } from '@/services/outbox/queue';
import { PRIORITY } from '@/services/outbox/writeDefinition';

function getBadge(item: OutboxItem, entry: QueueEntry | undefined): BadgeProps {
  if (item.state === 'sent') return { label: 'Sent', tone: 'green', icon: CheckCheck };
  if (item.state === 'sending') return { label: 'Sending', tone: 'blue' };
  if (entry?.isHeld) return { label: 'On hold', tone: 'yellow' };
  if (entry && entry.priority > PRIORITY.normal) return { label: 'Sends first', tone: 'red' };
  return { label: 'Waiting' };
}

export function OutboxRow({ item, entry }: { item: OutboxItem; entry?: QueueEntry }): ReactElement {
  const { getRecords } = useRuntime().records;
  const { formatDay, formatTime, formatDateTime } = useDateFormats();
  const { area, describeWrite } = getWriteDefinition(item.entity);
  const { title, subtitle } = describeWrite(item.payload, getRecords);
  const unsentFileCount = item.uploads.filter((upload) => !upload.isSent).length;
  const isToday = formatDay(item.createdAt) === 'Today';
  return (
    <ListRow
      title={title}
      subtitle={joinParts(
        subtitle,
        isToday ? formatTime(item.createdAt) : formatDateTime(item.createdAt),
        unsentFileCount > 0 && formatCount(unsentFileCount, 'file'),
      )}
      leading={<IconTile icon={AREAS[area].icon} tone={AREAS[area].tone} />}
      trailing={<Badge {...getBadge(item, entry)} />}
    />
  );
}
