import {readFileSync} from 'node:fs';
import {APP_VERSION} from './appVersion';

it.each([
  ['package.json', /"version": "(.+)"/],
  ['android/app/build.gradle', /versionName "(.+)"/],
  ['ios/Rollsheet.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/],
])('equals the version in %s', (filePath, pattern) => {
  expect(pattern.exec(readFileSync(filePath, 'utf8'))[1]).toBe(APP_VERSION);
});
