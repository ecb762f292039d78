module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {'^.+\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native.*|uilib-native|@shopify|@noble|@exodus|@formatjs|react-intl|intl-messageformat|react-error-boundary|uuid|immer|react-redux|@reduxjs|firebase|@firebase)/)',
  ],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '\\.(emulator|rules)\\.test\\.ts$',
  ],
};
