import {
  AppleAuthenticationScope,
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { SocialCredential } from '../types';

export async function signInWithApple(): Promise<SocialCredential | null> {
  // The token holds only the hash, so a stolen token is of no use without the nonce itself.
  const nonce = randomUUID();
  const credential = await askApple(await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce));
  if (!credential) return null;

  const { identityToken, authorizationCode, fullName } = credential;
  if (!identityToken) throw new Error('Apple returned no identity token');
  const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
  return {
    provider: 'apple',
    idToken: identityToken,
    nonce,
    authorizationCode: authorizationCode ?? undefined,
    name: name || null,
  };
}

async function askApple(hashedNonce: string): Promise<AppleAuthenticationCredential | null> {
  try {
    return await signInAsync({
      nonce: hashedNonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}
