import { z } from 'zod';

import { MAX_MINIMUM_DAYS } from '@/domain/leases';
import { allowText, requireAnswer, requireText } from '@/domain/validation';

export const handoverSchema = z.object({
  scaffoldId: requireAnswer(z.string(), 'Choose the scaffold'),
  date: z.string(),
  minimumDays: z.number().int().min(0).max(MAX_MINIMUM_DAYS),
  recipientName: requireText('Enter who is taking it over'),
  handoverNote: allowText(),
  signatureUri: requireAnswer(z.string(), 'The recipient must sign'),
});

export const offHireSchema = z.object({ date: z.string(), offHireNote: allowText() });
