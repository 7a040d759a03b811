import type { ReactElement } from 'react';

import { DashboardTile } from '@/components/common/DashboardTile';
import { sumBy } from '@/domain/collections';
import { formatLabourHours, isOpenReport } from '@/domain/progressReports';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useTime';

export function ProgressReportsTile(): ReactElement {
  const { openRoute } = useRouter();
  const today = useToday();
  const reports = useRecords('progress-reports');
  const minuteCount = sumBy(reports, (report) =>
    report.date === today ? report.labourMinutes : 0,
  );
  return (
    <DashboardTile
      area="progressReports"
      title="Progress reports"
      count={reports.filter(isOpenReport).length}
      countLabel="open"
      caption={`${formatLabourHours(minuteCount)} booked today`}
      loadState={useLoadState('progress-reports')}
      onPress={() => openRoute('progressReports', { filter: 'open' })}
    />
  );
}
