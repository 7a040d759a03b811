import type { ReactElement } from 'react';

import { DashboardTile } from '@/components/common/DashboardTile';
import { formatNumber } from '@/domain/text';
import { useLoadState } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission } from '@/hooks/useSession';

import { usePeopleGroups } from '../usePeopleGroups';

export function PeopleTile(): ReactElement {
  const { openRoute } = useRouter();
  const { all, expiring } = usePeopleGroups();
  const isRenewalShown = usePermission('competencies:read') && expiring.length > 0;
  return (
    <DashboardTile
      area="people"
      title="People"
      count={all.length}
      countLabel="listed"
      caption={isRenewalShown ? `${formatNumber(expiring.length)} to re-evaluate` : 'by crew'}
      loadState={useLoadState('people', 'competency-evaluations')}
      onPress={() => openRoute('people', { filter: 'all' })}
    />
  );
}
