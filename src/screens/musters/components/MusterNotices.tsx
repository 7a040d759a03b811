import CloudOff from 'lucide-react-native/icons/cloud-off';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { isStored, type Muster } from '@/domain/musters';
import { useCacheAge } from '@/hooks/useCacheAge';
import { useSendState } from '@/hooks/useOutbox';
import { useRouter } from '@/hooks/useRoutes';

/** Says what other phones have not been told yet. */
export function UnsentMusterNotice({ muster }: { muster: Muster }): ReactElement | null {
  const { openRoute } = useRouter();
  const sendState = useSendState('musters', muster.id);
  if (!isStored(muster)) {
    return (
      <Notice
        tone="red"
        icon={TriangleAlert}
        title="This muster is only on your phone"
        message="Nobody has been alerted. Use the site alarm. Putlog keeps trying to send it."
      />
    );
  }
  if (sendState === 'failed' && muster.status === 'active') {
    return (
      <Notice
        tone="red"
        icon={TriangleAlert}
        title="The muster was not ended"
        action={{ label: 'See why', onPress: () => openRoute('outbox') }}
      />
    );
  }
  if (sendState !== 'waiting' || muster.status === 'active') return null;
  return (
    <Notice
      icon={CloudOff}
      title="The all clear is not sent yet"
      message="Other phones still show the muster. Give the all clear on site."
    />
  );
}

/** The age of the phone's list of people. It becomes a warning when the list may be stale. */
export function RosterAge(): ReactElement {
  const { ageText, isCurrent } = useCacheAge();
  const title = `List updated ${ageText}`;
  if (isCurrent) return <AppText variant="secondary">{title}</AppText>;
  const message = 'Later sign-ins and other phones’ check-ins are not on it.';
  return <Notice icon={CloudOff} title={title} message={message} />;
}

export function NoMusterScreen({ title }: { title: string }): ReactElement {
  const { replaceRoute, canOpenRoute } = useRouter();
  return (
    <Screen title={title} isScrollable={false}>
      <EmptyState
        icon={Siren}
        title="No muster on this phone"
        message="An alert may not have reached it. If you hear the siren, follow it."
        action={
          canOpenRoute('musters') && {
            label: 'See past musters',
            onPress: () => replaceRoute('musters'),
          }
        }
      />
    </Screen>
  );
}
