import * as SecureStore from 'expo-secure-store';

import type { Credentials } from './credentials-types';

const TOKEN_KEY = 'session-token';

let currentToken: string | null = null;

export const credentials: Credentials = {
  // The native cookie jar would keep a second copy of the token, outside secure storage.
  cookieMode: 'omit',

  getHeaders(): Record<string, string> {
    return currentToken ? { Authorization: `Bearer ${currentToken}` } : {};
  },

  getToken: () => currentToken,

  async restore(hasStoredUser) {
    // The iOS keychain survives a reinstall, whereas the stored user does not.
    if (!hasStoredUser) await SecureStore.deleteItemAsync(TOKEN_KEY);
    currentToken = await SecureStore.getItemAsync(TOKEN_KEY);
    return currentToken !== null;
  },

  async save(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    currentToken = token;
  },

  async clear() {
    currentToken = null;
    await SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
