/** Groups counts, sizes and item names into one phrase for each material line. */
import { NUMBER_HOMOPHONES } from '../normalize/numbers';
import { getText, isClauseBreak, type Span, type Token } from '../normalize/tokenize';
import { CONDITION_WORDS, LINE_BREAK_WORDS, LINE_FILLER_WORDS } from '../vocabulary/components';
import { readItemName, type ItemIndex, type ItemName } from './items';
import { CLAIMED_TEXT, scanTokens } from './mentions';
import { getSizeKey, readSize, type Size } from './sizes';

/** Allows an unknown adjective, as in "10 galvanised jacks". */
const MAX_OTHER_WORD_COUNT = 1;

export interface MaterialPhrase extends Span {
  count?: number;
  /** The number before `count`, when two come together: the 16 of "16 1.57 ledgers". */
  earlierCount?: number;
  size?: Size;
  name?: ItemName;
}

function readElement(tokens: Token[], start: number, index: ItemIndex): MaterialPhrase | undefined {
  // The last digit alone also counts, since "twenty three foot six" can hold a count of 20.
  const isStocked = (size: Size): boolean =>
    [size.amount, size.amount % 10].some((amount) =>
      index.sizeKeys.has(getSizeKey({ ...size, amount })),
    );
  const size = readSize(tokens, start, isStocked);
  if (size) return { size, start, end: size.end };
  const name = readItemName(tokens, start, index);
  if (name) return { name, start, end: name.end };
  const { value, isOrdinal } = tokens[start] ?? {};
  return value === undefined || isOrdinal ? undefined : { count: value, start, end: start + 1 };
}

function areAdjacent(tokens: Token[], first: Span, second: Span | undefined): boolean {
  if (!second) return false;
  const gap = tokens.slice(first.end, second.start);
  const isBreak = ({ text, isCorrection }: Token): boolean =>
    isCorrection === true || text === CLAIMED_TEXT || LINE_BREAK_WORDS.has(text);
  const otherWords = gap.filter(({ text }) => !LINE_FILLER_WORDS.has(text));
  return otherWords.length <= MAX_OTHER_WORD_COUNT && !gap.some(isBreak);
}

/** Whether the list gives each count after its item: "swivels 340, doubles 515". */
function hasTrailingCounts(tokens: Token[], elements: MaterialPhrase[]): boolean {
  const firstName = elements.findIndex((element) => element.name);
  const [beforeLast, last] = elements.slice(-2);
  return (
    firstName >= 0 &&
    elements.slice(0, firstName).every((element) => element.size) &&
    !/^(a|an|to|for)$/.test(getText(tokens, (elements[0]?.start ?? 0) - 1)) &&
    last?.count !== undefined &&
    !/^(off|near|under|behind)$/.test(getText(tokens, last.start - 1)) &&
    beforeLast !== undefined &&
    areAdjacent(tokens, beforeLast, last)
  );
}

function groupElements(tokens: Token[], elements: MaterialPhrase[]): MaterialPhrase[] {
  const isCountLast = hasTrailingCounts(tokens, elements);

  function canExtend(
    phrase: MaterialPhrase,
    element: MaterialPhrase,
    next?: MaterialPhrase,
  ): boolean {
    if (isCountLast && phrase.count !== undefined) return false;
    if (element.name) return !phrase.name && areAdjacent(tokens, phrase, element);
    if (element.size) {
      const startsNextLine =
        phrase.name &&
        next?.name &&
        next.start === element.end &&
        !isClauseBreak(tokens, next.start);
      const isLinked =
        areAdjacent(tokens, phrase, element) ||
        (getText(tokens, phrase.end) === 'at' && element.start === phrase.end + 1);
      return !phrase.size && !startsNextLine && isLinked;
    }
    if (isCountLast) return areAdjacent(tokens, phrase, element);
    return !phrase.name && !phrase.size && phrase.end === element.start;
  }

  const phrases: MaterialPhrase[] = [];
  elements.forEach((element, position) => {
    const phrase = phrases[phrases.length - 1];
    if (!phrase || !canExtend(phrase, element, elements[position + 1])) {
      phrases.push({ ...element });
      return;
    }
    if (element.count !== undefined) phrase.earlierCount = phrase.count;
    Object.assign(phrase, element, { start: phrase.start });
  });
  return phrases;
}

/** "A swing gate" is one, and "for casters" is four. */
function addImpliedCount(tokens: Token[], phrase: MaterialPhrase): MaterialPhrase {
  if (phrase.count !== undefined || !phrase.name) return phrase;
  const hasAdjective =
    /^(a|an)$/.test(getText(tokens, phrase.start - 2)) &&
    CONDITION_WORDS.has(getText(tokens, phrase.start - 1));
  const start = phrase.start - (hasAdjective ? 2 : 1);
  const previous = getText(tokens, start);
  const isPlural = getText(tokens, phrase.name.end - 1).endsWith('s');
  const describesScaffold = /^(tower|scaffold)$/.test(getText(tokens, phrase.end));
  const article = /^(a|an|another)$/.test(previous) && !describesScaffold ? 1 : undefined;
  const count = isPlural ? NUMBER_HOMOPHONES.get(previous) : article;
  return count ? { ...phrase, count, start } : phrase;
}

/** A phrase after "no" or "sorry" replaces the parts that it restates. */
function applyCorrections(tokens: Token[], phrases: MaterialPhrase[]): MaterialPhrase[] {
  const kept: MaterialPhrase[] = [];
  for (const phrase of phrases) {
    const previous = kept[kept.length - 1];
    const gap = tokens.slice(previous?.end ?? phrase.start, phrase.start);
    const isCorrection =
      gap.some((token) => token.isCorrection) &&
      gap.every(
        ({ text, isCorrection }) => isCorrection || /^(the|it|that|they|was|were|of)$/.test(text),
      );
    if (previous && gap.length === 1 && gap[0]?.text === 'not') continue;
    if (!previous || !isCorrection) {
      kept.push(phrase);
      continue;
    }
    const sameItem = [...kept]
      .reverse()
      .find((other) => phrase.name && other.name?.matches === phrase.name.matches);
    const target = sameItem ?? previous;
    Object.assign(target, phrase, { start: target === previous ? target.start : phrase.start });
  }
  return kept;
}

/** "20 5 foot and 10 7 foot ledgers" names the item once. */
function shareNames(tokens: Token[], phrases: MaterialPhrase[]): MaterialPhrase[] {
  const isListed = (first?: Span, second?: Span): boolean =>
    !!first &&
    !!second &&
    tokens.slice(first.end, second.start).every(({ text }) => text === 'and');
  const shared = phrases.map((phrase) => ({ ...phrase }));
  const isUnnamed = (phrase: MaterialPhrase): boolean =>
    !phrase.name && !!phrase.size && phrase.count !== undefined;
  shared.forEach((phrase, position) => {
    const previous = shared[position - 1];
    if (isUnnamed(phrase) && previous?.size && isListed(previous, phrase))
      phrase.name = previous.name;
  });
  [...shared].reverse().forEach((phrase, position, reversed) => {
    const next = reversed[position - 1];
    if (isUnnamed(phrase) && isListed(phrase, next)) phrase.name = next?.name;
  });
  return shared;
}

export function findMaterialPhrases(tokens: Token[], index: ItemIndex): MaterialPhrase[] {
  const elements = scanTokens(tokens, (start) => readElement(tokens, start, index));
  const phrases = groupElements(tokens, elements).map((phrase) => addImpliedCount(tokens, phrase));
  return shareNames(tokens, applyCorrections(tokens, phrases));
}
