import {compare} from 'bcryptjs';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {object, string} from 'yup';
import {emailSchema} from '../../../domain/emailAddresses';
import {ServerError} from '../../../domain/serverApi';
import {SIGN_IN_CODE_LENGTH} from '../../../domain/signInCodeText';
import {findOrCreateUser} from '../accounts/findOrCreateUser';
import {getSignInCodes} from '../shared/collections';
import {definePublicCallable} from '../shared/defineCallable';
import {hashText} from '../shared/hashText';
import {consumeRateLimit, refundRateLimit} from '../shared/rateLimits';

const MAX_ATTEMPTS = 5;

/**
 * Counts the attempt as a failure before any comparison, so that parallel
 * guesses cannot exceed the limits. Returns the hash to compare with.
 */
const countAttempt = (email: string, now: number): Promise<string> =>
  getFirestore().runTransaction(async transaction => {
    const reference = getSignInCodes().doc(hashText(email));
    const signInCode = (await transaction.get(reference)).data();
    if (!signInCode || now >= signInCode.expiresAt) {
      throw new ServerError('codeExpired', 'The address has no unexpired code');
    }
    if (signInCode.attemptCount >= MAX_ATTEMPTS) {
      throw new ServerError(
        'tooManyAttempts',
        `The code has had its ${MAX_ATTEMPTS} attempts`,
      );
    }
    await consumeRateLimit(transaction, 'codeFailures', email, now);
    transaction.update(reference, {attemptCount: signInCode.attemptCount + 1});
    return signInCode.codeHash;
  });

const redeemCode = (
  email: string,
  codeHash: string,
  attemptTime: number,
): Promise<void> =>
  getFirestore().runTransaction(async transaction => {
    const reference = getSignInCodes().doc(hashText(email));
    const signInCode = (await transaction.get(reference)).data();
    if (signInCode?.codeHash !== codeHash) {
      throw new ServerError('codeExpired', 'The code was used or replaced');
    }
    transaction.delete(reference);
    refundRateLimit(transaction, 'codeFailures', email, attemptTime);
  });

export const verifyCode = definePublicCallable<'verifyCode'>(
  {},
  object({
    email: emailSchema,
    code: string().trim().required().length(SIGN_IN_CODE_LENGTH),
  }),
  async ({email, code}) => {
    const now = Date.now();
    const codeHash = await countAttempt(email, now);
    if (!(await compare(code, codeHash))) {
      throw new ServerError('codeIncorrect', 'The code does not match');
    }
    await redeemCode(email, codeHash, now);
    const userId = await findOrCreateUser(email);
    return {customToken: await getAuth().createCustomToken(userId)};
  },
);
