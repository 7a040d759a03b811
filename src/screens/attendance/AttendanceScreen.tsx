import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';

import { AttendanceFlagBadge } from '@/components/attendance/AttendanceFlagBadge';
import { BarChart } from '@/components/common/BarChart';
import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { Avatar } from '@/components/common/IconTile';
import { SearchInput } from '@/components/common/Input';
import { ListRow } from '@/components/common/ListRow';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SendStateBadge } from '@/components/common/SendState';
import { Column, Row } from '@/components/common/Stack';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { countPeopleByDay, listAttendanceFlags } from '@/domain/attendance';
import { formatCount } from '@/domain/text';
import { useLatestAttendance, usePresenceFormat } from '@/hooks/useAttendance';
import { useLoadState, useRecordMap } from '@/hooks/useRecords';
import { useRoster } from '@/hooks/useRoster';
import { useRouter } from '@/hooks/useRoutes';
import { useProject } from '@/hooks/useSession';
import { useNow, useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';
import type { RecordOf } from '@/types/api';

import { useAttendanceGroups, type AttendanceFilter } from './useAttendanceGroups';

const FILTERS = {
  onSite: { label: 'On site', tone: 'green', emptyTitle: 'Nobody is signed in' },
  notFit: { label: 'Not fit', tone: 'red', emptyTitle: 'Nobody has said they are not fit' },
  outside: { label: 'Outside', tone: 'orange', emptyTitle: 'No sign-ins outside the boundary' },
  forgotten: { label: 'Overdue', tone: 'orange', emptyTitle: 'No forgotten sign-outs' },
  offSite: { label: 'Off site', tone: 'neutral', emptyTitle: 'Everyone is signed in' },
} as const satisfies Record<AttendanceFilter, object>;
const METRIC_FILTERS = ['onSite', 'notFit', 'outside', 'forgotten'] as const;

function PresenceRow({ person }: { person: RecordOf<'people'> }): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const latest = useLatestAttendance().get(person.id);
  const nowMs = useNow();
  const formatPresence = usePresenceFormat();
  const routeName = canOpenRoute('personDetail') ? 'personDetail' : 'personAttendance';
  return (
    <ListRow
      title={person.name}
      subtitle={formatPresence(latest)}
      leading={<Avatar name={person.name} />}
      trailing={
        <Column gap="xs">
          {latest &&
            listAttendanceFlags(latest, nowMs).map((flag) => (
              <AttendanceFlagBadge key={flag} flag={flag} />
            ))}
          {latest && <SendStateBadge entity="attendance-records" id={latest.id} />}
        </Column>
      }
      onPress={() => openRoute(routeName, { id: person.id })}
    />
  );
}

function DailyChart(): ReactElement {
  const records = useRecordMap('attendance-records');
  const { timeZone } = useProject();
  const today = useToday();
  const bars = useMemo(
    () => countPeopleByDay(records.values(), today, timeZone),
    [records, today, timeZone],
  );
  return <BarChart title="People signed in by day" bars={bars} />;
}

function CrewActions(): ReactElement {
  const { openRoute } = useRouter();
  return (
    <Row>
      <Button
        isFlexible
        icon={LogIn}
        label="Sign in"
        accessibilityLabel="Sign in employees"
        onPress={() => openRoute('crewSignIn')}
      />
      <Button
        isFlexible
        variant="secondary"
        icon={LogOut}
        label="Sign out"
        accessibilityLabel="Sign out employees"
        onPress={() => openRoute('crewSignOut')}
      />
    </Row>
  );
}

export function AttendanceScreen({ params }: RouteProps<'attendance'>): ReactElement {
  const { canOpenRoute } = useRouter();
  const { pickOne } = useOptionPicker();
  const loadState = useLoadState('attendance-records', 'people');
  const isReady = loadState === 'ready';
  const groups = useAttendanceGroups();
  const [filter, setFilter] = useState(params.filter ?? 'onSite');
  const roster = useRoster(groups[filter]);
  const metrics = METRIC_FILTERS.map((name) => ({
    label: FILTERS[name].label,
    value: groups[name].length,
    tone: groups[name].length > 0 ? FILTERS[name].tone : undefined,
    onPress: () => setFilter(name),
  }));

  function pickFilter(): void {
    const options = (Object.keys(FILTERS) as AttendanceFilter[]).map((value) => ({
      value,
      label: FILTERS[value].label,
      description: formatCount(groups[value].length, 'person', 'people'),
    }));
    pickOne({
      title: 'Show',
      options,
      value: filter,
      onChange: (value) => setFilter(value ?? filter),
    });
  }

  return (
    <Screen
      title="Attendance"
      isScrollable={false}
      footer={canOpenRoute('crewSignIn') && <CrewActions />}
    >
      <RecordList
        loadState={loadState}
        sections={isReady ? roster.sections : []}
        header={
          isReady && (
            <>
              <SummaryMetrics metrics={metrics} />
              <ListControls>
                {filter === 'onSite' && <DailyChart />}
                <SearchInput
                  placeholder="Name or employee number"
                  value={roster.query}
                  onChange={roster.setQuery}
                />
                <ChipRow>
                  <Chip hasMenu isSelected label={FILTERS[filter].label} onPress={pickFilter} />
                  <FilterChip {...roster.crewFilter} />
                </ChipRow>
              </ListControls>
            </>
          )
        }
        onClearFilters={roster.isFiltered && roster.clearFilters}
        empty={{
          icon: Users,
          title: FILTERS[filter].emptyTitle,
          message: 'This list updates as people sign in and out.',
        }}
        renderItem={(person) => <PresenceRow person={person} />}
      />
    </Screen>
  );
}
