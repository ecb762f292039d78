import BlobUtil from 'react-native-blob-util';
import {CHUNK_BYTE_COUNT, readBytes, writeBytes} from './fileSystem';

jest.mock('react-native-blob-util', () => require('./testing/blobUtilMock'));

const BYTE_COUNTS = [0, CHUNK_BYTE_COUNT, 2 * CHUNK_BYTE_COUNT + 1];

const createBytes = byteCount =>
  Uint8Array.from({length: byteCount}, (_, index) => index % 251);

beforeEach(() => jest.resetAllMocks());

it.each(BYTE_COUNTS)('writes %i bytes in order', async byteCount => {
  const bytes = createBytes(byteCount);

  await writeBytes('/cache/file', bytes);

  const {writeFile, appendFile} = BlobUtil.fs;
  const chunks = [...writeFile.mock.calls, ...appendFile.mock.calls].map(
    ([, base64]) => Buffer.from(base64, 'base64'),
  );
  expect(Buffer.concat(chunks).equals(bytes)).toBe(true);
});

it.each(BYTE_COUNTS)('reads %i bytes in order', async byteCount => {
  const bytes = Buffer.from(createBytes(byteCount));
  BlobUtil.fs.readFile.mockResolvedValue(bytes.toString('base64'));

  expect(bytes.equals(await readBytes('/cache/file'))).toBe(true);
});
