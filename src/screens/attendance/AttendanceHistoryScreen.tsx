import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactElement } from 'react';

import { AttendanceDayRow } from '@/components/attendance/AttendanceDayRow';
import { BarChart } from '@/components/common/BarChart';
import { ListRow } from '@/components/common/ListRow';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import type { AttendanceDay } from '@/domain/attendance';
import { groupBy, sumBy } from '@/domain/collections';
import { addDays, formatDate, formatDuration, getWeekStart, HOUR_MS } from '@/domain/time';
import { useAttendanceDays } from '@/hooks/useAttendance';
import { useLoadState, useOlderRecords, usePersonNames } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

const OLDER_DAYS_TITLES = {
  loading: 'Loading older days',
  offline: 'Older days need signal',
  error: 'Could not load older days. Try again',
};

function formatTotal(days: AttendanceDay[] = []): string {
  const durationMs = sumBy(days, (day) => day.durationMs);
  return durationMs === 0 ? '0 h' : formatDuration(durationMs);
}

function OlderDaysLoader({ userId }: { userId: string }): ReactElement | null {
  const [isRequested, setIsRequested] = useState(false);
  const filter = isRequested ? { field: 'userId', from: userId } : null;
  const { state, retry } = useOlderRecords('attendance-records', filter);
  if (!isRequested) return <ListRow title="Load older days" onPress={() => setIsRequested(true)} />;
  if (state === 'ready') return <ListRow title="That is every day on this project" />;
  return (
    <ListRow title={OLDER_DAYS_TITLES[state]} onPress={state === 'error' ? retry : undefined} />
  );
}

function AttendanceHistory({ title, userId }: { title: string; userId: string }): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const isOwn = useUser().id === userId;
  const getName = usePersonNames();
  const today = useToday();
  const days = useAttendanceDays(userId);
  const weeks = useMemo(() => groupBy(days, (day) => getWeekStart(day.id)), [days]);
  const weekStart = getWeekStart(today);
  const bars = [-6, -5, -4, -3, -2, -1, 0].map((offset) => {
    const date = addDays(today, offset);
    const hours = (days.find((day) => day.id === date)?.durationMs ?? 0) / HOUR_MS;
    const value = Math.round(hours * 10) / 10;
    return { label: formatDate(date, 'ddd'), value, isHighlighted: offset === 0 };
  });
  const canSignIn = isOwn && canOpenRoute('selfSignIn');

  return (
    <Screen title={title} subtitle={getName(userId)} isScrollable={false}>
      <RecordList
        loadState={useLoadState('attendance-records')}
        sections={[...weeks].map(([start, items]) => ({
          title: start === weekStart ? 'This week' : `Week of ${formatDate(start, 'D MMMM')}`,
          detail: formatTotal(items),
          items,
        }))}
        header={
          <>
            <SummaryMetrics
              metrics={[
                { label: 'This week', value: formatTotal(weeks.get(weekStart)) },
                { label: 'Last week', value: formatTotal(weeks.get(addDays(weekStart, -7))) },
              ]}
            />
            <ListControls>
              <BarChart title="Hours on site" bars={bars} />
            </ListControls>
          </>
        }
        footer={days.length > 0 && <OlderDaysLoader userId={userId} />}
        empty={{
          icon: CalendarDays,
          title: 'No sign-ins yet',
          message: 'Each day on site shows here, with its hours.',
          action: canSignIn && { label: 'Sign in to site', onPress: () => openRoute('selfSignIn') },
        }}
        renderItem={(day) => <AttendanceDayRow day={day} />}
      />
    </Screen>
  );
}

export function MyAttendanceScreen(): ReactElement {
  return <AttendanceHistory title="My Attendance" userId={useUser().id} />;
}

export function PersonAttendanceScreen({ params }: RouteProps<'personAttendance'>): ReactElement {
  return (
    <RecordLoader entity="people" id={params.id} title="Attendance">
      {({ id }) => <AttendanceHistory title="Attendance" userId={id} />}
    </RecordLoader>
  );
}
