/** Generates the native projects in a scratch folder, and reads them. */
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type Plist from '@expo/plist';
import configPlugins, { type AndroidConfig } from 'expo/config-plugins.js';
import { MOBILE, ROOT, runTool, SCRATCH } from './tools.mjs';

export type Manifest = AndroidConfig.Manifest.AndroidManifest;

export interface NativeProjects {
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  appGradle: string;
  androidStyles: string;
  androidColors: string;
  appManifest: Manifest;
  /** Gradle merges these into the app's own. */
  libraryManifests: Manifest[];
}

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

// An import of this CommonJS package would give the whole module, not its default export.
const { default: plist } = createRequire(import.meta.url)('@expo/plist') as {
  default: typeof Plist;
};
const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

export async function generateNativeProjects(): Promise<NativeProjects> {
  // Prebuild rewrites package.json, so it gets a copy of the files that it reads.
  const project = path.join(SCRATCH, 'mobile');
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(MOBILE, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(SCRATCH, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], project);

  const read = (file: string): string => readFileSync(path.join(project, file), 'utf8');
  const libraryFiles = linkedLibraryFolders().map(manifestIn).filter(existsSync);
  return {
    infoPlist: parsePlist(read('ios/Stoopside/Info.plist')),
    entitlements: parsePlist(read('ios/Stoopside/Stoopside.entitlements')),
    appGradle: read('android/app/build.gradle'),
    androidStyles: read('android/app/src/main/res/values/styles.xml'),
    androidColors: read('android/app/src/main/res/values/colors.xml'),
    appManifest: await readAndroidManifestAsync(manifestIn(path.join(project, 'android/app'))),
    libraryManifests: await Promise.all(libraryFiles.map(readAndroidManifestAsync)),
  };
}

function parsePlist(text: string): Record<string, unknown> {
  return plist.parse(text) as Record<string, unknown>;
}

function manifestIn(folder: string): string {
  return path.join(folder, 'src/main/AndroidManifest.xml');
}

function linkedLibraryFolders(): string[] {
  const { modules } = askAutolinking('resolve') as ExpoModules;
  const { dependencies } = askAutolinking('react-native-config') as ReactNativeModules;
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

function askAutolinking(command: string): unknown {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(runTool('expo-modules-autolinking', args, MOBILE));
}
