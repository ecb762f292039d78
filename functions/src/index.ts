// First, because a function takes the global options when it is defined.
import './initializeRuntime';

export {deleteAccount} from './accounts/deleteAccount';
export {
  backupProject,
  listBackups,
  restoreBackup,
} from './backups/backupCallables';
export {getServerTime} from './getServerTime';
export {runBackups, runCleanup} from './scheduledJobs';
export {acceptInvite} from './sharing/acceptInvite';
export {createInvite} from './sharing/createInvite';
export {invite} from './sharing/invitePage';
export {
  leaveProject,
  removeParticipant,
  setPermission,
  stopSharing,
} from './sharing/participantCallables';
export {requestCode} from './signIn/requestCode';
export {verifyCode} from './signIn/verifyCode';
export {
  cancelSubscription,
  getRenewal,
  startTrial,
} from './subscriptions/subscriptionCallables';
