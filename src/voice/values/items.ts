/** Inventory items by their own name or by a crew's word for the component. */
import { normalizeTranscript } from '../normalize/normalize';
import {
  getSingular,
  getText,
  isClauseBreak,
  tokenize,
  type Span,
  type Token,
} from '../normalize/tokenize';
import type { VoiceContext } from '../types';
import { isCommandWord } from '../vocabulary/commandWords';
import { COMPONENT_NAMES, COMPONENT_WORD_SYNONYMS } from '../vocabulary/components';
import { UNITS } from '../vocabulary/words';
import { addToIndex, scanTokens } from './mentions';
import { createSimilarWordIndex, findSimilarWords, type SimilarWordIndex } from './similarWords';
import { getSizeKey, readSize, type Size } from './sizes';

const MAX_NAME_TOKEN_COUNT = 5;
const MAX_SOUND_ALIKE_SHARE = 0.4;
/** How closely a spoken name fits an item; the lowest rank wins. */
const RANKS = { ownName: 0, componentName: 1, synonym: 2, synonymOfVariant: 3, partOfName: 4 };

export interface ItemMatch {
  id: string;
  /** Empty for an item with no size. */
  sizeKey: string;
  rank: number;
}

export interface ItemIndex {
  matchesByName: Map<string, ItemMatch[]>;
  sizeKeys: Set<string>;
  similarNames: SimilarWordIndex;
}

export interface ItemName extends Span {
  matches: ItemMatch[];
}

function getKeyWord(text: string): string {
  const word = getSingular(text);
  return COMPONENT_WORD_SYNONYMS.get(word) ?? word;
}

const SYNONYMS_BY_KEY = new Map(
  COMPONENT_NAMES.flatMap((names) => {
    const keys = names.map((name) => name.split(' ').map(getKeyWord).join(''));
    return keys.map((key) => [key, keys]);
  }),
);

function listNameKeys(name: string): [key: string, rank: number][] {
  const words = tokenize(name)
    .filter((token) => token.value === undefined && !UNITS.has(token.text))
    .map((token) => getKeyWord(token.text));
  const keys: [string, number][] = [[words.join(''), RANKS.ownName]];
  const componentStart = words.findIndex((_, start) =>
    SYNONYMS_BY_KEY.has(words.slice(start).join('')),
  );
  if (componentStart >= 0) {
    const component = words.slice(componentStart).join('');
    const variant = words.slice(0, componentStart).join('');
    keys.push([component, RANKS.componentName]);
    for (const synonym of SYNONYMS_BY_KEY.get(component) ?? []) {
      keys.push([synonym, variant ? RANKS.synonymOfVariant : RANKS.synonym]);
      if (variant) keys.push([variant + synonym, RANKS.componentName]);
    }
  }
  for (let index = 1; index < words.length; index += 1) {
    keys.push([words.slice(index).join(''), RANKS.partOfName]);
  }
  return keys;
}

function findFirstSize(text: string): Size | undefined {
  const tokens = normalizeTranscript(text.replace(/(\d)\s*in\b/g, '$1 inch'));
  return scanTokens(tokens, (start) => readSize(tokens, start, () => true))[0];
}

export function createItemIndex(items: VoiceContext['inventoryItems']): ItemIndex {
  const matchesByName = new Map<string, ItemMatch[]>();
  const sizeKeys = new Set<string>();
  for (const item of items) {
    const size = findFirstSize(item.size || item.name);
    const sizeKey = size ? getSizeKey(size) : '';
    sizeKeys.add(sizeKey);
    for (const [key, rank] of listNameKeys(item.name)) {
      addToIndex(matchesByName, key, { id: item.id, sizeKey, rank });
    }
  }
  // A known component that the project does not stock is reported, not replaced.
  for (const key of SYNONYMS_BY_KEY.keys()) if (!matchesByName.has(key)) matchesByName.set(key, []);
  return { matchesByName, sizeKeys, similarNames: createSimilarWordIndex(matchesByName.keys()) };
}

export function readItemName(
  tokens: Token[],
  start: number,
  index: ItemIndex,
): ItemName | undefined {
  let name: ItemName | undefined;
  let key = '';
  const keys: string[] = [];
  for (let end = start + 1; end <= start + MAX_NAME_TOKEN_COUNT; end += 1) {
    key += getKeyWord(getText(tokens, end - 1));
    keys.push(key);
    const matches = index.matchesByName.get(key);
    if (matches && tokens[end - 1]?.value === undefined) name = { matches, start, end };
    if (isClauseBreak(tokens, end)) break;
  }
  const followsQuantity =
    tokens[start - 1]?.value !== undefined || UNITS.has(getText(tokens, start - 1));
  // "10 90 clamps" has a count before the 90; "90 clamps" does not.
  if (tokens[start]?.value !== undefined) return followsQuantity ? name : undefined;
  if (name || !followsQuantity || isCommandWord(getText(tokens, start))) return name;

  for (const length of [2, 1]) {
    // A misheard name is trusted only in the plural or after a size: not the "past" of "ten past".
    const isPlural = getText(tokens, start + length - 1).endsWith('s');
    if (!isPlural && !UNITS.has(getText(tokens, start - 1))) continue;
    const [similar = ''] = findSimilarWords(
      index.similarNames,
      keys[length - 1] ?? '',
      MAX_SOUND_ALIKE_SHARE,
    );
    const matches = index.matchesByName.get(similar);
    if (matches && similar.length > 3) return { matches, start, end: start + length };
  }
  return undefined;
}

/** Returns the items that best fit the name and have exactly `sizeKey`, or any size without it. */
export function selectItemIds(matches: ItemMatch[], sizeKey?: string): string[] {
  const fitting = matches.filter((match) => sizeKey === undefined || match.sizeKey === sizeKey);
  const bestRank = Math.min(...fitting.map((match) => match.rank));
  return [...new Set(fitting.filter(({ rank }) => rank === bestRank).map(({ id }) => id))];
}
