import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import { EXPO_SETTINGS } from '../commands/expoSettings';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = folders.flatMap((folder) => PROGRAM_NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({ executablePath, args: ['--disable-quic'] });
}

export function buildPreview(outputDir: string): void {
  execSync(`npx expo export --platform web --no-minify --output-dir "${outputDir}"`, {
    cwd: resolve(import.meta.dirname, '..'),
    env: { ...process.env, ...EXPO_SETTINGS },
  });
}
