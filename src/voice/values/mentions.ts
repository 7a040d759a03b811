/** What the value finders return. A mention is a span of tokens and its possible meanings. */
import type { MaterialLine } from '@/domain/forms';

import type { Span, Token } from '../normalize/tokenize';

export type NameKind =
  'scaffold' | 'asset' | 'musterPoint' | 'document' | 'template' | 'company' | 'buildType';
export type RecordKind = NameKind | 'person' | 'workPack' | 'tag';

export interface RecordMention extends Span {
  kind: RecordKind;
  /** Empty for a record that is not on the project. */
  ids: string[];
  /** Only some words of the name were heard and no number, or only the number of a work pack. */
  isPartial?: boolean;
}

export interface DateMention extends Span {
  /** The reading for a form that looks back, such as a timesheet. */
  past: string;
  /** The reading for a form that looks ahead, such as a lease. */
  future: string;
  /** The last day of a week or month, which starts on `past`. */
  periodEnd?: string;
}

export interface TimeMention extends Span {
  startTime?: string;
  endTime?: string;
}

export interface MaterialMention extends Span {
  status: 'clear' | 'ambiguous' | 'notOnProject' | 'noCount';
  lines: MaterialLine[];
}

export interface LengthMention extends Span {
  metres: number;
}

export interface Mentions {
  records: RecordMention[];
  dates: DateMention[];
  times: TimeMention[];
  materials: MaterialMention[];
  lengths: LengthMention[];
}

/** Calls `read` at each token from left to right, and skips the tokens that it returns. */
export function scanTokens<Found extends Span>(
  tokens: Token[],
  read: (index: number) => Found | undefined,
): Found[] {
  const found: Found[] = [];
  for (let index = 0; index < tokens.length;) {
    const result = read(index);
    if (result) found.push(result);
    index = Math.max(result?.end ?? 0, index + 1);
  }
  return found;
}

export function containsIndex(span: Span, index: number): boolean {
  return index >= span.start && index < span.end;
}

export const CLAIMED_TEXT = '_';

/** Blanks the tokens of `spans`, so that later finders do not read them again. */
export function claimSpans(tokens: Token[], spans: Span[]): Token[] {
  return tokens.map((token, index) =>
    spans.some((span) => containsIndex(span, index))
      ? { text: CLAIMED_TEXT, start: token.start, end: token.end, separator: token.separator }
      : token,
  );
}

export function addToIndex<Key, Value>(index: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = index.get(key);
  if (!values) index.set(key, [value]);
  else if (values[values.length - 1] !== value) values.push(value);
}

export function intersectIds(first: string[], second: string[]): string[] {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  const shorterIds = new Set(shorter);
  return longer.filter((id) => shorterIds.has(id));
}
