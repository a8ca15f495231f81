import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/*.test.{ts,tsx}'];

// Each layer may import only from the layers after it.
const PHONE_LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'services'],
  ['core'],
  ['utils'],
  ['i18n'],
];

const phoneLayerZones = PHONE_LAYERS.flatMap((layer, index) =>
  layer.map((folder) => ({
    target: `mobile/src/${folder}`,
    from: [
      'mobile/App.tsx',
      ...PHONE_LAYERS.slice(0, index + 1)
        .flat()
        .filter((other) => other !== folder)
        .map((other) => `mobile/src/${other}`),
    ],
    message: 'Imports run one way: see docs/architecture.md.',
  })),
);

const phoneFeatures = readdirSync(new URL('mobile/src/features', import.meta.url));
const phoneFeatureZones = phoneFeatures.map((feature) => ({
  target: `mobile/src/features/${feature}`,
  from: 'mobile/src/features',
  except: [feature, ...phoneFeatures.map((other) => `${other}/index.ts`)],
  message: 'Features meet through their index.ts.',
}));

const serverZones = [
  {
    target: ['server/src/db', 'server/src/services'],
    from: ['server/src/features', 'server/src/http', 'server/src/jobs'],
  },
  {
    target: 'server/src/features/**/!(routes|*Routes).ts',
    from: ['server/src/{http,jobs}/**', 'server/src/features/**/*(routes|*Routes).ts'],
  },
  {
    target: 'server/src/features/**/{policy,*Policy}.ts',
    from: 'server/src/features/**/{commands,queries}{.ts,/*}',
  },
];

const workspaceZones = [
  { target: 'contract', from: ['mobile', 'server', 'dev'] },
  { target: 'mobile', from: ['server', 'dev'] },
  { target: 'server', from: ['mobile', 'dev'] },
];

const NOT_IN_HERMES = 'Hermes does not have this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/ios', 'mobile/android', 'dev/.data']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{contract,server,mobile,dev}/**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...workspaceZones, ...serverZones, ...phoneLayerZones, ...phoneFeatureZones],
        },
      ],
    },
  },
  {
    files: ['{mobile,dev/preview}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{mobile,contract}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: NOT_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'ListFormat', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'Segmenter', message: NOT_IN_HERMES },
        { property: 'toSorted', message: NOT_IN_HERMES },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'The package root adds all of it to the bundle: import the one file you need.',
        })),
      ],
    },
  },
);
