/** `npm test`: runs Vitest and then Jest, and adds up what they report. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

interface Report {
  numPassedTests: number;
  numFailedTests: number;
}

// Each worker's server holds up to 18 of PostgreSQL's usual 100 connections.
const jestWorkers = Math.min(availableParallelism(), 4);
const reportsDir = mkdtempSync(join(tmpdir(), 'stoopside-reports-'));

function run(name: string, options: string): Report {
  const file = join(reportsDir, `${name}.json`);
  const { status } = spawnSync(`${name} ${options} --outputFile="${file}"`, {
    shell: true,
    cwd: '..',
    stdio: 'inherit',
  });
  if (!existsSync(file)) return { numPassedTests: 0, numFailedTests: 1 };

  // A file that cannot load, or an error outside any test, fails the run but no test.
  const { numPassedTests, numFailedTests } = JSON.parse(readFileSync(file, 'utf8')) as Report;
  return {
    numPassedTests,
    numFailedTests: status === 0 ? numFailedTests : Math.max(1, numFailedTests),
  };
}

const server = run('vitest', 'run --reporter=default --reporter=json');
const phone = run('jest', `--json --maxWorkers=${jestWorkers}`);
rmSync(reportsDir, { recursive: true });

const failed = server.numFailedTests + phone.numFailedTests;
console.log(`\n${server.numPassedTests + phone.numPassedTests} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
