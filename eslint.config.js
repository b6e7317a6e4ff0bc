const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PURE_DIRECTORIES = ['analysis', 'explanation', 'parsing', 'privacy'];

// A layer may import the layers listed after it.
const LAYERS = [['navigation'], ['screens'], ['components'], ['hooks'], ['store'], PURE_DIRECTORIES, ['gas']];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way; see docs/architecture.md.',
  })),
  ...['i18n', 'constants'].map((directory) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [`./${directory}`],
  })),
  {
    target: ['./App.js', ...toSourcePaths(LAYERS.flat())],
    from: './src/services',
    message: 'Only an entry point imports a service implementation.',
  },
  { target: './src/services', from: toSourcePaths(LAYERS.slice(0, 5).flat()) },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
];

const OVERSIZED_IMPORTS = [
  { name: 'zod', message: 'Import zod/v3: the root entry bundles every locale.' },
  { name: '@hookform/resolvers/zod', message: 'Import @hookform/resolvers/standard-schema.' },
  { name: 'date-fns', message: 'Import one function, such as date-fns/format.' },
  { name: 'date-fns/locale', message: 'Import one locale, such as date-fns/locale/nb.' },
  { name: '@expo/vector-icons', message: 'Use the Icon component.' },
];

const NETWORK_MESSAGE = 'Network requests go through src/services/collectorClient.js.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const RESTRICTED_IMPORTS = [
  ...OVERSIZED_IMPORTS,
  ...['axios', 'expo/fetch'].map((name) => ({ name, message: NETWORK_MESSAGE })),
];

module.exports = defineConfig([
  { ignores: ['dist', '.build', '**/public', '**/.expo', 'android', 'ios'] },
  expoConfig,
  { rules: { 'import/named': 'error', 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] } },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'sendBeacon', message: NETWORK_MESSAGE },
        ...['window', 'globalThis', 'global', 'self'].flatMap((object) =>
          NETWORK_GLOBALS.map((property) => ({ object, property, message: NETWORK_MESSAGE })),
        ),
      ],
    },
  },
  {
    files: [...PURE_DIRECTORIES, 'gas', 'i18n'].map((directory) => `src/${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_IMPORTS,
          patterns: [
            { regex: '^@?(react|expo)', message: 'Pure modules import no React, React Native or Expo.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/collectorClient.js'],
    rules: { 'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }] },
  },
  {
    files: ['test/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
