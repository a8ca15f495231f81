import { randomUUID } from 'node:crypto';
import type { SignedIn, SocialProvider } from '@stoopside/contract';
import { createUser, HttpClient } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import * as jose from 'jose';
import { describe, expect, it } from 'vitest';
import { createIdentityProviders } from '../../../services/identity';
import { sha256 } from '../../../services/secrets';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const CLIENT_IDS = { apple: ['apple-client'], google: ['google-client'] };
const NONCE = 'only-this-phone-knows';
const REFUSED = { status: 401, code: 'social_token_refused' };

const ownKeys = await jose.generateKeyPair('RS256');
const keySet = jose.createLocalJWKSet({ keys: [await jose.exportJWK(ownKeys.publicKey)] });
const keys = { apple: keySet, google: keySet };
const server = await useTestServer({
  services: { identity: createIdentityProviders(CLIENT_IDS, keys) },
});

function claimsOf(provider: SocialProvider, claims: jose.JWTPayload = {}) {
  return {
    iss: ISSUERS[provider],
    aud: CLIENT_IDS[provider][0],
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 600,
    nonce: provider === 'apple' ? sha256(NONCE) : NONCE,
    ...claims,
  };
}

function sign(claims: jose.JWTPayload, key = ownKeys.privateKey) {
  return new jose.SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(key);
}

function exchange(body: object) {
  return new HttpClient(server.url).call<SignedIn>('POST', '/auth/social', body);
}

async function signInWith(provider: SocialProvider, claims?: jose.JWTPayload) {
  return exchange({ provider, idToken: await sign(claimsOf(provider, claims)), nonce: NONCE });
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
    const { privateKey } = await jose.generateKeyPair('RS256');
    const idToken = await sign(claimsOf(provider), privateKey);

    await expect(exchange({ provider, idToken, nonce: NONCE })).rejects.toMatchObject(REFUSED);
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
    const idToken = await sign(claimsOf('apple'));

    await expect(exchange({ provider: 'apple', idToken, nonce })).rejects.toMatchObject(REFUSED);
  });

  it("takes Google's token with no nonce", async () => {
    const idToken = await sign(claimsOf('google'));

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

describe('a provider', () => {
  it('is refused when it is not configured', async () => {
    const providers = createIdentityProviders({ ...CLIENT_IDS, google: [] }, keys);
    const idToken = await sign(claimsOf('google'));

    await expect(
      providers.verify({ provider: 'google', idToken }, new Date()),
    ).rejects.toMatchObject({ code: 'provider_not_configured' });
  });

  it.each([
    ['cannot be reached', () => Promise.reject(new TypeError('fetch failed'))],
    ['answers with an error', async () => new Response('', { status: 502 })],
    ['answers with no keys in it', async () => Response.json({})],
  ])('is called unavailable when it %s', async (_trouble, answer) => {
    const google = jose.createRemoteJWKSet(new URL(server.url), { [jose.customFetch]: answer });
    const providers = createIdentityProviders(CLIENT_IDS, { ...keys, google });
    const idToken = await sign(claimsOf('google'));

    await expect(
      providers.verify({ provider: 'google', idToken }, new Date()),
    ).rejects.toMatchObject({ code: 'unavailable' });
  });
});
