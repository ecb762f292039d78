import {getFirestore} from 'firebase-admin/firestore';
import type {BillingStatus} from '../../../domain/subscription';
import {getBillingStatus} from '../../../domain/userAccount';
import {readAccount} from '../accounts/readAccount';
import {getUsedTrials, getUsers} from '../shared/collections';
import {hashText} from '../shared/hashText';
import {reduceSubscriptionEvent} from './subscriptionEvents';
import type {SubscriptionEvent} from './subscriptionEvents';

/**
 * The only writer of an account's subscription fields. It trusts `event`, so
 * never pass it a `periodPaid` that a client asserted.
 */
export const applySubscriptionEvent = (
  userId: string,
  event: SubscriptionEvent,
): Promise<BillingStatus> =>
  getFirestore().runTransaction(async transaction => {
    const now = Date.now();
    const account = await readAccount(transaction, userId);
    const nextAccount = reduceSubscriptionEvent(account, event, now);
    transaction.set(getUsers().doc(userId), nextAccount);
    if (nextAccount.trialUsed && !account.trialUsed) {
      transaction.set(getUsedTrials().doc(hashText(account.email)), {
        usedAt: now,
      });
    }
    return getBillingStatus(nextAccount, now);
  });
