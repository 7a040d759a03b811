import type { ReactElement } from 'react';

import { DashboardTile } from '@/components/common/DashboardTile';
import { isOpenRequisition, isOverdue } from '@/domain/requisitions';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useTime';

export function RequisitionsTile(): ReactElement {
  const { openRoute } = useRouter();
  const today = useToday();
  const openRequisitions = useRecords('requisitions').filter(isOpenRequisition);
  const overdueCount = openRequisitions.filter((other) => isOverdue(other, today)).length;
  return (
    <DashboardTile
      area="requisitions"
      title="Requisitions"
      count={openRequisitions.length}
      countLabel="open"
      caption={overdueCount > 0 ? `${overdueCount} overdue` : 'none overdue'}
      loadState={useLoadState('requisitions')}
      onPress={() => openRoute('requisitions', { filter: 'open' })}
    />
  );
}
