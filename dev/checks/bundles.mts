/**
 * Exports the phone's Hermes bundles, and fails if one is too large, or if they or the server
 * build hold anything that must not ship. Run `npm run build` first.
 */
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MOBILE, reportFaults, ROOT, runTool, SCRATCH } from './tools.mjs';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const MAX_BUNDLE_MB = 9;
const TEST_LOGIN_ENDING = '@stoopside.test';
const DEV_FOLDER = path.join(ROOT, 'dev', path.sep);
const SERVER_BUILD = path.join(ROOT, 'server/dist/main.js');

function readJson(file: string): unknown {
  return JSON.parse(readFileSync(file, 'utf8'));
}

/** `sourceRoot` is the folder from which the build's source map names its files. */
function checkContent(name: string, build: string, sourceRoot: string): string[] {
  const { sources } = readJson(`${build}.map`) as { sources: string[] };
  const files = sources.map((source) => path.join(sourceRoot, source));
  const faults = files
    .filter((file) => file.startsWith(DEV_FOLDER))
    .map((file) => `The ${name} holds ${path.relative(ROOT, file)}`);

  // Every build holds the contract. If it is not found, files from dev/ would not be either.
  if (!files.some((file) => file.startsWith(path.join(ROOT, 'contract')))) {
    faults.push(`The paths in the source map of the ${name} were not understood`);
  }
  if (readFileSync(build).includes(TEST_LOGIN_ENDING)) {
    faults.push(`The ${name} holds a test login`);
  }
  return faults;
}

function checkSize(name: string, bundle: string): string[] {
  const megabytes = statSync(bundle).size / 1_000_000;
  console.log(`${name}: ${megabytes.toFixed(2)} MB of ${MAX_BUNDLE_MB} MB`);
  return megabytes > MAX_BUNDLE_MB ? [`The ${name} is larger than ${MAX_BUNDLE_MB} MB`] : [];
}

function checkServer(): string[] {
  if (!existsSync(SERVER_BUILD)) return ['There is no server build: run `npm run build` first'];
  return checkContent('server build', SERVER_BUILD, path.dirname(SERVER_BUILD));
}

function checkPhone(): string[] {
  const output = path.join(SCRATCH, 'export');
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runTool('expo', ['export', ...platformArgs, '--source-maps', '--output-dir', output], MOBILE);

  const { fileMetadata } = readJson(path.join(output, 'metadata.json')) as ExportMetadata;
  return PLATFORMS.flatMap((platform) => {
    const name = `${platform} bundle`;
    const bundle = path.join(output, fileMetadata[platform].bundle);
    return [...checkSize(name, bundle), ...checkContent(name, bundle, ROOT)];
  });
}

reportFaults([...checkServer(), ...checkPhone()]);
