/** Finds the words that a form keeps as they were said: a reason, a title or a message. */
import { createPhraseIndex, findPhrases } from '../intents/phrases';
import { getText, type Span } from '../normalize/tokenize';
import type { FieldName, Intent } from '../types';
import type { Utterance } from '../utterance';
import { containsIndex, scanTokens } from '../values/mentions';
import { isCommandWord } from '../vocabulary/commandWords';
import { TEXT_EDGE_WORDS, TEXT_MARKERS } from '../vocabulary/textMarkers';

interface TextField {
  field: FieldName;
  /** Everything after the marker is text, even names and codes. */
  isVerbatim?: boolean;
}

export const TEXT_FIELDS: Partial<Record<Intent, TextField>> = {
  hazardAssessment: { field: 'hazards' },
  hazardRevision: { field: 'hazards' },
  toolboxTalk: { field: 'title' },
  tagStatusChange: { field: 'reason', isVerbatim: true },
  requisition: { field: 'purpose' },
  workPack: { field: 'scope' },
  threadMessage: { field: 'text', isVerbatim: true },
};

const MARKER_INDEX = createPhraseIndex(TEXT_MARKERS);

/** Returns the index of the token after the phrase that introduces the intent's text. */
export function findTextStart(utterance: Utterance, intent: Intent): number | undefined {
  const markers = findPhrases(utterance.terms, MARKER_INDEX).filter(({ name }) => name === intent);
  return markers.find(({ end }) => end < utterance.tokens.length)?.end;
}

function trimSpan({ tokens }: Utterance, span: Span): Span {
  let { start, end } = span;
  const isEdge = (index: number): boolean => TEXT_EDGE_WORDS.has(getText(tokens, index));
  // The "scaffold" of "a talk on scaffold access" is part of the topic.
  const isTopic = (index: number): boolean =>
    /^(on|about) (scaffold|tag)$/.test(`${getText(tokens, index - 1)} ${getText(tokens, index)}`) &&
    index + 1 < end &&
    !isEdge(index + 1);
  while (start < end && isEdge(start) && !isTopic(start)) start += 1;
  while (end > start && end < tokens.length && isEdge(end - 1)) end -= 1;
  return { start, end };
}

/** Returns the runs of tokens from `from` that neither the command nor a value has used. */
function listUnusedRuns(utterance: Utterance, usedSpans: Span[], from: number): Span[] {
  const { tokens } = utterance;
  const isFree = (index: number): boolean =>
    index >= from && index < tokens.length && !usedSpans.some((span) => containsIndex(span, index));
  const runs = scanTokens(tokens, (start) => {
    let end = start;
    while (isFree(end)) end += 1;
    return end > start ? { start, end } : undefined;
  });
  return runs.map((run) => trimSpan(utterance, run)).filter(({ start, end }) => end > start);
}

/** A message keeps all of its words, and loses only what links it to the command. */
function findMessageSpan({ tokens }: Utterance, usedSpans: Span[]): Span {
  let start = Math.max(0, ...usedSpans.map(({ end }) => end));
  const isLink = (index: number): boolean =>
    /^(thread|chat|scaffold|that|to|this|(on|for) (this|that)) /.test(
      `${getText(tokens, index)} ${getText(tokens, index + 1)} `,
    );
  while (isLink(start)) start += 1;
  return { start, end: tokens.length };
}

export function findTextSpan(
  utterance: Utterance,
  intent: Intent,
  usedSpans: Span[],
): Span | undefined {
  const { tokens } = utterance;
  const textStart = findTextStart(utterance, intent);
  const isAfterValues =
    textStart !== undefined && usedSpans.every(({ start }) => start < textStart);
  if (isAfterValues && TEXT_FIELDS[intent]?.isVerbatim)
    return { start: textStart, end: tokens.length };
  if (intent === 'threadMessage') return findMessageSpan(utterance, usedSpans);

  // "Add that to my FLHA" refers to what came before.
  const isBackReference =
    textStart !== undefined &&
    /^(that|this|it) (to|on)$/.test(
      `${getText(tokens, textStart)} ${getText(tokens, textStart + 1)}`,
    );
  if (isBackReference) return listUnusedRuns(utterance, usedSpans, 0)[0];

  const runs = listUnusedRuns(utterance, usedSpans, textStart ?? 0);
  const commandEnd = Math.min(...usedSpans.map(({ end }) => end));
  const countContentWords = ({ start, end }: Span): number =>
    tokens.slice(start, end).filter(({ text }) => !isCommandWord(text)).length;
  if (textStart !== undefined && runs.length > 0) {
    return runs.find((run) => countContentWords(run) > 0) ?? runs[0];
  }
  // A stray remark must not become a hazard, or replace the scope of an existing work pack.
  const isNewWorkPack = /\b(new|create|(a|another) workpack)\b/.test(
    tokens.map(({ text }) => text).join(' '),
  );
  if (intent === 'hazardAssessment' || (intent === 'workPack' && !isNewWorkPack)) return undefined;
  // Words before the command are usually small talk, except for a reason, a topic or a need.
  const statesNeed = ({ start, end }: Span): boolean =>
    intent === 'requisition' &&
    tokens.slice(start, end).some(({ text }) => /^(needs?|wants?|access|reach)$/.test(text));
  const eligible = runs.filter((run) =>
    run.start >= commandEnd
      ? countContentWords(run) > 0 || run.end - run.start > 1 || intent === 'toolboxTalk'
      : (countContentWords(run) > 0 || run.end - run.start > 3) &&
        (intent === 'tagStatusChange' || intent === 'toolboxTalk' || statesNeed(run)),
  );
  const getWeight = (run: Span): number =>
    run.end - run.start + (run.start >= commandEnd ? tokens.length : 0);
  return eligible.sort((a, b) => getWeight(b) - getWeight(a))[0];
}
