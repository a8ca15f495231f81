import { requireNativeModule } from 'expo';
import { tokenVault } from '../tokenVault';

const native = requireNativeModule('ExpoSecureStore');
const keychain = new Map();

beforeEach(async () => {
  native.getValueWithKeyAsync = async (key) => keychain.get(key) ?? null;
  native.setValueWithKeyAsync = async (value, key) => keychain.set(key, value);
  native.deleteValueWithKeyAsync = async (key) => keychain.delete(key);
  await tokenVault.write('secret');
});

it('reads back the token', async () => {
  expect(await tokenVault.read()).toBe('secret');
});

it('leaves nothing in the keychain once erased', async () => {
  await tokenVault.erase();

  expect(keychain.size).toBe(0);
});

it('starts signed out when the token cannot be decrypted', async () => {
  native.getValueWithKeyAsync = () => Promise.reject(new Error('Could not decrypt'));

  expect(await tokenVault.read()).toBeNull();
});
