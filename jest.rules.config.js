module.exports = {
  ...require('./jest.emulator.config'),
  testMatch: ['**/*.rules.test.ts'],
};
