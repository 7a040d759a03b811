import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { useRouter } from '@/hooks/useRoutes';

import { ProjectList } from './components/ProjectList';

export function ProjectSwitchScreen(): ReactElement {
  return (
    <Screen title="Switch project">
      <ProjectList onKeepProject={useRouter().goBack} />
      <AppText variant="secondary">
        Unsent work from every project keeps sending. A project needs signal the first time you open
        it on this phone.
      </AppText>
    </Screen>
  );
}
