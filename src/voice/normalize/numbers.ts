/** Turns number words into number tokens. "Ten forty two" stays two tokens, 10 and 42. */
import { createWordSet } from '../vocabulary/lists';
import { UNITS } from '../vocabulary/words';
import { getText, isClauseBreak, type Token } from './tokenize';

const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`;
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`;

function numberWords(words: string, getValue: (index: number) => number): [string, number][] {
  return words.split(/\s+/).map((word, index) => [word, getValue(index)]);
}

const CARDINAL_VALUES = new Map([
  ...numberWords(SMALL, (index) => index),
  ...numberWords(TENS, (index) => (index + 2) * 10),
]);
const ORDINAL_VALUES = new Map([...numberWords(ORDINALS, (index) => index + 1), ['thirtieth', 30]]);
const ZERO_WORDS = createWordSet('oh o nought');
const SCALES = new Map([
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1000],
]);
/** A preposition cannot come before these, so "to" or "for" before one is a number. */
const WORDS_AFTER_NUMBER = createWordSet(`oh days weeks oclock hundred dozen point with by from is
  because as and at sorry till`);

export const NUMBER_HOMOPHONES = new Map([
  ['to', 2],
  ['too', 2],
  ['for', 4],
]);

interface Reading {
  value: number;
  end: number;
  isOrdinal?: boolean;
}

function readDigitWord(tokens: Token[], index: number): number | undefined {
  const text = getText(tokens, index);
  const next = getText(tokens, index + 1);
  const homophone = NUMBER_HOMOPHONES.get(text);
  if (homophone !== undefined) {
    const previous = getText(tokens, index - 1);
    const isNumber =
      (next === '' && index > 0) ||
      UNITS.has(next) ||
      WORDS_AFTER_NUMBER.has(next) ||
      (text === 'to' && next === 'for') ||
      (ZERO_WORDS.has(previous) && index > 1) ||
      previous === 'number';
    return isNumber ? homophone : undefined;
  }
  if (!ZERO_WORDS.has(text)) return CARDINAL_VALUES.get(text);
  const isBesideNumber = [next, getText(tokens, index - 1)].some(
    (word) => CARDINAL_VALUES.has(word) || /^\d/.test(word),
  );
  return isBesideNumber && next !== 'clock' && !tokens[index + 1]?.isCorrection ? 0 : undefined;
}

function readBelowHundred(tokens: Token[], index: number): Reading | undefined {
  const ordinal = ORDINAL_VALUES.get(getText(tokens, index));
  if (ordinal) return { value: ordinal, end: index + 1, isOrdinal: true };
  const value = readDigitWord(tokens, index);
  if (value === undefined) return undefined;
  // In "thirty five-foot", the hyphen gives the five to the unit.
  const isNextHyphenated =
    tokens[index + 1]?.separator === 'space' && tokens[index + 2]?.separator === 'dash';
  if (value >= 20 && !isClauseBreak(tokens, index + 1) && !isNextHyphenated) {
    const ones = readBelowHundred(tokens, index + 1);
    if (ones && ones.value > 0 && ones.value < 10) return { ...ones, value: value + ones.value };
  }
  return { value, end: index + 1 };
}

/** Reads a number with any scale words that are smaller than `limit`. */
function readInteger(tokens: Token[], index: number, limit = Infinity): Reading | undefined {
  const text = getText(tokens, index);
  const digits = tokens[index]?.value;
  let reading = readBelowHundred(tokens, index);
  if (digits !== undefined && limit === Infinity) reading = { value: digits, end: index + 1 };
  if (text === 'a' && SCALES.has(getText(tokens, index + 1)))
    reading = { value: 1, end: index + 1 };
  if (SCALES.has(text) && limit === Infinity) reading = { value: 1, end: index };

  while (reading) {
    const scale = SCALES.get(getText(tokens, reading.end));
    if (!scale || scale >= limit) break;
    const end: number = reading.end + 1;
    const restStart = getText(tokens, end) === 'and' ? end + 1 : end;
    const hasRest = scale >= 100 && !isClauseBreak(tokens, end);
    const rest = hasRest ? readInteger(tokens, restStart, scale) : undefined;
    reading = { value: reading.value * scale + (rest?.value ?? 0), end: rest?.end ?? end };
  }
  return reading;
}

function readFraction(tokens: Token[], whole: Reading): Reading {
  const following = tokens.slice(whole.end, whole.end + 3).map((token) => token.text);
  if (following.join(' ') === 'and a half') return { value: whole.value + 0.5, end: whole.end + 3 };
  if (following[0] !== 'point') return whole;
  let digits = '';
  let end = whole.end + 1;
  while (digits.length < 2) {
    const part = readInteger(tokens, end);
    if (!part || !Number.isInteger(part.value)) break;
    digits += tokens[end]?.value === undefined ? part.value : getText(tokens, end);
    end = part.end;
  }
  return digits ? { value: Number(`${whole.value}.${digits}`), end } : whole;
}

function readNumber(tokens: Token[], index: number): Reading | undefined {
  const following = tokens.slice(index, index + 3).map((token) => token.text);
  const idiom = /^(half a dozen|half dozen|a couple|couple|a pair)\b/.exec(
    following.join(' '),
  )?.[0];
  if (idiom)
    return { value: idiom.includes('dozen') ? 6 : 2, end: index + idiom.split(' ').length };
  if (following[0] === 'point') {
    const fraction = readFraction(tokens, { value: 0, end: index });
    return fraction.end > index && UNITS.has(getText(tokens, fraction.end)) ? fraction : undefined;
  }
  const whole = readInteger(tokens, index);
  return whole && readFraction(tokens, whole);
}

export function mergeNumbers(tokens: Token[]): Token[] {
  const merged: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    const reading = readNumber(tokens, index);
    nextIndex = reading?.end ?? index + 1;
    if (!reading || (token.value !== undefined && nextIndex === index + 1)) {
      merged.push(token);
      return;
    }
    const { value, isOrdinal } = reading;
    const end = tokens[nextIndex - 1]?.end ?? token.end;
    merged.push({ ...token, text: String(value), value, end, isOrdinal, isSpelled: true });
  });
  return merged;
}

/** Whether the token at `index` goes on with the code before it, as in "ten, forty two". */
export function continuesCode(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (previous?.value === undefined || token?.value === undefined) return false;
  if (token.separator === 'pause' || token.isOrdinal || token.text.includes('.')) return false;
  if (previous.value === 0 || (previous.isSpelled && token.isSpelled)) return true;
  return previous.text.length <= 2 && token.text.length <= 2;
}
