/** Scaffolds, assets and other named records, by their whole name or a part of it. */
import { normalizeForSearch } from '@/domain/text';

import { continuesCode } from '../normalize/numbers';
import { getSingular, getText, isClauseBreak, type Token } from '../normalize/tokenize';
import type { NamedRecord } from '../types';
import { isCommandWord } from '../vocabulary/commandWords';
import { createWordSet } from '../vocabulary/lists';
import {
  FUNCTION_WORDS,
  GENERIC_NAME_WORDS,
  NAME_NOISE_WORDS,
  NAME_WORD_SYNONYMS,
  UNITS,
} from '../vocabulary/words';
import { followsQuantity } from './codes';
import {
  addToIndex,
  CLAIMED_TEXT,
  intersectIds,
  scanTokens,
  type NameKind,
  type RecordMention,
} from './mentions';
import { createSimilarWordIndex, findSimilarWords, type SimilarWordIndex } from './similarWords';

const MAX_PART_WORD_COUNT = 3;
const MAX_SPOKEN_TOKEN_COUNT = 10;
const MAX_SOUND_ALIKE_SHARE = 0.34;
/** May come between the parts of a name: "harness inspection number 22". */
const LINKING_WORDS = createWordSet('inspection inspections check checks scaffold on for in it is');

/** Keys are words run together, so "ring lock" finds "Ringlock" and "one oh one" finds "101". */
export interface NameIndex {
  idsByName: Map<string, string[]>;
  idsByPart: Map<string, string[]>;
  numberedIds: Set<string>;
  similarWords: SimilarWordIndex;
}

interface Part {
  key: string;
  ids: string[];
  end: number;
}

function getKeyWord(word: string): string {
  return /^0\d/.test(word) ? String(Number(word)) : getSingular(word);
}

export function createNameIndex(records: NamedRecord[]): NameIndex {
  const idsByName = new Map<string, string[]>();
  const idsByPart = new Map<string, string[]>();
  const numberedIds = new Set<string>();
  const allWords = new Set<string>();
  for (const { id, name } of records) {
    const words = (
      normalizeForSearch(name)
        .replace(/'s?/g, '')
        .match(/[a-z]+|\d+/g) ?? []
    )
      .filter((word) => !NAME_NOISE_WORDS.has(word))
      .map(getKeyWord)
      .map((word) => NAME_WORD_SYNONYMS.get(word) ?? word);
    addToIndex(idsByName, words.join(''), id);
    if (/\d/.test(name)) numberedIds.add(id);
    words.forEach((word, start) => {
      allWords.add(word);
      let key = '';
      for (const next of words.slice(start, start + MAX_PART_WORD_COUNT)) {
        key += next;
        addToIndex(idsByPart, key, id);
      }
    });
  }
  return { idsByName, idsByPart, numberedIds, similarWords: createSimilarWordIndex(allWords) };
}

function listReadings(token: Token, index: NameIndex): string[] {
  const word = getKeyWord(token.text);
  const synonym = NAME_WORD_SYNONYMS.get(word);
  if (synonym) return [word, synonym];
  if (word.length < 4 || index.idsByPart.has(word) || isCommandWord(word)) return [word];
  return [word, ...findSimilarWords(index.similarWords, word, MAX_SOUND_ALIKE_SHARE).slice(0, 1)];
}

/** Returns the name word that a recogniser split and respelled: "quick stage" for "Kwikstage". */
function findSplitWord(tokens: Token[], start: number, index: NameIndex): string | undefined {
  const words = [getText(tokens, start), getText(tokens, start + 1)];
  const isCandidate =
    words.every((word) => /^[a-z]{3,}$/.test(word) && !FUNCTION_WORDS.has(word)) &&
    !words.every(isCommandWord) &&
    !words.some((word) => index.idsByPart.has(getKeyWord(word)));
  return isCandidate
    ? findSimilarWords(index.similarWords, words.join(''), MAX_SOUND_ALIKE_SHARE)[0]
    : undefined;
}

/** Returns the longest run of tokens from `start` that is a name or a part of one. */
function readPart(
  tokens: Token[],
  readings: string[][],
  start: number,
  index: NameIndex,
): Part | undefined {
  let keys = [''];
  let longest: Part | undefined;
  const limit = Math.min(tokens.length, start + MAX_SPOKEN_TOKEN_COUNT);
  for (let position = start; position < limit; position += 1) {
    const token = tokens[position];
    if (!token || token.text === CLAIMED_TEXT) break;
    if (NAME_NOISE_WORDS.has(token.text) && position > start) continue;
    if (token.value !== undefined) {
      const followsNumber = position > start && tokens[position - 1]?.value !== undefined;
      if (followsNumber && !continuesCode(tokens, position) && token.separator !== 'dash') break;
      if (UNITS.has(getText(tokens, position + 1))) break;
    }
    const words = readings[position] ?? [];
    keys = keys.flatMap((key) => words.map((word) => key + word)).slice(0, 8);
    const splitWord = position === start + 1 && !longest && findSplitWord(tokens, start, index);
    if (splitWord) keys.push(splitWord);
    for (const key of keys) {
      const ids = index.idsByName.get(key) ?? index.idsByPart.get(key);
      if (!ids) continue;
      longest = { key, ids, end: position + 1 };
      break;
    }
  }
  return longest;
}

/** Joins parts in any order, while some record has them all: "west cooling tower". */
function readName(
  tokens: Token[],
  readings: string[][],
  start: number,
  index: NameIndex,
): Part | undefined {
  let name = readPart(tokens, readings, start, index);
  while (name) {
    let position = name.end;
    const isSkipped = (text: string): boolean =>
      NAME_NOISE_WORDS.has(text) || LINKING_WORDS.has(text);
    while (isSkipped(getText(tokens, position))) position += 1;
    const part = readPart(tokens, readings, position, index);
    if (!part || (/^\d/.test(part.key) && /\d/.test(name.key))) break;
    const ids = intersectIds(
      index.idsByPart.get(name.key) ?? name.ids,
      index.idsByPart.get(part.key) ?? part.ids,
    );
    if (ids.length === 0 || FUNCTION_WORDS.has(part.key)) break;
    name = { key: `${name.key} ${part.key}`, ids, end: part.end };
  }
  return name;
}

/** Whether a partial name says enough: not "the muster", nor the "plan" of "lift plan". */
function isDistinctive(tokens: Token[], start: number, name: Part): boolean {
  const words = tokens.slice(start, name.end).map((token) => getSingular(token.text));
  const previous = getText(tokens, start - 1);
  if (/^[b-hj-z]$/.test(words.join('')) && /^\d/.test(getText(tokens, name.end))) return true;
  if (name.key.length === 1) return previous === 'point' || (previous === 'at' && name.key !== 'a');
  if (words.length > 1 && /^[a-z]$/.test(words[words.length - 1] ?? '')) return true;
  const isGeneric = (word: string): boolean =>
    GENERIC_NAME_WORDS.has(word) || FUNCTION_WORDS.has(word) || NAME_NOISE_WORDS.has(word);
  if (words.every(isGeneric)) return false;
  if (words.length > 1 || start === 0 || isClauseBreak(tokens, start)) return true;
  return previous === CLAIMED_TEXT || isCommandWord(previous);
}

/** Returns the end of a number that follows a name and is not part of it: "harness 99". */
function findForeignNumberEnd(tokens: Token[], name: Part): number | undefined {
  let end = name.end;
  if (/\d$/.test(name.key)) {
    if (!continuesCode(tokens, end)) return undefined;
  } else {
    if (/^([a-z]|number)$/.test(getText(tokens, end))) end += 1;
    if (tokens[end]?.value === undefined || isClauseBreak(tokens, end)) return undefined;
  }
  do end += 1;
  while (continuesCode(tokens, end));
  return followsQuantity(tokens, end) || tokens[end - 1]?.isOrdinal ? undefined : end;
}

export function findNames(tokens: Token[], kind: NameKind, index: NameIndex): RecordMention[] {
  if (index.idsByName.size === 0) return [];
  const readings = tokens.map((token) => listReadings(token, index));
  return scanTokens(tokens, (start): RecordMention | undefined => {
    const word = getText(tokens, start);
    const previous = tokens[start - 1];
    if (UNITS.has(word) && previous?.value !== undefined) return undefined;
    const name = readName(tokens, readings, start, index);
    if (!name) return undefined;
    const { key, ids, end } = name;
    if (/^\d+$/.test(key)) {
      const isLabelled = previous?.text === (kind === 'musterPoint' ? 'point' : kind);
      return isLabelled && !continuesCode(tokens, end) ? { kind, ids, start, end } : undefined;
    }
    if (/^\d/.test(key) && !index.idsByName.has(key)) return undefined;
    const isWhole = index.idsByName.has(key) || /\d/.test(key);
    if (!isWhole && !isDistinctive(tokens, start, name)) return undefined;
    const foreignEnd =
      ids.every((id) => index.numberedIds.has(id)) && findForeignNumberEnd(tokens, name);
    if (foreignEnd) return { kind, ids: [], start, end: foreignEnd, isPartial: true };
    return { kind, ids, start, end, isPartial: !isWhole };
  });
}
