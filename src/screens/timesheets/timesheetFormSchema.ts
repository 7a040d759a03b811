import { z } from 'zod';

import { formatNumber } from '@/domain/text';
import { MAX_ENTRY_COUNT, type TimesheetEntry } from '@/domain/timesheets';
import { requireAnswer } from '@/domain/validation';

export const NO_SHIFT_MESSAGE = 'No shift set up for this project';
export const SAME_TIMES_MESSAGE = 'The end must differ from the start';

const entriesSchema = z
  .array(z.custom<TimesheetEntry>())
  .max(MAX_ENTRY_COUNT, `A timesheet holds at most ${formatNumber(MAX_ENTRY_COUNT)} entries`)
  .refine((entries) => entries.every(({ start, end }) => start !== end), SAME_TIMES_MESSAGE);

/** A stored timesheet may be emptied, which is how one raised by mistake is withdrawn. */
export const timesheetEditSchema = z.object({
  date: z.string(),
  companyId: requireAnswer(z.string(), 'Choose a company'),
  shiftId: requireAnswer(z.string(), NO_SHIFT_MESSAGE),
  /** The times for people who are added. They are not stored. */
  startTime: z.string(),
  endTime: z.string(),
  entries: entriesSchema,
});

export const newTimesheetSchema = timesheetEditSchema.extend({
  entries: entriesSchema.refine((entries) => entries.length > 0, 'Add at least one person'),
});

export type TimesheetFormValues = z.input<typeof timesheetEditSchema>;
