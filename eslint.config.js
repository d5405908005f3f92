const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const PRODUCTION_DIRECTORIES = [
  'components',
  'context',
  'domain',
  'locales',
  'navigation',
  'screens',
  'services',
  'stores',
  'utils',
];
const PRODUCTION_FILES = ['App.tsx', 'index.ts', `{${PRODUCTION_DIRECTORIES}}/**/*.{ts,tsx}`];
const UNIT_TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_DIRECTORIES = ['./components', './context', './navigation', './screens'];

/** Imports point one way: screens, stores, services, domain. */
const IMPORT_ZONES = [
  { target: '.', from: ['./bench', './dev', './test'] },
  { target: ['./components', './context'], from: './screens' },
  { target: ['./stores', './utils'], from: UI_DIRECTORIES },
  { target: './services', from: [...UI_DIRECTORIES, './stores'] },
  { target: './domain', from: [...UI_DIRECTORIES, './stores', './utils'] },
  { target: './domain', from: './services', except: ['./api/schema.ts'] },
  {
    target: [...UI_DIRECTORIES, './App.tsx', './stores', './utils', './services/!(native)/**'],
    from: './services/native',
  },
];

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'formatRange' },
  { property: 'toSorted' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'services/api/schema.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'parent', 'sibling'],
          'newlines-between': 'always',
        },
      ],
      // tsc checks the same, and these rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...UNIT_TEST_FILES, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: UNIT_TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
]);
