import {fromBase64} from '@exodus/bytes/base64.js';
import {isLiveRow} from '../domain/rows';
import type {MediaStore} from '../services/MediaStore';
import type {Services} from '../services/Services';
import {readRows} from './readRows';
import {parseLogoKey} from './storageKeys';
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

/** Removes the keys under `prefix` and the logo files that their rows name. */
export const removeKeysAndLogos = async (
  {
    storage,
    mediaStore,
    crashReporter,
  }: Pick<Services, 'storage' | 'mediaStore' | 'crashReporter'>,
  prefix: string,
): Promise<void> => {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
  for (const logoKey of keys.flatMap(key => parseLogoKey(key) ?? [])) {
    await mediaStore
      .remove(logoKey)
      .catch(error => crashReporter.reportError(error));
  }
  await storage.removeMany(keys);
};
