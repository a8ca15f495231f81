import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { MINUTE_MS, type SignedIn, type SocialProvider } from '@stoopside/contract';
import { createUser, HttpClient } from '@stoopside/dev/testing';
import {
  claimsOf,
  CLIENT_IDS,
  ISSUERS,
  NONCE,
  ProviderStandIn,
  refreshTokenFor,
} from '@stoopside/dev/testing/identityProviders';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import * as jose from 'jose';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { dumpDatabase } from '../../../__tests__/storage';
import { sha256 } from '../../../services/secrets';
import { runCommand } from '../../operator/commandLine';

const REFUSED = { status: 401, code: 'social_token_refused' };

const providers = await ProviderStandIn.start();
const server = await useTestServer();

beforeEach(() => {
  providers.trouble = null;
  server.context.identity = providers.createIdentity();
});
afterEach(() => void vi.useRealTimers());
afterAll(() => providers.stop());

function exchange(body: object) {
  return new HttpClient(server.url).call<SignedIn>('POST', '/auth/social', body);
}

async function signInWith(provider: SocialProvider, claims?: jose.JWTPayload) {
  return exchange({
    provider,
    idToken: await providers.sign(claimsOf(provider, claims)),
    nonce: NONCE,
  });
}

describe.each([
  ['apple', 'google'],
  ['google', 'apple'],
] as const)('a token from %s', (provider, other) => {
  it('signs a newcomer in', async () => {
    const { token } = await signInWith(provider);

    expect(await new HttpClient(server.url, token).get('/me')).toMatchObject({ displayName: null });
  });

  it('makes one account, also when it arrives twice together', async () => {
    const claims = { sub: randomUUID() };

    const [first, second] = await Promise.all([
      signInWith(provider, claims),
      signInWith(provider, claims),
    ]);

    expect(second.user.id).toBe(first.user.id);
  });

  it.each([
    ['another issuer', { iss: ISSUERS[other] }],
    ['another audience', { aud: CLIENT_IDS[other][0] }],
    ['an expiry that has passed', { exp: Math.floor(Date.now() / 1000) - 1 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'another' }],
    ['no subject', { sub: undefined }],
  ])('is refused with %s', async (_fault, claims) => {
    await expect(signInWith(provider, claims)).rejects.toMatchObject(REFUSED);
  });

  it('is refused when another key signed it', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const idToken = await providers.sign(claimsOf(provider), privateKey);

    await expect(exchange({ provider, idToken, nonce: NONCE })).rejects.toMatchObject(REFUSED);
  });

  it('is taken after the provider has rotated its key', async () => {
    await signInWith(provider);
    // Keys are fetched at most once in 30 seconds, by the system's clock.
    vi.setSystemTime(Date.now() + MINUTE_MS);

    providers.rotateKey();

    expect(await signInWith(provider)).toHaveProperty('token');
  });

  it('is refused once the provider has withdrawn its key', async () => {
    const idToken = await providers.sign(claimsOf(provider));

    providers.rotateKey();

    await expect(exchange({ provider, idToken, nonce: NONCE })).rejects.toMatchObject(REFUSED);
  });

  it.each(['hangs up', 'answers 502', 'answers nonsense'] as const)(
    'gets a 503 while the provider %s',
    async (trouble) => {
      providers.trouble = trouble;

      await expect(signInWith(provider)).rejects.toMatchObject({ status: 503 });
    },
  );

  it('is taken as soon as the provider is back', async () => {
    providers.trouble = 'hangs up';
    await signInWith(provider).catch(() => null);

    providers.trouble = null;

    expect(await signInWith(provider)).toHaveProperty('token');
  });

  it('is refused when the provider is not configured', async () => {
    server.context.identity = providers.createIdentity({ ...CLIENT_IDS, [provider]: [] });

    await expect(signInWith(provider)).rejects.toMatchObject({ code: 'provider_not_configured' });
  });

  it('is refused for a suspended account', async () => {
    const claims = { sub: randomUUID() };
    const { user } = await signInWith(provider, claims);
    await runCommand(server.context, ['suspend', user.id]);

    await expect(signInWith(provider, claims)).rejects.toMatchObject({ code: 'suspended' });
  });

  it('is refused unsigned', async () => {
    const idToken = new jose.UnsecuredJWT(claimsOf(provider)).encode();

    await expect(exchange({ provider, idToken, nonce: NONCE })).rejects.toMatchObject(REFUSED);
  });
});

describe('social sign-in', () => {
  it('refuses text that is no token', async () => {
    await expect(exchange({ provider: 'google', idToken: 'a.b.c' })).rejects.toMatchObject(REFUSED);
  });

  it.each([
    ['no nonce', undefined],
    ['the hash that it holds', sha256(NONCE)],
  ])("refuses Apple's token with %s", async (_kind, nonce) => {
    const idToken = await providers.sign(claimsOf('apple'));

    await expect(exchange({ provider: 'apple', idToken, nonce })).rejects.toMatchObject(REFUSED);
  });

  it("takes Google's token with no nonce", async () => {
    const idToken = await providers.sign(claimsOf('google'));

    expect(await exchange({ provider: 'google', idToken })).toHaveProperty('token');
  });

  it("takes Google's issuer without https://", async () => {
    expect(await signInWith('google', { iss: 'accounts.google.com' })).toHaveProperty('token');
  });

  it.each([
    ['apple', 'one@stoopside.test', { email_verified: true }],
    ['apple', 'two@stoopside.test', { email_verified: 'true' }],
    ['google', 'three@gmail.com', { email_verified: true }],
    ['google', 'four@stoopside.test', { email_verified: true, hd: 'stoopside.test' }],
  ] as const)('joins %s to the account of %s, given %j', async (provider, email, claims) => {
    const owner = await createUser({ email });

    const { user } = await signInWith(provider, { email: email.toUpperCase(), ...claims });

    expect(user.id).toBe(owner.id);
  });

  it('joins an international domain to the account of its punycode form', async () => {
    const owner = await createUser({ email: 'name@xn--bcher-kva.example' });

    const { user } = await signInWith('apple', {
      email: 'name@bücher.example',
      email_verified: true,
    });

    expect(user.id).toBe(owner.id);
  });

  it.each([
    ['apple', 'five@stoopside.test', { email_verified: 'false' }],
    ['apple', 'six@stoopside.test', {}],
    ['google', 'seven@gmail.com', { email_verified: false }],
    ['google', 'eight@stoopside.test', { email_verified: true }],
  ] as const)('keeps %s out of the account of %s, given %j', async (provider, email, claims) => {
    await createUser({ email });

    const { user } = await signInWith(provider, { email, ...claims });

    expect(user).toMatchObject({ email: null, displayName: null });
  });

  it('keeps the account when the address at the provider changes', async () => {
    const claims = { sub: randomUUID(), email_verified: true };
    const before = await signInWith('apple', { ...claims, email: 'old@stoopside.test' });

    const after = await signInWith('apple', { ...claims, email: 'new@stoopside.test' });

    expect(after.user.id).toBe(before.user.id);
  });

  it('starts afresh after the account was deleted', async () => {
    const claims = { sub: randomUUID() };
    const before = await signInWith('apple', claims);
    await new HttpClient(server.url, before.token).call('DELETE', '/me');

    const after = await signInWith('apple', claims);

    expect(after.user.id).not.toBe(before.user.id);
  });
});

describe('deleting an account that signed in with Apple', () => {
  async function signInWithApple(authorizationCode = providers.issueCode()) {
    const idToken = await providers.sign(claimsOf('apple'));
    const { token } = await exchange({
      provider: 'apple',
      idToken,
      nonce: NONCE,
      authorizationCode,
    });
    return { phone: new HttpClient(server.url, token), code: authorizationCode };
  }

  async function deleteAccount(phone: HttpClient) {
    await phone.call('DELETE', '/me');
    await server.settled();
  }

  it('revokes its token', async () => {
    const { phone, code } = await signInWithApple();

    await deleteAccount(phone);

    expect(providers.isRevoked(code)).toBe(true);
  });

  it("revokes nobody else's", async () => {
    const other = await signInWithApple();

    await deleteAccount((await signInWithApple()).phone);

    expect(providers.isRevoked(other.code)).toBe(false);
  });

  it('keeps no copy of the revoked token', async () => {
    const { phone, code } = await signInWithApple();

    await deleteAccount(phone);

    expect(await dumpDatabase()).not.toContain(refreshTokenFor(code));
  });

  it('goes through while Apple is down, and revokes the token later', async () => {
    const { phone, code } = await signInWithApple();
    providers.trouble = 'answers 502';
    await deleteAccount(phone);

    providers.trouble = null;
    await server.runJobs();

    expect(providers.isRevoked(code)).toBe(true);
  });

  it('works when Apple had refused the code at sign-in', async () => {
    const { phone } = await signInWithApple('a code that Apple never gave');

    expect(await phone.fetch('DELETE', '/me')).toMatchObject({ status: 204 });
  });

  it("works where Apple's key is not configured", async () => {
    delete server.context.identity.apple;
    const { phone } = await signInWithApple();

    expect(await phone.fetch('DELETE', '/me')).toMatchObject({ status: 204 });
  });
});
