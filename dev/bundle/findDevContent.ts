import {EMULATOR_PROJECT_ID, LOOPBACK_HOST} from '../backendAddress';
import {TEST_LOGINS} from '../testLogins';
import type {Bundle} from './createBundle';

const DEV_FILE_PATTERN = /^(dev|e2e|bench)\/|\/testing\/|\.test\.tsx?$/;
const ANDROID_EMULATOR_HOST = '10.0.2.2';
const LOCAL_HOSTS = [LOOPBACK_HOST, 'localhost', ANDROID_EMULATOR_HOST];

/** Forbidden anywhere in a release bundle. */
const DEV_VALUES = [
  EMULATOR_PROJECT_ID,
  ...TEST_LOGINS.map(login => login.email),
];

/** Describes each development file, address and login in a release bundle. */
export const findDevContent = ({
  code,
  sources,
}: Pick<Bundle, 'code' | 'sources'>): string[] => {
  // Libraries name local hosts for their own purposes, so only the app's files count.
  const appSources = [...sources].filter(
    ([filePath]) => !filePath.includes('node_modules/'),
  );
  return [
    ...appSources
      .filter(([filePath]) => DEV_FILE_PATTERN.test(filePath))
      .map(([filePath]) => `the file ${filePath}`),
    ...appSources.flatMap(([filePath, text]) =>
      LOCAL_HOSTS.filter(host => text.includes(host)).map(
        host => `the host ${host} in ${filePath}`,
      ),
    ),
    ...DEV_VALUES.filter(value => code.includes(value)).map(
      value => `the value ${value}`,
    ),
  ];
};
