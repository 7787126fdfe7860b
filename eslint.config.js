const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const restrictImports = (files, group, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const NON_PRODUCTION = ['@super-delivery/dev', '**/dev/**', '**/tests/**'];
const BACKEND = ['@super-delivery/backend', '**/backend/**', 'firebase-admin'];
const FRONTEND = ['@super-delivery/frontend', '**/frontend/**', 'react', 'react-native'];

module.exports = defineConfig([
  globalIgnores(['build', 'screenshots', '**/dist', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked.map(({ rules = {} }) => ({ rules }))],
    languageOptions: {
      parserOptions: { project: 'tests/tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // tsc checks these, and the plugin's versions parse every dependency.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // Hermes lacks these, and tests on Node would not reveal it.
    files: ['domain/**', 'frontend/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'isWellFormed', 'toWellFormed'].map((property) => ({ property })),
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
        ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
        })),
        { object: 'Array', property: 'fromAsync' },
      ],
    },
  },
  restrictImports(
    ['domain/**'],
    [...NON_PRODUCTION, ...BACKEND, ...FRONTEND, 'firebase', 'firebase-functions'],
    'domain imports no workspace, React or Firebase.',
  ),
  restrictImports(['backend/**'], [...NON_PRODUCTION, ...FRONTEND], 'backend imports only domain.'),
  restrictImports(
    ['frontend/**'],
    [...NON_PRODUCTION, ...BACKEND],
    'frontend imports only domain.',
  ),
  restrictImports(
    ['frontend/app/**', 'frontend/src/features/**'],
    [...NON_PRODUCTION, ...BACKEND, 'firebase', '**/adapters/**'],
    'Screens use the hooks in services/; only entry points import adapters.',
  ),
  restrictImports(
    ['frontend/src/components/**'],
    [...NON_PRODUCTION, ...BACKEND, 'firebase', '**/adapters/**', '**/features/**'],
    'The UI kit imports no feature, adapter or Firebase module.',
  ),
  restrictImports(
    ['frontend/src/services/**'],
    [...NON_PRODUCTION, ...BACKEND, '**/adapters/**', '**/features/**', '**/components/**'],
    'Services import no feature, component or adapter.',
  ),
]);
