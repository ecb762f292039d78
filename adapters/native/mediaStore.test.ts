import BlobUtil from 'react-native-blob-util';
import {mediaStore} from './mediaStore';
import {setPlatform} from './testing/setPlatform';

jest.mock('react-native-blob-util', () => require('./testing/blobUtilMock'));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
});

it('writes a key with path separators inside the media directory', async () => {
  await mediaStore.put('../a', BYTES);

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/data/media/2e2e2f61.jpg',
    'AQID',
    'base64',
  );
});

it('excludes the media directory from iOS backups', async () => {
  await mediaStore.put('a', BYTES);

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/data/media');
});

it('does not call the iOS backup API on Android', async () => {
  setPlatform('android');

  await mediaStore.put('a', BYTES);

  expect(BlobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
});

it('rejects when the write fails', async () => {
  BlobUtil.fs.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(mediaStore.put('a', BYTES)).rejects.toThrow('ENOSPC');
});

it('reads stored bytes', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);
  BlobUtil.fs.readFile.mockResolvedValue('AQID');

  expect([...(await mediaStore.get('a'))]).toEqual([1, 2, 3]);
});

it('resolves to null for a missing key', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);

  expect(await mediaStore.get('a')).toBeNull();
});

it('removes the file of a key', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);

  await mediaStore.remove('a');

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/data/media/61.jpg');
});
