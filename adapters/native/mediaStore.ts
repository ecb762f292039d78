import {toHex} from '@exodus/bytes/hex.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {MediaStore} from '../../services/MediaStore';
import {readBytes, removeIfPresent, writeBytes} from './fileSystem';

const getMediaDirectory = (): string => `${BlobUtil.fs.dirs.DocumentDir}/media`;

/** A key can come from a synced row; as hex it cannot leave the directory. */
const getMediaPath = (key: string): string =>
  `${getMediaDirectory()}/${toHex(utf8fromString(key))}.jpg`;

export const mediaStore: MediaStore = {
  async put(key, bytes) {
    await writeBytes(getMediaPath(key), bytes);
    // On Android, the manifest turns backups off for the whole app.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(getMediaDirectory());
    }
  },
  async get(key) {
    const path = getMediaPath(key);
    return (await BlobUtil.fs.exists(path)) ? readBytes(path) : null;
  },
  remove: key => removeIfPresent(getMediaPath(key)),
};
