import { useCallback } from 'react';

import type { Lease } from '@/domain/leases';
import { useRecordMap } from '@/hooks/useRecords';
import { useSearch, type Search } from '@/hooks/useSearch';

export function useLeaseSearch(leases: Lease[]): Search<Lease> {
  const scaffolds = useRecordMap('scaffolds');
  const getSearchText = useCallback(
    ({ scaffoldId, recipientName }: Lease) => {
      const scaffold = scaffolds.get(scaffoldId);
      return [scaffold?.name, scaffold?.area, scaffold?.workPackId, recipientName].join(' ');
    },
    [scaffolds],
  );
  return useSearch(leases, getSearchText);
}
