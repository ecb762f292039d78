/** A test keeps this equal to the versions in package.json, android/ and ios/. */
export const APP_VERSION = '1.0.0';
