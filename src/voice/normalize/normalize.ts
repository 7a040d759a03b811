/** Stage 1: one spelling for each word, no fillers, and numbers as values. */
import { createWordSet } from '../vocabulary/lists';
import {
  COMPOUNDS,
  CORRECTION_PHRASES,
  FILLERS,
  NOT_CORRECTIONS,
  SPELLINGS,
} from '../vocabulary/words';
import { continuesCode, mergeNumbers } from './numbers';
import { getSingular, getText, tokenize, type Token } from './tokenize';

const MAX_PHRASE_LENGTH = 5;
const CORRECTIONS = new Set(CORRECTION_PHRASES);
const PARTICLES = createWordSet('in out on off');

/** Replaces each longest run of words for which `getReplacement` returns tokens. */
function replaceRuns(
  tokens: Token[],
  getReplacement: (words: string[], run: Token[]) => Token[] | undefined,
): Token[] {
  const words = tokens.map((token) => token.text);
  const replaced: Token[] = [];
  for (let index = 0; index < tokens.length;) {
    let end = Math.min(index + MAX_PHRASE_LENGTH, tokens.length);
    let replacement = getReplacement(words.slice(index, end), tokens.slice(index, end));
    while (!replacement && end > index + 1) {
      end -= 1;
      replacement = getReplacement(words.slice(index, end), tokens.slice(index, end));
    }
    replaced.push(...(replacement ?? tokens.slice(index, end)));
    index = end;
  }
  return replaced;
}

function rewriteRun(run: Token[], text: string): Token[] {
  const [first, last] = [run[0], run[run.length - 1]];
  if (!first || !last) return [];
  const { start, separator } = first;
  return text.split(' ').map((word, index) => ({
    text: word,
    start,
    end: last.end,
    separator: index === 0 ? separator : 'space',
  }));
}

function joinCompound(words: string[], run: Token[]): Token[] | undefined {
  if (words.length < 2) return undefined;
  const text = words.join('').replace(/^h(two|to)s$/, 'h2s');
  const isCompound = COMPOUNDS.has(text) || (text.length > 4 && COMPOUNDS.has(getSingular(text)));
  const hasPause = run.some((token, index) => index > 0 && token.separator === 'pause');
  return isCompound && !hasPause ? rewriteRun(run, text) : undefined;
}

function respell(words: string[], run: Token[]): Token[] | undefined {
  const spelling = SPELLINGS.get(words.join(' '));
  return spelling === undefined ? undefined : rewriteRun(run, spelling);
}

function markCorrection(words: string[], run: Token[]): Token[] | undefined {
  if (NOT_CORRECTIONS.includes(words.join(' '))) return run;
  if (!CORRECTIONS.has(words.join(' '))) return undefined;
  return run.map((token) => ({ ...token, isCorrection: true }));
}

function isFiller(token: Token, index: number, tokens: Token[]): boolean {
  const previous = tokens[index - 1];
  if (token.text === 'mm')
    return previous?.value === undefined && !/hundred|ty$/.test(previous?.text ?? '');
  if (token.text === 'oh') return tokens[index + 1]?.isCorrection === true;
  return FILLERS.has(token.text);
}

function areInterchangeable(before: Token, after: Token): boolean {
  if (before.value !== undefined) return after.value !== undefined;
  if (PARTICLES.has(before.text)) return PARTICLES.has(after.text);
  return /^[a-h]$/.test(before.text) && /^[a-h]$/.test(after.text);
}

/** Applies the corrections that replace one word: "fifty no fifteen", "in, sorry, out". */
function applyWordCorrections(tokens: Token[]): Token[] {
  const kept: Token[] = [];
  tokens.forEach((token, index) => {
    let start = kept.length;
    while (kept[start - 1]?.isCorrection) start -= 1;
    const before = kept[start - 1];
    const startsRange =
      /^(to|till)$/.test(getText(tokens, index + 1)) &&
      /^(to|till)$/.test(getText(kept, start - 2));
    if (start === kept.length || !before || !areInterchangeable(before, token) || startsRange) {
      kept.push(token);
      return;
    }
    start -= 1;
    while (kept[start]?.isSpelled && continuesCode(kept, start)) start -= 1;
    kept.splice(start, Infinity, { ...token, separator: kept[start]?.separator ?? 'space' });
  });
  return kept;
}

export function normalizeTranscript(transcript: string): Token[] {
  const marked = replaceRuns(tokenize(transcript), markCorrection);
  const words = marked.filter((token, index) => !isFiller(token, index, marked));
  const spelled = replaceRuns(replaceRuns(words, joinCompound), respell);
  return applyWordCorrections(mergeNumbers(spelled));
}
