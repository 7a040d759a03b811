/** The report form's schema, and how a work pack and spoken values fill it. */
import { z } from 'zod';

import type { InitialValues } from '@/domain/forms';
import { MAX_LINE_QTY } from '@/domain/materials';
import { getScopeDefaults, mergeContent } from '@/domain/progressReports';
import { allowText, requireAnswer } from '@/domain/validation';
import type { RecordMap } from '@/types/api';

export const MAX_DELAY_MINUTES = 24 * 60;
export const SCOPE_FIELDS = ['date', 'buildType', 'activity'] as const;

export const reportContentSchema = z.object({
  workDone: allowText(),
  userIds: z.array(z.string()).max(200, 'Add at most 200 people'),
  startTime: z.string().nullable(),
  endTime: z.string().nullable(),
  materials: z
    .array(z.object({ itemId: z.string(), qty: z.number() }))
    .max(200, 'List at most 200 materials')
    .refine(
      (lines) => lines.every(({ qty }) => Number.isInteger(qty) && qty >= 1 && qty <= MAX_LINE_QTY),
      `Give each material a count from 1 to ${MAX_LINE_QTY}`,
    ),
  delays: allowText(),
  delayMinutes: z.number().max(MAX_DELAY_MINUTES, 'Book at most 24 hours of lost time'),
  photoKeys: z.array(z.string()).max(20, 'Add at most 20 photos'),
});

export const reportFormSchema = reportContentSchema.extend({
  workPackId: requireAnswer(z.string(), 'Choose the work pack'),
  date: z.string(),
  fieldCopyAuthorId: requireAnswer(z.string(), 'Choose the field-copy author'),
  buildType: z
    .string()
    .nullable()
    .transform((buildType) => buildType ?? ''),
  activity: requireAnswer(z.enum(['build', 'modify', 'dismantle']), 'Choose the activity'),
  /** Scope fields that were spoken or already saved. A work pack's default never replaces them. */
  pinnedFields: z.array(z.enum(SCOPE_FIELDS)),
});

export type ReportFormValues = z.input<typeof reportFormSchema>;

export interface ScopeContext {
  workPacks: RecordMap<'work-packs'>;
  today: string;
}

/** Sets the work pack, and its default in each scope field that the user has not overridden. */
export function applyWorkPack(
  values: ReportFormValues,
  workPackId: string | null,
  { workPacks, today }: ScopeContext,
): ReportFormValues {
  const oldDefaults = getScopeDefaults(workPacks.get(values.workPackId ?? ''), today);
  const newDefaults = getScopeDefaults(workPacks.get(workPackId ?? ''), today);
  const defaultedEntries = SCOPE_FIELDS.filter(
    (name) => !values.pinnedFields.includes(name) && values[name] === oldDefaults[name],
  ).map((name) => [name, newDefaults[name]]);
  return { ...values, ...Object.fromEntries(defaultedEntries), workPackId };
}

/** Spoken materials and people are added. Any other spoken value replaces its field. */
export function applySpokenValues(
  values: ReportFormValues,
  spokenValues: InitialValues<'progressReport'>,
  context: ScopeContext,
): ReportFormValues {
  const { workPackId, materials = [], userIds = [], ...replacements } = spokenValues;
  return {
    ...(workPackId ? applyWorkPack(values, workPackId, context) : values),
    ...mergeContent(values, { materials, userIds }),
    ...replacements,
    pinnedFields: SCOPE_FIELDS.filter(
      (name) => values.pinnedFields.includes(name) || spokenValues[name] !== undefined,
    ),
  };
}
