/** What the writes that change tags share. */
import { groupBy } from '@/domain/collections';
import type { Tag } from '@/domain/tagStatus';
import type { EntityName, RecordMap } from '@/types/api';

const RESTRICTION_ENTITIES = ['tags', 'tag-status-changes', 'inspections'] as const;

// One overlay pass gives every effect the same map. A tag never moves and is never deleted, so the
// index stays valid until the map's size changes.
const indexCache = new WeakMap<RecordMap<'tags'>, { size: number; groups: Map<string, Tag[]> }>();

function listScaffoldTags(tags: RecordMap<'tags'>, scaffoldId: string): Tag[] {
  let index = indexCache.get(tags);
  if (index?.size !== tags.size) {
    index = { size: tags.size, groups: groupBy(tags.values(), (tag) => tag.scaffoldId) };
    indexCache.set(tags, index);
  }
  return (index.groups.get(scaffoldId) ?? []).flatMap(({ id }) => tags.get(id) ?? []);
}

/** Returns the scaffold's tags that `update` changes. */
export function updateScaffoldTags(
  tags: RecordMap<'tags'>,
  scaffoldId: string | null | undefined,
  update: (scaffoldTags: Tag[]) => Tag[],
): Tag[] {
  return update(listScaffoldTags(tags, scaffoldId ?? '')).filter((tag) => tag !== tags.get(tag.id));
}

/** Makes a relaxing event wait for the unsent restrictions that it clears, of whichever entity. */
export function listRestrictionReferences(ids: string[]): { entity: EntityName; id: string }[] {
  return ids.flatMap((id) => RESTRICTION_ENTITIES.map((entity) => ({ entity, id })));
}
