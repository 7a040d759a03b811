import { normalizeForSearch } from '@/domain/text';

import type { TextRange } from '../types';

export interface Token extends TextRange {
  /** Lower case, without accents or apostrophes. A number is written in digits. */
  text: string;
  value?: number;
  /** The number was written in words. */
  isSpelled?: boolean;
  isOrdinal?: boolean;
  isPossessive?: boolean;
  /** Part of a phrase such as "no" or "I mean". */
  isCorrection?: boolean;
  /** What separates the token from the previous one. */
  separator: 'space' | 'pause' | 'dash';
}

/** Token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

const LETTERS = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u024f\\u0400-\\u04ff\\u1e00-\\u1eff';
const TOKEN_PATTERN = new RegExp(
  [
    '\\d{1,2}:\\d\\d',
    '\\d+(?:st|nd|rd|th)\\b',
    '\\d{1,3}(?:,\\d{3})+(?!\\d)',
    '\\d*\\.\\d+',
    "90s\\b|\\d+(?:['’]s\\b)?",
    `[${LETTERS}]+(?:['’][${LETTERS}]+)*`,
    `['’′]{1,2}|["”″&×#]`,
  ].join('|'),
  'gi',
);
const SYMBOL_WORDS = new Map([
  ['&', 'and'],
  ['×', 'x'],
  ['#', 'number'],
]);

function getSeparator(gap: string, previous: Token | undefined): Token['separator'] {
  if (/^\s*[-–]\s*$/.test(gap) && (gap.length === 1 || /\d/.test(previous?.text ?? ''))) {
    return 'dash';
  }
  const isAbbreviation = /^([a-z]|no|ft)$/.test(previous?.text ?? '') && gap.trim() === '.';
  return /[,.;:!?\n–—-]/.test(gap) && !isAbbreviation ? 'pause' : 'space';
}

function readWord(
  raw: string,
  followsDigit: boolean,
): Omit<Token, keyof Span | 'separator'> | null {
  if (/^['’′"”″]/.test(raw)) {
    if (!followsDigit) return null;
    return { text: /^['’′]$/.test(raw) ? 'ft' : 'inch' };
  }
  if (/^[\d.]/.test(raw)) {
    if (/:|^90['’]?s$/i.test(raw)) return { text: raw.replace(/['’]/, '').toLowerCase() };
    const text = raw.replace(/[^\d.]/g, '');
    return { text, value: Number(text), isOrdinal: /(st|nd|rd|th)$/i.test(raw) };
  }
  const word = SYMBOL_WORDS.get(raw) ?? normalizeForSearch(raw);
  const isPossessive = word.endsWith("'s");
  return { text: (isPossessive ? word.slice(0, -2) : word).replace(/'/g, ''), isPossessive };
}

/** Splits text into words and numbers, so that "WP62" and "5ft" are two tokens each. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: raw, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const previous = tokens[tokens.length - 1];
    const word = readWord(raw, previous?.end === start && previous.value !== undefined);
    if (!word) continue;
    const separator = getSeparator(text.slice(previous?.end ?? start, start), previous);
    tokens.push({ ...word, start, end: start + raw.length, separator });
  }
  return tokens;
}

export function getText(tokens: Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** Whether a clause ends before `index`. */
export function isClauseBreak(tokens: Token[], index: number): boolean {
  return (tokens[index]?.separator ?? 'pause') === 'pause';
}

export function getSingular(word: string): string {
  if (/^\d+s$/.test(word)) return word.slice(0, -1);
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss')) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ss|ch|sh|x)es$/.test(word) ? -2 : -1);
}
