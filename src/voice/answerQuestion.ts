import type { ParseResult, Question } from './types';

/** Returns the result with `option` in the question's field, and without the question. */
export function answerQuestion(
  result: ParseResult,
  question: Question,
  option: Question['options'][number],
): ParseResult {
  const { field } = question;
  const current = (result.fields as Record<string, unknown[] | undefined>)[field] ?? [];
  let value: unknown = option.id;
  if (field === 'userIds') value = [...new Set([...current, option.id])];
  if (field === 'materials') value = [...current, { itemId: option.id, qty: option.qty }];
  const questions = result.questions.filter((other) => other !== question);
  return { ...result, fields: { ...result.fields, [field]: value }, questions } as ParseResult;
}
