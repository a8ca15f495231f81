import { spawnSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { MOBILE } from '../tools.mjs';

function loadMetroConfig(settings) {
  const env = { ...process.env, ...settings };
  return spawnSync(process.execPath, ['metro.config.js'], { cwd: MOBILE, env, encoding: 'utf8' });
}

describe("the server's address", () => {
  it.each(['', 'http://api.example.com', 'api.example.com'])(
    'stops a release build by name when it is "%s"',
    (address) => {
      const build = loadMetroConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: address });

      expect(build.stderr).toContain('Error: A release build needs EXPO_PUBLIC_API_URL');
    },
  );

  it('may be plain HTTP in a development build', () => {
    const build = loadMetroConfig({
      NODE_ENV: 'development',
      EXPO_PUBLIC_API_URL: 'http://localhost:3000',
    });

    expect(build.status).toBe(0);
  });
});
