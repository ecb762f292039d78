import {getFirestore} from 'firebase-admin/firestore';
import type {Transaction} from 'firebase-admin/firestore';
import {object, string} from 'yup';
import {ServerError} from '../../../domain/serverApi';
import {assertSubscribed, readAccount} from '../accounts/readAccount';
import {getInvites, getParticipants} from '../shared/collections';
import type {Invite} from '../shared/collections';
import {defineCallable} from '../shared/defineCallable';
import {hashText} from '../shared/hashText';
import {readProject} from '../shared/readProject';
import type {ProjectSummary} from '../shared/readProject';
import {grantPermission} from './membership';

const MAX_TOKEN_LENGTH = 512;

const readInvite = async (
  transaction: Transaction,
  token: string,
): Promise<{invite: Invite; project: ProjectSummary}> => {
  const snapshot = await transaction.get(getInvites().doc(hashText(token)));
  const invite = snapshot.data();
  const project = invite && (await readProject(transaction, invite.projectId));
  if (!invite || !project || project.isDeleted) {
    throw new ServerError(
      'inviteInvalid',
      'The token matches no invite to a live project',
    );
  }
  return {invite, project};
};

export const acceptInvite = defineCallable<'acceptInvite'>(
  {},
  object({token: string().required().max(MAX_TOKEN_LENGTH)}),
  (userId, {token}) =>
    getFirestore().runTransaction(async transaction => {
      const account = await readAccount(transaction, userId);
      const {invite, project} = await readInvite(transaction, token);
      if (invite.acceptedBy === userId && project.memberIds.includes(userId)) {
        return {projectId: project.id};
      }
      if (invite.acceptedBy !== null) {
        throw new ServerError('inviteUsed', 'The invite was already accepted');
      }
      if (Date.now() >= invite.expiresAt) {
        throw new ServerError(
          'inviteExpired',
          `The invite has expiresAt ${invite.expiresAt}`,
        );
      }
      const reference = getParticipants(project.id).doc(invite.participantId);
      const participant = (await transaction.get(reference)).data();
      if (participant?.status !== 'invited') {
        throw new ServerError('inviteInvalid', 'The invite was withdrawn');
      }
      if (participant.email !== account.email) {
        throw new ServerError(
          'inviteAddressMismatch',
          `The invite is not for the address of user ${userId}`,
        );
      }
      // Last, so that nobody is sent to the paywall for an invite that cannot work.
      assertSubscribed(account);

      const openInvites = await transaction.get(
        getInvites()
          .where('projectId', '==', project.id)
          .where('participantId', '==', participant.id)
          .where('acceptedBy', '==', null),
      );
      openInvites.forEach(({ref}) =>
        transaction.update(ref, {acceptedBy: userId}),
      );
      transaction.update(reference, {
        userId,
        status: 'active',
        inviteExpiresAt: null,
      });
      grantPermission(transaction, project, userId, participant.permission);
      return {projectId: project.id};
    }),
);
