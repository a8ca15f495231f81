/** The token is kept in the secure store, and the account beside it in AsyncStorage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account, SignedIn } from '@stoopside/contract';
import type { TokenVault } from '../../services/device/types';

const ACCOUNT_KEY = 'stoopside.account';

/** A token with no account signs nobody in. It is left from a sign-out, or from a reinstall on iOS. */
export async function readStoredSession(vault: TokenVault): Promise<SignedIn | null> {
  const [token, account] = await Promise.all([vault.read(), AsyncStorage.getItem(ACCOUNT_KEY)]);
  return token && account ? { token, user: JSON.parse(account) as Account } : null;
}

export async function storeSession(vault: TokenVault, { token, user }: SignedIn): Promise<void> {
  await vault.write(token);
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(user));
}

export function eraseStoredAccount(): Promise<void> {
  return AsyncStorage.removeItem(ACCOUNT_KEY);
}

/** Leaves the vault alone if someone else has signed in since. */
export async function eraseStoredToken(vault: TokenVault, token: string): Promise<void> {
  if ((await vault.read()) === token) await vault.erase();
}
