import {saveDocuments} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {files} from './files';
import {CSV_FILE, PDF_FILE} from './testing/cachedFiles';
import {setPlatform} from './testing/setPlatform';

jest.mock('react-native-blob-util', () => require('./testing/blobUtilMock'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  saveDocuments: jest.fn(),
}));

const SAVED = {uri: 'content://1', name: 'A001', error: null};

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
});

it('writes a cache file under its final name', async () => {
  const bytes = Uint8Array.of(1, 2, 3);

  const file = await files.writeCacheFile('A001.pdf', 'application/pdf', bytes);

  expect(file).toEqual(PDF_FILE);
  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/reports/A001.pdf',
    'AQID',
    'base64',
  );
});

it('clears its own cache directory only', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);

  await files.clearCache();

  expect(BlobUtil.fs.unlink.mock.calls).toEqual([['/cache/reports']]);
});

it('does not unlink a missing cache directory', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);

  await files.clearCache();

  expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
});

it.each([
  ['ios', '/app/fonts/Inter-Bold.ttf'],
  ['android', 'bundle-assets://fonts/Inter-Bold.ttf'],
])('reads a font from the %s package', async (platform, expectedPath) => {
  setPlatform(platform);
  BlobUtil.fs.readFile.mockResolvedValue('AQID');

  expect([...(await files.readFont('Inter-Bold.ttf'))]).toEqual([1, 2, 3]);
  expect(BlobUtil.fs.readFile).toHaveBeenCalledWith(expectedPath, 'base64');
});

describe('saveToDevice', () => {
  it('copies all files in one dialog on iOS', async () => {
    saveDocuments.mockResolvedValue([SAVED, SAVED]);

    expect(await files.saveToDevice([PDF_FILE, CSV_FILE])).toBe(2);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [
        'file:///cache/reports/A001.pdf',
        'file:///cache/reports/A001.csv',
      ],
      copy: true,
    });
  });

  it('opens one dialog a file on Android', async () => {
    setPlatform('android');
    saveDocuments.mockResolvedValue([SAVED]);

    expect(await files.saveToDevice([PDF_FILE, CSV_FILE])).toBe(2);
    expect(saveDocuments).toHaveBeenNthCalledWith(2, {
      sourceUris: ['file:///cache/reports/A001.csv'],
      fileName: 'A001.csv',
      mimeType: 'text/csv',
    });
  });

  it('stops at a cancelled dialog on Android', async () => {
    setPlatform('android');
    saveDocuments
      .mockResolvedValueOnce([SAVED])
      .mockRejectedValueOnce({code: 'OPERATION_CANCELED'});

    expect(await files.saveToDevice([PDF_FILE, CSV_FILE, PDF_FILE])).toBe(1);
    expect(saveDocuments).toHaveBeenCalledTimes(2);
  });

  it('resolves to 0 when the user cancels on iOS', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await files.saveToDevice([PDF_FILE])).toBe(0);
  });

  it('rejects when a document reports a write error', async () => {
    saveDocuments.mockResolvedValue([{...SAVED, error: 'ENOSPC'}]);

    await expect(files.saveToDevice([PDF_FILE])).rejects.toThrow('ENOSPC');
  });

  it.each([
    'ASYNC_OP_IN_PROGRESS',
    'UNABLE_TO_OPEN_FILE_TYPE',
    'NULL_PRESENTER',
  ])('rejects with %s', async code => {
    saveDocuments.mockRejectedValue({code});

    await expect(files.saveToDevice([PDF_FILE])).rejects.toEqual({code});
  });
});
