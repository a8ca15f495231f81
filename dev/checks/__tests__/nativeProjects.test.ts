/** These cannot see the manifests of libraries that Gradle downloads during an Android build. */
import { FILE_TYPES, INVITE_CODE_LENGTH } from '@stoopside/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { generateNativeProjects, type NativeProjects } from '../nativeProjects.mjs';

const IOS_USES = {
  NSCalendarsUsageDescription: 'adding a hang to the calendar before iOS 17',
  NSCameraUsageDescription: 'linked by expo-image-picker',
  NSLocationWhenInUseUsageDescription: 'Nearby, the map and Join at place',
  NSMotionUsageDescription: 'linked by expo-location',
  NSPhotoLibraryUsageDescription: 'choosing a profile photo',
};

const ANDROID_USES = {
  'android.permission.ACCESS_COARSE_LOCATION': 'Nearby and the map',
  'android.permission.ACCESS_FINE_LOCATION': 'Join at place',
  'android.permission.ACCESS_NETWORK_STATE': 'the Offline banner',
  'android.permission.INTERNET': 'reaching the server',
  'android.permission.POST_NOTIFICATIONS': 'reminders and Updates',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'keeping reminders through a restart',
  'android.permission.VIBRATE': 'feedback on join and approve',
};

let projects: NativeProjects;

beforeAll(async () => {
  projects = await generateNativeProjects();
}, 180_000);

function purposeStrings() {
  // A build step of expo-dev-client finds its entry by these words and cuts it from a release.
  return Object.entries(projects.infoPlist).filter(
    ([name, text]) => name.endsWith('UsageDescription') && !text.includes('Expo Dev Launcher'),
  );
}

function androidPermissions() {
  const entries = [projects.appManifest, ...projects.libraryManifests].flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const asked = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of projects.appManifest.manifest['uses-permission']) {
    if ($['tools:node'] === 'remove') asked.delete($['android:name']);
  }
  return [...asked].sort();
}

function androidApplication() {
  return projects.appManifest.manifest.application[0];
}

function intentFilterData(matches) {
  const filter = androidApplication().activity[0]['intent-filter'].find(matches);
  return filter.data.map(({ $ }) => $);
}

describe('the iOS project', () => {
  it('has a purpose string for each API that is used or linked, and no other', () => {
    const names = purposeStrings().map(([name]) => name);

    expect(names.sort()).toEqual(Object.keys(IOS_USES));
  });

  it("words each purpose string itself, in place of a library's default", () => {
    expect(purposeStrings().filter(([, text]) => !text.startsWith('Stoopside '))).toEqual([]);
  });

  it("opens the server's links", () => {
    expect(projects.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:api.example.com',
    ]);
  });

  it('offers "Open in" for each type of document', () => {
    const [{ LSItemContentTypes }] = projects.infoPlist.CFBundleDocumentTypes;

    expect(LSItemContentTypes).toContain('com.adobe.pdf');
    expect(LSItemContentTypes).toHaveLength(Object.keys(FILE_TYPES).length);
  });

  it('takes a copy of a document, not the original', () => {
    expect(projects.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('may run its background task', () => {
    expect(projects.infoPlist).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('takes its build number from the settings', () => {
    expect(projects.infoPlist.CFBundleVersion).toBe('41');
  });
});

describe('the Android project', () => {
  it('asks for each permission that is used, and no other', () => {
    expect(androidPermissions()).toEqual(Object.keys(ANDROID_USES));
  });

  it('keeps chats out of backups', () => {
    expect(androidApplication().$['android:allowBackup']).toBe('false');
  });

  it("opens the server's links, but not an invite's poster", () => {
    const server = { 'android:scheme': 'https', 'android:host': 'api.example.com' };

    expect(intentFilterData(({ $ }) => $?.['android:autoVerify'] === 'true')).toEqual([
      { ...server, 'android:pathPrefix': '/h/' },
      { ...server, 'android:pathPrefix': '/open/' },
      { ...server, 'android:pathPattern': `/i/${'.'.repeat(INVITE_CODE_LENGTH)}` },
    ]);
  });

  it('takes each type of shared document but text', () => {
    const data = intentFilterData(
      ({ action }) => action[0].$['android:name'] === 'android.intent.action.SEND',
    );
    const mimes = Object.values(FILE_TYPES).map(({ mime }) => mime);

    expect(data.map((entry) => entry['android:mimeType'])).toEqual(
      mimes.filter((mime) => mime !== 'text/plain'),
    );
  });

  it("gives the system's dialogs and pickers our colour", () => {
    expect(projects.androidStyles).toContain('<item name="colorAccent">@color/colorPrimary</item>');
    expect(projects.androidColors).toContain('<color name="colorPrimary">#C2410C</color>');
  });

  it('signs a release with the release key', () => {
    const releaseBuild = /buildTypes \{.*?release \{[^}]*\}/s.exec(projects.appGradle)[0];

    expect(releaseBuild).toMatch(/release \{[^}]*signingConfig signingConfigs\.release/);
  });

  it('takes the release key from the settings', () => {
    expect(projects.appGradle).toMatch(
      /signingConfigs \{\s*release \{[^}]*System\.getenv\('ANDROID_KEYSTORE_FILE'\)/,
    );
  });

  it('takes its version code from the settings', () => {
    expect(projects.appGradle).toMatch(/versionCode 42\b/);
  });
});
