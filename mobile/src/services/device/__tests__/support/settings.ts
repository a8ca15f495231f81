export function buildSettings(overrides = {}) {
  return {
    apiUrl: 'https://api.example.com',
    sentryDsn: null,
    googleWebClientId: null,
    googleIosClientId: null,
    hasAppleSignIn: false,
    hasAndroidMapKey: false,
    ...overrides,
  };
}
