/** What a field reader receives, and the rules for choosing among several mentions. */
import { getText, type Span } from '../normalize/tokenize';
import type { ProjectIndex } from '../projectIndex';
import type { FieldName, Omission, Question } from '../types';
import type { Utterance } from '../utterance';

/** The most tokens between a correction and the value that it introduces. */
const MAX_CORRECTION_DISTANCE = 4;

export interface Reading {
  /** Holds no values or terms from the form's free text. */
  utterance: Utterance;
  index: ProjectIndex;
  field: FieldName;
  /** Readers append to these three. */
  usedSpans: Span[];
  questions: Question[];
  omissions: Omission[];
}

export type FieldReader<Value> = (reading: Reading) => Value | undefined;

export function getSpokenText({ transcript, tokens }: Utterance, span: Span): string {
  return transcript.slice(tokens[span.start]?.start, tokens[span.end - 1]?.end);
}

/** Whether the speaker ruled the value out: "Craig, not Wayne". */
export function isExcluded({ tokens }: Utterance, span: Span): boolean {
  const before = tokens.slice(Math.max(0, span.start - 3), span.start).map(({ text }) => text);
  return /\b(not|except|without|instead of|rather than)( (a|the|on|for|tag))?$/.test(
    before.join(' '),
  );
}

export function isCorrectedBy({ tokens }: Utterance, first: Span, second: Span): boolean {
  const between = tokens.slice(
    Math.max(first.end, second.start - MAX_CORRECTION_DISTANCE),
    second.start,
  );
  return (
    between.some((token) => token.isCorrection) ||
    (second.start > first.end && getText(tokens, second.end) === 'instead')
  );
}

/** Returns the first mention, or the one that the speaker corrected it to. */
export function selectMention<Mention extends Span>(
  reading: Reading,
  mentions: Mention[],
): Mention | undefined {
  let selected: Mention | undefined;
  for (const mention of mentions) {
    if (isExcluded(reading.utterance, mention)) continue;
    if (selected && !isCorrectedBy(reading.utterance, selected, mention)) continue;
    selected = mention;
  }
  if (selected) reading.usedSpans.push(selected);
  return selected;
}
