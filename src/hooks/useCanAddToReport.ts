import { isOpenReport, isOwnReport, type ProgressReport } from '@/domain/progressReports';
import { usePermission, useUser } from './useSession';

/** Its creator, its field-copy author and work pack managers may add to a report until it is filed. */
export function useCanAddToReport(report: ProgressReport): boolean {
  const userId = useUser().id;
  const canWrite = usePermission('progress_reports:write');
  const canManage = usePermission('work_packs:write');
  return canWrite && isOpenReport(report) && (canManage || isOwnReport(report, userId));
}
