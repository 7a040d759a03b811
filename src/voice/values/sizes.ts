import { getText, isClauseBreak, type Span, type Token } from '../normalize/tokenize';

export interface Size extends Span {
  /** The number before the unit. */
  amount: number;
  unit: string;
  /** The inches of "3 foot 6", or the metres after the point in "2 metres 50". */
  remainder: number;
}

const INCHES_PER_FOOT = 12;
const METRES_PER_INCH = 0.0254;
const MILLIMETRES_PER_UNIT = new Map([
  ['m', 1000],
  ['cm', 10],
  ['mm', 1],
]);

function getInches({ amount, unit, remainder }: Size): number {
  return unit === 'ft' ? amount * INCHES_PER_FOOT + remainder : amount;
}

export function getMetres(size: Size): number {
  const millimetres = MILLIMETRES_PER_UNIT.get(size.unit);
  if (!millimetres) return getInches(size) * METRES_PER_INCH;
  return ((size.amount + size.remainder) * millimetres) / 1000;
}

/** Equal for the same length in the same system, so 5 ft never matches a metric size. */
export function getSizeKey(size: Size): string {
  if (!MILLIMETRES_PER_UNIT.has(size.unit)) return `${getInches(size)} in`;
  return `${Math.round(getMetres(size) * 1000)} mm`;
}

/** `acceptsRemainder` decides whether a bare number after the unit is part of the size. */
export function readSize(
  tokens: Token[],
  start: number,
  acceptsRemainder: (size: Size) => boolean,
): Size | undefined {
  const amount = tokens[start]?.value;
  const unit = getText(tokens, start + 1);
  const isUnit = unit === 'ft' || unit === 'inch' || MILLIMETRES_PER_UNIT.has(unit);
  if (amount === undefined || !isUnit) return undefined;
  const size = { amount, unit, remainder: 0, start, end: start + 2 };

  const extra = tokens[size.end]?.value;
  if (extra === undefined || isClauseBreak(tokens, size.end)) return size;
  const next = getText(tokens, size.end + 1);
  if (unit === 'ft' && extra < INCHES_PER_FOOT && /^(in|inch)$/.test(next)) {
    return { ...size, remainder: extra, end: size.end + 2 };
  }
  const longer = { ...size, remainder: unit === 'ft' ? extra : extra / 100, end: size.end + 1 };
  const isPlausible = unit === 'ft' ? extra < INCHES_PER_FOOT : unit === 'm' && extra < 100;
  return isPlausible && next !== 'ft' && next !== 'm' && acceptsRemainder(longer) ? longer : size;
}
