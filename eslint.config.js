const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Imports only go down this list. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'data',
  'domain',
  'lib',
  'types',
];

const folder = (layer) => `./src/${layer}`;
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: folder(layer),
    from: LAYERS.slice(0, index + 1).map(folder),
    message: 'Imports only go down the layers. See docs/10-architecture.md.',
  })),
  {
    target: ['./App.tsx', ...['navigation', 'screens', 'components', 'hooks'].map(folder)],
    from: ['data', 'services'].map(folder),
    message: 'Reach data and services through a store.',
  },
  {
    target: folder('components'),
    from: folder('store'),
    message: 'Components take props and give callbacks. Screens wire them to stores.',
  },
];

const NO_CLOCK = 'The rules take today, now and ids as arguments.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'build', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['index*.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones, basePath: __dirname }],
      // An error's text may quote the diary.
      'no-console': 'error',
      'no-empty': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/{domain,lib,types}/**/*.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'zustand'] },
      ],
      'no-restricted-globals': ['error', { name: 'performance', message: NO_CLOCK }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: NO_CLOCK },
        { object: 'Math', property: 'random', message: NO_CLOCK },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: NO_CLOCK },
      ],
    },
  },
  {
    files: ['*.js', '{scripts,bench,plugins,tests}/**', '**/__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
