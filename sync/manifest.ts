import conformsTo from 'lodash/conformsTo';
import isBoolean from 'lodash/isBoolean';
import isPlainObject from 'lodash/isPlainObject';
import type {ChildTableName} from '../domain/rows';
import type {RowRef} from './storageKeys';
import {isStringList} from './UserStorage';

/** One project's bookkeeping. It holds only ids, counts and times. */
export interface Manifest {
  /** Live takes by `dayId`. */
  takeCountsByDay: Record<string, number>;
  /** The pending queue holds the sequences `[queueHead, queueTail)`. */
  queueHead: number;
  queueTail: number;
  /** Pending rows that the server rejected; they are not in the queue. */
  refusedRows: RowRef[];
  /** Per table, the server time up to which rows have been pulled. */
  cursors: Partial<Record<ChildTableName, number>>;
  /** Whether the server has ever acknowledged or sent the project row. */
  isOnServer: boolean;
  /** True from the arrival of a pulled project until its first pull ends. */
  isDownloading: boolean;
  /** Device time of the last completed push or pull. */
  lastSyncedAt: number | null;
}

export const EMPTY_MANIFEST: Manifest = {
  takeCountsByDay: {},
  queueHead: 0,
  queueTail: 0,
  refusedRows: [],
  cursors: {},
  isOnServer: false,
  isDownloading: false,
  lastSyncedAt: null,
};

export const isManifest = (value: unknown): value is Manifest =>
  conformsTo(value, {
    takeCountsByDay: isPlainObject,
    queueHead: Number.isInteger,
    queueTail: Number.isInteger,
    refusedRows: Array.isArray,
    cursors: isPlainObject,
    isOnServer: isBoolean,
    isDownloading: isBoolean,
  });

export const getQueueLength = (manifest: Manifest): number =>
  manifest.queueTail - manifest.queueHead;

/** One user's bookkeeping. */
export interface Catalog {
  projectIds: string[];
  /** Purge markers: projects whose keys are still to be removed. */
  purgedProjectIds: string[];
  unsyncedRecordIds: string[];
}

export const EMPTY_CATALOG: Catalog = {
  projectIds: [],
  purgedProjectIds: [],
  unsyncedRecordIds: [],
};

export const isCatalog = (value: unknown): value is Catalog =>
  conformsTo(value, {
    projectIds: isStringList,
    purgedProjectIds: isStringList,
    unsyncedRecordIds: isStringList,
  });
