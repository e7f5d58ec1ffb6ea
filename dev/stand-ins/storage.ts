import type { KeyValueStorage } from '@/services/services';
import type { TokenStore } from '@/services/token-store';

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Keeps the token unencrypted. Only a phone has a keychain. */
export function createPlainTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    loadToken: () => storage.getItem('token'),
    saveToken: (token) => storage.setItem('token', token),
    deleteToken: () => storage.removeItem('token'),
  };
}
