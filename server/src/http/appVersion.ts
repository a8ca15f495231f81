import type { IncomingHttpHeaders } from 'node:http';
import { APP_VERSION_HEADER, type AppRelease } from '@stoopside/contract';
import { Router } from 'express';
import type { ServerConfig } from '../config';
import { Refusal } from '../refusal';

const versionOrder = new Intl.Collator('en', { numeric: true });

/** The one release of the app that does not send its version. */
const FIRST_VERSION = '1.0.0';

/** A client with neither a version nor a token may be a browser or a health check, and is served. */
export function requireSupportedApp(
  { minAppVersion }: ServerConfig,
  headers: IncomingHttpHeaders,
): void {
  const version = headers[APP_VERSION_HEADER] ?? (headers.authorization && FIRST_VERSION);
  if (!minAppVersion || typeof version !== 'string') return;
  if (versionOrder.compare(version, minAppVersion) < 0) {
    throw new Refusal('app_outdated', 'Update Stoopside to go on');
  }
}

/** Tells any app where to get the latest version, and refuses an outdated one everything else. */
export function checkAppVersion(config: ServerConfig): Router {
  const router = Router();

  router.get('/app', (_request, response) => {
    response.json({
      minVersion: config.minAppVersion ?? null,
      appStoreUrl: config.appStoreUrl ?? null,
      playStoreUrl: config.playStoreUrl ?? null,
    } satisfies AppRelease);
  });

  router.use((request, _response, next) => {
    requireSupportedApp(config, request.headers);
    next();
  });

  return router;
}
