import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = ['apps/**/*.{ts,tsx}', 'packages/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.ts', '**/testing/**', 'e2e/**', 'bench/**'];

const forbid = (files, patterns, message) => ({
  files: [files],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: [...patterns, '**/testing', '**/testing/*'], message }] },
    ],
  },
});
const layer = (folder, above) =>
  forbid(
    `apps/mobile/src/${folder}/**`,
    above.flatMap(name => [`@/${name}`, `@/${name}/*`, `../**/${name}/*`]),
    'Imports point down: screens → components → stores → data and device → core.',
  );

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    'apps/mobile/{android,ios}',
    'apps/mobile/types/uniwind.d.ts',
  ]),
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      complexity: ['error', 15],
      eqeqeq: 'error',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked.map(({ plugins: _, ...config }) => config)],
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      'max-lines-per-function': ['error', { max: 130, skipBlankLines: true, skipComments: true }],
      'no-console': 'error',
      // Factories return closures, which have no `this` to lose.
      '@typescript-eslint/unbound-method': 'off',
      'import/no-default-export': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['apps/mobile/{app.config.ts,plugins/*,types/*}'],
    rules: { 'import/no-default-export': 'off' },
  },
  forbid(
    'packages/core/**',
    ['react*', 'expo*', 'node:*', '@/*', '@tracker/*'],
    'The core has no React and no I/O.',
  ),
  forbid('packages/ui/**', ['@/*', '@tracker/*'], 'The design system knows nothing of workouts.'),
  layer('{data,device,i18n}', ['screens', 'components', 'navigation', 'shell', 'stores']),
  layer('stores', ['screens', 'components', 'navigation', 'shell']),
  layer('components', ['screens', 'shell', 'data']),
  layer('screens', ['shell', 'data']),
);
