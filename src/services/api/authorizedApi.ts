/** Sends requests under a given user's token, with one shared refresh after a 401. */
import type { SessionStore } from '@/stores/sessionStore';
import type { StatusStore } from '@/stores/statusStore';
import type { Schemas } from '@/types/api';

import type { ApiClient, ApiRequest, ApiResponse } from './apiClient';
import { ApiError, readErrorBody, readSuccessBody } from './errors';
import type { TokenVault, Tokens } from './tokenVault';

export const SESSION_EXPIRED = 'session_expired';

type AuthorizedCall = (accessToken: string) => Promise<ApiResponse>;

export interface AuthorizedApi {
  /** Rejects with code `session_expired` when the user must enter their password again. */
  call(userId: string, send: AuthorizedCall): Promise<ApiResponse>;
  send(userId: string, request: ApiRequest): Promise<ApiResponse>;
  /** Returns the body of a successful response, and throws `ApiError` for any other. */
  fetchJson<Body>(userId: string, request: ApiRequest): Promise<Body>;
}

interface Dependencies {
  apiClient: ApiClient;
  tokenVault: TokenVault;
  session: SessionStore;
  status: StatusStore;
}

export function createAuthorizedApi(dependencies: Dependencies): AuthorizedApi {
  const { apiClient, tokenVault, session, status } = dependencies;
  const refreshesByUserId = new Map<string, Promise<string>>();

  function expireSession(userId: string): never {
    session.markExpired(userId);
    throw new ApiError(SESSION_EXPIRED, `user ${userId} has no valid refresh token`);
  }

  async function getTokens(userId: string): Promise<Tokens> {
    return (await tokenVault.getTokens(userId)) ?? expireSession(userId);
  }

  async function refreshAccessToken(userId: string, rejectedToken: string): Promise<string> {
    const { accessToken: storedToken, refreshToken } = await getTokens(userId);
    if (storedToken !== rejectedToken) return storedToken;

    const body = { refreshToken };
    const response = await apiClient.send({ method: 'POST', path: '/auth/refresh', body });
    const latestTokens = await getTokens(userId);
    // The user signed in again while the refresh was in flight.
    if (latestTokens.refreshToken !== refreshToken) return latestTokens.accessToken;
    if (readErrorBody(response).code === 'invalid_token') expireSession(userId);

    const { accessToken } = readSuccessBody<Schemas['RefreshResponse']>(response);
    await tokenVault.setTokens(userId, { accessToken, refreshToken });
    return accessToken;
  }

  function joinRefresh(userId: string, rejectedToken: string): Promise<string> {
    const refresh =
      refreshesByUserId.get(userId) ??
      refreshAccessToken(userId, rejectedToken).finally(() => refreshesByUserId.delete(userId));
    refreshesByUserId.set(userId, refresh);
    return refresh;
  }

  async function call(userId: string, send: AuthorizedCall): Promise<ApiResponse> {
    const { accessToken } = await getTokens(userId);
    let response = await send(accessToken);
    if (response.status === 401) response = await send(await joinRefresh(userId, accessToken));
    if (response.serverTime) status.recordServerTime(response.serverTime);
    return response;
  }

  const send: AuthorizedApi['send'] = (userId, request) =>
    call(userId, (accessToken) => apiClient.send(request, accessToken));

  return {
    call,
    send,
    fetchJson: async (userId, request) => readSuccessBody(await send(userId, request)),
  };
}
