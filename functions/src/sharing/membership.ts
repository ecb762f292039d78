import {FieldValue} from 'firebase-admin/firestore';
import type {Transaction} from 'firebase-admin/firestore';
import difference from 'lodash/difference';
import union from 'lodash/union';
import type {Participant, Permission} from '../../../domain/roles';
import {getInvites, getParticipants, getProjects} from '../shared/collections';
import type {ProjectSummary} from '../shared/readProject';

const writeMembership = (
  transaction: Transaction,
  projectId: string,
  memberIds: string[],
  writerIds: string[],
): void => {
  transaction.update(getProjects().doc(projectId), {
    memberIds,
    writerIds,
    isShared: memberIds.length > 0,
    syncedAt: FieldValue.serverTimestamp(),
  });
};

/** Adds `userId` to the project, or changes their permission. */
export const grantPermission = (
  transaction: Transaction,
  project: ProjectSummary,
  userId: string,
  permission: Permission,
): void =>
  writeMembership(
    transaction,
    project.id,
    union(project.memberIds, [userId]),
    permission === 'write'
      ? union(project.writerIds, [userId])
      : difference(project.writerIds, [userId]),
  );

/**
 * Ends the access and the open invites of `participants`. It reads before it
 * writes, so call it after the transaction's reads and before its writes.
 */
export const removeParticipants = async (
  transaction: Transaction,
  project: ProjectSummary,
  participants: Participant[],
): Promise<void> => {
  const openInvites = await transaction.get(
    getInvites()
      .where('projectId', '==', project.id)
      .where('acceptedBy', '==', null),
  );
  const participantIds = new Set(participants.map(({id}) => id));
  openInvites.docs
    .filter(invite => participantIds.has(invite.data().participantId))
    .forEach(invite => transaction.delete(invite.ref));

  participants.forEach(({id}) =>
    transaction.update(getParticipants(project.id).doc(id), {
      status: 'removed',
      inviteExpiresAt: null,
    }),
  );

  const userIds = participants.flatMap(({userId}) => userId ?? []);
  writeMembership(
    transaction,
    project.id,
    difference(project.memberIds, userIds),
    difference(project.writerIds, userIds),
  );
};
