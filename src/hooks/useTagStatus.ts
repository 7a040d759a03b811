/** Show a status only once `useLoadState('tags', 'scaffolds')` is ready. */
import { useMemo } from 'react';

import { groupBy } from '@/domain/collections';
import {
  getDisplayedStatus,
  getScaffoldStatus,
  type ScaffoldStatus,
  type Tag,
  type TagStatus,
} from '@/domain/tagStatus';
import type { RecordMap } from '@/types/api';

import { useRecordMap } from './useRecords';
import { useToday } from './useTime';

export interface TagStatuses {
  today: string;
  /** Includes dismantled tags. */
  getScaffoldTags(scaffoldId: string): readonly Tag[];
  getScaffoldStatus(scaffoldId: string): ScaffoldStatus;
  getDisplayedStatus(tag: Tag): TagStatus;
}

const NO_TAGS: readonly Tag[] = [];
// Every row of a list calls the hook, so all callers share one index for each version of the tags.
const indexCache = new WeakMap<RecordMap<'tags'>, Map<string, Tag[]>>();

function getTagsByScaffold(tags: RecordMap<'tags'>): Map<string, Tag[]> {
  const index = indexCache.get(tags) ?? groupBy(tags.values(), (tag) => tag.scaffoldId);
  indexCache.set(tags, index);
  return index;
}

/** The result changes only when a tag or the date does. */
export function useTagStatuses(): TagStatuses {
  const tags = useRecordMap('tags');
  const today = useToday();
  return useMemo(() => {
    const tagsByScaffold = getTagsByScaffold(tags);
    const getScaffoldTags = (id: string): readonly Tag[] => tagsByScaffold.get(id) ?? NO_TAGS;
    return {
      today,
      getScaffoldTags,
      getScaffoldStatus: (id) => getScaffoldStatus(getScaffoldTags(id), today),
      getDisplayedStatus: (tag) => getDisplayedStatus(tag, getScaffoldTags(tag.scaffoldId), today),
    };
  }, [tags, today]);
}
