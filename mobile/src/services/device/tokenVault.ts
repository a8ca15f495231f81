import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from './types';

// Secure store allows no colon in a key.
const TOKEN_KEY = 'stoopside.token';

/** The iOS keychain outlives the app. This mark does not, so a reinstall starts signed out. */
const MARK_KEY = 'stoopside.hasToken';

export const tokenVault: TokenVault = {
  async read() {
    if ((await AsyncStorage.getItem(MARK_KEY)) === null) {
      await SecureStore.deleteItemAsync(TOKEN_KEY);
      return null;
    }
    // A token that can no longer be decrypted means signing in again.
    return SecureStore.getItemAsync(TOKEN_KEY).catch(() => null);
  },

  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(MARK_KEY, 'true');
  },

  async erase() {
    await AsyncStorage.removeItem(MARK_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
