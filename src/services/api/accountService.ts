/** Signing in and logging out. A logged-out user's token is kept until their outbox is empty. */
import { coalesceCalls, createMutex } from '@/services/concurrency';
import type { OutboxStore } from '@/stores/outboxStore';
import type { SessionStore } from '@/stores/sessionStore';
import type { Project, Schemas, User } from '@/types/api';

import type { ApiClient, ApiRequest } from './apiClient';
import { SESSION_EXPIRED, type AuthorizedApi } from './authorizedApi';
import { getErrorCode, readSuccessBody } from './errors';
import type { TokenVault } from './tokenVault';

const LIST_PROJECTS: ApiRequest = { method: 'GET', path: '/projects' };

export interface AccountService {
  /** Rejects with `ApiError`, and then stores nothing. */
  signIn(username: string, password: string): Promise<void>;
  logOut(): Promise<void>;
  /** Rejects with `ApiError`. */
  changePassword(userId: string, request: Schemas['PasswordChangeRequest']): Promise<void>;
  /** Reloads the user's record and projects. */
  refreshAccount(userId: string): Promise<void>;
  /** Revokes the token of each logged-out user who has nothing left to send. */
  revokeIdleTokens(): Promise<void>;
}

interface Dependencies {
  apiClient: ApiClient;
  api: AuthorizedApi;
  tokenVault: TokenVault;
  session: SessionStore;
  outbox: OutboxStore;
}

export function createAccountService(dependencies: Dependencies): AccountService {
  const { apiClient, api, tokenVault, session, outbox } = dependencies;
  // A revocation must not remove the tokens that a concurrent sign-in stores.
  const runExclusive = createMutex();

  async function isTokenRevoked(userId: string): Promise<boolean> {
    try {
      return (await api.send(userId, { method: 'POST', path: '/auth/logout' })).status === 204;
    } catch (error) {
      return getErrorCode(error) === SESSION_EXPIRED;
    }
  }

  function listIdleUserIds(): string[] {
    const unsentItems = outbox.getState().items.filter((item) => item.state !== 'sent');
    return session
      .getState()
      .loggedOutUserIds.filter((userId) => !unsentItems.some((item) => item.userId === userId));
  }

  const revokeIdleTokens = coalesceCalls(async () => {
    for (const userId of listIdleUserIds()) {
      if (!(await isTokenRevoked(userId))) continue;
      await runExclusive(async () => {
        if (!listIdleUserIds().includes(userId)) return;
        await tokenVault.removeTokens(userId);
        await session.forgetLoggedOutUser(userId);
      });
    }
  });

  return {
    revokeIdleTokens,
    logOut: () => session.logOut(),

    async signIn(username, password) {
      const body = { username, password, deviceId: session.getState().deviceId };
      const { user, ...tokens } = readSuccessBody<Schemas['LoginResponse']>(
        await apiClient.send({ method: 'POST', path: '/auth/login', body }),
      );
      const { items: projects } = readSuccessBody<{ items: Project[] }>(
        await apiClient.send(LIST_PROJECTS, tokens.accessToken),
      );
      await runExclusive(async () => {
        await tokenVault.setTokens(user.id, tokens);
        await session.signIn(user, projects);
      });
    },

    async changePassword(userId, body) {
      const user = await api.fetchJson<User>(userId, {
        method: 'POST',
        path: '/auth/password',
        body,
      });
      await session.updateAccount(user, session.getState().projects);
    },

    async refreshAccount(userId) {
      const [user, page] = await Promise.all([
        api.fetchJson<User>(userId, { method: 'GET', path: '/auth/me' }),
        api.fetchJson<{ items: Project[] }>(userId, LIST_PROJECTS),
      ]);
      await session.updateAccount(user, page.items);
    },
  };
}
