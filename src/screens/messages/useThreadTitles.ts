import { useCallback } from 'react';

import { formatRequisitionCode } from '@/domain/requisitions';
import { joinParts } from '@/domain/text';
import type { ThreadParent } from '@/domain/threads';
import { useRecordMap } from '@/hooks/useRecords';

export interface ThreadTitle {
  title: string;
  subtitle: string;
}

export function useThreadTitles(): (parent: ThreadParent) => ThreadTitle {
  const scaffolds = useRecordMap('scaffolds');
  const requisitions = useRecordMap('requisitions');
  return useCallback(
    ({ parentType, parentId }) => {
      if (parentType === 'scaffold') {
        const scaffold = scaffolds.get(parentId);
        return {
          title: scaffold?.name ?? 'Scaffold',
          subtitle: joinParts('Scaffold', scaffold?.area),
        };
      }
      const requisition = requisitions.get(parentId);
      return {
        title: requisition?.purpose ?? 'Requisition',
        subtitle: joinParts(
          (requisition && formatRequisitionCode(requisition)) ?? 'Requisition',
          requisition?.workPackId,
        ),
      };
    },
    [scaffolds, requisitions],
  );
}
