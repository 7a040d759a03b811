import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { AREAS } from '@/constants/areas';
import { joinParts } from '@/domain/text';
import { ACTIVITY_LABELS, WORK_PACK_STATUS_LABELS, type WorkPack } from '@/domain/workPacks';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats } from '@/hooks/useTime';
import type { Tone } from '@/theme/tones';

const STATUS_TONES: Record<WorkPack['status'], Tone> = {
  active: 'purple',
  on_hold: 'orange',
  complete: 'neutral',
};

export function WorkPackStatusBadge({ status }: Pick<WorkPack, 'status'>): ReactElement {
  return <Badge label={WORK_PACK_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export function WorkPackRow({ workPack }: { workPack: WorkPack }): ReactElement {
  const { id, scope, status, activity, plannedDate } = workPack;
  const { openRoute } = useRouter();
  const { formatDate } = useDateFormats();
  return (
    <ListRow
      title={joinParts(id, ACTIVITY_LABELS[activity])}
      subtitle={scope}
      leading={<IconTile icon={AREAS.workPacks.icon} tone={STATUS_TONES[status]} />}
      trailing={
        <SendStateBadge entity="work-packs" id={id}>
          {status === 'active' && plannedDate ? (
            <Badge label={formatDate(plannedDate)} />
          ) : (
            <WorkPackStatusBadge status={status} />
          )}
        </SendStateBadge>
      }
      onPress={() => openRoute('workPackDetail', { id })}
    />
  );
}
