import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { showStorageErrorToast } from '@/components/overlay/toasts';
import { useRuntime } from '@/hooks/useRuntime';
import type { User } from '@/types/api';

import { AuthLayout } from './components/AuthLayout';
import { PasswordChangeForm } from './components/PasswordChangeForm';

/** Comes between sign-in and Home while the account has a temporary password. */
export function FirstPasswordScreen({ user }: { user: User }): ReactElement {
  const { account } = useRuntime();
  return (
    <AuthLayout title="Choose a password" subtitle={`Signed in as ${user.name}`}>
      <PasswordChangeForm user={user} />
      <Button
        variant="link"
        label="Log out of Putlog"
        onPress={() => account.logOut().catch(showStorageErrorToast)}
      />
    </AuthLayout>
  );
}
