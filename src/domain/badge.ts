/** A badge's QR code is a link, so a phone's own camera opens the person's profile too. */
const BADGE_PATTERN = /^putlog:\/\/personDetail\/([\w-]{1,64})$/i;

export function formatBadgeCode(personId: string): string {
  return `putlog://personDetail/${personId}`;
}

/** Returns the person's id, or null if `text` is not a badge's code. */
function parseBadgeCode(text: string): string | null {
  return BADGE_PATTERN.exec(text.trim())?.[1] ?? null;
}

/** Finds the person for a scanned badge, or for a typed employee number. */
export function findBadgeHolder<Person extends { employeeNumber: string }>(
  text: string,
  people: ReadonlyMap<string, Person>,
): Person | undefined {
  const personId = parseBadgeCode(text);
  if (personId !== null) return people.get(personId);
  const employeeNumber = text.trim().toLowerCase();
  return [...people.values()].find(
    (person) => person.employeeNumber.toLowerCase() === employeeNumber,
  );
}
