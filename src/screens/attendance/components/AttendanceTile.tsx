import type { ReactElement } from 'react';

import { DashboardTile } from '@/components/common/DashboardTile';
import { formatCount, joinParts } from '@/domain/text';
import { useLoadState } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';

import { useAttendanceGroups } from '../useAttendanceGroups';

export function AttendanceTile(): ReactElement {
  const { openRoute } = useRouter();
  const { onSite, offSite, notFit } = useAttendanceGroups();
  return (
    <DashboardTile
      area="attendance"
      title="Attendance"
      count={onSite.length}
      countLabel="on site"
      caption={joinParts(
        `of ${formatCount(onSite.length + offSite.length, 'person', 'people')}`,
        notFit.length > 0 && `${notFit.length}\u00a0not\u00a0fit`,
      )}
      loadState={useLoadState('attendance-records', 'people')}
      onPress={() => openRoute('attendance', { filter: 'onSite' })}
    />
  );
}
