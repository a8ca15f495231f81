/** The token is kept in the secure store, and the account beside it in AsyncStorage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account, SignedIn } from '@stoopside/contract';
import type { TokenVault } from '../../services/device/types';

const ACCOUNT_KEY = 'stoopside.account';

/** A token with no account beside it has outlived a reinstall on iOS, and signs nobody in. */
export async function readStoredSession(vault: TokenVault): Promise<SignedIn | null> {
  const [token, account] = await Promise.all([vault.read(), AsyncStorage.getItem(ACCOUNT_KEY)]);
  return token && account ? { token, user: JSON.parse(account) as Account } : null;
}

export async function storeSession(vault: TokenVault, { token, user }: SignedIn): Promise<void> {
  await vault.write(token);
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(user));
}

export async function eraseStoredSession(vault: TokenVault): Promise<void> {
  await Promise.all([vault.erase(), AsyncStorage.removeItem(ACCOUNT_KEY)]);
}
