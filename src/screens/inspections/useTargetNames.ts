import { useCallback } from 'react';

import type { Inspection } from '@/domain/inspections';
import { joinParts } from '@/domain/text';
import { useRecordMap } from '@/hooks/useRecords';

/** Returns a function that gives "T-0877 · Pipe rack 4", or "Harness 17". */
export function useTargetNames(): (inspection: Inspection) => string {
  const tags = useRecordMap('tags');
  const scaffolds = useRecordMap('scaffolds');
  const assets = useRecordMap('assets');
  return useCallback(
    ({ targetId, scaffoldId, templateName }) =>
      (scaffoldId
        ? joinParts(tags.get(targetId)?.code, scaffolds.get(scaffoldId)?.name)
        : assets.get(targetId)?.name) || templateName,
    [tags, scaffolds, assets],
  );
}
