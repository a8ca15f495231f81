import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { BuildSettings } from '../../../core/buildSettings';
import type { SocialCredential } from '../types';

export async function signInWithGoogle(settings: BuildSettings): Promise<SocialCredential | null> {
  GoogleSignin.configure({
    webClientId: settings.googleWebClientId ?? undefined,
    iosClientId: settings.googleIosClientId ?? undefined,
  });
  await GoogleSignin.hasPlayServices();
  // Google would otherwise skip its account chooser and sign in whoever used this phone last.
  await GoogleSignin.signOut();

  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  const { idToken, user } = response.data;
  if (!idToken) throw new Error('Google returned no identity token');
  return { provider: 'google', idToken, name: user.name };
}
