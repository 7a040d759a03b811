import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement, ReactNode } from 'react';

import { useSendState } from '@/hooks/useOutbox';
import { useRouter } from '@/hooks/useRoutes';
import type { EntityName } from '@/types/api';

import { Badge } from './Badge';
import { Notice } from './Notice';

interface Props {
  entity: EntityName;
  id: string;
}

/** For a list row: marks an unsent record, and shows `children` once it is sent. */
export function SendStateBadge(props: Props & { children?: ReactNode }): ReactNode {
  const sendState = useSendState(props.entity, props.id);
  if (sendState === 'failed') return <Badge label="Not sent" tone="red" icon={CircleAlert} />;
  if (sendState === 'waiting') return <Badge label="Waiting" tone="yellow" icon={CloudUpload} />;
  return props.children;
}

/** For a detail screen. */
export function SendStateNotice({ entity, id }: Props): ReactElement | null {
  const sendState = useSendState(entity, id);
  const { openRoute } = useRouter();
  if (sendState === 'sent') return null;
  if (sendState === 'waiting') {
    return (
      <Notice
        icon={CloudUpload}
        title="Waiting to send"
        message="It is on this phone, and sends by itself when you have signal."
      />
    );
  }
  return (
    <Notice
      icon={CircleAlert}
      tone="red"
      title="Your change was not sent"
      action={{ label: 'Open Outbox', onPress: () => openRoute('outbox') }}
    />
  );
}
