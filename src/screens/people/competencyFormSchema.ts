import { z } from 'zod';

import { getOverallResult } from '@/domain/competencies';
import { allowText, requireAnswer } from '@/domain/validation';

const fieldsSchema = z.object({
  userId: requireAnswer(z.string(), 'Choose who you are evaluating'),
  templateId: requireAnswer(z.string(), 'Choose a competency'),
  answers: z.array(
    z.object({
      criterion: z.string(),
      result: requireAnswer(z.enum(['pass', 'fail']), 'Choose Pass or Fail'),
    }),
  ),
  expiresAt: z.string(),
  note: allowText(),
  signatureUri: requireAnswer(z.string(), 'Sign the evaluation'),
});

export type CompetencyFormValues = z.input<typeof fieldsSchema>;

export function createCompetencySchema(evaluatorId: string, today: string): typeof fieldsSchema {
  return fieldsSchema
    .refine(({ userId }) => userId !== evaluatorId, {
      path: ['userId'],
      message: 'You cannot evaluate yourself',
    })
    .refine(({ answers }) => answers.length > 0, {
      path: ['templateId'],
      message: 'Choose a competency',
    })
    .refine(({ answers, note }) => getOverallResult(answers) !== 'fail' || note !== '', {
      path: ['note'],
      message: 'Say what they need to work on',
    })
    .refine(({ answers, expiresAt }) => getOverallResult(answers) !== 'pass' || expiresAt > today, {
      path: ['expiresAt'],
      message: 'Choose a date after today',
    });
}
