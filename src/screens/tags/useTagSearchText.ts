import { useCallback } from 'react';

import type { Tag } from '@/domain/tagStatus';
import { useRecordMap } from '@/hooks/useRecords';

export const TAG_SEARCH_PLACEHOLDER = 'Tag, scaffold or area';

export function useTagSearchText(): (tag: Tag) => string {
  const scaffolds = useRecordMap('scaffolds');
  return useCallback(
    ({ code, scaffoldId, entryPoint }) => {
      const scaffold = scaffolds.get(scaffoldId);
      return [code, entryPoint, scaffold?.name, scaffold?.area, scaffold?.workPackId].join(' ');
    },
    [scaffolds],
  );
}
