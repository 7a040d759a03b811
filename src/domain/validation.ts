/** Building blocks for form schemas. The lengths are those of the server's text types. */
import { z } from 'zod';

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 5000;

export function requireText(
  message: string,
  maxLength = MAX_SHORT_TEXT_LENGTH,
): z.ZodType<string, string> {
  return allowText(maxLength).refine((text) => text !== '', message);
}

export function allowText(maxLength = MAX_LONG_TEXT_LENGTH): z.ZodType<string, string> {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

/** A field that starts as null and must be answered before the form is submitted. */
export function requireAnswer<Value>(
  schema: z.ZodType<Value, Value>,
  message: string,
): z.ZodType<Value, Value | null> {
  return schema
    .nullable()
    .refine((value) => value !== null, message)
    .transform((value) => value as Value);
}
