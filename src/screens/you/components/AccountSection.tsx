import Factory from 'lucide-react-native/icons/factory';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';

import { ListCard, Section } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useModals } from '@/components/overlay/ModalHost';
import { showStorageErrorToast } from '@/components/overlay/toasts';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { useProject } from '@/hooks/useSession';

export function AccountSection(): ReactElement {
  const { account } = useRuntime();
  const { openRoute } = useRouter();
  const { confirm } = useModals();
  const project = useProject();

  async function logOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Log out of Putlog?',
      message:
        'This does not sign you out of the site. Unsent work still sends under your name. You need signal to log in again.',
      confirmLabel: 'Log out',
    });
    if (isConfirmed) await account.logOut().catch(showStorageErrorToast);
  }

  return (
    <Section title="This phone">
      <ListCard>
        <ListRow
          title="Switch project"
          subtitle={project.name}
          leading={<IconTile icon={Factory} />}
          onPress={() => openRoute('projectSwitch')}
        />
        <ListRow
          title="Log out of Putlog"
          subtitle="Does not sign you out of the site"
          leading={<IconTile icon={Power} />}
          onPress={logOut}
        />
      </ListCard>
    </Section>
  );
}
