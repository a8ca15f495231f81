// Tests of the real device services, with only the libraries' native halves replaced.
const PUBLISHED_UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@sentry',
  'lucide-react-native',
  'supercluster',
  'kdbush',
];

function projectFor(platform) {
  return {
    displayName: `device ${platform}`,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: [`<rootDir>/src/services/device/__tests__/*.test?(.${platform}).{ts,tsx}`],
    setupFilesAfterEnv: ['<rootDir>/src/services/device/__tests__/support/nativeModules.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor) };
