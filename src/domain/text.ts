/** Lower case without accents, so that "josee" finds "Josée". */
export function normalizeForSearch(text: string): string {
  const lowerCase = text.toLowerCase();
  if (/^[ -~]*$/.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l')
    .replace(/đ/g, 'd')
    .replace(/ø/g, 'o')
    .replace(/’/g, "'");
}

/** Returns a test for normalised text that holds every word of `query`. */
export function createMatcher(query: string): (normalizedText: string) => boolean {
  const terms = normalizeForSearch(query).split(' ').filter(Boolean);
  const [firstTerm = ''] = terms;
  if (terms.length <= 1) return (normalizedText) => normalizedText.includes(firstTerm);
  return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}

export function formatNumber(value: number): string {
  return String(value).replace(/^-?\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1 photo", "2 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const initials = name.split(' ').flatMap((word) => [...word].slice(0, 1));
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}
