import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useMemo, type ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { SendStateNotice } from '@/components/common/SendState';
import { useSendState } from '@/hooks/useOutbox';
import { useRecords } from '@/hooks/useRecords';

interface Props {
  scaffoldId: string;
  /** Shown when no event of the scaffold is unsent. */
  children: ReactElement;
}

/** Says that a status change or an inspection of the scaffold has not reached other phones. */
export function UnsentEventNotice({ scaffoldId, children }: Props): ReactElement {
  const changes = useRecords('tag-status-changes');
  const inspections = useRecords('inspections');
  const [change, inspection] = useMemo(
    () =>
      [changes, inspections].map((events) =>
        events.find((event) => event.revision === 0 && event.scaffoldId === scaffoldId),
      ),
    [changes, inspections, scaffoldId],
  );
  const entity = change ? 'tag-status-changes' : 'inspections';
  const event = change ?? inspection;
  const sendState = useSendState(entity, event?.id);
  if (!event) return children;
  if (sendState === 'failed') return <SendStateNotice entity={entity} id={event.id} />;
  return (
    <Notice
      icon={CloudUpload}
      title="Waiting to send"
      message="Other phones show the old status until you have signal. Update the physical tags."
    />
  );
}
