import {TEST_LOGINS} from '../testLogins';
import {findDevContent} from './findDevContent';

const findInFile = (filePath, text = '') =>
  findDevContent({code: text, sources: new Map([[filePath, text]])});

it('finds a file from dev/', () => {
  expect(findInFile('dev/fakes/fakeBilling.ts')).toEqual([
    'the file dev/fakes/fakeBilling.ts',
  ]);
});

it('finds an emulator host in a file of the app', () => {
  expect(findInFile('index.js', "host: '10.0.2.2'")).toEqual([
    'the host 10.0.2.2 in index.js',
  ]);
});

it('finds the emulator project id', () => {
  expect(findInFile('config/release.json', '"demo-rollsheet"')).toEqual([
    'the value demo-rollsheet',
  ]);
});

it('finds a test login', () => {
  const {email} = TEST_LOGINS[0];

  expect(findInFile('views/sign-in/SignIn.tsx', email)).toEqual([
    `the value ${email}`,
  ]);
});

it("accepts a library's own dev directory and local host", () => {
  expect(findInFile('node_modules/lib/dev/index.js', 'localhost')).toEqual([]);
});
