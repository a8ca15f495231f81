import type { IncomingHttpHeaders } from 'node:http';
import { APP_VERSION_HEADER, type AppRelease } from '@stoopside/contract';
import type { RequestHandler } from 'express';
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

export function checkAppVersion(config: ServerConfig): RequestHandler {
  return (request, _response, next) => {
    requireSupportedApp(config, request.headers);
    next();
  };
}

/** Tells any app, even an outdated one, where to get the latest version. */
export function describeAppRelease(config: ServerConfig): RequestHandler {
  return (_request, response) => {
    response.json({
      minVersion: config.minAppVersion ?? null,
      appStoreUrl: config.appStoreUrl ?? null,
      playStoreUrl: config.playStoreUrl ?? null,
    } satisfies AppRelease);
  };
}
