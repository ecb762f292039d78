import {randomBytes} from 'node:crypto';
import {decryptSnapshot, encryptSnapshot} from './snapshotCipher';

const KEY = randomBytes(32);
const PLAINTEXT = '{"notes":"Żółć 東京 🎬"}';
const encryptSample = () => encryptSnapshot(PLAINTEXT, KEY, 'owner/backup');

it('returns the text that was encrypted', async () => {
  const bytes = await encryptSample();
  expect(await decryptSnapshot(bytes, KEY, 'owner/backup')).toBe(PLAINTEXT);
});

it('uses a new nonce for each encryption', async () => {
  expect(await encryptSample()).not.toEqual(await encryptSample());
});

it.each([
  ['another key', bytes => [bytes, randomBytes(32), 'owner/backup']],
  ['another owner', bytes => [bytes, KEY, 'other/backup']],
  ['truncated bytes', bytes => [bytes.subarray(0, -1), KEY, 'owner/backup']],
])('refuses %s', async (_description, getArguments) => {
  const bytes = await encryptSample();
  await expect(decryptSnapshot(...getArguments(bytes))).rejects.toThrow(
    'unable to authenticate data',
  );
});
