const preset = require('@react-native/jest-preset');

// Babel inlines this variable, and the tests must not depend on a developer's own value.
delete process.env.OTTERLANE_API_URL;

// Packages that are published as untranspiled source or as ES modules only.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  'gifted-charts-core',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/test/**/*.test.js'],
    transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  globalSetup: '<rootDir>/test/support/startApiServer.mjs',
  globalTeardown: '<rootDir>/test/support/stopApiServer.mjs',
  maxWorkers: 2,
  testTimeout: 120000,
};
