/** The one source of a tag's or a scaffold's status. `today` comes from `useToday`. */
import type { RecordOf } from '@/types/api';

export type Tag = RecordOf<'tags'>;
export type TagColour = Tag['colour'];
export type TagStatus = TagColour | 'expired' | 'dismantled';
export type ScaffoldStatus = TagColour | 'expired' | 'untagged';
export type SafetyStatus = TagStatus | ScaffoldStatus;

/** Higher is worse. Every status above yellow reads "Do not use". */
export const STATUS_SEVERITY: Record<SafetyStatus, number> = {
  green: 0,
  yellow: 1,
  untagged: 2,
  expired: 3,
  red: 4,
  dismantled: 5,
};

export const COLOUR_LABELS: Record<TagColour, string> = {
  green: 'Green',
  yellow: 'Yellow',
  red: 'Red',
};

export const DUTY_LABELS: Record<Tag['dutyRating'], string> = {
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

/** A tag is valid to the end of its expiry date. */
export function getTagStatus(tag: Tag, today: string): TagStatus {
  if (tag.status === 'dismantled') return 'dismantled';
  return tag.colour !== 'red' && tag.expiresAt < today ? 'expired' : tag.colour;
}

function getWorseStatus<Status extends SafetyStatus>(a: Status, b: Status): Status {
  return STATUS_SEVERITY[b] > STATUS_SEVERITY[a] ? b : a;
}

/** The worst active tag among `scaffoldTags`. */
export function getScaffoldStatus(scaffoldTags: readonly Tag[], today: string): ScaffoldStatus {
  let worstStatus: ScaffoldStatus | undefined;
  for (const tag of scaffoldTags) {
    const status = getTagStatus(tag, today);
    if (status !== 'dismantled') worstStatus = getWorseStatus(worstStatus ?? status, status);
  }
  return worstStatus ?? 'untagged';
}

/** What a tag shows on screen: never better than its scaffold's status. */
export function getDisplayedStatus(
  tag: Tag,
  scaffoldTags: readonly Tag[],
  today: string,
): TagStatus {
  const scaffoldStatus = getScaffoldStatus(scaffoldTags, today);
  const tagStatus = getTagStatus(tag, today);
  return scaffoldStatus === 'untagged' ? tagStatus : getWorseStatus(tagStatus, scaffoldStatus);
}

/** Red stands for every status that reads "Do not use". */
export function getStatusColour(status: SafetyStatus): TagColour {
  return status === 'green' || status === 'yellow' ? status : 'red';
}

export function isActive(tag: Tag): boolean {
  return tag.status === 'active';
}

export function normalizeTagCode(text: string): string {
  return text.trim().toUpperCase();
}

export function findTagByCode(tags: Iterable<Tag>, text: string): Tag | undefined {
  const code = normalizeTagCode(text);
  for (const tag of tags) if (tag.code === code) return tag;
  return undefined;
}

/** The precautions of every active tag of a scaffold, each stated once. */
export function describePrecautions(scaffoldTags: readonly Tag[]): string {
  const sentences = scaffoldTags
    .filter(isActive)
    .flatMap((tag) => [
      tag.isHarnessRequired ? 'Harness required.' : '',
      ...tag.precautions.split('\n'),
    ]);
  return [...new Set(sentences)].filter(Boolean).join('\n');
}

/** A scanned code must match exactly. A typed one can be just the number, if only one tag has it. */
export function findScannedTag(
  tags: Tag[],
  text: string,
  source: 'camera' | 'keyboard',
): Tag | undefined {
  const exactMatch = findTagByCode(tags, text);
  if (exactMatch || source === 'camera' || !/^\d+$/.test(text)) return exactMatch;
  const matches = tags.filter(({ code }) => Number(/\d+$/.exec(code)?.[0]) === Number(text));
  return matches.length === 1 ? matches[0] : undefined;
}
