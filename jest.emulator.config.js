const ESM_PACKAGES = require('./jest.esmPackages');

/** Suites that need the emulators; `dev/server/runTests.ts` starts both. */
module.exports = {
  testEnvironment: 'node',
  transform: {
    '^.+\\.(js|mjs|ts|tsx)$': '<rootDir>/dev/testing/esbuildTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  testMatch: ['**/*.emulator.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/.dev-data/'],
  // The first call of a function starts its worker process.
  testTimeout: 60000,
};
