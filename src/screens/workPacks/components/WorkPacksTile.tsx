import { useMemo, type ReactElement } from 'react';

import { DashboardTile } from '@/components/common/DashboardTile';
import { listDueWorkPacks } from '@/domain/workPacks';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useTime';

export function WorkPacksTile(): ReactElement {
  const { openRoute } = useRouter();
  const today = useToday();
  const workPacks = useRecords('work-packs');
  const active = useMemo(() => workPacks.filter(({ status }) => status === 'active'), [workPacks]);
  return (
    <DashboardTile
      area="workPacks"
      title="Work packs"
      count={active.length}
      countLabel="active"
      caption={`${listDueWorkPacks(active, today).length} due in 7 days`}
      loadState={useLoadState('work-packs')}
      onPress={() => openRoute('workPacks', { filter: 'active' })}
    />
  );
}
