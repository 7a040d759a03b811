import { useMemo } from 'react';

import { createSearchIndex, type SearchEntry, type SearchIndex } from '@/domain/projectSearch';
import { formatRequisitionCode, getRequisitionSearchText } from '@/domain/requisitions';
import { useRecordMap } from '@/hooks/useRecords';
import { usePermission } from '@/hooks/useSession';
import type { EntityName, Permission, RecordMap, RecordOf } from '@/types/api';

/** What search covers, in the order of its results. */
export const SEARCH_GROUPS = {
  tags: { label: 'Tags', permission: 'tags:read' },
  scaffolds: { label: 'Scaffolds', permission: 'scaffolds:read' },
  'work-packs': { label: 'Work packs', permission: 'work_packs:read' },
  requisitions: { label: 'Requisitions', permission: 'requisitions:read' },
  people: { label: 'People', permission: 'people:read' },
} as const satisfies { [Name in EntityName]?: { label: string; permission: Permission } };

export type SearchGroup = keyof typeof SEARCH_GROUPS;

const DESCRIBERS: {
  [Name in SearchGroup]: (
    record: RecordOf<Name>,
    scaffolds: RecordMap<'scaffolds'>,
  ) => Omit<SearchEntry, 'id'>;
} = {
  tags: ({ code, scaffoldId }, scaffolds) => ({
    code,
    text: scaffolds.get(scaffoldId)?.name ?? '',
  }),
  scaffolds: ({ name, area }) => ({ text: `${name} ${area}` }),
  'work-packs': ({ id, scope, buildType }) => ({ code: id, text: `${scope} ${buildType}` }),
  requisitions: (requisition, scaffolds) => ({
    code: formatRequisitionCode(requisition),
    text: getRequisitionSearchText(requisition, scaffolds),
  }),
  people: ({ employeeNumber, name, jobTitle }) => ({
    code: employeeNumber,
    text: `${name} ${jobTitle}`,
  }),
};

function useSearchIndex<Name extends SearchGroup>(group: Name): SearchIndex | undefined {
  const canRead = usePermission(SEARCH_GROUPS[group].permission);
  const records = useRecordMap(group);
  const scaffolds = useRecordMap('scaffolds');
  return useMemo(() => {
    if (!canRead) return undefined;
    const entries = Array.from(records.values(), (record) => ({
      id: record.id,
      ...DESCRIBERS[group](record, scaffolds),
    }));
    return createSearchIndex(entries);
  }, [canRead, group, records, scaffolds]);
}

/** The index of each group that the account may read. */
export function useSearchIndexes(): { group: SearchGroup; index: SearchIndex }[] {
  const indexes: Record<SearchGroup, SearchIndex | undefined> = {
    tags: useSearchIndex('tags'),
    scaffolds: useSearchIndex('scaffolds'),
    'work-packs': useSearchIndex('work-packs'),
    requisitions: useSearchIndex('requisitions'),
    people: useSearchIndex('people'),
  };
  return (Object.keys(indexes) as SearchGroup[]).flatMap((group) => {
    const index = indexes[group];
    return index ? [{ group, index }] : [];
  });
}
