import { emailSchema, type SocialProvider, type SocialSignInInput } from '@stoopside/contract';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { Refusal } from '../refusal';
import type { AppleAuth } from './appleAuth';
import { sha256 } from './secrets';

export type SocialClientIds = Record<SocialProvider, string[]>;
export type ProviderKeys = Record<SocialProvider, JWTVerifyGetKey>;

export interface SocialIdentity {
  subject: string;
  /** Which of our client ids the token was made for. */
  clientId: string;
  /** Null unless the provider vouches that this person owns the address. */
  email: string | null;
}

export interface IdentityProviders {
  verify: (input: SocialSignInInput, now: Date) => Promise<SocialIdentity>;
  /** Absent where Apple's key is not configured. */
  apple?: AppleAuth;
}

export const publishedKeys: ProviderKeys = {
  apple: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
  google: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
};

const ISSUERS: Record<SocialProvider, string[]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

function refusedToken(): Refusal {
  return new Refusal('social_token_refused', 'That sign-in could not be confirmed. Try again');
}

// What jose raises when the provider's keys come late, not at all, or malformed.
const PROVIDER_FAULTS = [errors.JWKSTimeout.code, errors.JOSEError.code, errors.JWKSInvalid.code];

function explainFailedCheck(error: unknown): Refusal {
  const isTokenAtFault = error instanceof errors.JOSEError && !PROVIDER_FAULTS.includes(error.code);
  if (isTokenAtFault) return refusedToken();
  return new Refusal('unavailable', 'The sign-in provider cannot be reached. Try again soon');
}

function nonceMatches({ provider, nonce }: SocialSignInInput, claims: JWTPayload): boolean {
  if (nonce === undefined) return provider === 'google';
  // The app gives Apple only a hash, so a stolen token does not reveal the nonce that unlocks it.
  return claims.nonce === (provider === 'apple' ? sha256(nonce) : nonce);
}

function vouchedEmail(provider: SocialProvider, claims: JWTPayload): string | null {
  const isVerified = claims.email_verified === true || claims.email_verified === 'true';
  const { data: email } = emailSchema.safeParse(claims.email);
  if (!email || !isVerified) return null;

  // Google checked any other address only once, and it may have changed hands since.
  const isKeptByGoogle = email.endsWith('@gmail.com') || Boolean(claims.hd);
  return provider === 'apple' || isKeptByGoogle ? email : null;
}

export function createIdentityProviders(
  clientIds: SocialClientIds,
  keys: ProviderKeys,
  apple?: AppleAuth,
): IdentityProviders {
  return {
    apple,
    async verify(input, now) {
      const { provider, idToken } = input;
      if (clientIds[provider].length === 0) {
        throw new Refusal('provider_not_configured', 'This way to sign in is not set up');
      }

      const { payload: claims } = await jwtVerify(idToken, keys[provider], {
        algorithms: ['RS256'],
        issuer: ISSUERS[provider],
        audience: clientIds[provider],
        requiredClaims: ['exp'],
        currentDate: now,
      }).catch((error: unknown) => {
        throw explainFailedCheck(error);
      });
      if (!claims.sub || !nonceMatches(input, claims)) throw refusedToken();

      return {
        subject: claims.sub,
        clientId: String(claims.aud),
        email: vouchedEmail(provider, claims),
      };
    },
  };
}
