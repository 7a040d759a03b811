/** Work pack ids and tag codes, which are spoken as their last number. */
import { continuesCode } from '../normalize/numbers';
import { getText, isClauseBreak, type Token } from '../normalize/tokenize';
import { isCommandWord } from '../vocabulary/commandWords';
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
/** A smaller number with no "tag" before it is more likely a count. */
const MIN_BARE_TAG_NUMBER = 100;
const MIN_BARE_WORK_PACK_NUMBER = 10;
const MAX_DIGIT_COUNT = 12;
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
  for (let index = start; digits.length < MAX_DIGIT_COUNT; index += 1) {
    const repeatCount = REPEAT_COUNTS.get(getText(tokens, index));
    const followsRepeat = REPEAT_COUNTS.has(getText(tokens, index - 2));
    if (repeatCount) index += 1;
    const text = getText(tokens, index);
    const isConnected = !digits || repeatCount || followsRepeat || continuesCode(tokens, index);
    if (!/^\d+$/.test(text) || !isConnected) break;
    digits += text.repeat(repeatCount ?? 1);
    readings.push({ value: Number(digits), end: index + 1 });
  }
  return readings.reverse();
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

/** Reads a number that comes before its noun: "the 62 work pack". */
function readLeadingNumber(
  tokens: Token[],
  start: number,
  nouns: ReadonlySet<string>,
  index: CodeIndex,
): Omit<RecordMention, 'kind'> | undefined {
  const [reading] = readDigitRuns(tokens, start);
  if (!reading || continuesCode(tokens, start) || isClauseBreak(tokens, reading.end))
    return undefined;
  const hasOwnNumber =
    /^(\d|number$|[a-z]{1,2}$)/.test(getText(tokens, reading.end + 1)) &&
    !FUNCTION_WORDS.has(getText(tokens, reading.end + 1));
  const followsName =
    start > 0 &&
    (getText(tokens, start - 1).length === 1 || !isCommandWord(getText(tokens, start - 1)));
  if (!nouns.has(getText(tokens, reading.end)) || hasOwnNumber || followsName || reading.value < 10)
    return undefined;
  const ids = index.codesByNumber.get(reading.value);
  return ids && { ids, start, end: reading.end };
}

export function findCodes(
  tokens: Token[],
  kind: 'workPack' | 'tag',
  index: CodeIndex,
): RecordMention[] {
  const { nouns, hints } = CODE_WORDS[kind];
  return scanTokens(tokens, (start) => {
    const word = getText(tokens, start);
    const leading = readLeadingNumber(tokens, start, nouns, index);
    if (leading) return { kind, ...leading };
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

/** Finds the work pack of "the FLHA on 112" or "put 112 on hold". Call it after `findBareTags`. */
export function findBareWorkPacks(tokens: Token[], index: CodeIndex): RecordMention[] {
  return scanTokens(tokens, (start) => {
    const [reading] = readDigitRuns(tokens, start);
    if (!reading || reading.value < MIN_BARE_WORK_PACK_NUMBER) return undefined;
    const { value, end } = reading;
    const ids = index.codesByNumber.get(value);
    const isIntroduced =
      /^(on|for|under|against)$/.test(getText(tokens, start - 1)) ||
      (getText(tokens, end + 1) === 'hold' && !continuesCode(tokens, start));
    const isCount = followsQuantity(tokens, end) || /^(people|men|of)$/.test(getText(tokens, end));
    return ids && isIntroduced && !isCount
      ? { kind: 'workPack', ids, start, end, isPartial: true }
      : undefined;
  });
}

/** Finds tags that were spoken as a number alone. Call it after counts and times are claimed. */
export function findBareTags(tokens: Token[], index: CodeIndex): RecordMention[] {
  return scanTokens(tokens, (start) => {
    const [reading] = readDigitRuns(tokens, start);
    if (!reading || reading.value < MIN_BARE_TAG_NUMBER || continuesCode(tokens, start))
      return undefined;
    const previous = getText(tokens, start - 1);
    const isIntroduced = start === 0 || (isCommandWord(previous) && previous.length > 1);
    const ids = index.codesByNumber.get(reading.value);
    const isTag = ids && isIntroduced && !followsQuantity(tokens, reading.end);
    return isTag ? { kind: 'tag', ids, start, end: reading.end } : undefined;
  });
}
