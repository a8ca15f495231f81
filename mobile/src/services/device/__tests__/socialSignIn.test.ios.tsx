import { createHash } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { createSocialSignIn } from '../social/socialSignIn';
import { buildSettings } from './support/settings';

const apple = requireNativeModule('ExpoAppleAuthentication');
const social = createSocialSignIn(buildSettings({ hasAppleSignIn: true }));

function appleAnswers(fullName = { givenName: null, familyName: null }) {
  apple.requestAsync = jest.fn(async () => ({
    user: 'user',
    authorizationCode: 'code',
    identityToken: 'token',
    fullName,
  }));
}

it('gives Apple the SHA-256 of the nonce that it returns', async () => {
  appleAnswers();

  const { nonce } = await social.signIn('apple');

  expect(apple.requestAsync.mock.lastCall[0].nonce).toBe(
    createHash('sha256').update(nonce).digest('hex'),
  );
});

it('uses a new nonce each time', async () => {
  appleAnswers();

  const first = await social.signIn('apple');
  const second = await social.signIn('apple');

  expect(second.nonce).not.toBe(first.nonce);
});

it('passes on the name that Apple gives the first time', async () => {
  appleAnswers({ givenName: 'Maya', familyName: 'Okafor' });

  expect(await social.signIn('apple')).toMatchObject({ idToken: 'token', name: 'Maya Okafor' });
});

it("passes on Apple's one-time code", async () => {
  appleAnswers();

  expect(await social.signIn('apple')).toMatchObject({ authorizationCode: 'code' });
});

it('has no name at later sign-ins', async () => {
  appleAnswers();

  expect(await social.signIn('apple')).toMatchObject({ name: null });
});

it('gives null when the user backs out', async () => {
  apple.requestAsync = () =>
    Promise.reject(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await social.signIn('apple')).toBeNull();
});

it('has a named button', () => {
  const onPress = jest.fn();
  render(<social.Button provider="apple" onPress={onPress} />);

  fireEvent(screen.getByLabelText('Sign in with Apple'), 'buttonPress');

  expect(onPress).toHaveBeenCalled();
});
