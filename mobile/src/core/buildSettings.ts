/** What a build is told through its environment. mobile/.env.example describes each setting. */
export interface BuildSettings {
  apiUrl: string;
  sentryDsn: string | null;
  googleWebClientId: string | null;
  googleIosClientId: string | null;
  hasAppleSignIn: boolean;
  hasAndroidMapKey: boolean;
}

export function readBuildSettings({ isRelease }: { isRelease: boolean }): BuildSettings {
  // Expo puts a value into the bundle only where its whole name is written out.
  return {
    apiUrl: checkApiUrl(orNull(process.env.EXPO_PUBLIC_API_URL), isRelease),
    sentryDsn: orNull(process.env.EXPO_PUBLIC_SENTRY_DSN),
    googleWebClientId: orNull(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
    googleIosClientId: orNull(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    hasAppleSignIn: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
    hasAndroidMapKey: orNull(process.env.EXPO_PUBLIC_ANDROID_MAP_KEY) !== null,
  };
}

function orNull(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}

function checkApiUrl(url: string | null, isRelease: boolean): string {
  if (!url || !/^https?:\/\/[^\s/]\S*$/.test(url)) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL to the address of the server, such as https://api.example.com',
    );
  }
  if (isRelease && !url.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must begin with https:// in a release build');
  }
  return url.replace(/\/+$/, '');
}
