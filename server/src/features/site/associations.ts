/** What iOS and Android fetch before they let the app open this server's links. */
import { APP_ID } from '@stoopside/contract';
import type { ServerConfig } from '../../config';

// The first match decides. mobile/app.config.ts has the same paths for Android.
const APP_PATHS = [
  { '/': '/i/*/poster', exclude: true },
  { '/': '/i/*' },
  { '/': '/h/*' },
  { '/': '/open/*' },
];

export function appleAppSiteAssociation({ appleTeamId }: ServerConfig): object {
  const details = appleTeamId
    ? [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: APP_PATHS }]
    : [];
  return { applinks: { details } };
}

export function androidAssetLinks({ androidFingerprints = [] }: ServerConfig): object[] {
  return androidFingerprints.map((fingerprint) => ({
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));
}
