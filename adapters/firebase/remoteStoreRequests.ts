import {FirebaseError} from 'firebase/app';
import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import omit from 'lodash/omit';
import {MEMBERSHIP_FIELDS} from '../../domain/rowSchemas';
import type {TableName, TableRow} from '../../domain/rows';
import {ServerError} from '../../domain/serverApi';
import {withTimeout} from '../../domain/timeout';
import {RequestDeniedError} from '../../services/RemoteStore';
import type {
  RemoteDocument,
  RemoteStore,
  RowPage,
  RowQuery,
} from '../../services/RemoteStore';

type RemoteRequests = Pick<
  RemoteStore,
  | 'writeRows'
  | 'fetchProjects'
  | 'fetchVersion'
  | 'fetchRows'
  | 'fetchRollTakes'
  | 'countRows'
>;

/** The SDK decodes a page without yielding, so a page is kept small. */
const PAGE_SIZE = 200;
const TIMEOUT_MS = 30_000;
/** Enough for a 500 kB logo at 50 kbit/s. */
const LOGO_TIMEOUT_MS = 120_000;
const DENIAL_CODES = ['permission-denied', 'invalid-argument'];

export const toRemoteDocument = (snapshot: {
  data(): RemoteDocument;
}): RemoteDocument => {
  const data = snapshot.data();
  delete data.syncedAt;
  return data;
};

const awaitReply = async <Result>(
  request: Promise<Result>,
  tables: readonly TableName[] = [],
): Promise<Result> => {
  const timeoutMs = tables.includes('logoFiles') ? LOGO_TIMEOUT_MS : TIMEOUT_MS;
  try {
    return await withTimeout(request, timeoutMs);
  } catch (error) {
    if (error instanceof FirebaseError && DENIAL_CODES.includes(error.code)) {
      throw new RequestDeniedError(error.message);
    }
    throw new ServerError('unreachable', String(error));
  }
};

const getDocumentPath = ({table, row}: TableRow): string =>
  table === 'projects'
    ? `projects/${row.id}`
    : `projects/${row.projectId}/${table}/${row.id}_${row.ownerId}`;

const getWritableFields = ({table, row}: TableRow): object =>
  table === 'projects' ? omit(row, MEMBERSHIP_FIELDS) : row;

const buildRowQuery = (
  firestore: Firestore,
  {projectId, table, minSyncedAt}: RowQuery,
): Query =>
  query(
    collection(firestore, 'projects', projectId, table),
    where('syncedAt', '>=', Timestamp.fromMillis(minSyncedAt)),
    orderBy('syncedAt'),
  );

const fetchPage = async (
  firestore: Firestore,
  rowQuery: RowQuery,
  previous?: QueryDocumentSnapshot,
): Promise<RowPage> => {
  const pageQuery = query(
    buildRowQuery(firestore, rowQuery),
    ...(previous ? [startAfter(previous)] : []),
    limit(PAGE_SIZE),
  );
  const {docs} = await awaitReply(getDocs(pageQuery), [rowQuery.table]);
  const last = docs[PAGE_SIZE - 1];
  const lastSyncedAt: unknown = last?.get('syncedAt');
  return {
    documents: docs.map(toRemoteDocument),
    next:
      lastSyncedAt instanceof Timestamp
        ? {
            minSyncedAt: Math.floor(lastSyncedAt.toMillis()),
            fetchPage: () => fetchPage(firestore, rowQuery, last),
          }
        : null,
  };
};

/** The lite SDK keeps no queue of its own, and its writes reject when offline. */
export const createRemoteRequests = (
  getFirestore: () => Firestore,
): RemoteRequests => ({
  async writeRows(rows) {
    const batch = writeBatch(getFirestore());
    for (const tableRow of rows) {
      batch.set(
        doc(getFirestore(), getDocumentPath(tableRow)),
        {...getWritableFields(tableRow), syncedAt: serverTimestamp()},
        {merge: true},
      );
    }
    await awaitReply(
      batch.commit(),
      rows.map(({table}) => table),
    );
  },

  async fetchProjects(userId) {
    const projects = collection(getFirestore(), 'projects');
    const snapshots = await awaitReply(
      Promise.all([
        getDocs(query(projects, where('ownerId', '==', userId))),
        getDocs(query(projects, where('memberIds', 'array-contains', userId))),
      ]),
    );
    return snapshots.flatMap(({docs}) => docs.map(toRemoteDocument));
  },

  async fetchVersion(tableRow) {
    const snapshot = await awaitReply(
      getDoc(doc(getFirestore(), getDocumentPath(tableRow))),
      [tableRow.table],
    );
    return snapshot.exists() ? toRemoteDocument(snapshot) : null;
  },

  fetchRows: rowQuery => fetchPage(getFirestore(), rowQuery),

  async fetchRollTakes(projectId, rollId) {
    const takes = collection(getFirestore(), 'projects', projectId, 'takes');
    const {docs} = await awaitReply(
      getDocs(query(takes, where('rollId', '==', rollId))),
    );
    return docs.map(toRemoteDocument);
  },

  async countRows(rowQuery) {
    const snapshot = await awaitReply(
      getCount(buildRowQuery(getFirestore(), rowQuery)),
    );
    return snapshot.data().count;
  },
});
