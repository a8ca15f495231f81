/** `npm run dev`: the API, Metro for the phone, and the browser preview. */
import concurrently from 'concurrently';
import { apiUrlForPhones, lanHost } from '../lanAddress';
import { API_PORT, BRIDGE_PORT, METRO_PORT, PREVIEW_PORT } from '../ports';
import { ensureDevelopmentDatabase } from '../server/databases';
import { TEST_LOGINS } from '../server/sample/people';
import { EXPO_SETTINGS } from './expoSettings';

await ensureDevelopmentDatabase().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

const bridgeUrl = `http://localhost:${BRIDGE_PORT}`;
console.log(`
Stoopside is starting.

  Browser preview   http://localhost:${PREVIEW_PORT}
  API               http://localhost:${API_PORT} (phones use ${apiUrlForPhones()})
  Metro             http://${lanHost()}:${METRO_PORT}
  Mail and codes    ${bridgeUrl}/mail

Test logins (any other address starts a new account):
${TEST_LOGINS.map(({ email, story }) => `  ${email.padEnd(24)}${story}`).join('\n')}
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false server/main.ts' },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: '../mobile',
      env: { ...EXPO_SETTINGS, EXPO_PUBLIC_API_URL: apiUrlForPhones() },
    },
    {
      name: 'preview',
      command: `expo start --web --port ${PREVIEW_PORT}`,
      env: { ...EXPO_SETTINGS, EXPO_PUBLIC_API_URL: bridgeUrl, BROWSER: 'none' },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);
await result.catch(() => {
  process.exitCode = 1;
});
