/** `npm run ios` and `npm run android`: a development build, which loads its code from `npm run dev`. */
import { spawnSync } from 'node:child_process';
import { apiUrlForPhones } from '../lanAddress';
import { METRO_PORT } from '../ports';
import { EXPO_SETTINGS } from './expoSettings';

const { status } = spawnSync(`expo run:${process.argv[2]} --device --port ${METRO_PORT}`, {
  shell: true,
  cwd: '../mobile',
  stdio: 'inherit',
  env: { ...process.env, ...EXPO_SETTINGS, EXPO_PUBLIC_API_URL: apiUrlForPhones() },
});
process.exitCode = status ?? 1;
