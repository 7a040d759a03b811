import { useWatch } from 'react-hook-form';

import { sortBy } from '@/domain/collections';
import type { InitialValues } from '@/domain/forms';
import { mergeEntries, type TimeRange, type Timesheet } from '@/domain/timesheets';
import { useRecordForm, type RecordForm } from '@/hooks/useRecordForm';
import { useOlderRecords, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useTime';
import { createUpdate } from '@/services/outbox/writeDefinition';
import type { RecordOf } from '@/types/api';

import {
  newTimesheetSchema,
  timesheetEditSchema,
  type TimesheetFormValues,
} from './timesheetFormSchema';
import { useEntryFactory } from './useEntryFactory';

const FALLBACK_TIMES = { startTime: '07:00', endTime: '17:00' };

export interface TimesheetFormState {
  form: RecordForm<TimesheetFormValues>;
  values: TimesheetFormValues;
  shifts: RecordOf<'shifts'>[];
  /** Another timesheet with this date and company. Submitting adds the form's people to it. */
  duplicate: Timesheet | undefined;
  changeUsualTimes(times: Partial<TimeRange>): void;
}

/** `stored` is the timesheet that the form edits. */
export function useTimesheetForm(
  stored: Timesheet | undefined,
  initialValues: InitialValues<'timesheet'> = {},
): TimesheetFormState {
  const today = useToday();
  const companies = useRecords('companies');
  const timesheets = useRecords('timesheets');
  const shifts = sortBy(useRecords('shifts'), ({ startTime }) => startTime);
  const createEntry = useEntryFactory();
  const shift = shifts.find(({ id }) => id === stored?.shiftId) ?? shifts[0];
  const onlyCompany = companies.length === 1 ? companies[0] : undefined;

  function findDuplicate(date: string, companyId: string | null): Timesheet | undefined {
    if (stored) return undefined;
    return timesheets.find((other) => other.date === date && other.companyId === companyId);
  }

  /** People who were added with the usual times follow them. Stored hours never do. */
  function applyUsualTimes(
    values: TimesheetFormValues,
    { start = values.startTime, end = values.endTime }: Partial<TimeRange>,
  ): TimesheetFormValues {
    const storedUserIds = new Set(stored?.entries.map(({ userId }) => userId));
    const entries = values.entries.map((entry) => {
      const hasUsualTimes = entry.start === values.startTime && entry.end === values.endTime;
      return hasUsualTimes && !storedUserIds.has(entry.userId) ? { ...entry, start, end } : entry;
    });
    return { ...values, startTime: start, endTime: end, entries };
  }

  function applyInitialValues(previous: TimesheetFormValues): TimesheetFormValues {
    const { date = previous.date, companyId = previous.companyId, userIds = [] } = initialValues;
    const { startTime: start, endTime: end } = initialValues;
    const values = applyUsualTimes(previous, { start, end });
    const times = { start: values.startTime, end: values.endTime };
    const heardEntries = userIds.map((userId) => createEntry(userId, times));
    const entries = mergeEntries(values.entries, heardEntries);
    return stored ? { ...values, entries } : { ...values, entries, date, companyId };
  }

  const form = useRecordForm({
    schema: stored ? timesheetEditSchema : newTimesheetSchema,
    base: stored,
    defaultValues: {
      date: stored?.date ?? today,
      companyId: stored?.companyId ?? onlyCompany?.id ?? null,
      shiftId: shift?.id ?? null,
      startTime: (shift ?? FALLBACK_TIMES).startTime,
      endTime: (shift ?? FALLBACK_TIMES).endTime,
      entries: stored?.entries ?? [],
    },
    applyInitialValues,
    createWrites({ date, companyId, shiftId, entries }, { recordId, base }) {
      if (base) return [createUpdate('timesheets', base, { shiftId, entries })];
      const duplicate = findDuplicate(date, companyId);
      if (duplicate) {
        const mergedEntries = mergeEntries(duplicate.entries, entries);
        return [createUpdate('timesheets', duplicate, { entries: mergedEntries })];
      }
      const payload = { date, companyId, shiftId, entries };
      return [{ entity: 'timesheets', id: recordId, payload }];
    },
  });
  const values = useWatch({ control: form.control }) as TimesheetFormValues;
  // Finds a duplicate whose date is outside the recent window.
  useOlderRecords('timesheets', stored ? null : { field: 'date', from: values.date });

  return {
    form,
    values,
    shifts,
    duplicate: findDuplicate(values.date, values.companyId),
    changeUsualTimes: (times) => form.setValues(applyUsualTimes(form.getValues(), times)),
  };
}
