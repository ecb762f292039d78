import {randomBytes} from 'node:crypto';
import {millisecondsInDay} from 'date-fns/constants';
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import {emailSchema} from '../../../domain/emailAddresses';
import type {Participant} from '../../../domain/roles';
import {ServerError} from '../../../domain/serverApi';
import type {ServerApi} from '../../../domain/serverApi';
import {assertSubscribed, readAccount} from '../accounts/readAccount';
import {sendMail} from '../mail/sendMail';
import {getInvites, getParticipants} from '../shared/collections';
import {defineCallable} from '../shared/defineCallable';
import {hashText} from '../shared/hashText';
import {consumeRateLimit} from '../shared/rateLimits';
import {readOwnedProject} from '../shared/readProject';
import {permissionSchema, projectRequestSchema} from '../shared/requestSchemas';
import {invitePageUrl, smtpPassword} from '../shared/settings';
import {buildInviteMail} from './inviteMail';

const INVITE_LIFETIME_DAYS = 7;
/** How long an old link is still reported as expired or used, not as invalid. */
const INVITE_RETENTION_MS = 30 * millisecondsInDay;
const TOKEN_BYTE_COUNT = 32;

interface StoredInvite {
  tokenHash: string;
  projectName: string;
  ownerAddress: string;
  participant: Participant;
  previousParticipant: Participant | undefined;
}

const storeInvite = (
  userId: string,
  {projectId, email, permission}: ServerApi['createInvite']['request'],
  tokenHash: string,
): Promise<StoredInvite> =>
  getFirestore().runTransaction(async transaction => {
    const account = await readAccount(transaction, userId);
    const project = await readOwnedProject(transaction, projectId, userId);
    if (project.isDeleted) {
      throw new ServerError(
        'projectNotFound',
        `Project ${projectId} is deleted`,
      );
    }
    assertSubscribed(account);
    if (email === account.email) {
      throw new ServerError('inviteeIsOwner', 'email is the owner’s address');
    }
    const reference = getParticipants(projectId).doc(hashText(email));
    const previousParticipant = (await transaction.get(reference)).data();
    if (previousParticipant?.status === 'active') {
      throw new ServerError(
        'alreadyParticipant',
        `Participant ${reference.id} is already active`,
      );
    }
    const now = Date.now();
    await consumeRateLimit(transaction, 'invites', userId, now);

    const expiresAt = now + INVITE_LIFETIME_DAYS * millisecondsInDay;
    const participant: Participant = {
      id: reference.id,
      projectId,
      userId: null,
      email,
      permission,
      status: 'invited',
      inviteExpiresAt: expiresAt,
    };
    transaction.set(reference, participant);
    transaction.create(getInvites().doc(tokenHash), {
      projectId,
      participantId: participant.id,
      expiresAt,
      acceptedBy: null,
      deleteAt: Timestamp.fromMillis(expiresAt + INVITE_RETENTION_MS),
    });
    return {
      tokenHash,
      projectName: project.name,
      ownerAddress: account.email,
      participant,
      previousParticipant,
    };
  });

/** Undoes `storeInvite`, unless the participant has changed since. */
const revertInvite = ({
  tokenHash,
  participant,
  previousParticipant,
}: StoredInvite): Promise<void> =>
  getFirestore().runTransaction(async transaction => {
    const reference = getParticipants(participant.projectId).doc(
      participant.id,
    );
    const currentParticipant = (await transaction.get(reference)).data();
    transaction.delete(getInvites().doc(tokenHash));
    if (currentParticipant?.inviteExpiresAt !== participant.inviteExpiresAt) {
      return;
    }
    if (previousParticipant) {
      transaction.set(reference, previousParticipant);
    } else {
      transaction.delete(reference);
    }
  });

/** A resend leaves earlier links valid: they went to the same address. */
export const createInvite = defineCallable<'createInvite'>(
  {secrets: [smtpPassword]},
  projectRequestSchema.shape({
    email: emailSchema,
    permission: permissionSchema,
  }),
  async (userId, request) => {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const invite = await storeInvite(userId, request, hashText(token));
    const mail = buildInviteMail({
      projectName: invite.projectName,
      ownerAddress: invite.ownerAddress,
      inviteeAddress: request.email,
      permission: request.permission,
      // A browser never sends the fragment, so no server logs the token.
      inviteUrl: `${invitePageUrl.value()}#${token}`,
      lifetimeDays: INVITE_LIFETIME_DAYS,
    });
    try {
      await sendMail(request.email, mail);
    } catch (error) {
      await revertInvite(invite);
      throw error;
    }
    return {};
  },
);
