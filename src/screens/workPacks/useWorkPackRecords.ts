import { useMemo } from 'react';

import { sortBy } from '@/domain/collections';
import { useOlderRecords, useRecords, type LoadState } from '@/hooks/useRecords';
import { usePermission } from '@/hooks/useSession';
import type { Permission, RecordOf } from '@/types/api';

const READ_PERMISSIONS = {
  'hazard-assessments': 'hazards:read',
  'progress-reports': 'progress_reports:read',
  requisitions: 'requisitions:read',
} as const satisfies Record<string, Permission>;

/**
 * The work pack's records of one entity, newest first. `state` is `ready` once those from before
 * the recent window are on the phone too.
 */
export function useWorkPackRecords<Name extends keyof typeof READ_PERMISSIONS>(
  entity: Name,
  workPackId: string,
): { records: RecordOf<Name>[]; state: LoadState } {
  const canRead = usePermission(READ_PERMISSIONS[entity]);
  const allRecords = useRecords(entity);
  const filter = canRead ? { field: 'workPackId', from: workPackId } : null;
  const { state } = useOlderRecords(entity, filter);
  const records = useMemo(() => {
    const ownRecords = allRecords.filter((record) => canRead && record.workPackId === workPackId);
    return sortBy(ownRecords, ({ createdAt }) => createdAt, 'descending');
  }, [allRecords, workPackId, canRead]);
  return { records, state };
}
