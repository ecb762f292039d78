import type {MediaStore} from '../services/MediaStore';
import type {RemoteStore} from '../services/RemoteStore';
import type {RowStore} from './RowStore';
import type {ServerClock} from './ServerClock';

export interface DownloadProgress {
  pulledCount: number;
  totalCount: number;
}

export type Connection =
  | 'connecting'
  | 'online'
  | 'offline'
  /** Firebase Auth has no user, or another one than the app's session. */
  | 'signedOut'
  /** A cause other than the network, such as full storage. */
  | 'failed';

/** Local data that the server made this device give up. */
export interface DataRemoval {
  reason: 'accessLost' | 'readOnly' | 'projectDeleted';
  projectId: string;
  projectName: string;
  /** The number of takes that were moved to the unsynced takes. */
  keptTakeCount: number;
}

export type SyncEvent =
  | {type: 'connectionChanged'; connection: Connection}
  | {type: 'networkChanged'; isConnected: boolean}
  | {type: 'downloadProgressed'; projectId: string; progress: DownloadProgress}
  | {type: 'dataRemoved'; removal: DataRemoval};

/** What push, pull and purge share. */
export interface SyncContext {
  rowStore: RowStore;
  remoteStore: RemoteStore;
  mediaStore: MediaStore;
  clock: ServerClock;
  emitEvent: (event: SyncEvent) => void;
}
