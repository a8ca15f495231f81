import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const MOBILE = path.join(ROOT, 'mobile');

/** A release with every optional feature on. The app is never started, so none is contacted. */
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_ANDROID_MAP_KEY: 'map-key',
  EXPO_PUBLIC_APPLE_SIGN_IN: 'true',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1',
  IOS_BUILD_NUMBER: '41',
  ANDROID_VERSION_CODE: '42',
};

/** A folder outside the project, which is deleted when the check ends. */
export const SCRATCH = mkdtempSync(path.join(tmpdir(), 'stoopside-check-'));
process.on('exit', () => rmSync(SCRATCH, { recursive: true, force: true }));

/** Runs one of Expo's installed commands, and returns what it printed. */
export function runTool(tool: string, args: string[], cwd: string): string {
  return execFileSync(path.join(ROOT, 'node_modules/.bin', tool), args, {
    cwd,
    encoding: 'utf8',
    env: {
      ...process.env,
      ...RELEASE_SETTINGS,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Metro caches here. Its usual cache could hand the settings above to a real release.
      TMPDIR: SCRATCH,
    },
  });
}

export function reportFaults(faults: string[]): void {
  for (const fault of faults) console.error(`FAIL ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}
