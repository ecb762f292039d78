import {fromBase64} from '@exodus/bytes/base64.js';
import {isLiveRow} from '../domain/rows';
import type {MediaStore} from '../services/MediaStore';
import {readRows, readTableIndexes} from './readRows';
import type {UserStorage} from './UserStorage';

/** Makes `MediaStore` match the stored `logoFiles` row; returns its bytes. */
export const copyLogoToMediaStore = async (
  userStorage: UserStorage,
  mediaStore: MediaStore,
  projectId: string,
  logoKey: string,
): Promise<Uint8Array | null> => {
  const {rows} = await readRows(userStorage, projectId, [
    {table: 'logoFiles', id: logoKey},
  ]);
  const [logo] = rows;
  if (logo?.table !== 'logoFiles') {
    return null;
  }
  if (!isLiveRow(logo.row)) {
    await mediaStore.remove(logoKey);
    return null;
  }
  const bytes = fromBase64(logo.row.jpegBase64);
  await mediaStore.put(logoKey, bytes);
  return bytes;
};

export const removeProjectLogos = async (
  userStorage: UserStorage,
  mediaStore: MediaStore,
  projectId: string,
): Promise<void> => {
  const refs = await readTableIndexes(userStorage, projectId, ['logoFiles']);
  await Promise.all(refs.map(({id}) => mediaStore.remove(id)));
};
