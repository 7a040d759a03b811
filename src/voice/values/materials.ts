/** Resolves material phrases against the inventory. Sizes match exactly. */
import type { MaterialLine } from '@/domain/forms';

import type { Token } from '../normalize/tokenize';
import { selectItemIds, type ItemIndex, type ItemMatch } from './items';
import { findMaterialPhrases, type MaterialPhrase } from './materialPhrases';
import type { MaterialMention } from './mentions';
import { getSizeKey, type Size } from './sizes';

type Resolution = Pick<MaterialMention, 'status' | 'lines'>;

function createLines(matches: ItemMatch[], qty: number, size?: Size): MaterialLine[] {
  if (!Number.isInteger(qty) || qty < 0) return [];
  return selectItemIds(matches, size && getSizeKey(size)).map((itemId) => ({ itemId, qty }));
}

function resolveLines(lines: MaterialLine[]): Resolution {
  if (lines.length === 0) return { status: 'notOnProject', lines };
  return { status: lines.length === 1 ? 'clear' : 'ambiguous', lines };
}

/** Splits a number that holds both count and size: "325 foot" or "thirty five foot". */
function resolveRunTogether(
  matches: ItemMatch[],
  size: Size,
  token: Token | undefined,
): Resolution {
  const digits = String(size.amount);
  const tens = Math.floor(size.amount / 10) * 10;
  const ones = Number((size.amount - tens).toFixed(3));
  const spokenLines = tens >= 20 ? createLines(matches, tens, { ...size, amount: ones }) : [];
  const writtenLines = [...digits].flatMap((digit, position) => {
    if (position === 0 || digit === '.' || token?.isSpelled) return [];
    const amount = Number(digits.slice(position));
    if (digit === '0' && amount >= 1) return [];
    return createLines(matches, Number(digits.slice(0, position)), { ...size, amount });
  });
  const isWholeSize = selectItemIds(matches, getSizeKey(size)).length > 0;
  if (isWholeSize) return { status: 'noCount', lines: [] };
  if (size.amount >= 100 && writtenLines.length > 0) return resolveLines(writtenLines);
  const lines = [...spokenLines, ...writtenLines];
  if (lines.length === 0 || !Number.isInteger(size.amount)) return resolveLines(lines);
  // "Thirty five foot ledgers" can also be 35 ledgers of a size that was not heard.
  return { status: 'ambiguous', lines: [...lines, ...createLines(matches, size.amount)] };
}

/** Reads the second of two numbers as a size with no unit: "16 1.57 ledgers". */
function resolveBareSize(matches: ItemMatch[], qty: number, amount: number): MaterialLine[] {
  const units = amount >= 100 ? ['cm', 'mm'] : ['m', 'ft'];
  return units.flatMap((unit) =>
    createLines(matches, qty, { amount, unit, remainder: 0, start: 0, end: 0 }),
  );
}

/** Reads a count and a metric size spoken with no point or unit: "28 two five seven ledgers". */
function resolveDigitSize(matches: ItemMatch[], tokens: Token[]): MaterialLine[] {
  const [qty, metres, ...decimals] = tokens.flatMap(({ value }) => value ?? []);
  if (qty === undefined || decimals.length === 0) return [];
  return resolveBareSize(matches, qty, Number(`${metres}.${decimals.join('')}`));
}

function resolvePhrase(tokens: Token[], phrase: MaterialPhrase): MaterialMention[] {
  const { count, earlierCount, size, name, end } = phrase;
  if (!name) return [];
  const { matches } = name;
  const span = { start: phrase.start, end };
  if (count === undefined) {
    return size ? [{ ...span, ...resolveRunTogether(matches, size, tokens[size.start]) }] : [];
  }
  const digitSizeLines = size
    ? []
    : resolveDigitSize(matches, tokens.slice(span.start, name.start));
  if (digitSizeLines.length > 0) return [{ ...span, ...resolveLines(digitSizeLines) }];
  const bareSizeLines = !size && earlierCount ? resolveBareSize(matches, earlierCount, count) : [];
  if (bareSizeLines.length > 0) return [{ ...span, ...resolveLines(bareSizeLines) }];
  // Earlier numbers belong to something else, such as a time.
  while (
    earlierCount !== undefined &&
    tokens[span.start + 1]?.value !== undefined &&
    span.start + 1 !== size?.start
  ) {
    span.start += 1;
  }
  return [{ ...span, ...resolveLines(createLines(matches, count, size)) }];
}

export function findMaterials(tokens: Token[], index: ItemIndex): MaterialMention[] {
  return findMaterialPhrases(tokens, index).flatMap((phrase) => resolvePhrase(tokens, phrase));
}
