import {randomUUID} from 'node:crypto';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import omit from 'lodash/omit';
import {buildProject} from '../../../dev/testing/builders';
import {listRows} from '../../../dev/testing/rowSet';
import type {RowSet} from '../../../dev/testing/rowSet';
import {parseInviteToken} from '../../../domain/inviteLink';
import type {Participant, Permission} from '../../../domain/roles';
import {MEMBERSHIP_FIELDS} from '../../../domain/rowSchemas';
import type {BaseRow, ChildTableName, Project} from '../../../domain/rows';
import {
  getParticipants,
  getProjects,
  getRowVersions,
} from '../shared/collections';
import type {ProjectDocument} from '../shared/collections';
import {hashText} from '../shared/hashText';
import {readLatestMail} from './testCalls';
import {createSubscriber} from './testUsers';
import type {TestUser} from './testUsers';

/** Stores rows as a push would, without the cost of evaluating the rules. */
export const seedRows = async (
  rows: RowSet,
  syncedAt: FieldValue | Date = FieldValue.serverTimestamp(),
): Promise<void> => {
  for (const tableRows of chunk(listRows(rows), 500)) {
    const batch = getFirestore().batch();
    for (const {table, row} of tableRows) {
      const path =
        table === 'projects'
          ? `projects/${row.id}`
          : `projects/${row.projectId}/${table}/${row.id}_${row.ownerId}`;
      batch.set(getFirestore().doc(path), {
        ...omit(row, MEMBERSHIP_FIELDS),
        syncedAt,
      });
    }
    await batch.commit();
  }
};

export const seedProject = async (
  ownerId: string,
  overrides: Partial<Project> = {},
): Promise<string> => {
  const id = randomUUID();
  await seedRows({projects: [buildProject({id, ownerId, ...overrides})]});
  return id;
};

export const fetchProject = async (
  projectId: string,
): Promise<ProjectDocument | undefined> =>
  (await getProjects().doc(projectId).get()).data();

export const fetchRows = async (
  projectId: string,
  table: ChildTableName,
): Promise<BaseRow[]> =>
  (await getRowVersions(projectId, table).get()).docs.map(snapshot =>
    omit(snapshot.data(), 'syncedAt'),
  );

export const fetchParticipant = async (
  projectId: string,
  email: string,
): Promise<Participant | undefined> =>
  (await getParticipants(projectId).doc(hashText(email)).get()).data();

/** Returns the token of the mailed link. */
export const inviteAddress = async (
  owner: TestUser,
  projectId: string,
  email: string,
  permission: Permission = 'read',
): Promise<string> => {
  await owner.callFunction('createInvite', {projectId, email, permission});
  const token = parseInviteToken((await readLatestMail(email)).text);
  if (!token) {
    throw new Error(`The latest message to ${email} has no invite link`);
  }
  return token;
};

export const addMember = async (
  owner: TestUser,
  projectId: string,
  permission: Permission,
): Promise<TestUser & {participantId: string}> => {
  const member = await createSubscriber();
  const token = await inviteAddress(owner, projectId, member.email, permission);
  await member.callFunction('acceptInvite', {token});
  return {...member, participantId: hashText(member.email)};
};
