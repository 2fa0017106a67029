import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = ['apps/**/*.{ts,tsx}', 'packages/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.ts', '**/testing/**', 'e2e/**', 'journeys/**', 'bench/**'];

const forbid = (files, patterns, message) => ({
  files: [files],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [{ group: [...patterns, '**/testing', '**/testing/*'], message }],
        paths: [
          {
            name: 'react-native',
            importNames: ['Pressable', 'TouchableOpacity', 'Button'],
            message: 'Use Touchable, which takes a double tap once.',
          },
        ],
      },
    ],
  },
});

/** Each list runs from the top down; the folders of one line stand side by side. */
const APP_LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores'],
  ['data', 'i18n', 'navigation'],
  ['device'],
];

const CORE_LAYERS = [
  ['exchange'],
  ['results'],
  ['record', 'text'],
  ['draft', 'live'],
  ['plan'],
  ['input'],
  ['formats'],
];
const NOT_IN_CORE = ['react*', 'expo*', 'node:*', '@/*', '@tracker/*'];

function importsPointDown(root, layers, forbidden = []) {
  return layers.flatMap((folders, depth) =>
    folders.map(folder =>
      forbid(
        `${root}/${folder}/**`,
        [
          ...forbidden,
          ...layers
            .slice(0, depth + 1)
            .flat()
            .filter(name => name !== folder)
            .flatMap(name => [`@/${name}/*`, `../**/${name}/*`]),
        ],
        `Imports point down: ${layers.map(names => names.join(', ')).join(' → ')}.`,
      ),
    ),
  );
}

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
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[right.type='Literal']:matches([left.name='mode'], [left.property.name='mode'])",
          message: 'A mode is a label: read what the routine or its step holds.',
        },
      ],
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
  // Older formats had only the mode to say what a workout does.
  { files: ['packages/core/src/formats/fromVersion*'], rules: { 'no-restricted-syntax': 'off' } },
  forbid('packages/core/**', NOT_IN_CORE, 'The core has no React and no I/O.'),
  importsPointDown('packages/core/src', CORE_LAYERS, NOT_IN_CORE),
  forbid('packages/ui/**', ['@/*', '@tracker/*'], 'The design system knows nothing of workouts.'),
  importsPointDown('apps/mobile/src', APP_LAYERS),
);
