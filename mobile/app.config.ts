// Expo cannot import the contract from here, so tests compare the values that repeat it.
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = 'com.stoopside.app';
const BRAND_COLOR = '#C2410C';

const REASONS = {
  location:
    'Stoopside uses your location to show hangs and communities near you, and to let you join the place you are at. Others see you on the map only when you say so.',
  photos: 'Stoopside uses only the photo that you choose, as your profile picture.',
  // Asked only before iOS 17.
  calendar: 'Stoopside adds a hang to your calendar when you ask it to. It reads no other events.',
  // Never asked. Our libraries link these APIs, and Apple refuses an upload with no reason for them.
  camera: 'Stoopside would use the camera only to take your profile picture.',
  motion: 'Stoopside would use motion data only to help find your location.',
};

/** The public pages that the app opens in place of the browser. */
const LINK_PATHS = [
  { pathPrefix: '/h/' },
  { pathPrefix: '/open/' },
  // Each dot is one character of an invite's code, which leaves its poster to the browser.
  { pathPattern: '/i/..........' },
];

const IOS_DOCUMENT_TYPES = [
  'com.adobe.pdf',
  'com.microsoft.word.doc',
  'org.openxmlformats.wordprocessingml.document',
  'com.microsoft.excel.xls',
  'org.openxmlformats.spreadsheetml.sheet',
  'com.microsoft.powerpoint.ppt',
  'org.openxmlformats.presentationml.presentation',
  'public.plain-text',
];

/** No `text/plain`: expo-sharing takes such a file for shared text, and loses it. */
const ANDROID_DOCUMENT_TYPES = [
  'application/pdf',
  'application/msword',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-powerpoint',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
];

/** Expo's template and our libraries ask for these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.READ_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_CALENDAR',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** expo-notifications brings these in through ShortcutBadger. The app sets no badge. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function setting(name: string): string {
  return String(process.env[name] ?? '');
}

/** Only a host that is served over HTTPS can vouch for the app's links. */
function linkHosts(): string[] {
  const apiUrl = setting('EXPO_PUBLIC_API_URL');
  return apiUrl.startsWith('https://') ? [new URL(apiUrl).hostname] : [];
}

/** Google returns to the iOS app through a link scheme that is its client id in reverse. */
function googleSignInPlugin(): Plugins {
  const clientId = setting('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID');
  if (!clientId) return [];
  const iosUrlScheme = clientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** This plugin only uploads source maps, and fails a build that has nowhere to send them. */
function sourceMapUploadPlugin(): Plugins {
  const organization = setting('SENTRY_ORG');
  const project = setting('SENTRY_PROJECT');
  if (!organization || !project) return [];
  return [['@sentry/react-native/expo', { organization, project }]];
}

export default function appConfig(): ExpoConfig {
  return {
    name: 'Stoopside',
    slug: 'stoopside',
    version,
    scheme: 'stoopside',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: setting('IOS_BUILD_NUMBER') || '1',
      associatedDomains: linkHosts().map((host) => `applinks:${host}`),
      usesAppleSignIn: setting('EXPO_PUBLIC_APPLE_SIGN_IN') === 'true',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDocumentTypes: [
          {
            CFBundleTypeName: 'Document',
            CFBundleTypeRole: 'Viewer',
            LSHandlerRank: 'Alternate',
            LSItemContentTypes: IOS_DOCUMENT_TYPES,
          },
        ],
        // The app is handed a copy, which it can still read after a sign-in.
        LSSupportsOpeningDocumentsInPlace: false,
      },
    },
    android: {
      package: APP_ID,
      versionCode: Number(setting('ANDROID_VERSION_CODE') || '1'),
      intentFilters: linkHosts().map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINK_PATHS.map((path) => ({ scheme: 'https', host, ...path })),
      })),
      allowBackup: false,
      blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...BADGE_PERMISSIONS],
      adaptiveIcon: {
        backgroundImage: './assets/adaptive-background.png',
        foregroundImage: './assets/adaptive-foreground.png',
        monochromeImage: './assets/adaptive-foreground.png',
      },
    },
    plugins: [
      './plugins/withAndroidAccent.ts',
      './plugins/withoutBackgroundFetch.ts',
      './plugins/withReleaseSigning.ts',
      'expo-background-task',
      // A build with the iOS 27 SDK needs scene support.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-calendar',
        {
          calendarPermission: REASONS.calendar,
          writeOnlyAccess: true,
          writeOnlyCalendarPermission: false,
          remindersPermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: REASONS.photos,
          cameraPermission: REASONS.camera,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: REASONS.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: REASONS.motion,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-sharing',
        { android: { enabled: true, singleShareMimeTypes: ANDROID_DOCUMENT_TYPES } },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 112, backgroundColor: '#FFFFFF' },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: setting('EXPO_PUBLIC_ANDROID_MAP_KEY') }],
      ...googleSignInPlugin(),
      ...sourceMapUploadPlugin(),
    ],
  };
}
