import type {Transaction} from 'firebase-admin/firestore';
import {ServerError} from '../../../domain/serverApi';
import {hasAccountAccess} from '../../../domain/userAccount';
import type {UserAccount} from '../../../domain/userAccount';
import {getUsers} from '../shared/collections';

/** Refuses a deleted account, whose ID token stays valid for up to an hour. */
export const readAccount = async (
  transaction: Transaction,
  userId: string,
): Promise<UserAccount> => {
  const account = (await transaction.get(getUsers().doc(userId))).data();
  if (!account || account.isDeleting) {
    throw new ServerError('unauthenticated', `User ${userId} has no account`);
  }
  return account;
};

export const assertSubscribed = (account: UserAccount): void => {
  if (!hasAccountAccess(account, Date.now())) {
    throw new ServerError(
      'subscriptionRequired',
      `Status "${account.subscriptionStatus}" with currentPeriodEnd ${account.currentPeriodEnd} gives no access`,
    );
  }
};
