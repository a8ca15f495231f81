const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Every release build bundles through this file, whichever tool started it.
const isRelease = process.env.NODE_ENV === 'production';
if (isRelease && !/^https:\/\/[^\s/]/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error("A release build needs EXPO_PUBLIC_API_URL: the server's https:// address");
}

// Expo's own configuration, with the ids by which Sentry matches a stack to its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
