import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';

import { PasswordChangeForm } from './components/PasswordChangeForm';

export function PasswordChangeScreen(): ReactElement {
  return (
    <Screen title="Change password">
      <Card>
        <PasswordChangeForm user={useUser()} onChanged={useRouter().goBack} />
      </Card>
      <AppText variant="secondary">
        This needs signal. Your other phones then ask for the new password.
      </AppText>
    </Screen>
  );
}
