/** Readers for the text form of the vocabulary. */

/** Splits entries at commas and line breaks. */
export function splitEntries(text: string): string[] {
  return text
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** Returns the entries of each line. */
export function splitGroups(text: string): string[][] {
  return text
    .split('\n')
    .map(splitEntries)
    .filter((group) => group.length > 0);
}

export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Maps each entry of a line to the line's first entry. */
export function createSynonymMap(text: string): ReadonlyMap<string, string> {
  return new Map(
    splitGroups(text).flatMap(([first = '', ...others]) => others.map((other) => [other, first])),
  );
}
