import { OPERATOR_EMAIL } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { androidAssetLinks, appleAppSiteAssociation } from '../associations';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await useTestServer({
  config: { appleTeamId: 'TEAM123456', androidFingerprints: [FINGERPRINT] },
});

function fetchWithoutToken(path) {
  return fetch(server.url + path, { redirect: 'error' });
}

describe('the public pages', () => {
  it.each([
    ['/terms', 'Terms'],
    ['/privacy', 'Privacy'],
    ['/contact', 'Contact'],
  ])('serves %s with no sign-in', async (path, heading) => {
    const page = await fetchWithoutToken(path);

    expect(await page.text()).toContain(`<h1>${heading}</h1>`);
  });

  it('says whom to write to', async () => {
    const page = await fetchWithoutToken('/contact');

    expect(await page.text()).toContain(`mailto:${OPERATOR_EMAIL}`);
  });
});

describe('the link associations', () => {
  it.each(['apple-app-site-association', 'assetlinks.json'])('serves %s as JSON', async (name) => {
    const reply = await fetchWithoutToken(`/.well-known/${name}`);

    expect([reply.status, reply.headers.get('content-type')]).toEqual([
      200,
      'application/json; charset=utf-8',
    ]);
  });

  it('names the iOS app under its team', async () => {
    const reply = await fetchWithoutToken('/.well-known/apple-app-site-association');

    const { applinks } = await reply.json();
    expect(applinks.details[0].appIDs).toEqual(['TEAM123456.com.stoopside.app']);
  });

  it("leaves an invite's poster to the browser on iOS", async () => {
    const reply = await fetchWithoutToken('/.well-known/apple-app-site-association');

    const { applinks } = await reply.json();
    expect(applinks.details[0].components[0]).toEqual({ '/': '/i/*/poster', exclude: true });
  });

  it('names the Android app with its certificate', async () => {
    const reply = await fetchWithoutToken('/.well-known/assetlinks.json');

    expect(await reply.json()).toMatchObject([
      { target: { package_name: 'com.stoopside.app', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });

  it('vouches for no iOS app without a team', () => {
    expect(appleAppSiteAssociation({})).toEqual({ applinks: { details: [] } });
  });

  it('vouches for no Android app without a certificate', () => {
    expect(androidAssetLinks({})).toEqual([]);
  });
});
