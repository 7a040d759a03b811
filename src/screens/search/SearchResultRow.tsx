import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RequisitionRow } from '@/components/requisitions/RequisitionRow';
import { ScaffoldRow } from '@/components/tags/ScaffoldRow';
import { TagRow } from '@/components/tags/TagRow';
import { WorkPackRow } from '@/components/workPacks/WorkPackRow';
import { joinParts } from '@/domain/text';
import { useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import type { RecordOf } from '@/types/api';

import type { SearchGroup } from './useSearchIndexes';

function PersonRow({ person }: { person: RecordOf<'people'> }): ReactElement {
  const { id, name, jobTitle, employeeNumber, isActive } = person;
  const { openRoute } = useRouter();
  return (
    <ListRow
      title={name}
      subtitle={joinParts(isActive ? jobTitle : 'Left the project', `No. ${employeeNumber}`)}
      leading={<Avatar name={name} />}
      onPress={() => openRoute('personDetail', { id })}
    />
  );
}

const RENDERERS: { [Name in SearchGroup]: (record: RecordOf<Name>) => ReactElement } = {
  tags: (tag) => <TagRow tag={tag} />,
  scaffolds: (scaffold) => <ScaffoldRow scaffold={scaffold} />,
  'work-packs': (workPack) => <WorkPackRow workPack={workPack} />,
  requisitions: (requisition) => <RequisitionRow requisition={requisition} />,
  people: (person) => <PersonRow person={person} />,
};

export function SearchResultRow<Name extends SearchGroup>(props: {
  group: Name;
  recordId: string;
}): ReactElement | null {
  const record = useRecord(props.group, props.recordId);
  return record ? RENDERERS[props.group](record) : null;
}
