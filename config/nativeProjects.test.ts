import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {colors} from '../helpers/colors';
import {fonts} from '../helpers/typography';

const readText = filePath => readFileSync(filePath, 'utf8');

const INFO_PLIST = readText('ios/Rollsheet/Info.plist');
const MANIFEST = readText('android/app/src/main/AndroidManifest.xml');

it.each(Object.values(fonts))('bundles and registers the font %s', font => {
  expect(readdirSync('assets/fonts')).toContain(`${font}.ttf`);
  expect(INFO_PLIST).toContain(`<string>fonts/${font}.ttf</string>`);
});

it.each([
  ['iOS', 'ios/Rollsheet/AppDelegate.swift', /forBundleRoot: "(.+)"/],
  [
    'Android',
    'android/app/src/main/java/app/rollsheet/MainApplication.kt',
    /BuildConfig\.DEBUG\) "(.+?)"/,
  ],
])('starts %s debug builds from an existing file', (_name, path, pattern) => {
  expect(existsSync(`${pattern.exec(readText(path))[1]}.ts`)).toBe(true);
});

it('registers the URL scheme on both platforms', () => {
  expect(INFO_PLIST).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>rollsheet</,
  );
  expect(MANIFEST).toContain('android:scheme="rollsheet"');
});

it('keeps the encrypted rows out of Android backups', () => {
  expect(MANIFEST).toContain('android:allowBackup="false"');
});

it.each(['background', 'surface', 'accent'])(
  'gives Android the theme colour %s',
  name => {
    expect(readText('android/app/src/main/res/values/colors.xml')).toContain(
      `name="rollsheet_${name}">${colors[name]}<`,
    );
  },
);

it('overrides the reactNativeHost that react-native-navigation reads', () => {
  expect(
    readText('android/app/src/main/java/app/rollsheet/MainApplication.kt'),
  ).toMatch(/override val reactNativeHost\b[^{]+NavigationReactNativeHost\(/);
});

it('makes the release config an input of the Android bundle', () => {
  expect(readText('android/app/build.gradle')).toMatch(
    /createBundleReleaseJsAndAssets.+\s+inputs\.file\(.+config\/release\.json/,
  );
});
