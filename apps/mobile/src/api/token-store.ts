import type { SecureStore } from '../platform/service-adapters';
import { TokenStoreError } from './errors';

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

/** Each user has their own keychain entry, so a shared phone never sends one person's reports as another's. */
export function createTokenStore(secureStore: SecureStore, userId: string): TokenStore {
  const key = `tokens.${userId}`;
  function throwStoreError(cause: unknown): never {
    throw new TokenStoreError(`Secure storage is unavailable for key ${key}`, { cause });
  }
  return {
    async loadTokens() {
      const text = await secureStore.getItem(key).catch(throwStoreError);
      return text === null ? null : (JSON.parse(text) as Tokens);
    },
    saveTokens: (tokens) => secureStore.setItem(key, JSON.stringify(tokens)).catch(throwStoreError),
    deleteTokens: () => secureStore.deleteItem(key).catch(throwStoreError),
  };
}
