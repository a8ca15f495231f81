import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

// Gradle reads the settings when it builds, so that no password is written into the project.
const RELEASE_KEY = `
        release {
            def keystore = System.getenv('ANDROID_KEYSTORE_FILE')
            storeFile keystore ? file(keystore) : null
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword System.getenv('ANDROID_KEY_PASSWORD')
        }`;

const DEBUG_KEY_IN_RELEASE = /(release \{[^}]*signingConfigs\.)debug/;

function signWithReleaseKey(gradle: string): string {
  if (gradle.includes(RELEASE_KEY)) return gradle;
  if (!DEBUG_KEY_IN_RELEASE.test(gradle)) {
    throw new Error("Expo's build.gradle has changed: update plugins/withReleaseSigning.ts");
  }
  return gradle
    .replace(DEBUG_KEY_IN_RELEASE, '$1release')
    .replace('signingConfigs {', `signingConfigs {${RELEASE_KEY}`);
}

/** Expo's template signs a release with the debug key, which Google Play refuses. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradle) => {
    gradle.modResults.contents = signWithReleaseKey(gradle.modResults.contents);
    return gradle;
  });

export default withReleaseSigning;
