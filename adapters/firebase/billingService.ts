import type {Auth} from 'firebase/auth';
import {doc, getDoc} from 'firebase/firestore/lite';
import {getServerErrorReason, ServerError} from '../../domain/serverApi';
import {PLANS} from '../../domain/subscription';
import type {BillingStatus} from '../../domain/subscription';
import {getBillingStatus, userAccountSchema} from '../../domain/userAccount';
import type {BillingService} from '../../services/BillingService';
import type {ServerFunctions} from '../../services/ServerFunctions';
import type {FirestoreClients} from './firestoreClients';
import {runServerRequest} from './runServerRequest';

/** No payment vendor is connected: a purchase can only start the free trial. */
export const createBillingService = (
  auth: Auth,
  firestoreClients: FirestoreClients,
  serverFunctions: ServerFunctions,
): BillingService => {
  const getStatus = (): Promise<BillingStatus> =>
    runServerRequest(async () => {
      await auth.authStateReady();
      if (!auth.currentUser) {
        throw new ServerError('unauthenticated', 'No user is signed in');
      }
      const snapshot = await getDoc(
        doc(firestoreClients.getLiteFirestore(), 'users', auth.currentUser.uid),
      );
      if (!snapshot.exists()) {
        throw new ServerError('unauthenticated', 'The account was deleted');
      }
      const account = userAccountSchema.validateSync(snapshot.data());
      return getBillingStatus(account, Date.now());
    });

  return {
    getPlans: async () => PLANS,
    getStatus,
    restore: getStatus,
    purchase: async planId => {
      try {
        return await serverFunctions.callFunction('startTrial', {planId});
      } catch (error) {
        if (getServerErrorReason(error) === 'trialUsed') {
          throw new ServerError(
            'paymentUnavailable',
            `Plan "${planId}" needs a payment, and no vendor is connected`,
          );
        }
        throw error;
      }
    },
  };
};
