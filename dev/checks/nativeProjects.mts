/** Generates the native projects in a scratch folder, and reads what they ask of a phone. */
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type Plist from '@expo/plist';
import configPlugins, { type AndroidConfig } from 'expo/config-plugins.js';
import { MOBILE, ROOT, runTool, SCRATCH } from './tools.mjs';

export type Manifest = AndroidConfig.Manifest.AndroidManifest;

interface NativeProjects {
  infoPlist: Record<string, unknown>;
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
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(MOBILE, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(SCRATCH, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], project);

  const infoPlist = readFileSync(path.join(project, 'ios/Stoopside/Info.plist'), 'utf8');
  const libraryFiles = linkedLibraryFolders().map(manifestIn).filter(existsSync);
  return {
    infoPlist: plist.parse(infoPlist) as Record<string, unknown>,
    appManifest: await readAndroidManifestAsync(manifestIn(path.join(project, 'android/app'))),
    libraryManifests: await Promise.all(libraryFiles.map(readAndroidManifestAsync)),
  };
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
