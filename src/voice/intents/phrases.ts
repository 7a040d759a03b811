/** Matches the phrase notation of `vocabulary/concepts.ts` against a transcript. */
import { distance } from 'fastest-levenshtein';

import { getSingular, type Span, type Token } from '../normalize/tokenize';
import { addToIndex } from '../values/mentions';
import { isCommandWord } from '../vocabulary/commandWords';
import { splitEntries } from '../vocabulary/lists';
import { KEY_WORDS } from '../vocabulary/words';

const MIN_MISSPELLING_LENGTH = 6;
const MAX_GAP_LENGTH = 4;
const MAX_LONG_GAP_LENGTH = 24;

/** A word, or a whole value, with every spelling under which a phrase can match it. */
export interface Term extends Span {
  forms: string[];
}

export interface PhraseMatch<Name extends string = string> extends Span {
  name: Name;
  /** The terms that the phrase's words matched, without its gaps. */
  terms: Term[];
}

type Step =
  | { type: 'word'; words: Set<string>; isOptional: boolean }
  | { type: 'notFollowedBy'; words: Set<string> }
  | { type: 'gap'; maxLength: number }
  | { type: 'start' | 'end' };

interface Phrase<Name> {
  name: Name;
  steps: Step[];
}

export type PhraseIndex<Name extends string> = Map<string, Phrase<Name>[]>;

export function createTerm(token: Token, index: number): Term {
  const { text } = token;
  const forms = [text, getSingular(text)];
  const stem = /^(.{3,})(?:ing|ed)$/.exec(text)?.[1];
  if (stem) forms.push(stem, `${stem}e`, stem.replace(/(.)\1$/, '$1'));
  if (text.length >= MIN_MISSPELLING_LENGTH && !isCommandWord(text)) {
    forms.push(...KEY_WORDS.filter((word) => distance(word, text) === 1));
  }
  if (token.value !== undefined) forms.push('@number');
  return { forms: [...new Set(forms)], start: index, end: index + 1 };
}

function parseStep(text: string): Step {
  if (text.startsWith('!'))
    return { type: 'notFollowedBy', words: new Set(text.slice(1).split('|')) };
  if (text === '^') return { type: 'start' };
  if (text === '$') return { type: 'end' };
  if (text.startsWith('*'))
    return { type: 'gap', maxLength: text === '*' ? MAX_GAP_LENGTH : MAX_LONG_GAP_LENGTH };
  return {
    type: 'word',
    words: new Set(text.replace('?', '').split('|')),
    isOptional: text.endsWith('?'),
  };
}

/** Indexes each phrase under the words that can start it. */
export function createPhraseIndex<Name extends string>(
  lists: Record<Name, string>,
): PhraseIndex<Name> {
  const index: PhraseIndex<Name> = new Map();
  for (const [name, list] of Object.entries<string>(lists)) {
    for (const text of splitEntries(list)) {
      const phrase = { name: name as Name, steps: text.split(' ').map(parseStep) };
      for (const step of phrase.steps) {
        if (step.type !== 'word') continue;
        step.words.forEach((word) => addToIndex(index, word, phrase));
        if (!step.isOptional) break;
      }
    }
  }
  return index;
}

function matchSteps(
  steps: Step[],
  stepIndex: number,
  terms: Term[],
  position: number,
): Term[] | undefined {
  const step = steps[stepIndex];
  if (!step) return [];
  const matchRest = (next: number): Term[] | undefined =>
    matchSteps(steps, stepIndex + 1, terms, next);
  if (step.type === 'gap') {
    const last = Math.min(position + step.maxLength, terms.length);
    for (let next = position; next <= last; next += 1) {
      const rest = matchRest(next);
      if (rest) return rest;
    }
    return undefined;
  }
  if (step.type === 'notFollowedBy') {
    return terms[position]?.forms.some((form) => step.words.has(form))
      ? undefined
      : matchRest(position);
  }
  if (step.type !== 'word') {
    return position === (step.type === 'start' ? 0 : terms.length)
      ? matchRest(position)
      : undefined;
  }
  const term = terms[position];
  const rest = term?.forms.some((form) => step.words.has(form)) && matchRest(position + 1);
  if (term && rest) return [term, ...rest];
  return step.isOptional ? matchRest(position) : undefined;
}

/** Returns every match in order, with the longest first among those that start together. */
export function findPhrases<Name extends string>(
  terms: Term[],
  index: PhraseIndex<Name>,
): PhraseMatch<Name>[] {
  const matches: PhraseMatch<Name>[] = [];
  terms.forEach((term, position) => {
    for (const { name, steps } of term.forms.flatMap((form) => index.get(form) ?? [])) {
      const matched = matchSteps(steps, 0, terms, position);
      const last = matched?.[matched.length - 1];
      if (matched && last) matches.push({ name, terms: matched, start: term.start, end: last.end });
    }
  });
  return matches.sort((a, b) => a.start - b.start || b.end - a.end);
}
