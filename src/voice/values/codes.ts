/** Work pack ids and tag codes, which are spoken as their last number. */
import { continuesCode } from '../normalize/numbers';
import { getText, isClauseBreak, type Token } from '../normalize/tokenize';
import { createWordSet } from '../vocabulary/lists';
import { FUNCTION_WORDS, UNITS } from '../vocabulary/words';
import { addToIndex, scanTokens, type RecordMention } from './mentions';

export interface CodeIndex {
  codesByNumber: Map<number, string[]>;
  /** The letters that codes start with, in lower case. */
  prefixes: Set<string>;
}

const CODE_WORDS = {
  workPack: { nouns: createWordSet('workpack'), hints: createWordSet('pack package job') },
  tag: {
    nouns: createWordSet('tag tagged tagging retag'),
    hints: createWordSet('tags inspect reinspect inspecting downgrade tack tab tang'),
  },
};
const NUMBER_LABELS = createWordSet('number no num id code dash workpack');
const REPEAT_COUNTS = new Map([
  ['double', 2],
  ['triple', 3],
]);

function getPrefix(code: string): string {
  return /^[a-z]*/i.exec(code)?.[0].toLowerCase() ?? '';
}

export function createCodeIndex(codes: string[]): CodeIndex {
  const index: CodeIndex = { codesByNumber: new Map(), prefixes: new Set() };
  for (const code of codes) {
    const [, prefix = '', digits] = /^([a-z]*).*?(\d+)\D*$/i.exec(code) ?? [];
    if (digits) addToIndex(index.codesByNumber, Number(digits), code);
    if (prefix) index.prefixes.add(prefix.toLowerCase());
  }
  return index;
}

/** Returns each reading of the digits from `start`, the longest first. */
function readDigitRuns(tokens: Token[], start: number): { value: number; end: number }[] {
  const readings = [];
  let digits = '';
  for (let index = start; ; index += 1) {
    const repeatCount = REPEAT_COUNTS.get(getText(tokens, index));
    const followsRepeat = REPEAT_COUNTS.has(getText(tokens, index - 2));
    if (repeatCount) index += 1;
    const text = getText(tokens, index);
    const isConnected = !digits || repeatCount || followsRepeat || continuesCode(tokens, index);
    if (!/^\d+$/.test(text) || !isConnected) return readings.reverse();
    digits += text.repeat(repeatCount ?? 1);
    readings.push({ value: Number(digits), end: index + 1 });
  }
}

/** Whether the number before `index` is a count, a size or a time. */
export function followsQuantity(tokens: Token[], index: number): boolean {
  if (isClauseBreak(tokens, index)) return false;
  const text = getText(tokens, index);
  if (/^(to|till)$/.test(text)) return /^\d/.test(getText(tokens, index + 1));
  const isPlural = (word: string): boolean => /[^s]s$/.test(word) && !FUNCTION_WORDS.has(word);
  if (UNITS.has(text) || /^(am|pm)$/.test(text) || isPlural(text)) return true;
  return !FUNCTION_WORDS.has(text) && isPlural(getText(tokens, index + 1));
}

export function findCodes(
  tokens: Token[],
  kind: 'workPack' | 'tag',
  index: CodeIndex,
): RecordMention[] {
  const { nouns, hints } = CODE_WORDS[kind];
  return scanTokens(tokens, (start) => {
    const word = getText(tokens, start);
    const hasIntroduction = nouns.has(word) || hints.has(word);
    let position = hasIntroduction ? start + 1 : start;
    while (hasIntroduction && NUMBER_LABELS.has(getText(tokens, position))) position += 1;
    const letters = [getText(tokens, position), getText(tokens, position + 1)];
    const prefix = [letters.join(''), letters[0] ?? ''].find((text) => index.prefixes.has(text));
    if (!hasIntroduction && !prefix) return undefined;
    if (prefix) position += prefix === letters[0] ? 1 : 2;
    if (getText(tokens, position) === 'dash') position += 1;

    const readings = readDigitRuns(tokens, position);
    const [longest] = readings;
    if (!longest) return undefined;
    // A shorter reading is safe only if the remaining digits belong to something else.
    const allowed = followsQuantity(tokens, longest.end) ? readings : [longest];
    const reading = allowed.find(({ value }) => index.codesByNumber.has(value));
    if (!reading && !nouns.has(word)) return undefined;
    const codes = reading ? (index.codesByNumber.get(reading.value) ?? []) : [];
    return {
      kind,
      ids: prefix ? codes.filter((code) => getPrefix(code) === prefix) : codes,
      // The word "tag" stays free for phrases such as "red tag".
      start: kind === 'tag' && hasIntroduction ? start + 1 : start,
      end: (reading ?? longest).end,
    };
  });
}
