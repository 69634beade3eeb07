const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

// Lower layers first. A layer imports only from those before it.
const UI_DIRECTORIES = ['components', 'hooks', 'context'];
const LAYERS = [['utils'], ['store'], ['sync'], ['services'], UI_DIRECTORIES, ['screens']];

const toAppPath = (directory) => `./app/${directory}`;
const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map(toAppPath),
  from: LAYERS.slice(index + 1)
    .flat()
    .map(toAppPath),
}));

const DEVICE_LIBRARIES = [
  '**/modules/**',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-camera',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-iap',
  'expo-image-manipulator',
  'expo-linking',
  'expo-localization',
  'expo-print',
  'expo-speech-recognition',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-nfc-manager',
  'react-native-share',
  'react-native-vision-camera',
];

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '**/.expo/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['app/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./app', './index.js'], from: ['./dev', './test', './benchmarks'] },
            { target: [...UI_DIRECTORIES, 'screens'].map(toAppPath), from: './app/services' },
            ...layerZones,
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['app/**'],
    ignores: ['app/services/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }] },
  },
  {
    files: ['app/utils/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', ...DEVICE_LIBRARIES] }],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'plugins/**', 'benchmarks/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
