/** Who is signed in, and to which project. Tokens live in the keychain, not here. */
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isObject } from '@/services/api/errors';
import { createMutex } from '@/services/concurrency';
import type { VersionedStorage } from '@/services/storage/versionedStorage';
import type { Permission, Project, User } from '@/types/api';

const STORAGE_KEY = 'session';

const storedSessionSchema = z.object({
  deviceId: z.string(),
  user: z.custom<User>(isObject).nullable(),
  projects: z.array(z.custom<Project>(isObject)),
  activeProjectId: z.string().nullable(),
  /** Users who logged out and whose tokens are not yet revoked. */
  loggedOutUserIds: z.array(z.string()),
});
type StoredSession = z.infer<typeof storedSessionSchema>;

export interface SessionState extends StoredSession {
  /** Users whose refresh token was refused. Their outbox waits for their password. */
  expiredUserIds: string[];
}

export interface SessionStore extends StoreApi<SessionState> {
  load(): Promise<void>;
  signIn(user: User, projects: Project[]): Promise<void>;
  updateAccount(user: User, projects: Project[]): Promise<void>;
  selectProject(projectId: string): Promise<void>;
  logOut(): Promise<void>;
  forgetLoggedOutUser(userId: string): Promise<void>;
  markExpired(userId: string): void;
}

export function getActiveProject({ projects, activeProjectId }: SessionState): Project | undefined {
  return projects.find((project) => project.id === activeProjectId);
}

const NO_PERMISSIONS: Permission[] = [];

export function getActivePermissions({ user, activeProjectId }: SessionState): Permission[] {
  const membership = user?.memberships.find(({ projectId }) => projectId === activeProjectId);
  return membership?.permissions ?? NO_PERMISSIONS;
}

function chooseProjectId(projects: Project[], currentId: string | null): string | null {
  if (projects.some((project) => project.id === currentId)) return currentId;
  return projects.length === 1 ? (projects[0]?.id ?? null) : null;
}

function excludeId(ids: string[], excludedId: string): string[] {
  return ids.filter((id) => id !== excludedId);
}

export function createSessionStore(storage: VersionedStorage): SessionStore {
  const store = createStore<SessionState>(() => ({
    deviceId: createUuid(),
    user: null,
    projects: [],
    activeProjectId: null,
    loggedOutUserIds: [],
    expiredUserIds: [],
  }));
  const runExclusive = createMutex();

  function commit(getChanges: (state: SessionState) => Partial<SessionState>): Promise<void> {
    return runExclusive(async () => {
      const changes = getChanges(store.getState());
      const stored = storedSessionSchema.parse({ ...store.getState(), ...changes });
      await storage.commit({ [STORAGE_KEY]: stored });
      store.setState(changes);
    });
  }

  return {
    ...store,
    async load() {
      store.setState((await storage.readValue(STORAGE_KEY, storedSessionSchema)) ?? {});
    },
    signIn: (user, projects) =>
      commit((state) => ({
        user,
        projects,
        activeProjectId: chooseProjectId(projects, state.activeProjectId),
        loggedOutUserIds: excludeId(state.loggedOutUserIds, user.id),
        expiredUserIds: excludeId(state.expiredUserIds, user.id),
      })),
    updateAccount: (user, projects) =>
      commit((state) =>
        state.user?.id === user.id
          ? { user, projects, activeProjectId: chooseProjectId(projects, state.activeProjectId) }
          : {},
      ),
    selectProject: (projectId) => commit(() => ({ activeProjectId: projectId })),
    logOut: () =>
      commit(({ user, loggedOutUserIds }) => ({
        user: null,
        projects: [],
        activeProjectId: null,
        loggedOutUserIds: user ? [...loggedOutUserIds, user.id] : loggedOutUserIds,
      })),
    forgetLoggedOutUser: (userId) =>
      commit((state) => ({ loggedOutUserIds: excludeId(state.loggedOutUserIds, userId) })),
    markExpired(userId) {
      const { expiredUserIds } = store.getState();
      if (!expiredUserIds.includes(userId)) {
        store.setState({ expiredUserIds: [...expiredUserIds, userId] });
      }
    },
  };
}
