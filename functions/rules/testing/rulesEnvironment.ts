import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import type {
  RulesTestContext,
  RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {serverTimestamp, setLogLevel} from 'firebase/firestore';
import memoize from 'lodash/memoize';
import omit from 'lodash/omit';
import {
  buildCamera,
  buildCrewMember,
  buildDay,
  buildFilter,
  buildLens,
  buildLut,
  buildProject,
  buildRecipient,
  buildRoll,
  buildTake,
  buildTemplate,
} from '../../../dev/testing/builders';
import type {BaseRow, TableName} from '../../../domain/rows';

/** Each caller's user id is its name here. */
export const CALLERS = [
  'owner',
  'writer',
  'reader',
  'invited',
  'removed',
  'outsider',
  'signedOut',
] as const;
export type Caller = (typeof CALLERS)[number];

type Firestore = ReturnType<RulesTestContext['firestore']>;
type Fields = Record<string, unknown>;

const ROW_BUILDERS: Record<TableName, () => BaseRow> = {
  projects: buildProject,
  cameras: buildCamera,
  rolls: buildRoll,
  days: buildDay,
  lenses: buildLens,
  filters: buildFilter,
  luts: buildLut,
  crew: buildCrewMember,
  takes: buildTake,
  recipients: buildRecipient,
  templates: buildTemplate,
  logoFiles: () => ({...omit(buildLut(), 'name'), jpegBase64: '/9j/'}),
};

export interface RowDocument {
  path: string;
  data: Fields;
}

/** A valid version of a row by `userId`, as a device pushes it. */
export const buildRowDocument = (
  table: TableName,
  projectId: string,
  userId: string,
  overrides: Fields = {},
): RowDocument => {
  const id = ['projects', 'templates'].includes(table)
    ? projectId
    : randomUUID();
  const data = {
    ...omit(ROW_BUILDERS[table](), 'memberIds', 'writerIds', 'isShared'),
    id,
    projectId,
    ownerId: userId,
    syncedAt: serverTimestamp(),
    ...overrides,
  };
  return {
    path:
      table === 'projects'
        ? `projects/${projectId}`
        : `projects/${projectId}/${table}/${data.id}_${userId}`,
    data,
  };
};

let environment: RulesTestEnvironment;

/** Loads the rules into an emulator project that only this suite uses. */
export const setUpRulesEnvironment = (): void => {
  beforeAll(async () => {
    // The SDK logs every denied write, which these suites cause on purpose.
    setLogLevel('silent');
    const rulesPath = path.join(__dirname, '../../../firestore.rules');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {rules: readFileSync(rulesPath, 'utf8')},
    });
    await seedDocuments(
      CALLERS.map(name => ({path: `users/${name}`, data: {isDeleting: false}})),
    );
  });
  afterAll(() => environment.cleanup());
};

export const getFirestoreAs = memoize((userId: string): Firestore =>
  (userId === 'signedOut'
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(userId)
  ).firestore(),
);

export const seedDocuments = (documents: RowDocument[]): Promise<void> =>
  environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    documents.forEach(entry =>
      batch.set(firestore.doc(entry.path), entry.data),
    );
    await batch.commit();
  });

/** Seeds a project of `owner` with a participant in each state; returns its id. */
export const seedSharedProject = async (
  overrides: Fields = {},
): Promise<string> => {
  const projectId = randomUUID();
  const buildParticipant = (name: Caller, data: Fields): RowDocument => ({
    path: `projects/${projectId}/participants/${name}`,
    data: {userId: name, permission: 'write', status: 'active', ...data},
  });
  await seedDocuments([
    buildRowDocument('projects', projectId, 'owner', {
      memberIds: ['writer', 'reader'],
      writerIds: ['writer'],
      isShared: true,
      ...overrides,
    }),
    buildParticipant('writer', {}),
    buildParticipant('reader', {permission: 'read'}),
    buildParticipant('invited', {userId: null, status: 'invited'}),
    buildParticipant('removed', {status: 'removed'}),
  ]);
  return projectId;
};

/** False when the rules deny `request`; any other failure is rethrown. */
export const isAllowed = async (
  request: Promise<unknown>,
): Promise<boolean> => {
  try {
    await request;
    return true;
  } catch (error) {
    expect(error).toMatchObject({code: 'permission-denied'});
    return false;
  }
};

export const canWrite = (
  userId: string,
  document: RowDocument,
): Promise<boolean> =>
  isAllowed(
    getFirestoreAs(userId).doc(document.path).set(document.data, {merge: true}),
  );

/** Sends one request as each caller and returns those whom the rules allow. */
export const findAllowedCallers = async (
  sendRequest: (firestore: Firestore, caller: Caller) => Promise<unknown>,
): Promise<Caller[]> => {
  const results = await Promise.all(
    CALLERS.map(caller =>
      isAllowed(sendRequest(getFirestoreAs(caller), caller)),
    ),
  );
  return CALLERS.filter((_caller, index) => results[index]);
};
