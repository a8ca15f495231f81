/** A stand-in on loopback for Apple's and Google's endpoints, built from their documentation. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { SocialProvider } from '@stoopside/contract';
import express, { type Express } from 'express';
import { createRemoteJWKSet, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { createAppleAuth } from '../../server/src/services/appleAuth';
import {
  createIdentityProviders,
  type IdentityProviders,
} from '../../server/src/services/identity';
import { sha256 } from '../../server/src/services/secrets';

export const ISSUERS = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
};
export const CLIENT_IDS = { apple: ['apple-client'], google: ['google-client'] };
export const NONCE = 'only-this-phone-knows';
const TEAM = { teamId: 'TEAM123456', keyId: 'KEY1234567' };

type Form = Record<string, string | undefined>;

/** The claims of a sound ID token for a new person, unless told otherwise. */
export function claimsOf(provider: SocialProvider, claims: JWTPayload = {}): JWTPayload {
  return {
    iss: ISSUERS[provider],
    aud: CLIENT_IDS[provider][0],
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 600,
    nonce: provider === 'apple' ? sha256(NONCE) : NONCE,
    ...claims,
  };
}

export function refreshTokenFor(code: string): string {
  return `refresh.${code}`;
}

export class ProviderStandIn {
  /** While set, every endpoint fails in this way. */
  trouble: 'hangs up' | 'answers 502' | 'answers nonsense' | null = null;
  private signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  private signingKeyId = randomUUID();
  private readonly teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly unusedCodes = new Set<string>();
  private readonly revokedTokens = new Set<string>();
  private readonly server = this.createApp().listen(0, '127.0.0.1');

  static async start(): Promise<ProviderStandIn> {
    const standIn = new ProviderStandIn();
    await once(standIn.server, 'listening');
    return standIn;
  }

  stop(): void {
    this.server.close();
  }

  /** The server's real identity service, pointed here, with no keys fetched yet. */
  createIdentity(clientIds = CLIENT_IDS): IdentityProviders {
    const url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    const keys = {
      apple: createRemoteJWKSet(new URL('/auth/keys', url)),
      google: createRemoteJWKSet(new URL('/oauth2/v3/certs', url)),
    };
    const apple = createAppleAuth({ ...TEAM, privateKey: this.teamKey.privateKey }, url);
    return createIdentityProviders(clientIds, keys, apple);
  }

  sign(claims: JWTPayload, key = this.signingKey.privateKey): Promise<string> {
    return new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid: this.signingKeyId })
      .sign(key);
  }

  rotateKey(): void {
    this.signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
    this.signingKeyId = randomUUID();
  }

  /** The one-time code that Apple gives a phone along with its ID token. */
  issueCode(): string {
    const code = randomUUID();
    this.unusedCodes.add(code);
    return code;
  }

  /** Whether the sign-in that began with this code has been revoked. */
  isRevoked(code: string): boolean {
    return this.revokedTokens.has(refreshTokenFor(code));
  }

  private async isKnownClient({ client_id = '', client_secret = '' }: Form): Promise<boolean> {
    const secret = await jwtVerify(client_secret, this.teamKey.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM.teamId,
      subject: client_id,
      audience: ISSUERS.apple,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    return secret?.protectedHeader.kid === TEAM.keyId && CLIENT_IDS.apple.includes(client_id);
  }

  private createApp(): Express {
    const app = express().use(express.urlencoded());

    app.use((request, response, next) => {
      if (this.trouble === 'hangs up') request.socket.destroy();
      else if (this.trouble === 'answers 502') response.sendStatus(502);
      else if (this.trouble === 'answers nonsense') response.json({});
      else next();
    });

    app.get(['/auth/keys', '/oauth2/v3/certs'], (_request, response) => {
      const key = this.signingKey.publicKey.export({ format: 'jwk' });
      response.json({ keys: [{ ...key, kid: this.signingKeyId, alg: 'RS256', use: 'sig' }] });
    });

    app.post(['/auth/token', '/auth/revoke'], async (request, response, next) => {
      if (await this.isKnownClient(request.body as Form)) next();
      else response.status(400).json({ error: 'invalid_client' });
    });

    app.post('/auth/token', (request, response) => {
      const { grant_type, code = '' } = request.body as Form;
      if (grant_type !== 'authorization_code' || !this.unusedCodes.delete(code)) {
        response.status(400).json({ error: 'invalid_grant' });
        return;
      }
      response.json({
        token_type: 'Bearer',
        access_token: randomUUID(),
        refresh_token: refreshTokenFor(code),
      });
    });

    app.post('/auth/revoke', (request, response) => {
      const { token = '', token_type_hint } = request.body as Form;
      if (token_type_hint === 'refresh_token') this.revokedTokens.add(token);
      response.end();
    });

    return app;
  }
}
