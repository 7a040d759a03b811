import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { showStorageErrorToast } from '@/components/overlay/toasts';
import type { InitialValues } from '@/domain/forms';
import { formatCount, joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { countPeople, formatTimeRange, type Timesheet } from '@/domain/timesheets';
import { useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';

import { NO_SHIFT_MESSAGE } from '../timesheetFormSchema';
import { useTimesheetForm } from '../useTimesheetForm';
import { useCompanyOptions } from '../useTimesheetOptions';
import { EntriesField } from './EntriesField';
import { SelectionActions } from './SelectionActions';
import { TimeRangeInput } from './TimeRangeInput';

interface Props {
  stored?: Timesheet;
  initialValues?: InitialValues<'timesheet'>;
}

export function TimesheetForm({ stored, initialValues }: Props): ReactElement {
  const state = useTimesheetForm(stored, initialValues);
  const { form, values, shifts, duplicate, changeUsualTimes } = state;
  const { openRoute, replaceRoute } = useRouter();
  const companyOptions = useCompanyOptions();
  const company = useRecord('companies', values.companyId);
  const [selectedIndexes, setSelectedIndexes] = useState<ReadonlySet<number>>(new Set());
  const hasEntries = values.entries.length > 0;
  const shiftOptions = shifts.map(({ id, name, startTime: start, endTime: end }) => ({
    value: id,
    label: name,
    description: formatTimeRange({ start, end }),
  }));

  function applyShiftTimes(shiftId: string | null): void {
    const shift = shifts.find(({ id }) => id === shiftId);
    changeUsualTimes({ start: shift?.startTime, end: shift?.endTime });
  }

  /** A draft that lists people is kept; an empty one would only clutter Home. */
  function openDuplicate({ id }: Timesheet): void {
    if (hasEntries) return replaceRoute('timesheet', { id });
    form.discardDraft().then(() => openRoute('timesheet', { id }), showStorageErrorToast);
  }

  function renderFooter(): ReactElement | undefined {
    if (selectedIndexes.size > 0) {
      return (
        <SelectionActions
          entries={values.entries}
          selectedIndexes={selectedIndexes}
          onChange={(entries) => form.setValues({ entries })}
          onDone={() => setSelectedIndexes(new Set())}
        />
      );
    }
    if (!duplicate || hasEntries) return undefined;
    return <Button label="Open existing timesheet" onPress={() => openDuplicate(duplicate)} />;
  }

  return (
    <FormScreen
      form={form}
      title={stored ? 'Edit timesheet' : 'New timesheet'}
      subtitle={stored && joinParts(formatDate(stored.date), company?.name)}
      submitLabel={duplicate ? 'Add these people to it' : 'Save timesheet'}
      isSubmitDisabled={shifts.length === 0}
      footer={renderFooter()}
    >
      {shifts.length === 0 && (
        <Notice
          tone="red"
          icon={CircleAlert}
          title={NO_SHIFT_MESSAGE}
          message="A timesheet needs one. Ask the site office to add a shift."
        />
      )}
      {!stored && (
        <Card>
          <DateTimeField control={form.control} name="date" label="Date" mode="date" />
          <PickerField
            control={form.control}
            name="companyId"
            label="Company"
            options={companyOptions}
          />
        </Card>
      )}
      {duplicate && (
        <Notice
          icon={CalendarCheck}
          title="A timesheet already exists for this date and company"
          message={joinParts(
            company?.name,
            formatDate(duplicate.date),
            formatCount(countPeople(duplicate.entries), 'person', 'people'),
          )}
          action={
            hasEntries
              ? { label: 'Open existing timesheet', onPress: () => openDuplicate(duplicate) }
              : undefined
          }
        />
      )}
      {shifts.length > 0 && (hasEntries || !duplicate) && (
        <>
          <Card>
            <PickerField
              control={form.control}
              name="shiftId"
              label="Shift"
              options={shiftOptions}
              onPicked={applyShiftTimes}
            />
            <TimeRangeInput
              times={{ start: values.startTime, end: values.endTime }}
              hint="People you add get these times."
              onChange={changeUsualTimes}
            />
          </Card>
          <EntriesField
            state={state}
            selectedIndexes={selectedIndexes}
            onSelect={setSelectedIndexes}
          />
        </>
      )}
    </FormScreen>
  );
}
