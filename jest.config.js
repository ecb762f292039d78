module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {'^.+\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native.*|uilib-native|@shopify|@noble|@exodus|@formatjs|react-intl|intl-messageformat|react-error-boundary|uuid|immer|react-redux|@reduxjs|@sentry|fast-png|iobuffer|firebase|@firebase)/)',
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
