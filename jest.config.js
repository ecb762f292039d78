const COMPILED_PACKAGES = [
  ...require('./jest.esmPackages'),
  // Their `react-native` entry points are ES modules or contain Flow and JSX.
  '.*react-native.*',
  '@firebase',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'firebase',
  'immer',
  'react-redux',
  'uilib-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {'^.+\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${COMPILED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '\\.(emulator|rules)\\.test\\.ts$',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/.dev-data/'],
  // The first render of a suite loads React Native's lazy modules.
  testTimeout: 60000,
};
