import { z } from 'zod';

import { MAX_LONG_TEXT_LENGTH, requireText } from '@/domain/validation';

export const hazardFormSchema = z
  .object({
    workPackId: z.string().nullable(),
    task: requireText('Describe the task'),
    hazards: z
      .array(
        z.object({
          text: requireText('Name the hazard'),
          control: requireText('Say how it is controlled', MAX_LONG_TEXT_LENGTH),
        }),
      )
      .min(1, 'Add at least one hazard')
      .max(100, 'List at most 100 hazards'),
    userIds: z.array(z.string()).min(1, 'Add the crew').max(200, 'Add at most 200 people'),
    signatures: z.array(z.object({ userId: z.string(), at: z.string(), signatureUri: z.string() })),
  })
  .transform((values) => ({
    ...values,
    signatures: values.signatures.filter(({ userId }) => values.userIds.includes(userId)),
  }))
  .refine(({ signatures }) => signatures.length > 0, {
    path: ['signatures'],
    message: 'At least one of the crew must sign',
  });

export type HazardFormValues = z.input<typeof hazardFormSchema>;
