/** Apple's token endpoints. Apple requires an app to revoke the sign-in of a deleted account. */
import type { KeyObject } from 'node:crypto';
import { SECOND_MS } from '@stoopside/contract';
import { SignJWT } from 'jose';
import { z } from 'zod';

const APPLE_URL = 'https://appleid.apple.com';
const TIMEOUT_MS = 5 * SECOND_MS;

/** A Sign in with Apple key, from the team's developer account. */
export interface AppleKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AppleAuth {
  /** Trades the one-time code of a sign-in for its refresh token. */
  fetchRefreshToken: (clientId: string, code: string) => Promise<string>;
  revoke: (clientId: string, refreshToken: string) => Promise<void>;
}

const tokenReplySchema = z.object({ refresh_token: z.string() });

function signClientSecret(
  { teamId, keyId, privateKey }: AppleKey,
  clientId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_URL)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}

export function createAppleAuth(key: AppleKey, appleUrl = APPLE_URL): AppleAuth {
  async function post(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<string> {
    const secret = await signClientSecret(key, clientId);
    const response = await fetch(appleUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.ok) return body;
    // The log keeps an error's code, and drops its message.
    throw Object.assign(new Error(body), { code: `HTTP ${response.status}` });
  }

  return {
    async fetchRefreshToken(clientId, code) {
      const body = await post('/auth/token', clientId, { grant_type: 'authorization_code', code });
      return tokenReplySchema.parse(JSON.parse(body)).refresh_token;
    },
    async revoke(clientId, token) {
      await post('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    },
  };
}
