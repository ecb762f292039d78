import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const MODULES_DIRECTORY = path.join(__dirname, '..', 'node_modules');

const readModuleFile = (filePath: string) =>
  readFileSync(path.join(MODULES_DIRECTORY, filePath), 'utf8');

describe('react-native-share', () => {
  it('splits the recipients on commas on iOS', () => {
    expect(readModuleFile('react-native-share/ios/EmailShare.m')).toContain(
      '[mc setToRecipients:[email componentsSeparatedByString:@","]];',
    );
  });

  it('splits the recipients on commas on Android', () => {
    expect(
      readModuleFile(
        'react-native-share/android/src/main/java/cl/json/social/ShareIntent.java',
      ),
    ).toContain('Intent.EXTRA_EMAIL, options.getString("email").split(",")');
  });
});

describe('react-native-ui-lib', () => {
  it('does not use StyleSheet.absoluteFillObject, which React Native 0.85 removed', () => {
    const sourceDirectory = 'react-native-ui-lib/src';
    const unpatchedFiles = readdirSync(
      path.join(MODULES_DIRECTORY, sourceDirectory),
      {recursive: true, encoding: 'utf8'},
    )
      .filter(filePath => filePath.endsWith('.js'))
      .filter(filePath =>
        readModuleFile(path.join(sourceDirectory, filePath)).includes(
          'absoluteFillObject',
        ),
      );

    expect(unpatchedFiles).toEqual([]);
  });
});
