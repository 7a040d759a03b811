import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';

import { useDevice, useRuntime } from '@/hooks/useRuntime';
import { ActiveSessionContext } from '@/hooks/useSession';
import { FirstPasswordScreen } from '@/screens/auth/FirstPasswordScreen';
import { LaunchScreen } from '@/screens/auth/LaunchScreen';
import { ProjectPickerScreen } from '@/screens/auth/ProjectPickerScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { isSameScope } from '@/stores/cacheStore';
import { getActivePermissions, getActiveProject } from '@/stores/sessionStore';

import { AppNavigator } from './AppNavigator';
import { parseLink, type Link } from './links';

/** Holds the online-only reads of one user and project, and drops them when either changes. */
function QueryScope({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function usePendingLink(): [Link | null, () => void] {
  const { links } = useDevice();
  const [link, setLink] = useState<Link | null>(null);
  useEffect(() => {
    const handleUrl = (url: string | null): void => setLink(parseLink(url ?? ''));
    void links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);
  return [link, useCallback(() => setLink(null), [])];
}

/** Nothing past this component renders without an account and a project. */
export function SessionGate(): ReactElement {
  const { session, cache } = useRuntime();
  const user = useStore(session, (state) => state.user);
  const project = useStore(session, getActiveProject);
  const permissions = useStore(session, getActivePermissions);
  const cacheScope = useStore(cache, (state) => state.scope);
  const [pendingLink, clearPendingLink] = usePendingLink();
  const activeSession = useMemo(
    () => (user && project ? { user, project, permissions } : null),
    [user, project, permissions],
  );

  if (!user) return <SignInScreen />;
  if (user.mustChangePassword) return <FirstPasswordScreen user={user} />;
  if (!project) return <ProjectPickerScreen />;
  if (!isSameScope(cacheScope, { userId: user.id, projectId: project.id })) return <LaunchScreen />;
  return (
    <ActiveSessionContext value={activeSession}>
      <QueryScope key={`${user.id}/${project.id}`}>
        <AppNavigator pendingLink={pendingLink} onLinkOpened={clearPendingLink} />
      </QueryScope>
    </ActiveSessionContext>
  );
}
