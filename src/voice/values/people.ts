/** People by given name, surname, nickname, sound and spelling. */
import { normalizeForSearch } from '@/domain/text';

import { getText, isClauseBreak, type Token } from '../normalize/tokenize';
import type { NamedRecord } from '../types';
import { isCommandWord } from '../vocabulary/commandWords';
import { createWordSet } from '../vocabulary/lists';
import { NICKNAMES } from '../vocabulary/nicknames';
import { EVERYDAY_WORDS, FUNCTION_WORDS, UNITS } from '../vocabulary/words';
import { addToIndex, CLAIMED_TEXT, intersectIds, scanTokens, type RecordMention } from './mentions';
import { createSimilarWordIndex, findSimilarWords, type SimilarWordIndex } from './similarWords';

const MAX_SOUND_ALIKE_SHARE = 0.6;
const CLOCK_VERBS = createWordSet('sign signing clock clocking punch book badge swipe check log');
const PARTICLES = createWordSet('in out on off');
const WORDS_BEFORE_NAME = createWordSet(`and with for from by add plus me evaluate assess evaluating
  assessing review approve reject attendees attending crew supervisor foreman is was are of not author before`);
const WORDS_AFTER_NAME =
  createWordSet(`and in out on off for from with to till used built worked put
  erected stripped today yesterday too as at were they theyre i he she we both are is has have had left went`);

export interface PeopleIndex {
  idsByWord: Map<string, string[]>;
  idsByNickname: Map<string, string[]>;
  givenNames: Set<string>;
  surnameInitials: Map<string, string>;
  similarWords: SimilarWordIndex;
}

interface NameWord {
  ids: string[];
  end: number;
  isApproximate?: boolean;
}

const NICKNAMES_BY_NAME = new Map<string, string[]>();
for (const [name = '', ...nicknames] of NICKNAMES) {
  for (const nickname of nicknames) {
    addToIndex(NICKNAMES_BY_NAME, name, nickname);
    // A person who is on the project as Tom also answers to Thomas and Tommy.
    addToIndex(NICKNAMES_BY_NAME, nickname, name);
    nicknames
      .filter((other) => other !== nickname && other.slice(0, 3) === nickname.slice(0, 3))
      .forEach((other) => addToIndex(NICKNAMES_BY_NAME, nickname, other));
  }
}

export function createPeopleIndex(people: NamedRecord[]): PeopleIndex {
  const idsByWord = new Map<string, string[]>();
  const idsByNickname = new Map<string, string[]>();
  const givenNames = new Set<string>();
  const surnameInitials = new Map<string, string>();
  for (const { id, name } of people) {
    const words = normalizeForSearch(name)
      .replace(/'/g, '')
      .split(/[\s.,-]+/)
      .filter(Boolean);
    const [givenName = ''] = words;
    givenNames.add(givenName);
    surnameInitials.set(id, words[words.length - 1]?.charAt(0) ?? '');
    words.forEach((word) => addToIndex(idsByWord, word, id));
    NICKNAMES_BY_NAME.get(givenName)?.forEach((word) => addToIndex(idsByNickname, word, id));
  }
  const similarWords = createSimilarWordIndex(idsByWord.keys());
  return { idsByWord, idsByNickname, givenNames, surnameInitials, similarWords };
}

function isOrdinaryWord(word: string): boolean {
  return EVERYDAY_WORDS.has(word) || isCommandWord(word);
}

/** Returns the readings of the word at `start`, the most certain first. */
function readNameWord(tokens: Token[], start: number, index: PeopleIndex): NameWord[] {
  const word = getText(tokens, start);
  if (!/^\D+$/.test(word) || word === CLAIMED_TEXT) return [];
  const end = start + 1;
  const getIds = (text: string): string[] => index.idsByWord.get(text) ?? [];
  const isJoinable = !isClauseBreak(tokens, end) && !FUNCTION_WORDS.has(getText(tokens, end));
  const readings: NameWord[] = [
    { ids: isJoinable ? getIds(word + getText(tokens, end)) : [], end: end + 1 },
    { ids: getIds(word), end },
    { ids: index.idsByNickname.get(word) ?? [], end },
  ];
  if (!isCommandWord(word)) {
    // Recognisers drop the apostrophe of a possessive: "Dales timesheets".
    const stem = word.replace(/s$/, '');
    const similarWords = findSimilarWords(index.similarWords, word, MAX_SOUND_ALIKE_SHARE);
    readings.push(
      { ids: index.idsByWord.get(stem) ?? index.idsByNickname.get(stem) ?? [], end },
      { ids: similarWords.flatMap(getIds), end, isApproximate: true },
    );
  }
  return readings.filter(({ ids }) => ids.length > 0);
}

/** Narrows `readings` by the next word of the name, or by the surname's initial. */
function extendName(
  tokens: Token[],
  readings: NameWord[],
  index: PeopleIndex,
): NameWord | undefined {
  for (const { ids, end } of readings) {
    if (isClauseBreak(tokens, end) || tokens[end - 1]?.isPossessive) continue;
    const word = getText(tokens, end);
    if (word === getText(tokens, end - 1)) continue;
    const withInitial =
      word.length === 1 ? ids.filter((id) => index.surnameInitials.get(id) === word) : [];
    const nextReadings = [...readNameWord(tokens, end, index), { ids: withInitial, end: end + 1 }];
    for (const next of nextReadings) {
      const name = { ids: intersectIds(ids, next.ids), end: next.end };
      if (name.ids.length > 0) return extendName(tokens, [name], index) ?? name;
    }
  }
  return undefined;
}

function followsClockVerb(tokens: Token[], start: number): boolean {
  const previous = getText(tokens, start - 1);
  return CLOCK_VERBS.has(PARTICLES.has(previous) ? getText(tokens, start - 2) : previous);
}

export function findPeople(tokens: Token[], index: PeopleIndex): RecordMention[] {
  let previousEnd = -1;

  function isNamePosition(start: number, end: number): boolean {
    const next = getText(tokens, end);
    const isOpened =
      start === 0 ||
      start === previousEnd ||
      isClauseBreak(tokens, start) ||
      tokens[start - 1]?.isCorrection === true ||
      WORDS_BEFORE_NAME.has(getText(tokens, start - 1)) ||
      followsClockVerb(tokens, start);
    const isClosed =
      isClauseBreak(tokens, end) ||
      tokens[end]?.isCorrection === true ||
      WORDS_AFTER_NAME.has(next) ||
      /^\d/.test(next) ||
      (start === previousEnd + 1 &&
        getText(tokens, previousEnd) === 'and' &&
        !/^(it|them|him|her|the|as|be)$/.test(next)) ||
      (start > 0 && (index.givenNames.has(next) || index.idsByNickname.has(next)));
    return tokens[end - 1]?.isPossessive === true || (isOpened && isClosed);
  }

  function readPerson(start: number): NameWord | undefined {
    const word = getText(tokens, start);
    if (FUNCTION_WORDS.has(word) || UNITS.has(getText(tokens, start - 1))) return undefined;
    const readings = readNameWord(tokens, start, index);
    const fullName = extendName(tokens, readings, index);
    if (fullName) return fullName;
    const [best] = readings;
    if (!best) {
      const isUnknownName =
        /^[a-z]{3,}$/.test(word) && !isOrdinaryWord(word) && followsClockVerb(tokens, start);
      return isUnknownName && isNamePosition(start, start + 1)
        ? { ids: [], end: start + 1 }
        : undefined;
    }
    if (isOrdinaryWord(word) && best.end === start + 1) {
      const isGivenName = index.givenNames.has(word) || index.idsByNickname.has(word);
      return isGivenName && isNamePosition(start, best.end) ? best : undefined;
    }
    return !best.isApproximate || isNamePosition(start, best.end) ? best : undefined;
  }

  return scanTokens(tokens, (start) => {
    const person = readPerson(start);
    if (!person) return undefined;
    previousEnd = person.end;
    return { kind: 'person', ids: [...new Set(person.ids)], start, end: person.end };
  });
}
