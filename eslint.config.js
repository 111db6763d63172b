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
  {files: ['domain/src/**'], rules: restrictImports(['backend', 'mobile', 'dev'])},
  {files: ['backend/src/**'], rules: restrictImports(['mobile', 'dev'])},
  {
    files: ['mobile/**/*.js', 'dev/preview/**/*.js'],
    plugins: {'react-hooks': reactHooks},
    languageOptions: {globals: {...globals['shared-node-browser'], __DEV__: 'readonly'}},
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
