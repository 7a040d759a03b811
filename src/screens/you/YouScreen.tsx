import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { useUser } from '@/hooks/useSession';

import { AccountSection } from './components/AccountSection';

export function YouScreen(): ReactElement {
  const { name, employeeNumber } = useUser();
  return (
    <Screen title={name} subtitle={`No. ${employeeNumber}`}>
      <AccountSection />
    </Screen>
  );
}
