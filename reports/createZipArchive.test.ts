import {randomBytes} from 'node:crypto';
import {unzipSync} from 'fflate';
import {ArchiveSizeError, createZipArchive} from './createZipArchive';

const continueJob = async () => {};

test.each([1, 32768, 100000])(
  'a file of %i bytes reads back',
  async byteCount => {
    const bytes = Uint8Array.from(randomBytes(byteCount));
    const archive = createZipArchive(continueJob);
    await archive.addFile('A001.pdf', bytes);
    await archive.addFile('A001.csv', Uint8Array.of(7));
    expect(unzipSync(archive.finish())).toEqual({
      'A001.pdf': bytes,
      'A001.csv': Uint8Array.of(7),
    });
  },
);

test('an archive over its limit is refused', async () => {
  const archive = createZipArchive(continueJob, 1000);
  await expect(archive.addFile('A001.pdf', randomBytes(2000))).rejects.toThrow(
    ArchiveSizeError,
  );
});

test('a rejected checkpoint cancels the file', async () => {
  const archive = createZipArchive(() => Promise.reject(new Error('aborted')));
  await expect(archive.addFile('A001.pdf', Uint8Array.of(7))).rejects.toThrow(
    'aborted',
  );
});
