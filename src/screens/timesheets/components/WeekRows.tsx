import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar, TextTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { useModals } from '@/components/overlay/ModalHost';
import { formatCount, joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { countPeople, formatHours, formatTimeRange, type Timesheet } from '@/domain/timesheets';
import {
  describeShifts,
  sumMinutes,
  type PersonTotal,
  type WorkedShift,
} from '@/domain/timesheetSummary';
import { useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';

function HoursText({ minutes }: { minutes: number }): ReactElement {
  return <AppText variant="header">{formatHours(minutes)}</AppText>;
}

/** Opens a sheet of the person's shifts, each of which leads to its timesheet. */
export function PersonHoursRow({ person }: { person: PersonTotal }): ReactElement {
  const { name, shifts, minutes } = person;
  const { openSheet } = useModals();
  const { openRoute } = useRouter();
  const renderShifts = (close: () => void): ReactElement => (
    <ScrollView>
      {shifts.map((shift, index) => (
        <ListRow
          key={index}
          title={formatDate(shift.timesheet.date, 'dddd D MMM')}
          subtitle={formatTimeRange(shift)}
          leading={<TextTile text={formatDate(shift.timesheet.date, 'D')} />}
          trailing={<HoursText minutes={shift.minutes} />}
          onPress={() => {
            close();
            openRoute('timesheetDetail', { id: shift.timesheet.id });
          }}
        />
      ))}
    </ScrollView>
  );
  return (
    <ListRow
      title={name}
      subtitle={describeShifts(shifts)}
      leading={<Avatar name={name} />}
      trailing={<HoursText minutes={minutes} />}
      onPress={() => openSheet({ title: name, render: renderShifts })}
    />
  );
}

export interface TimesheetTotal {
  id: string;
  timesheet: Timesheet;
  shifts: WorkedShift[];
}

export function TimesheetRow({ id, timesheet, shifts }: TimesheetTotal): ReactElement {
  const { openRoute } = useRouter();
  const shift = useRecord('shifts', timesheet.shiftId);
  return (
    <ListRow
      title={useRecord('companies', timesheet.companyId)?.name ?? 'Timesheet'}
      subtitle={joinParts(formatCount(countPeople(shifts), 'person', 'people'), shift?.name)}
      leading={<TextTile text={formatDate(timesheet.date, 'D')} />}
      trailing={
        <SendStateBadge entity="timesheets" id={id}>
          <HoursText minutes={sumMinutes(shifts)} />
        </SendStateBadge>
      }
      onPress={() => openRoute('timesheetDetail', { id })}
    />
  );
}
