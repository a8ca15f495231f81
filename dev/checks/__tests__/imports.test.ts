import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, it } from 'vitest';
import { ROOT } from '../tools.mjs';

const RULE = 'import-x/no-restricted-paths';

// Types would take most of a minute to load, and this rule does not need them.
const eslint = new ESLint({
  cwd: ROOT,
  overrideConfig: tseslint.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId === RULE,
});

async function rulesBrokenByImport(file, target) {
  const filePath = path.join(ROOT, file);
  const code = `export * from '${target}';\n${readFileSync(filePath, 'utf8')}`;
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return [...new Set(messages.map(({ ruleId }) => ruleId))];
}

it.each([
  ['a policy into a feature', 'server/src/policies/blocks.ts', '../features/crew/commands'],
  ['a presenter into a feature', 'server/src/presenters/people.ts', '../features/crew/commands'],
  [
    'a feature back into one that uses it',
    'server/src/features/updates/routes.ts',
    '../hangs/commands/changeHang',
  ],
  ['a feature into realtime', 'server/src/features/crew/commands.ts', '../../realtime/sockets'],
  ['a command into HTTP', 'server/src/features/crew/commands.ts', '../../http/pathId'],
  ['the database into a policy', 'server/src/db/locks.ts', '../policies/blocks'],
  ['the server into dev', 'server/src/app.ts', '../../dev/ports'],
  ['the UI kit into a feature', 'mobile/src/components/ui/index.ts', '../../features/crew'],
])('refuses an import from %s', async (_name, file, target) => {
  expect(await rulesBrokenByImport(file, target)).toEqual([RULE]);
});

it('lets a feature import a lower one', async () => {
  const broken = await rulesBrokenByImport(
    'server/src/features/blocks/routes.ts',
    '../hangs/commands/changeHang',
  );

  expect(broken).toEqual([]);
});
