import {getFirestore} from 'firebase-admin/firestore';
import {object, string} from 'yup';
import {PLAN_IDS} from '../../../domain/subscription';
import {readAccount} from '../accounts/readAccount';
import {defineCallable} from '../shared/defineCallable';
import {emptyRequestSchema} from '../shared/requestSchemas';
import {applySubscriptionEvent} from './applySubscriptionEvent';

export const startTrial = defineCallable<'startTrial'>(
  {},
  object({planId: string().oneOf(PLAN_IDS).required()}),
  (userId, {planId}) =>
    applySubscriptionEvent(userId, {type: 'trialStarted', planId}),
);

export const cancelSubscription = defineCallable<'cancelSubscription'>(
  {},
  emptyRequestSchema,
  userId => applySubscriptionEvent(userId, {type: 'cancelled'}),
);

export const getRenewal = defineCallable<'getRenewal'>(
  {},
  emptyRequestSchema,
  async userId => {
    const {planId, willRenew, isCancelled} =
      await getFirestore().runTransaction(
        transaction => readAccount(transaction, userId),
        {readOnly: true},
      );
    return {planId, willRenew, isCancelled};
  },
);
