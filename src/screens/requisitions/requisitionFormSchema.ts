import { z } from 'zod';

import {
  allowText,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  requireAnswer,
  requireText,
} from '@/domain/validation';

export const requisitionFormSchema = z
  .object({
    workType: requireAnswer(
      z.enum(['build', 'modify', 'dismantle', 'other']),
      'Choose the type of work',
    ),
    purpose: requireText('Say what the work is for', MAX_LONG_TEXT_LENGTH),
    scaffoldId: z.string().nullable(),
    location: allowText(MAX_SHORT_TEXT_LENGTH),
    dueDate: z.string().nullable(),
    priority: z.enum(['low', 'normal', 'urgent']),
    workPackId: z.string().nullable(),
    tagIds: z.array(z.string()),
    photoKeys: z.array(z.string()),
  })
  .refine(({ scaffoldId, location }) => scaffoldId !== null || location !== '', {
    path: ['location'],
    message: 'Choose a scaffold or describe the location',
  });

export type RequisitionFormValues = z.input<typeof requisitionFormSchema>;

export const BLANK_REQUISITION: RequisitionFormValues = {
  workType: null,
  purpose: '',
  scaffoldId: null,
  location: '',
  dueDate: null,
  priority: 'normal',
  workPackId: null,
  tagIds: [],
  photoKeys: [],
};
