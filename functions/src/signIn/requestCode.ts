import {randomInt} from 'node:crypto';
import {hash} from 'bcryptjs';
import {millisecondsInMinute} from 'date-fns/constants';
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import times from 'lodash/times';
import {object} from 'yup';
import {emailSchema} from '../../../domain/emailAddresses';
import {SIGN_IN_CODE_LENGTH} from '../../../domain/signInCodeText';
import {sendMail} from '../mail/sendMail';
import {getSignInCodes} from '../shared/collections';
import {definePublicCallable} from '../shared/defineCallable';
import {hashText} from '../shared/hashText';
import {consumeRateLimit} from '../shared/rateLimits';
import {smtpPassword} from '../shared/settings';
import {buildCodeMail} from './codeMail';

const CODE_LIFETIME_MINUTES = 10;
const BCRYPT_COST = 10;

/** Never looks up the account, so the reply cannot reveal whether one exists. */
export const requestCode = definePublicCallable<'requestCode'>(
  {secrets: [smtpPassword]},
  object({email: emailSchema}),
  async ({email}) => {
    const now = Date.now();
    await getFirestore().runTransaction(transaction =>
      consumeRateLimit(transaction, 'codeRequests', email, now),
    );

    const code = times(SIGN_IN_CODE_LENGTH, () => randomInt(10)).join('');
    const expiresAt = now + CODE_LIFETIME_MINUTES * millisecondsInMinute;
    await getSignInCodes()
      .doc(hashText(email))
      .set({
        codeHash: await hash(code, BCRYPT_COST),
        expiresAt,
        attemptCount: 0,
        deleteAt: Timestamp.fromMillis(expiresAt),
      });
    await sendMail(email, buildCodeMail(code, CODE_LIFETIME_MINUTES));
    return {};
  },
);
