/** A transcript after normalisation and value finding, as the later stages read it. */
import { createTerm, type Term } from './intents/phrases';
import { normalizeTranscript } from './normalize/normalize';
import { getSingular, getText, type Span, type Token } from './normalize/tokenize';
import type { ProjectIndex } from './projectIndex';
import { findValues } from './values/findValues';
import { scanTokens, type Mentions, type RecordMention } from './values/mentions';
import { isCommandWord } from './vocabulary/commandWords';
import { CONDITION_WORDS } from './vocabulary/components';
import { createWordSet } from './vocabulary/lists';

/** Later text is not searched for commands or values, which bounds the time of a parse. */
const MAX_ANALYSED_LENGTH = 1000;
const ARTICLES = createWordSet('the a an');
const OPAQUE_KINDS = createWordSet('person scaffold asset workPack tag');
/** Still matched inside a value: "3 damaged ledgers", "harness inspection number 22". */
const EMBEDDED_WORDS = new Set(['inspection', 'check', ...CONDITION_WORDS]);

export interface Utterance extends Mentions {
  transcript: string;
  tokens: Token[];
  /** The tokens without articles, with one term for each value. */
  terms: Term[];
}

/** The "in" of "the clock in the cabin" is a preposition, and not the particle of "clock in". */
function createWordTerm(tokens: Token[], token: Token, index: number): Term {
  const term = createTerm(token, index);
  const isPreposition =
    /^(in|on)$/.test(token.text) &&
    ARTICLES.has(getText(tokens, index + 1)) &&
    !isCommandWord(getText(tokens, index + 2));
  return isPreposition ? { ...term, forms: [...term.forms, '@preposition'] } : term;
}

/** "The turbine hall" can stand for a scaffold in a phrase, but "a hall" cannot. */
function isScaffoldReference(tokens: Token[], { kind, start, end }: RecordMention): boolean {
  const words = tokens.slice(start, end).map(({ text }) => text);
  const isDefinite = words.length > 1 || getText(tokens, start - 1) === 'the';
  return kind === 'scaffold' && isDefinite && !words.every(isCommandWord);
}

function createTerms(tokens: Token[], mentions: Mentions): Term[] {
  const createValueTerm = (kind: string, { start, end }: Span): Term => {
    const words = tokens.slice(start, end).map(({ text }) => getSingular(text));
    return { forms: [`@${kind}`, ...words.filter((word) => EMBEDDED_WORDS.has(word))], start, end };
  };
  const valueTerms = [
    ...mentions.records
      .filter((mention) =>
        mention.isPartial ? isScaffoldReference(tokens, mention) : OPAQUE_KINDS.has(mention.kind),
      )
      .map((mention) => createValueTerm(mention.kind, mention)),
    ...mentions.dates.map((mention) => createValueTerm('date', mention)),
    ...mentions.times.map((mention) => createValueTerm('time', mention)),
    ...mentions.materials.map((mention) => createValueTerm('material', mention)),
    ...mentions.lengths.map((mention) => createValueTerm('length', mention)),
  ];
  const termsByStart = new Map(valueTerms.map((term) => [term.start, term]));
  return scanTokens(tokens, (index) => {
    const token = tokens[index];
    return (
      termsByStart.get(index) ??
      (token && !ARTICLES.has(token.text) ? createWordTerm(tokens, token, index) : undefined)
    );
  });
}

export function analyseTranscript(transcript: string, index: ProjectIndex): Utterance {
  const tokens = normalizeTranscript(transcript.slice(0, MAX_ANALYSED_LENGTH));
  const mentions = findValues(tokens, index);
  return { ...mentions, transcript, tokens, terms: createTerms(tokens, mentions) };
}
