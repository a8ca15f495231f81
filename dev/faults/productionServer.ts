/** Builds the production server, and runs it as a process of its own. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rmdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const ROOT = resolve(import.meta.dirname, '../..');
// Under the server's folder, so that the build finds its packages; not in dist/, which is shipped.
const BUILD_DIR = join(ROOT, 'server/node_modules/.cache');
export const ENTRY = join(BUILD_DIR, 'main.mjs');
export const OPERATOR_ENTRY = join(BUILD_DIR, 'operator.mjs');

export type Settings = Record<string, string | undefined>;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Every line that it has printed. */
  output: string[];
  /** Resolves to the exit code, which is null after a kill. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export class EarlyExit extends Error {
  constructor(
    readonly exitCode: number | null,
    output: string[],
  ) {
    super(output.join('\n'));
  }
}

function isBuildCurrent(): boolean {
  if (!existsSync(ENTRY)) return false;
  const builtAt = statSync(ENTRY).mtimeMs;
  const sources = ['server/src', 'contract/src'].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((name) =>
      join(folder, name),
    ),
  );
  return [...sources, 'server/package.json'].every(
    (path) => statSync(join(ROOT, path)).mtimeMs < builtAt,
  );
}

/** Does nothing if no source has changed. Safe to call from several processes at once. */
export async function buildProductionServer(): Promise<void> {
  if (isBuildCurrent()) return;

  await mkdir(BUILD_DIR, { recursive: true });
  const draft = await mkdtemp(`${BUILD_DIR}-`);
  const command = [
    'run',
    'build',
    '-w',
    'server',
    '--',
    `--outdir=${draft}`,
    '--out-extension:.js=.mjs',
  ];
  await promisify(execFile)('npm', command, { cwd: ROOT });
  // A rename is atomic, so no process ever starts from half a file.
  for (const name of readdirSync(draft)) await rename(join(draft, name), join(BUILD_DIR, name));
  await rmdir(draft);
}

export type Command = [program: string, ...args: string[]];

/** Gives the process these settings and no others. Rejects with an EarlyExit if it does not start. */
export async function startProductionServer(
  settings: Settings,
  [program, ...args]: Command = [process.execPath, '--enable-source-maps', ENTRY],
): Promise<ServerProcess> {
  const child = spawn(program, args, {
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const exited = once(child, 'close').then(() => child.exitCode);
  const output: string[] = [];

  const port = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        const port = /"port":(\d+),"msg":"listening"/.exec(line)?.[1];
        if (port) resolve(port);
      });
    }
    exited.then((exitCode) => reject(new EarlyExit(exitCode, output)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: Number(child.pid),
    output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
