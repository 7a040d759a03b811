import type { ReactElement } from 'react';

import { ListCard, Section } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Skeleton } from '@/components/common/LoadStateView';
import { useAttendanceDays } from '@/hooks/useAttendance';
import { useLoadState } from '@/hooks/useRecords';

import { AttendanceDayRow } from './AttendanceDayRow';

const RECENT_DAY_COUNT = 4;

interface Props {
  title: string;
  userId: string;
  onOpenAll(): void;
}

export function RecentAttendance({ title, userId, onOpenAll }: Props): ReactElement {
  const days = useAttendanceDays(userId);
  const loadState = useLoadState('attendance-records');
  const emptyTitle = loadState === 'ready' ? 'No sign-ins yet' : 'Not on this phone yet';
  return (
    <Section title={title}>
      <ListCard>
        {days.slice(0, RECENT_DAY_COUNT).map((day) => (
          <AttendanceDayRow key={day.id} day={day} />
        ))}
        {days.length > 0 && <ListRow title="All days and hours" onPress={onOpenAll} />}
        {days.length === 0 &&
          (loadState === 'loading' ? (
            <Skeleton rowCount={2} />
          ) : (
            <ListRow title={emptyTitle} subtitle="Each day on site shows here, with its hours." />
          ))}
      </ListCard>
    </Section>
  );
}
