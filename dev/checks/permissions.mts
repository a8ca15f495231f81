/**
 * Fails on a permission that the app does not use, or that has no plain reason.
 * It cannot see the manifests of libraries that Gradle downloads during an Android build.
 */
import { generateNativeProjects, type Manifest } from './nativeProjects.mjs';
import { reportFaults } from './tools.mjs';

const IOS_USES: Record<string, string> = {
  NSCalendarsUsageDescription: 'adding a hang to the calendar before iOS 17',
  NSLocationWhenInUseUsageDescription: 'Nearby, the map and Join at place',
  NSPhotoLibraryUsageDescription: 'choosing a profile photo',
};

const ANDROID_USES: Record<string, string> = {
  'android.permission.ACCESS_COARSE_LOCATION': 'Nearby and the map',
  'android.permission.ACCESS_FINE_LOCATION': 'Join at place',
  'android.permission.ACCESS_NETWORK_STATE': 'the Offline banner',
  'android.permission.INTERNET': 'reaching the server',
  'android.permission.POST_NOTIFICATIONS': 'hang reminders',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'keeping reminders through a restart',
  'android.permission.VIBRATE': 'feedback on join and approve',
};

function compareWithUses(asked: string[], uses: Record<string, string>): string[] {
  for (const name of asked) console.log(`${name}: ${uses[name] ?? 'not used'}`);
  const unused = asked.filter((name) => !uses[name]);
  const missing = Object.keys(uses).filter((name) => !asked.includes(name));
  return [
    ...unused.map((name) => `${name} is not used: turn it off in mobile/app.config.ts`),
    ...missing.map((name) => `${name} is needed for ${uses[name]}, but is not asked for`),
  ];
}

function checkIos(infoPlist: Record<string, unknown>): string[] {
  const reasonFor = (name: string): string => String(infoPlist[name]);
  const asked = Object.keys(infoPlist)
    .filter((name) => name.endsWith('UsageDescription'))
    // A build step of expo-dev-client finds its entry by these words and cuts it from a release.
    .filter((name) => !reasonFor(name).includes('Expo Dev Launcher'));

  const faults = compareWithUses(asked, IOS_USES);
  for (const name of asked) {
    if (!reasonFor(name).startsWith('Stoopside ')) {
      faults.push(`${name} must say what Stoopside does with it, not "${reasonFor(name)}"`);
    }
  }
  if (infoPlist.UIBackgroundModes) faults.push('UIBackgroundModes is set, but is not used');
  return faults;
}

function checkAndroid(appManifest: Manifest, libraryManifests: Manifest[]): string[] {
  const entries = [appManifest, ...libraryManifests].flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const asked = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of appManifest.manifest['uses-permission'] ?? []) {
    if ($['tools:node'] === 'remove') asked.delete($['android:name']);
  }

  const faults = compareWithUses([...asked].sort(), ANDROID_USES);
  if (appManifest.manifest.application?.[0]?.$['android:allowBackup'] !== 'false') {
    faults.push('Android backups are on, and would copy chats off the phone');
  }
  return faults;
}

const { infoPlist, appManifest, libraryManifests } = await generateNativeProjects();
reportFaults([...checkIos(infoPlist), ...checkAndroid(appManifest, libraryManifests)]);
