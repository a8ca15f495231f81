import type { SocialProvider } from '@stoopside/contract';
import { Platform } from 'react-native';
import type { BuildSettings } from '../../../core/buildSettings';
import type { SocialSignIn } from '../types';
import { signInWithApple } from './apple';
import { signInWithGoogle } from './google';
import { ProviderButton } from './ProviderButton';

export function createSocialSignIn(settings: BuildSettings): SocialSignIn {
  return {
    providers: configuredProviders(settings),
    Button: ProviderButton,
    signIn: (provider) => (provider === 'apple' ? signInWithApple() : signInWithGoogle(settings)),
  };
}

function configuredProviders(settings: BuildSettings): SocialProvider[] {
  if (Platform.OS === 'android') return settings.googleWebClientId ? ['google'] : [];

  const providers: SocialProvider[] = [];
  if (settings.hasAppleSignIn) providers.push('apple');
  if (settings.googleWebClientId && settings.googleIosClientId) providers.push('google');
  return providers;
}
