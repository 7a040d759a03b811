/** Stage 4: gives each field of the intent its value. */
import type { IntentMatch } from '../intents/rankIntents';
import type { Span } from '../normalize/tokenize';
import type { ProjectIndex } from '../projectIndex';
import type { FieldName, Intent, ParseResult, TextRange } from '../types';
import type { Utterance } from '../utterance';
import { FIELD_READERS } from './fieldReaders';
import { findTextSpan, findTextStart, TEXT_FIELDS } from './freeText';
import { getSpokenText, type FieldReader, type Reading } from './reading';

export interface Assignment extends Pick<ParseResult, 'questions' | 'omissions' | 'highlights'> {
  fields: Partial<Record<FieldName, unknown>>;
}

/** Hides what is inside the form's free text from the readers of its other fields. */
function excludeFreeText(utterance: Utterance, intent: Intent, commandEnd: number): Utterance {
  const textStart = findTextStart(utterance, intent);
  if (textStart === undefined || textStart < commandEnd) return utterance;
  const isBeforeText = ({ start }: Span): boolean => start < textStart;
  const isVerbatim = TEXT_FIELDS[intent]?.isVerbatim;
  return {
    ...utterance,
    // "Purpose is to strip it" still gives the type of work.
    terms:
      isVerbatim || intent === 'workPack' ? utterance.terms.filter(isBeforeText) : utterance.terms,
    records: utterance.records.filter(
      (mention) => isBeforeText(mention) || !(isVerbatim || mention.isPartial),
    ),
  };
}

function createHighlights({ tokens }: Utterance, spans: Span[]): TextRange[] {
  const highlights: TextRange[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const range = { start: tokens[span.start]?.start ?? 0, end: tokens[span.end - 1]?.end ?? 0 };
    const previous = highlights[highlights.length - 1];
    if (previous && range.start < previous.end) previous.end = Math.max(previous.end, range.end);
    else highlights.push(range);
  }
  return highlights;
}

/** `match` is absent when the intent came from the open form or from the user's choice. */
export function assignFields(
  utterance: Utterance,
  intent: Intent,
  index: ProjectIndex,
  match?: IntentMatch,
): Assignment {
  const reading: Omit<Reading, 'field'> = {
    utterance: excludeFreeText(utterance, intent, match?.end ?? 0),
    index,
    usedSpans: [],
    questions: [],
    omissions: [],
  };
  const fields: Assignment['fields'] = match?.screen ? { screen: match.screen } : {};
  const readers = Object.entries(FIELD_READERS[intent]) as [FieldName, FieldReader<unknown>][];
  for (const [field, readField] of readers) {
    const value = readField({ ...reading, field });
    if (value !== undefined) fields[field] = value;
  }

  const { usedSpans, questions, omissions } = reading;
  const textField = TEXT_FIELDS[intent]?.field;
  const commandSpans = match?.phrases.flatMap(({ terms }) => terms) ?? [];
  const textSpan = textField && findTextSpan(utterance, intent, [...usedSpans, ...commandSpans]);
  if (textField && textSpan && textSpan.end > textSpan.start) {
    const isToEnd = textSpan.end === utterance.tokens.length;
    const text = isToEnd
      ? utterance.transcript.slice(utterance.tokens[textSpan.start]?.start)
      : getSpokenText(utterance, textSpan);
    fields[textField] = text.trim().replace(/[.,]$/, '');
    usedSpans.push(textSpan);
  }
  return { fields, questions, omissions, highlights: createHighlights(utterance, usedSpans) };
}
