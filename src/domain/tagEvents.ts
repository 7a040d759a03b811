/** How events change a scaffold's tags. The server's `tags/rules.py` has the same rules. */
import type { Project, RecordOf } from '@/types/api';

import { isActive, STATUS_SEVERITY, type Tag, type TagColour } from './tagStatus';
import { addDays, getLocalDate } from './time';
import { MAX_LONG_TEXT_LENGTH } from './validation';

export type StatusChange = Pick<
  RecordOf<'tag-status-changes'>,
  'id' | 'tagId' | 'colour' | 'status' | 'reason' | 'clearedRestrictionIds'
>;
export type InspectionEvent = Pick<RecordOf<'inspections'>, 'id' | 'result' | 'at' | 'createdBy'>;
type ExpirySettings = Pick<Project, 'timeZone' | 'inspectionIntervalDays'>;

export function computeExpiry(project: ExpirySettings, inspectedAt: string): string {
  return addDays(getLocalDate(inspectedAt, project.timeZone), project.inspectionIntervalDays);
}

export function isRelaxing(tag: Tag, colour: TagColour): boolean {
  return STATUS_SEVERITY[colour] < STATUS_SEVERITY[tag.colour];
}

/** The restrictions in force on any active tag among `tags`. */
export function listRestrictionIds(tags: readonly Tag[]): string[] {
  return [...new Set(tags.filter(isActive).flatMap((tag) => tag.restrictionIds))];
}

/** Adds the restrictions to an active tag, unless `colour` is green or less strict than its own. */
export function restrictTag(tag: Tag, colour: TagColour, ids: string[], precautions = ''): Tag {
  if (!isActive(tag) || colour === 'green' || isRelaxing(tag, colour)) return tag;
  const hasNewPrecautions = colour === 'yellow' && !tag.precautions.includes(precautions);
  return {
    ...tag,
    colour,
    restrictionIds: [...new Set([...tag.restrictionIds, ...ids])],
    precautions: hasNewPrecautions
      ? `${tag.precautions}\n${precautions}`.trim().slice(-MAX_LONG_TEXT_LENGTH)
      : tag.precautions,
  };
}

/** A dismantled tag passes each restriction that its dismantler had not seen to the others. */
export function applyStatusChange(scaffoldTags: Tag[], change: StatusChange): Tag[] {
  const { id, colour, status, reason, clearedRestrictionIds } = change;
  const target = scaffoldTags.find((tag) => tag.id === change.tagId);
  if (!target) return scaffoldTags;
  const unseenIds = target.restrictionIds.filter((other) => !clearedRestrictionIds.includes(other));

  if (!isActive(target)) {
    if (status === 'dismantled') return scaffoldTags;
    return scaffoldTags.map((tag) => restrictTag(tag, colour, [id], reason));
  }
  if (status === 'dismantled') {
    return scaffoldTags.map((tag) => {
      if (tag === target) return { ...restrictTag(tag, colour, [id]), status };
      if (unseenIds.length === 0) return tag;
      return restrictTag(tag, target.colour, unseenIds, target.precautions);
    });
  }
  const precautions = colour === 'green' ? '' : target.precautions;
  const base: Tag =
    isRelaxing(target, colour) && unseenIds.length === 0
      ? { ...target, colour: 'green', restrictionIds: [], precautions }
      : target;
  return scaffoldTags.map((tag) =>
    tag === target ? restrictTag(base, colour, [id], reason) : tag,
  );
}

/** An inspection covers the whole scaffold. A pass renews its tags and changes no colour. */
export function applyInspection(
  project: ExpirySettings,
  scaffoldTags: Tag[],
  { id, result, at, createdBy }: InspectionEvent,
): Tag[] {
  const expiry = computeExpiry(project, at);
  return scaffoldTags.map((tag) => {
    if (!isActive(tag)) return tag;
    const isLatest = (tag.lastInspectedAt ?? '') <= at;
    const dated = isLatest ? { ...tag, lastInspectedAt: at, lastInspectedBy: createdBy } : tag;
    if (result === 'fail') return restrictTag(dated, 'red', [id]);
    return expiry > tag.expiresAt ? { ...dated, expiresAt: expiry } : dated;
  });
}

/** The changes by `userId` that the server did not apply, while their tags are still stricter. */
export function listUnappliedChanges(
  changes: Iterable<RecordOf<'tag-status-changes'>>,
  tags: ReadonlyMap<string, Tag>,
  userId: string,
): RecordOf<'tag-status-changes'>[] {
  const latestByTag = new Map<string, RecordOf<'tag-status-changes'>>();
  for (const change of changes) {
    const isLatest = change.at >= (latestByTag.get(change.tagId)?.at ?? '');
    if (change.createdBy === userId && isLatest) latestByTag.set(change.tagId, change);
  }
  return [...latestByTag.values()].filter(({ isApplied, tagId, colour }) => {
    const tag = tags.get(tagId);
    return !isApplied && tag !== undefined && isActive(tag) && isRelaxing(tag, colour);
  });
}
