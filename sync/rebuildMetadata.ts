import countBy from 'lodash/countBy';
import {isLiveRow} from '../domain/rows';
import type {Catalog} from './manifest';
import {rebuildQueue} from './pendingQueue';
import type {ProjectTransaction} from './ProjectTransaction';
import {scanRows} from './scanRows';
import {getUserKeys} from './storageKeys';
import {getVisibleRow} from './storedRow';
import {listKeySuffixes} from './UserStorage';
import type {UserStorage} from './UserStorage';

/** A project whose purge was interrupted is listed, and the next pull purges it. */
export const rebuildCatalog = async ({
  storage,
  userId,
}: UserStorage): Promise<Catalog> => {
  const {projectPrefix, unsyncedPrefix} = getUserKeys(userId);
  const allKeys = await storage.getAllKeys();
  return {
    projectIds: listKeySuffixes(allKeys, projectPrefix).flatMap(
      suffix => /^([^/]+)\/manifest$/.exec(suffix)?.[1] ?? [],
    ),
    purgedProjectIds: [],
    unsyncedRecordIds: listKeySuffixes(allKeys, unsyncedPrefix),
  };
};

/** The cursors cannot be derived, so the project is pulled from its first row. */
export const rebuildManifest = async (
  userStorage: UserStorage,
  transaction: ProjectTransaction,
): Promise<void> => {
  const rows = await scanRows(userStorage, transaction.projectId);
  const liveTakes = rows.flatMap(({stored}) => {
    const tableRow = getVisibleRow(stored);
    return tableRow?.table === 'takes' && isLiveRow(tableRow.row)
      ? [tableRow.row]
      : [];
  });
  const isOnServer = rows.some(({stored}) => stored.server !== null);
  transaction.updateManifest({
    takeCountsByDay: countBy(liveTakes, 'dayId'),
    isOnServer,
    isDownloading: isOnServer,
  });
  rebuildQueue(transaction, rows);
};
