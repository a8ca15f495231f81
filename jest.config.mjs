// The phone's tests under the iOS and the Android preset. Vitest runs the rest.
const PLATFORMS = ['ios', 'android'];

const PUBLISHED_UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

// Expo's own fetch has no native half here, and would give axios empty replies.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Far from UTC, and with daylight saving, so that a slip between zones fails a test.
process.env.TZ = 'Pacific/Auckland';

function project(name, platform, settings) {
  const babel = {
    configFile: `${import.meta.dirname}/mobile/babel.config.js`,
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: `${name}:${platform}`,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile/src', '<rootDir>/dev/acceptance'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [
      `/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    ...settings,
  };
}

/** The real device services and the app's plain logic, with only native modules replaced. */
function unitTests(platform) {
  return project('unit', platform, {
    testMatch: [
      `<rootDir>/mobile/src/**/__tests__/*.test?(.${platform}).ts`,
      `<rootDir>/mobile/src/{components,services}/**/__tests__/*.test?(.${platform}).tsx`,
    ],
    setupFilesAfterEnv: ['<rootDir>/mobile/src/services/device/__tests__/support/nativeModules.ts'],
  });
}

/** The whole app, rendered and pressed through against the real server. */
export function appTests(platform) {
  // Most screens do not differ by platform, so one preset is enough for them.
  const fileName = platform === 'android' ? '*' : '*OnEachPlatform';
  return project('app', platform, {
    testMatch: [
      '<rootDir>/dev/acceptance/*.test.ts',
      `<rootDir>/mobile/src/{features,navigation}/**/__tests__/${fileName}.test.tsx`,
    ],
    testEnvironment: '<rootDir>/dev/acceptance/support/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/dev/acceptance/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
  });
}

export default {
  testTimeout: 60_000,
  // A worker grows with each file, and at 2 GB it takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '700MB',
  projects: [...PLATFORMS.map(appTests), ...PLATFORMS.map(unitTests)],
};
