/* eslint-env jest */
module.exports = {
  fs: {
    dirs: {CacheDir: '/cache', DocumentDir: '/data', MainBundleDir: '/app'},
    asset: path => `bundle-assets://${path}`,
    appendFile: jest.fn(),
    exists: jest.fn(),
    readFile: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
  ios: {excludeFromBackupKey: jest.fn()},
};
