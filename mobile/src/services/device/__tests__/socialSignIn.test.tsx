import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { createSocialSignIn } from '../social/socialSignIn';
import { buildSettings } from './support/settings';

const BOTH_GOOGLE_IDS = { googleWebClientId: 'web-id', googleIosClientId: 'ios-id' };

it.each([
  ['nothing', {}, { ios: [], android: [] }],
  ['Apple', { hasAppleSignIn: true }, { ios: ['apple'], android: [] }],
  ['Google’s web id', { googleWebClientId: 'web-id' }, { ios: [], android: ['google'] }],
  ['both Google ids', BOTH_GOOGLE_IDS, { ios: ['google'], android: ['google'] }],
])('offers only the providers that can work with %s set', (_name, settings, expected) => {
  expect(createSocialSignIn(buildSettings(settings)).providers).toEqual(expected[Platform.OS]);
});

describe('Google', () => {
  const google = NativeModules.RNGoogleSignin;
  const social = createSocialSignIn(buildSettings(BOTH_GOOGLE_IDS));
  let chooseAccount;

  beforeEach(() => {
    let rememberedAccount = null;
    chooseAccount = jest.fn(async () => ({ idToken: 'token', user: { name: 'Maya Okafor' } }));
    google.configure = jest.fn();
    google.playServicesAvailable = async () => true;
    google.signIn = async () => (rememberedAccount ??= await chooseAccount());
    google.signOut = async () => (rememberedAccount = null);
  });

  it('gives the token and the name, and no nonce', async () => {
    expect(await social.signIn('google')).toEqual({
      provider: 'google',
      idToken: 'token',
      name: 'Maya Okafor',
    });
  });

  it('is told the build’s client ids', async () => {
    await social.signIn('google');

    expect(google.configure).toHaveBeenCalledWith({ webClientId: 'web-id', iosClientId: 'ios-id' });
  });

  it('shows the account chooser to the next person too', async () => {
    await social.signIn('google');
    await social.signIn('google');

    expect(chooseAccount).toHaveBeenCalledTimes(2);
  });

  it('gives null when the user backs out', async () => {
    chooseAccount.mockRejectedValue(Object.assign(new Error(), { code: 'cancelled' }));

    expect(await social.signIn('google')).toBeNull();
  });

  it('has a named button', () => {
    const onPress = jest.fn();
    render(<social.Button provider="google" onPress={onPress} />);

    fireEvent.press(screen.getByLabelText('Sign in with Google'));

    expect(onPress).toHaveBeenCalled();
  });
});
