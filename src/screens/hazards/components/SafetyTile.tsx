import type { ReactElement } from 'react';

import { DashboardTile } from '@/components/common/DashboardTile';
import { isAwaitingReview, isOpen } from '@/domain/hazards';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission } from '@/hooks/useSession';

export function SafetyTile(): ReactElement {
  const { openRoute } = useRouter();
  const assessments = useRecords('hazard-assessments');
  const isReviewer = usePermission('hazards:review');
  return (
    <DashboardTile
      area="safety"
      title="Safety"
      count={assessments.filter(isReviewer ? isAwaitingReview : isOpen).length}
      countLabel={isReviewer ? 'to review' : 'open'}
      caption="hazard assessments"
      loadState={useLoadState('hazard-assessments')}
      onPress={() => openRoute('hazardAssessments', { filter: isReviewer ? 'toReview' : 'open' })}
    />
  );
}
