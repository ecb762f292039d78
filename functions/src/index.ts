import {initializeApp} from 'firebase-admin/app';

initializeApp();

export {getServerTime} from './getServerTime';
export {requestCode} from './signIn/requestCode';
export {verifyCode} from './signIn/verifyCode';
export {
  cancelSubscription,
  getRenewal,
  startTrial,
} from './subscriptions/subscriptionCallables';
