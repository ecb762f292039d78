import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {findOrCreateUser} from '../../functions/src/accounts/findOrCreateUser';
import {getUsers} from '../../functions/src/shared/collections';
import {applySubscriptionEvent} from '../../functions/src/subscriptions/applySubscriptionEvent';
import {EMULATOR_PROJECT_ID} from '../backendAddress';
import type {BackendPorts} from '../backendAddress';
import type {DevApi, InboxMessage} from '../devApi';
import {buildBillingStatus} from '../fakes/fakeBilling';
import {getEmulatorEnvironment} from './emulators';

export const createDevApiHandlers = (
  ports: BackendPorts,
  messages: readonly InboxMessage[],
): DevApi => {
  // firebase-admin reads the emulators' addresses from the environment only.
  Object.assign(process.env, getEmulatorEnvironment(ports));
  initializeApp({projectId: EMULATOR_PROJECT_ID});
  return {
    getPorts: async () => ports,
    listMessages: async ({to}) =>
      messages.filter(message => to === undefined || message.to === to),
    async createLogin({email}) {
      const id = await findOrCreateUser(email);
      return {id, email, customToken: await getAuth().createCustomToken(id)};
    },
    async completePurchase({userId, ...period}) {
      await applySubscriptionEvent(userId, {
        type: 'periodPaid',
        willRenew: true,
        ...period,
      });
      return null;
    },
    async setBillingStatus({userId, ...overrides}) {
      const {status, currentPeriodEnd, trialEligible} =
        buildBillingStatus(overrides);
      await getUsers()
        .doc(userId)
        .update({
          subscriptionStatus: status,
          currentPeriodEnd,
          trialUsed: !trialEligible,
          planId: status === 'none' ? null : 'annual',
          willRenew: status === 'active' || status === 'grace',
          isCancelled: false,
        });
      return null;
    },
  };
};
