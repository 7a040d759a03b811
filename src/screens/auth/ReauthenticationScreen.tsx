import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';

import { SignInForm } from './components/SignInForm';

export function ReauthenticationScreen(): ReactElement {
  const { name, employeeNumber } = useUser();
  const { goBack } = useRouter();
  return (
    <Screen title="Enter your password" subtitle={`${name} · No. ${employeeNumber}`}>
      <Card>
        <AppText>Your work is safe on this phone. It sends as soon as you sign in again.</AppText>
        <SignInForm fixedUsername={employeeNumber} onSignedIn={goBack} />
      </Card>
    </Screen>
  );
}
