import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { showErrorToast, showStorageErrorToast } from '@/components/overlay/toasts';
import { getErrorMessage } from '@/constants/errorMessages';
import { useRuntime } from '@/hooks/useRuntime';
import { getErrorCode } from '@/services/api/errors';

import { AuthLayout } from './components/AuthLayout';
import { ProjectList } from './components/ProjectList';

export function ProjectPickerScreen(): ReactElement {
  const { session, account } = useRuntime();
  const { user, projects } = useStore(session);

  function refreshProjects(): void {
    account
      .refreshAccount(user?.id ?? '')
      .catch((error) => showErrorToast('Could not check', getErrorMessage(getErrorCode(error))));
  }

  return (
    <AuthLayout title="Choose a project" subtitle={`Signed in as ${user?.name}`}>
      {projects.length > 0 ? (
        <ProjectList />
      ) : (
        <Notice
          title="You are not on a project yet"
          message="Ask the site office to add you."
          action={{ label: 'Check again', onPress: refreshProjects }}
        />
      )}
      <Button
        variant="link"
        label="Log out of Putlog"
        onPress={() => account.logOut().catch(showStorageErrorToast)}
      />
    </AuthLayout>
  );
}
