import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from './types';

// Secure store allows no colon in a key.
const TOKEN_KEY = 'stoopside.token';

export const tokenVault: TokenVault = {
  // A token that can no longer be decrypted means signing in again.
  read: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
  write: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  erase: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
