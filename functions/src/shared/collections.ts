import {getFirestore} from 'firebase-admin/firestore';
import type {
  CollectionReference,
  DocumentData,
  Timestamp,
} from 'firebase-admin/firestore';
import type {Participant} from '../../../domain/roles';
import type {BaseRow, ChildTableName, Project} from '../../../domain/rows';
import type {UserAccount} from '../../../domain/userAccount';

/** Firestore's TTL policy deletes the document after `deleteAt`. */
interface ExpiringDocument {
  deleteAt: Timestamp;
}

export interface SignInCode extends ExpiringDocument {
  codeHash: string;
  expiresAt: number;
  attemptCount: number;
}

export interface RateLimitLog extends ExpiringDocument {
  eventTimes: number[];
}

export interface Invite extends ExpiringDocument {
  projectId: string;
  participantId: string;
  expiresAt: number;
  /** The id of the user who accepted the invite. */
  acceptedBy: string | null;
}

/** The membership fields are absent until the project is first shared. */
export interface ProjectDocument extends Partial<Project> {
  syncedAt?: Timestamp;
  /**
   * With `hiddenAt`, the only field while the server restores or erases the
   * project. Without `ownerId` and `memberIds`, no client can read or write it.
   */
  hiddenOwnerId?: string;
  hiddenAt?: number;
}

export interface BackupManifest {
  ownerId: string;
  projectId: string;
  projectName: string;
  takeCount: number;
  createdAt: number;
  contentHash: string;
  /** False until every chunk is stored. */
  isComplete: boolean;
}

const getCollection = <Data extends DocumentData>(
  path: string,
): CollectionReference<Data> =>
  // The rules or these functions control every write, which fixes the shape.
  getFirestore().collection(path) as CollectionReference<Data>;

export const getUsers = (): CollectionReference<UserAccount> =>
  getCollection('users');

/** Keyed by the hash of an address; outlives the account that used the trial. */
export const getUsedTrials = (): CollectionReference<{usedAt: number}> =>
  getCollection('usedTrials');

/** Keyed by the hash of an address. */
export const getSignInCodes = (): CollectionReference<SignInCode> =>
  getCollection('signInCodes');

export const getRateLimitLogs = (): CollectionReference<RateLimitLog> =>
  getCollection('rateLimits');

/** Keyed by the hash of the invite's token. */
export const getInvites = (): CollectionReference<Invite> =>
  getCollection('invites');

export const getProjects = (): CollectionReference<ProjectDocument> =>
  getCollection('projects');

/** Keyed by `<rowId>_<userId>`: each user's version of each row. */
export const getRowVersions = (
  projectId: string,
  table: ChildTableName,
): CollectionReference<BaseRow & {syncedAt: Timestamp}> =>
  getCollection(`projects/${projectId}/${table}`);

/** Keyed by the hash of the invited address. */
export const getParticipants = (
  projectId: string,
): CollectionReference<Participant> =>
  getCollection(`projects/${projectId}/participants`);

export const getBackups = (): CollectionReference<BackupManifest> =>
  getCollection('backups');

export const getBackupChunks = (
  backupId: string,
): CollectionReference<{bytes: Buffer}> =>
  getCollection(`backups/${backupId}/chunks`);

/** Keyed by project id; holds the projects that changed since their backup. */
export const getBackupQueue = (): CollectionReference<{changedAt: number}> =>
  getCollection('backupQueue');

export const getJobCursors = (): CollectionReference<{scannedUntil: number}> =>
  getCollection('jobCursors');
