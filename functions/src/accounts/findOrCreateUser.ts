import {randomUUID} from 'node:crypto';
import {getAuth} from 'firebase-admin/auth';
import type {UserRecord} from 'firebase-admin/auth';
import {getUsedTrials, getUsers} from '../shared/collections';
import {hashText} from '../shared/hashText';

/** True when this server created `user` for `email`, after a mailed code. */
const isReusable = async (
  user: UserRecord,
  email: string,
): Promise<boolean> => {
  const account = (await getUsers().doc(user.uid).get()).data();
  return user.emailVerified && account?.email === email && !account.isDeleting;
};

const createUser = async (email: string): Promise<string> => {
  const userId = randomUUID();
  const usedTrial = await getUsedTrials().doc(hashText(email)).get();
  await getAuth().createUser({uid: userId, email, emailVerified: true});
  await getUsers().doc(userId).create({
    email,
    trialUsed: usedTrial.exists,
    subscriptionStatus: 'none',
    currentPeriodEnd: null,
    planId: null,
    willRenew: false,
    isCancelled: false,
    isDeleting: false,
  });
  return userId;
};

/** Returns the user id for `email`, a lower-case address proven by a code. */
export const findOrCreateUser = async (email: string): Promise<string> => {
  const [existingUser] = (await getAuth().getUsers([{email}])).users;
  if (existingUser) {
    if (await isReusable(existingUser, email)) {
      return existingUser.uid;
    }
    // Whoever registered this record may still hold its password or a session.
    await getAuth().deleteUser(existingUser.uid);
  }
  return createUser(email);
};
