import {getFirestore} from 'firebase-admin/firestore';
import type {Transaction} from 'firebase-admin/firestore';
import type {Participant} from '../../../domain/roles';
import {ServerError} from '../../../domain/serverApi';
import {assertSubscribed, readAccount} from '../accounts/readAccount';
import {getParticipants} from '../shared/collections';
import {defineCallable} from '../shared/defineCallable';
import {readOwnedProject, readProject} from '../shared/readProject';
import {
  idSchema,
  permissionSchema,
  projectRequestSchema,
} from '../shared/requestSchemas';
import {grantPermission, removeParticipants} from './membership';

const participantRequestSchema = projectRequestSchema.shape({
  participantId: idSchema,
});

const readParticipant = async (
  transaction: Transaction,
  projectId: string,
  participantId: string,
): Promise<Participant | undefined> =>
  (await transaction.get(getParticipants(projectId).doc(participantId))).data();

export const setPermission = defineCallable<'setPermission'>(
  {},
  participantRequestSchema.shape({permission: permissionSchema}),
  (userId, {projectId, participantId, permission}) =>
    getFirestore().runTransaction(async transaction => {
      const account = await readAccount(transaction, userId);
      const project = await readOwnedProject(transaction, projectId, userId);
      const participant = await readParticipant(
        transaction,
        projectId,
        participantId,
      );
      if (!participant || participant.status === 'removed') {
        throw new ServerError(
          'participantNotFound',
          `Project ${projectId} has no participant ${participantId}`,
        );
      }
      if (participant.permission === 'read' && permission === 'write') {
        assertSubscribed(account);
      }
      transaction.update(getParticipants(projectId).doc(participantId), {
        permission,
      });
      if (participant.userId !== null) {
        grantPermission(transaction, project, participant.userId, permission);
      }
      return {};
    }),
);

export const removeParticipant = defineCallable<'removeParticipant'>(
  {},
  participantRequestSchema,
  (userId, {projectId, participantId}) =>
    getFirestore().runTransaction(async transaction => {
      const project = await readOwnedProject(transaction, projectId, userId);
      const participant = await readParticipant(
        transaction,
        projectId,
        participantId,
      );
      if (participant) {
        await removeParticipants(transaction, project, [participant]);
      }
      return {};
    }),
);

export const stopSharing = defineCallable<'stopSharing'>(
  {},
  projectRequestSchema,
  (userId, {projectId}) =>
    getFirestore().runTransaction(async transaction => {
      const project = await readOwnedProject(transaction, projectId, userId);
      const {docs} = await transaction.get(getParticipants(projectId));
      const participants = docs.map(snapshot => snapshot.data());
      await removeParticipants(transaction, project, participants);
      return {};
    }),
);

/** Succeeds for a user who is not a member, so that a retry is safe. */
export const leaveProject = defineCallable<'leaveProject'>(
  {},
  projectRequestSchema,
  (userId, {projectId}) =>
    getFirestore().runTransaction(async transaction => {
      const project = await readProject(transaction, projectId);
      if (project?.ownerId === userId) {
        throw new ServerError(
          'invalidRequest',
          `The owner cannot leave project ${projectId}`,
        );
      }
      if (project?.memberIds.includes(userId)) {
        const {docs} = await transaction.get(
          getParticipants(projectId).where('userId', '==', userId),
        );
        const participants = docs.map(snapshot => snapshot.data());
        await removeParticipants(transaction, project, participants);
      }
      return {};
    }),
);
