import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chip';
import { usePersonOptions } from '@/components/form/recordOptions';
import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { showErrorToast, showSuccessToast } from '@/components/overlay/toasts';
import type { AttendanceShift } from '@/domain/attendance';
import { formatCount } from '@/domain/text';
import { proposeTimes } from '@/domain/timesheetAttendance';
import { countPeople, type TimesheetEntry } from '@/domain/timesheets';
import { useRecordMap } from '@/hooks/useRecords';
import { useProject, useUser } from '@/hooks/useSession';

import { useEntryFactory } from '../useEntryFactory';
import type { TimesheetFormState } from '../useTimesheetForm';

interface Props {
  state: TimesheetFormState;
  attendanceShifts: AttendanceShift[] | null;
}

/** None of these changes the hours of a person who is already listed. */
export function AddPeopleActions({ state, attendanceShifts }: Props): ReactElement {
  const { form, values, shifts } = state;
  const { timeZone } = useProject();
  const people = useRecordMap('people');
  const ownCrewId = people.get(useUser().id)?.crewId;
  const createEntry = useEntryFactory();
  const { pickMany } = useOptionPicker();
  const listedUserIds = new Set(values.entries.map(({ userId }) => userId));
  const options = usePersonOptions().filter(({ value }) => !listedUserIds.has(value));
  const usualTimes = { start: values.startTime, end: values.endTime };
  const isInCompany = (userId: string): boolean =>
    (people.get(userId)?.companyId ?? values.companyId) === values.companyId;
  const crewUserIds = options
    .map(({ value }) => value)
    .filter((userId) => ownCrewId && people.get(userId)?.crewId === ownCrewId)
    .filter(isInCompany);

  const addEntries = (added: TimesheetEntry[]): void =>
    form.setValues({ entries: [...values.entries, ...added] });
  const addPeople = (userIds: string[]): void =>
    addEntries(userIds.map((userId) => createEntry(userId, usualTimes)));

  function fillFromAttendance(): void {
    if (!values.companyId) return showErrorToast('Choose a company first');
    if (!attendanceShifts) {
      return showErrorToast('Attendance for this date is not on this phone', 'Add people by name.');
    }
    const plannedShifts = shifts.map(({ startTime: start, endTime: end }) => ({ start, end }));
    const proposals = proposeTimes(
      attendanceShifts.filter(({ userId }) => !listedUserIds.has(userId) && isInCompany(userId)),
      [usualTimes, ...plannedShifts],
      timeZone,
    );
    if (proposals.length === 0) {
      return showErrorToast('Nobody to add', 'Nobody else from this company signed in that day.');
    }
    addEntries(proposals.map((proposal) => createEntry(proposal.userId, proposal)));
    const addedText = formatCount(countPeople(proposals), 'person', 'people');
    showSuccessToast(`Added ${addedText}`, 'Check their times before you save.');
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={ClipboardList}
        label="Fill from attendance"
        onPress={fillFromAttendance}
      />
      <ChipRow>
        <Chip
          icon={UserPlus}
          label="Add people"
          onPress={() =>
            pickMany({ title: 'Add people', options, values: [], onChange: addPeople })
          }
        />
        {crewUserIds.length > 0 && (
          <Chip icon={Users} label="Add my crew" onPress={() => addPeople(crewUserIds)} />
        )}
      </ChipRow>
    </>
  );
}
