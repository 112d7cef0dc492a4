const fs = require('node:fs');
const path = require('node:path');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'features', 'shared', 'store', 'services', 'domain'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@rnmapbox/*',
  '@sentry/*',
  '@thehale/*',
  'react-native-app-auth',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-config',
  'react-native-device-info',
  'react-native-keychain',
  'react-native-localize',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
];

const HERMES_MESSAGE = 'Hermes does not implement it.';

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(upperLayer => `src/${upperLayer}`),
  })),
  ...fs.readdirSync(path.join(__dirname, 'src/features')).map(feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [`./${feature}`],
  })),
  { target: 'src/domain', from: ['src/platform', 'src/i18n'] },
  {
    // createNativePlatform assembles the entry point, so it may import any layer.
    target: 'src/platform/**/!(createNativePlatform).{ts,tsx}',
    from: LAYERS.slice(0, -1).map(layer => `src/${layer}`),
  },
  {
    target: [...LAYERS, 'i18n', 'platform/ports'].map(layer => `src/${layer}`),
    from: 'src/platform/native',
  },
  { target: ['contracts', 'backend'], from: 'src' },
  { target: ['contracts', 'src'], from: 'backend' },
  {
    target: ['src', 'contracts', 'backend', 'App.tsx', 'index.js'],
    from: ['dev', 'bench', 'e2e'],
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dev/web/dist', 'test-results', 'playwright-report'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importZones },
    ],
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'contracts/**'],
      excludedFiles: ['*.test.ts'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'structuredClone', 'TextDecoder', 'WebAssembly'].map(
            name => ({ name, message: HERMES_MESSAGE }),
          ),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: HERMES_MESSAGE },
          { property: 'throwIfAborted', message: HERMES_MESSAGE },
          { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
          { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/native/**', '*.test.ts'],
      rules: {
        'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }],
      },
    },
    {
      files: ['*.test.ts', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
