import { useMemo } from 'react';

import type { HazardViewer } from '@/domain/hazards';
import { usePermission, useUser } from '@/hooks/useSession';

export function useHazardViewer(): HazardViewer {
  const userId = useUser().id;
  const canWrite = usePermission('hazards:write');
  const canReview = usePermission('hazards:review');
  return useMemo(() => ({ userId, canWrite, canReview }), [userId, canWrite, canReview]);
}
