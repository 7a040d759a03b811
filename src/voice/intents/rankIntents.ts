/** Stage 3: scores each intent by its rules, then allows for free text, corrections and negation. */
import { isClauseBreak, type Span } from '../normalize/tokenize';
import type { ProjectIndex } from '../projectIndex';
import type { Intent, ScreenName } from '../types';
import type { Utterance } from '../utterance';
import { createWordSet } from '../vocabulary/lists';
import {
  INTENT_RULES,
  MATCH_SCORE,
  SCREEN_RULES,
  WEAK_SCORE,
  type Rule,
} from '../vocabulary/rules';
import { TEXT_MARKERS } from '../vocabulary/textMarkers';
import { findEvidence, type Evidence } from './findEvidence';
import { createPhraseIndex, findPhrases, type PhraseMatch } from './phrases';

/** The most tokens between a negation and the command that it cancels. */
const MAX_NEGATION_DISTANCE = 5;
/** What follows one of these commands is its text, even if it sounds like another command. */
const OPEN_ENDED_INTENTS: Intent[] = [
  'threadMessage',
  'toolboxTalk',
  'requisition',
  'tagStatusChange',
  'progressReport',
];
/** How many tokens past a command these conditions can exclude it. Later ones are in its text. */
const EXCLUSION_REACH = new Map([
  ['ask', 0],
  ['show', 0],
  ['tags', 0],
  ['remark', 2],
]);
/** A negation does not reach past these: "can't start till I do my FLHA". */
const CLAUSE_WORDS = createWordSet('so but till unless before because without more anymore');
const MARKER_INDEX = createPhraseIndex(TEXT_MARKERS);

export interface IntentMatch extends Span {
  intent: Intent;
  screen?: ScreenName;
  score: number;
  phrases: PhraseMatch[];
}

export interface Ranking {
  /** Every rule that holds, the best first. */
  matches: IntentMatch[];
  best?: IntentMatch;
  /** The speaker negated or took back the command. */
  isCancelled: boolean;
  evidence: Evidence;
}

function compileRules(
  rules: Rule[],
  target: Pick<IntentMatch, 'intent' | 'screen'>,
): CompiledRule[] {
  return rules.map(([score, text]) => {
    const conditions = text.split(' ');
    return {
      ...target,
      score,
      required: conditions.filter((name) => !name.startsWith('!')).map((names) => names.split('|')),
      excluded: conditions.filter((name) => name.startsWith('!')).map((name) => name.slice(1)),
    };
  });
}

interface CompiledRule extends Pick<IntentMatch, 'intent' | 'screen' | 'score'> {
  required: string[][];
  excluded: string[];
}

export const RULES = [
  ...Object.entries(INTENT_RULES).flatMap(([intent, rules]) =>
    compileRules(rules, { intent: intent as Intent }),
  ),
  ...Object.entries(SCREEN_RULES).flatMap(([screen, rules]) =>
    compileRules(rules, { intent: 'openScreen', screen: screen as ScreenName }),
  ),
];

function matchRule(rule: CompiledRule, evidence: Evidence): IntentMatch[] {
  const { intent, screen, required, excluded } = rule;
  const holds = (name: string): boolean => evidence.has(name);
  if (!required.every((names) => names.some(holds))) return [];
  const phrases = required.flatMap((names) =>
    names
      .flatMap((name) => evidence.get(name)?.slice(0, 1) ?? [])
      .sort((a, b) => a.start - b.start)
      .slice(0, 1),
  );
  const namesRecord = phrases.some(({ name }) => /^@(?!person|date|period)/.test(name));
  const score =
    rule.score <= WEAK_SCORE && holds('remark') && !namesRecord
      ? Math.min(rule.score, MATCH_SCORE - 1)
      : rule.score;
  const start = Math.min(...phrases.map((phrase) => phrase.start));
  const end = Math.max(...phrases.map((phrase) => phrase.end));
  const isExcluded = excluded.some((name) => {
    const reach = EXCLUSION_REACH.get(name) ?? Infinity;
    return evidence.get(name)?.some((phrase) => phrase.start < end + reach);
  });
  return isExcluded ? [] : [{ intent, screen, score, phrases, start, end }];
}

function isNegated(utterance: Utterance, match: IntentMatch, evidence: Evidence): boolean {
  const reminders = evidence.get('reminder') ?? [];
  const [keyPhrase = match] = match.phrases.filter(({ terms }) => terms.length > 0);
  return (evidence.get('negation') ?? []).some((negation) => {
    if (reminders.some(({ start, end }) => negation.start >= start && negation.start < end))
      return false;
    const commandStart = negation.end <= match.start ? match.start : keyPhrase.start;
    if (negation.end > commandStart || commandStart - negation.end > MAX_NEGATION_DISTANCE)
      return false;
    const between = utterance.tokens.slice(negation.end, commandStart + 1);
    const beforeKeyPhrase = utterance.tokens.slice(negation.end, keyPhrase.start);
    return (
      !between.some((_, index) => isClauseBreak(between, index)) &&
      ![...between, ...beforeKeyPhrase].some(({ text }) => CLAUSE_WORDS.has(text))
    );
  });
}

function rankSpan(utterance: Utterance, span: Span, index: ProjectIndex): Ranking {
  const evidence = findEvidence(utterance, span, index);
  const matches = RULES.flatMap((rule) => matchRule(rule, evidence)).sort(
    (a, b) => b.score - a.score || a.start - b.start,
  );
  const [top] = matches;
  if (!top || top.score < MATCH_SCORE)
    return { matches, evidence, isCancelled: evidence.has('negation') };
  const leading = matches.find(
    ({ intent, score, phrases: [keyPhrase] }) =>
      OPEN_ENDED_INTENTS.includes(intent) && score >= 10 && keyPhrase && keyPhrase.end <= top.start,
  );
  const best = leading ?? top;
  const isCancelled =
    evidence.has('retraction') && best.intent !== 'threadMessage' && best.screen !== 'outbox';
  return {
    matches,
    best,
    evidence,
    isCancelled: isCancelled || isNegated(utterance, best, evidence),
  };
}

export function rankIntents(utterance: Utterance, index: ProjectIndex): Ranking {
  const { tokens, terms } = utterance;
  const rankRange = (start: number, end: number): Ranking =>
    rankSpan(utterance, { start, end }, index);
  const whole = rankRange(0, tokens.length);

  // "Red tag 877 because the harness check failed" is decided by the words before "because".
  for (const marker of findPhrases(terms, MARKER_INDEX).slice(0, 2)) {
    const head = rankRange(0, marker.end);
    if (head.best?.intent === marker.name && !whole.evidence.has('retraction')) return head;
  }
  if (!whole.best || whole.best.intent === 'threadMessage') return whole;

  // "Sign me in, no wait, sign me out" and "don't sign me out, sign me in" end with the command.
  const restart = tokens
    .map(
      (token, position) =>
        !token.isCorrection &&
        (tokens[position - 1]?.isCorrection || (whole.isCancelled && token.separator === 'pause')),
    )
    .lastIndexOf(true);
  if (restart <= 0) return whole;
  const tail = rankRange(restart, tokens.length);
  const isBareNo =
    tokens[restart - 1]?.text === 'no' &&
    !tokens[restart - 2]?.isCorrection &&
    !isClauseBreak(tokens, restart);
  const minScore = isBareNo ? whole.best.score - 2 : WEAK_SCORE + 1;
  const isRestatement = tail.best && tail.best.score >= minScore && tail.best.start <= restart + 2;
  return isRestatement ? tail : whole;
}
