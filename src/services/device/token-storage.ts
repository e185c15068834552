import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../storage';

const TOKEN_KEY = 'session-token';

export const tokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  // A backup must not carry the session to another phone.
  saveToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
