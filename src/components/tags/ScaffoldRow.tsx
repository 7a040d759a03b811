import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { AREAS } from '@/constants/areas';
import { joinParts } from '@/domain/text';
import { useSendState } from '@/hooks/useOutbox';
import { useLoadState } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useTagStatuses } from '@/hooks/useTagStatus';
import type { RecordOf } from '@/types/api';

import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusTile } from './StatusTile';

export function ScaffoldRow({ scaffold }: { scaffold: RecordOf<'scaffolds'> }): ReactElement {
  const { id, name, area, heightM } = scaffold;
  const { openRoute, canOpenRoute } = useRouter();
  const status = useTagStatuses().getScaffoldStatus(id);
  const isReady = useLoadState('tags', 'scaffolds') === 'ready';
  const isSent = useSendState('scaffolds', id) === 'sent';
  const openScaffold = (): void => openRoute('scaffoldDetail', { id });
  return (
    <ListRow
      title={name}
      subtitle={joinParts(isReady && STATUS_APPEARANCES[status].instruction, area, `${heightM} m`)}
      leading={isReady ? <StatusTile status={status} /> : <IconTile icon={AREAS.scaffolds.icon} />}
      trailing={isSent ? undefined : <SendStateBadge entity="scaffolds" id={id} />}
      onPress={canOpenRoute('scaffoldDetail') ? openScaffold : undefined}
    />
  );
}
