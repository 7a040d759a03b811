import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { summarizeInspection, type Inspection } from '@/domain/inspections';
import { joinParts } from '@/domain/text';
import { useSendState } from '@/hooks/useOutbox';
import { usePersonNames } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats } from '@/hooks/useTime';

import { ANSWER_APPEARANCES } from './answerAppearance';

interface Props {
  inspection: Inspection;
  /** For a list that mixes targets. */
  targetName?: string;
}

export function InspectionRow({ inspection, targetName }: Props): ReactElement {
  const { id, result, at, createdBy } = inspection;
  const { openRoute } = useRouter();
  const { formatDateTime } = useDateFormats();
  const getName = usePersonNames();
  const isSent = useSendState('inspections', id) === 'sent';
  const { icon, tone } = ANSWER_APPEARANCES[result];
  return (
    <ListRow
      title={targetName ?? summarizeInspection(inspection)}
      subtitle={joinParts(
        targetName && (result === 'fail' ? 'Failed' : 'Passed'),
        formatDateTime(at),
        getName(createdBy),
      )}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={isSent ? undefined : <SendStateBadge entity="inspections" id={id} />}
      onPress={() => openRoute('inspectionDetail', { id })}
    />
  );
}
