import { z } from 'zod';

import { canNameScaffold } from '@/domain/inventory';
import { MAX_LINE_QTY } from '@/domain/materials';
import { formatNumber } from '@/domain/text';
import { allowText, requireAnswer } from '@/domain/validation';

export const movementFormSchema = z
  .object({
    movementType: requireAnswer(
      z.enum(['receive', 'issue', 'return', 'damage', 'count']),
      'Choose what happened',
    ),
    scaffoldId: z.string().nullable(),
    materials: z
      .array(z.object({ itemId: z.string(), qty: z.number().int() }))
      .min(1, 'Add at least one material')
      .refine(
        (lines) => lines.every(({ qty }) => qty <= MAX_LINE_QTY),
        `A line can hold at most ${formatNumber(MAX_LINE_QTY)}`,
      ),
    note: allowText(),
  })
  .refine(({ movementType, scaffoldId }) => movementType !== 'issue' || scaffoldId !== null, {
    path: ['scaffoldId'],
    message: 'Choose the scaffold that it goes to',
  })
  .refine(
    ({ movementType, materials }) =>
      movementType === 'count' || materials.every(({ qty }) => qty > 0),
    { path: ['materials'], message: 'Each line needs a quantity of 1 or more' },
  )
  .transform((movement) => ({
    ...movement,
    scaffoldId: canNameScaffold(movement.movementType) ? movement.scaffoldId : null,
  }));
