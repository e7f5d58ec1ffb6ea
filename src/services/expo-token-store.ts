import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './token-store';

const TOKEN_KEY = 'auth-token';

export const expoTokenStore: TokenStore = {
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  saveToken: (token) =>
    // Sync runs while the phone is locked during a drive.
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
