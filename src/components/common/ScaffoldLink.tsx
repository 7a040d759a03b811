import type { ReactElement } from 'react';

import { AREAS } from '@/constants/areas';
import { joinParts } from '@/domain/text';
import { useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** A row that names a scaffold, and opens it if the account may. */
export function ScaffoldLink({ scaffoldId }: { scaffoldId: string }): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const scaffold = useRecord('scaffolds', scaffoldId);
  const openScaffold = (): void => openRoute('scaffoldDetail', { id: scaffoldId });
  return (
    <ListRow
      title={scaffold?.name ?? 'Scaffold'}
      subtitle={joinParts(scaffold?.area, scaffold?.workPackId)}
      leading={<IconTile icon={AREAS.scaffolds.icon} tone={AREAS.scaffolds.tone} />}
      onPress={canOpenRoute('scaffoldDetail') ? openScaffold : undefined}
    />
  );
}
