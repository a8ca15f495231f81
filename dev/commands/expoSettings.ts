/** Expo's tools need no account and no network here. */
export const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
};
