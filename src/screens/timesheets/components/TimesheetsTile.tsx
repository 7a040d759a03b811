import { useMemo, type ReactElement } from 'react';

import { DashboardTile } from '@/components/common/DashboardTile';
import { formatCount } from '@/domain/text';
import { getWeekRange, listWorkedShifts, sumMinutes } from '@/domain/timesheetSummary';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useProject } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';

export function TimesheetsTile(): ReactElement {
  const { openRoute } = useRouter();
  const { timeZone } = useProject();
  const today = useToday();
  const timesheets = useRecords('timesheets');
  const { sheetCount, hours } = useMemo(() => {
    const week = getWeekRange(today);
    return {
      sheetCount: timesheets.filter(({ date }) => date >= week.from && date <= week.to).length,
      hours: Math.round(sumMinutes(listWorkedShifts(timesheets, week, timeZone)) / 60),
    };
  }, [timesheets, today, timeZone]);
  return (
    <DashboardTile
      area="timesheets"
      title="Timesheets"
      count={sheetCount}
      countLabel="this week"
      caption={formatCount(hours, 'hour')}
      loadState={useLoadState('timesheets')}
      onPress={() => openRoute('timesheets')}
    />
  );
}
