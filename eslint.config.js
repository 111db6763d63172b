import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const DEVICE_MODULES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-modal-datetime-picker',
  'react-native-share',
];

// The globals of React Native 0.86 that are not part of JavaScript itself.
const PHONE_GLOBALS = [
  '__DEV__',
  'AbortController',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'TextEncoder',
  'URL',
  'URLSearchParams',
];

// Node or Chromium has each of these, so no test fails on them, but they throw on a phone.
const HERMES_MISSING_GLOBALS = ['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer'];
const HERMES_MISSING_METHODS = ['getOrInsert', 'throwIfAborted', 'toBase64', 'toSorted'];
const HERMES_MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  URL: ['canParse', 'parse'],
};

function restrictToHermes() {
  const message = 'Hermes in React Native 0.86 does not implement it.';
  const missingGlobals = HERMES_MISSING_GLOBALS.map(name => ({name, message}));
  const missingMethods = HERMES_MISSING_METHODS.map(property => ({property, message}));
  const missingStatics = Object.entries(HERMES_MISSING_STATICS).flatMap(([object, properties]) =>
    properties.map(property => ({object, property, message})),
  );
  return {
    'no-restricted-globals': ['error', ...missingGlobals],
    'no-restricted-properties': ['error', ...missingMethods, ...missingStatics],
  };
}

function restrictImports(directories, modules = []) {
  const patterns = directories.map(directory => ({
    regex: `^((\\.\\./)+|@otterlane/)${directory}/`,
    message: 'Imports go one way: dev and tests, then mobile and backend, then domain.',
  }));
  const paths = modules.map(name => ({name, message: 'Use an adapter from useServices().'}));
  return {'no-restricted-imports': ['error', {patterns, paths}]};
}

export default [
  {ignores: ['build/', 'test-results/', 'mobile/android/', 'mobile/ios/']},
  js.configs.recommended,
  {
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {ignores: ['domain/src/**', 'mobile/**'], languageOptions: {globals: globals.node}},
  {files: ['dev/preview/**', 'e2e/**'], languageOptions: {globals: globals.browser}},
  {
    files: ['domain/src/**', 'mobile/**/*.js'],
    ignores: ['mobile/*.config.js', 'mobile/test/**'],
    languageOptions: {globals: Object.fromEntries(PHONE_GLOBALS.map(name => [name, 'readonly']))},
    rules: restrictToHermes(),
  },
  {files: ['mobile/src/services/apiUrl.js'], languageOptions: {globals: {process: 'readonly'}}},
  {files: ['domain/src/**'], rules: restrictImports(['backend', 'mobile', 'dev'])},
  {files: ['backend/src/**'], rules: restrictImports(['mobile', 'dev'])},
  {
    files: ['mobile/**/*.js', 'dev/preview/**/*.js'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['mobile/**/*.js'],
    ignores: ['mobile/test/**'],
    rules: restrictImports(['backend', 'dev'], DEVICE_MODULES),
  },
  {files: ['mobile/src/services/**'], rules: restrictImports(['backend', 'dev'])},
  {
    files: ['mobile/{screens,components,navigation}/**/*.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a color from the theme.',
        },
      ],
    },
  },
  {
    files: ['mobile/*.config.js', 'mobile/test/**'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
];
