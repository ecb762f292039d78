import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {deleteBackup} from '../backups/backupStorage';
import {
  getBackups,
  getInvites,
  getParticipants,
  getProjects,
  getUsers,
} from '../shared/collections';
import {deleteDocumentTree} from '../shared/deleteDocumentTree';
import {processDocuments} from '../shared/processDocuments';
import {readProject} from '../shared/readProject';
import {removeParticipants} from '../sharing/membership';

const eraseParticipant = (
  projectId: string,
  participantId: string,
): Promise<void> =>
  getFirestore().runTransaction(async transaction => {
    const project = await readProject(transaction, projectId);
    const reference = getParticipants(projectId).doc(participantId);
    const participant = (await transaction.get(reference)).data();
    if (project && participant) {
      await removeParticipants(transaction, project, [participant]);
    }
    transaction.delete(reference);
  });

export const eraseHiddenProject = async (projectId: string): Promise<void> => {
  await processDocuments(
    getInvites().where('projectId', '==', projectId),
    async invite => {
      await invite.ref.delete();
    },
  );
  await deleteDocumentTree(getProjects().doc(projectId));
};

/**
 * Removes the user's projects, backups, memberships and sign-in record. Their
 * versions of rows in other people's projects stay. Every step can be repeated,
 * and the account document goes last, so an interrupted run can be resumed.
 */
export const eraseAccount = async (userId: string): Promise<void> => {
  const reference = getUsers().doc(userId);
  const account = await getFirestore().runTransaction(async transaction => {
    const storedAccount = (await transaction.get(reference)).data();
    if (storedAccount) {
      transaction.update(reference, {isDeleting: true});
    }
    return storedAccount;
  });
  if (!account) {
    return;
  }

  // Hiding a project first stops every device from writing more rows to it.
  await processDocuments(
    getProjects().where('ownerId', '==', userId),
    async project => {
      await project.ref.set({hiddenOwnerId: userId, hiddenAt: Date.now()});
    },
  );
  await processDocuments(
    getFirestore()
      .collectionGroup('participants')
      .where('userId', '==', userId),
    participant =>
      eraseParticipant(participant.get('projectId'), participant.id),
  );
  await processDocuments(
    getProjects().where('hiddenOwnerId', '==', userId),
    project => eraseHiddenProject(project.id),
  );
  await processDocuments(getBackups().where('ownerId', '==', userId), backup =>
    deleteBackup(backup.id),
  );

  const {users} = await getAuth().getUsers([{uid: userId}]);
  if (users.length > 0) {
    await getAuth().deleteUser(userId);
  }
  await reference.delete();
};
