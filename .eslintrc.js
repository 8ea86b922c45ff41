// Top to bottom: a layer may import only from those after it.
const LAYERS = [
  ['App.tsx', 'navigation.tsx'],
  ['screens'],
  ['components'],
  ['context'],
  ['styles', 'themes', 'locales', 'routes.ts'],
  ['store'],
  ['database'],
  ['device'],
  ['parser'],
  ['domain'],
].map(layer => layer.map(name => `./src/${name}`));

const upwardImports = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers in docs/architecture.md.',
}));

const NOT_IN_HERMES = "The phone's JavaScript engine lacks this.";
const OFFLINE = 'The app makes no network calls.';
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const members = (object, names, message) =>
  names.map(property => ({object, property, message}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build', 'android', 'ios'],
  env: {es2021: true},
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones: upwardImports}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {
      files: ['src/**', 'specs/**', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK.map(name => ({name, message: OFFLINE})),
          ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(
            name => ({name, message: NOT_IN_HERMES}),
          ),
        ],
        'no-restricted-properties': [
          'error',
          ...['global', 'globalThis', 'window'].flatMap(scope =>
            members(scope, NETWORK, OFFLINE),
          ),
          ...members(
            undefined,
            ['sendBeacon', 'downloadFile', 'uploadFiles'],
            OFFLINE,
          ),
          ...members(undefined, ['toSorted', 'groupBy'], NOT_IN_HERMES),
          ...members(
            'Intl',
            [
              'ListFormat',
              'Locale',
              'NumberFormat',
              'PluralRules',
              'RelativeTimeFormat',
              'Segmenter',
            ],
            NOT_IN_HERMES,
          ),
        ],
        'no-restricted-syntax': [
          'error',
          {selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES},
        ],
      },
    },
    {
      files: ['src/parser/**', 'src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-native*', '@react-*', 'react-redux']},
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: {sourceType: 'module', ecmaVersion: 2022},
      env: {node: true},
    },
    {files: ['web/**', '__tests__/browser/**'], env: {browser: true}},
    {files: ['__tests__/**', 'jest.setup.js'], env: {jest: true, node: true}},
  ],
};
