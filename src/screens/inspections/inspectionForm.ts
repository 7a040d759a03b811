/** The values of an inspection form, their rules, and the writes that they become. */
import { z } from 'zod';

import { getInspectionResult, type Asset } from '@/domain/inspections';
import { isRelaxing } from '@/domain/tagEvents';
import type { Tag } from '@/domain/tagStatus';
import { allowText, requireAnswer } from '@/domain/validation';
import { createStatusChangeWrites } from '@/screens/tags/statusChangeWrites';
import type { Write } from '@/services/outbox/writeDefinition';
import type { RecordOf } from '@/types/api';

export type ChecklistTemplate = RecordOf<'checklist-templates'>;
export type InspectionTarget =
  { type: 'tag'; tag: Tag; activeTags: Tag[] } | { type: Asset['targetType']; asset: Asset };

const answerSchema = z
  .object({
    itemId: z.string(),
    section: z.string(),
    text: z.string(),
    result: requireAnswer(z.enum(['pass', 'fail', 'na']), 'Choose Pass, Fail or N/A'),
    note: allowText(),
    photoKeys: z.array(z.string()),
  })
  .refine(({ result, note }) => result !== 'fail' || note !== '', 'Say what is wrong');

const checklistSchema = z
  .array(answerSchema)
  .refine((answers) => answers.some(({ result }) => result !== 'na'), 'Not every item can be N/A');

export const inspectionSchema = z
  .object({
    startedAtMs: z.number(),
    templateId: z.string(),
    templateName: z.string(),
    answers: checklistSchema,
    photoKeys: z.array(z.string()),
    actionTaken: allowText(),
    furtherAction: allowText(),
    /** After a pass: the colour to relax tags to. Green returns an asset to service. */
    release: z.enum(['none', 'yellow', 'green']),
    precautions: allowText(),
    seenRestrictionIds: z.array(z.string()),
    signatureUri: requireAnswer(z.string(), 'Sign the inspection'),
  })
  .refine(
    ({ answers, release, precautions }) =>
      release !== 'yellow' || precautions !== '' || getInspectionResult(answers) === 'fail',
    { path: ['precautions'], message: 'A yellow tag needs its precautions' },
  );

export type InspectionValues = z.input<typeof inspectionSchema>;
export type AnswerValues = InspectionValues['answers'][number];

export function getAnswerError(answer: AnswerValues): string | undefined {
  return answerSchema.safeParse(answer).error?.issues[0]?.message;
}

export function getChecklistError(answers: AnswerValues[]): string | undefined {
  const issue = checklistSchema.safeParse(answers).error?.issues[0];
  const answer = answers[Number(issue?.path[0])];
  return answer ? `${answer.text}: ${issue?.message}` : issue?.message;
}

/** Copies the wording, so that a later edit of the template changes neither draft nor record. */
export function createChecklistValues(
  template: ChecklistTemplate,
): Pick<InspectionValues, 'templateId' | 'templateName' | 'answers'> {
  return {
    templateId: template.id,
    templateName: template.name,
    answers: template.items.map(({ id, section, text }) => ({
      itemId: id,
      section,
      text,
      result: null,
      note: '',
      photoKeys: [],
    })),
  };
}

/** The inspection, then a status change for each tag that a pass explicitly relaxes. */
export function createInspectionWrites(
  target: InspectionTarget,
  values: z.output<typeof inspectionSchema>,
  { id, at }: { id: string; at: string },
): Write[] {
  const {
    release: chosenRelease,
    precautions,
    seenRestrictionIds,
    startedAtMs,
    ...fields
  } = values;
  const release = getInspectionResult(fields.answers) === 'pass' ? chosenRelease : 'none';
  const answers = fields.answers.map((answer) =>
    answer.result === 'fail' ? answer : { ...answer, note: '', photoKeys: [] },
  );
  const isTag = target.type === 'tag';
  const inspection: Write = {
    entity: 'inspections',
    id,
    payload: {
      ...fields,
      answers,
      at,
      targetType: target.type,
      targetId: isTag ? target.tag.id : target.asset.id,
      scaffoldId: isTag ? target.tag.scaffoldId : null,
      photoKeys: [...fields.answers.flatMap((answer) => answer.photoKeys), ...fields.photoKeys],
      clearedRestrictionIds: !isTag && release === 'green' ? seenRestrictionIds : [],
    },
  };
  if (!isTag || release === 'none') return [inspection];

  const reason = release === 'yellow' ? precautions : 'Passed inspection';
  const request = { submissionId: id, change: release, reason, at, seenRestrictionIds };
  const relaxedTags = target.activeTags.filter((tag) => isRelaxing(tag, release));
  return [inspection, ...createStatusChangeWrites(relaxedTags, request)];
}
