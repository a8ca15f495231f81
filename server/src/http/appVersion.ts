import type { IncomingHttpHeaders } from 'node:http';
import { APP_VERSION_HEADER, type AppRelease } from '@stoopside/contract';
import { Router } from 'express';
import type { ServerConfig } from '../config';
import { Refusal } from '../refusal';

const versionOrder = new Intl.Collator('en', { numeric: true });

/** A client that gives no version is not the app, and is let through. */
export function requireSupportedApp(
  { minAppVersion }: ServerConfig,
  headers: IncomingHttpHeaders,
): void {
  const version = headers[APP_VERSION_HEADER];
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
