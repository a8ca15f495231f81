import { APP_ID, LINK_SCHEME } from '@stoopside/contract';
import appConfig from '../../../../app.config';
import { readBuildSettings } from '../../../core/buildSettings';

const originalEnvironment = { ...process.env };

function setEnvironment(values) {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: 'https://api.example.com' }, values);
}

afterEach(() => {
  for (const name of Object.keys(process.env)) delete process.env[name];
  Object.assign(process.env, originalEnvironment);
});

describe('the server’s address', () => {
  it.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
    'cannot be "%s" in a release, and the refusal names the setting',
    (address) => {
      setEnvironment({ EXPO_PUBLIC_API_URL: address });

      expect(() => readBuildSettings({ isRelease: true })).toThrow('EXPO_PUBLIC_API_URL');
    },
  );

  it('may be plain HTTP in development', () => {
    setEnvironment({ EXPO_PUBLIC_API_URL: 'http://192.168.1.20:4000' });

    expect(readBuildSettings({ isRelease: false }).apiUrl).toBe('http://192.168.1.20:4000');
  });

  it('loses a trailing slash', () => {
    setEnvironment({ EXPO_PUBLIC_API_URL: 'https://api.example.com/' });

    expect(readBuildSettings({ isRelease: true }).apiUrl).toBe('https://api.example.com');
  });
});

describe.each([
  ['EXPO_PUBLIC_SENTRY_DSN', 'dsn', { sentryDsn: 'dsn' }, { sentryDsn: null }],
  [
    'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    'id',
    { googleWebClientId: 'id' },
    { googleWebClientId: null },
  ],
  [
    'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
    'id',
    { googleIosClientId: 'id' },
    { googleIosClientId: null },
  ],
  ['EXPO_PUBLIC_APPLE_SIGN_IN', 'true', { hasAppleSignIn: true }, { hasAppleSignIn: false }],
  ['EXPO_PUBLIC_ANDROID_MAP_KEY', 'key', { hasAndroidMapKey: true }, { hasAndroidMapKey: false }],
])('%s', (name, value, whenSet, whenEmpty) => {
  it('turns its feature on', () => {
    setEnvironment({ [name]: value });

    expect(readBuildSettings({ isRelease: true })).toMatchObject(whenSet);
  });

  it('leaves its feature off when empty', () => {
    setEnvironment({ [name]: '' });

    expect(readBuildSettings({ isRelease: true })).toMatchObject(whenEmpty);
  });
});

describe('the native configuration', () => {
  it('opens the links that the server makes', () => {
    expect(appConfig().scheme).toBe(LINK_SCHEME);
  });

  it('has the id that the server vouches for', () => {
    expect(appConfig()).toMatchObject({
      ios: { bundleIdentifier: APP_ID },
      android: { package: APP_ID },
    });
  });

  it('gives Google a way back into the iOS app', () => {
    setEnvironment({ EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com' });

    expect(appConfig().plugins).toContainEqual([
      '@react-native-google-signin/google-signin',
      { iosUrlScheme: 'com.googleusercontent.apps.123' },
    ]);
  });

  it('uploads no source maps without a Sentry project', () => {
    setEnvironment({ EXPO_PUBLIC_SENTRY_DSN: 'dsn', SENTRY_PROJECT: '' });

    expect(appConfig().plugins.flat()).not.toContain('@sentry/react-native/expo');
  });
});
