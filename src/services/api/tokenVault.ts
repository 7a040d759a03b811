import type { Keychain } from '@/device/types';
import type { Schemas } from '@/types/api';

export type Tokens = Pick<Schemas['LoginResponse'], 'accessToken' | 'refreshToken'>;

/** Each user's tokens, in the keychain and cached in memory. */
export interface TokenVault {
  getTokens(userId: string): Promise<Tokens | null>;
  setTokens(userId: string, tokens: Tokens): Promise<void>;
  removeTokens(userId: string): Promise<void>;
}

export function createTokenVault(keychain: Keychain): TokenVault {
  const tokensByUserId = new Map<string, Tokens>();
  const getSecretName = (userId: string): string => `putlog.tokens.${userId}`;

  return {
    async getTokens(userId) {
      if (!tokensByUserId.has(userId)) {
        const secret = await keychain.getSecret(getSecretName(userId));
        if (secret && !tokensByUserId.has(userId)) tokensByUserId.set(userId, JSON.parse(secret));
      }
      return tokensByUserId.get(userId) ?? null;
    },
    async setTokens(userId, tokens) {
      await keychain.setSecret(getSecretName(userId), JSON.stringify(tokens));
      tokensByUserId.set(userId, tokens);
    },
    async removeTokens(userId) {
      await keychain.removeSecret(getSecretName(userId));
      tokensByUserId.delete(userId);
    },
  };
}
