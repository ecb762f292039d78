import {millisecondsInHour} from 'date-fns/constants';
import {getAuth} from 'firebase-admin/auth';
import {findSignInCode} from '../../../domain/signInCodeText';
import {getSignInCodes} from '../shared/collections';
import {hashText} from '../shared/hashText';
import {setUpSuite} from '../testing/setUpSuite';
import {
  countParallelOutcomes,
  getOutcome,
  readLatestMail,
} from '../testing/testCalls';
import {seedRateLimit} from '../testing/testRateLimits';
import {createAddress, createTestClient} from '../testing/testUsers';
import {requestCode as requestCodeFunction} from './requestCode';
import {verifyCode as verifyCodeFunction} from './verifyCode';

setUpSuite();

let client;
let email;
beforeEach(() => {
  client = createTestClient();
  email = createAddress();
});

const requestCode = async () => {
  await client.callFunction('requestCode', {email});
  return findSignInCode((await readLatestMail(email)).text);
};
const verifyCode = code => client.callFunction('verifyCode', {email, code});
const runVerifyCode = code => verifyCodeFunction.run({data: {email, code}});
const getWrongCode = code => (code === '000000' ? '111111' : '000000');
const signIn = async () => {
  const {customToken} = await verifyCode(await requestCode());
  return client.auth.signInWithCustomToken(customToken);
};
const getCodeReference = () => getSignInCodes().doc(hashText(email));

describe('requestCode', () => {
  it('stores the code only as a bcrypt hash', async () => {
    await requestCode();

    expect((await getCodeReference().get()).data()).toEqual({
      codeHash: expect.stringMatching(/^\$2b\$10\$/),
      attemptCount: 0,
      expiresAt: expect.closeTo(Date.now() + 600_000, -5),
      deleteAt: expect.anything(),
    });
  });

  it('replies the same with and without an account', async () => {
    const replyWithoutAccount = await client.callFunction('requestCode', {
      email,
    });
    await signIn();
    const replyWithAccount = await client.callFunction('requestCode', {email});

    expect([replyWithoutAccount, replyWithAccount]).toEqual([{}, {}]);
  });

  it.each([
    'no-domain',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    {address: 'a@example.com'},
    null,
  ])('refuses the address %j', async address => {
    const call = client.callFunction('requestCode', {email: address});
    expect(await getOutcome(call)).toBe('invalidRequest');
  });

  it('allows 10 requests an hour, even in parallel', async () => {
    await seedRateLimit('codeRequests', email, 8);

    const outcomes = await countParallelOutcomes(4, () =>
      requestCodeFunction.run({data: {email}}),
    );

    expect(outcomes).toEqual({success: 2, rateLimited: 2});
  });

  it('allows requests again after an hour', async () => {
    await seedRateLimit('codeRequests', email, 10, millisecondsInHour);
    expect(await getOutcome(requestCode())).toBe('success');
  });
});

describe('verifyCode', () => {
  it('signs in with the mailed code', async () => {
    expect(await signIn()).toEqual({id: expect.any(String), email});
  });

  it('gives the same account for any spelling of the address', async () => {
    const user = await signIn();

    const {customToken} = await client.callFunction('verifyCode', {
      email: ` ${email.toUpperCase()} `,
      code: await requestCode(),
    });

    expect(await client.auth.signInWithCustomToken(customToken)).toEqual(user);
  });

  it('refuses a wrong code', async () => {
    const wrongCode = getWrongCode(await requestCode());
    expect(await getOutcome(verifyCode(wrongCode))).toBe('codeIncorrect');
  });

  it('accepts the right code after a wrong one', async () => {
    const code = await requestCode();
    await getOutcome(verifyCode(getWrongCode(code)));
    expect(await getOutcome(verifyCode(code))).toBe('success');
  });

  it('refuses an expired code', async () => {
    const code = await requestCode();
    await getCodeReference().update({expiresAt: Date.now()});
    expect(await getOutcome(verifyCode(code))).toBe('codeExpired');
  });

  it('refuses a code that was never requested', async () => {
    expect(await getOutcome(verifyCode('123456'))).toBe('codeExpired');
  });

  it('accepts a code once, even in parallel', async () => {
    const code = await requestCode();
    const outcomes = await countParallelOutcomes(3, () => runVerifyCode(code));
    expect(outcomes).toEqual({success: 1, codeExpired: 2});
  });

  it('compares only 5 of 12 parallel guesses', async () => {
    const wrongCode = getWrongCode(await requestCode());
    const outcomes = await countParallelOutcomes(12, () =>
      runVerifyCode(wrongCode),
    );
    expect(outcomes).toEqual({codeIncorrect: 5, tooManyAttempts: 7});
  });

  it('refuses the right code after 5 attempts', async () => {
    const code = await requestCode();
    await getCodeReference().update({attemptCount: 5});
    expect(await getOutcome(verifyCode(code))).toBe('tooManyAttempts');
  });

  it('refuses a new code after 20 failures in a day', async () => {
    await seedRateLimit('codeFailures', email, 19);
    await getOutcome(verifyCode(getWrongCode(await requestCode())));
    expect(await getOutcome(signIn())).toBe('rateLimited');
  });

  it('does not count a sign-in as a failure', async () => {
    await seedRateLimit('codeFailures', email, 19);
    await signIn();
    expect(await getOutcome(signIn())).toBe('success');
  });

  it.each([false, true])(
    'does not reuse a password account with emailVerified %s',
    async emailVerified => {
      const registered = await getAuth().createUser({
        email,
        emailVerified,
        password: 'registered-by-another-person',
      });
      expect((await signIn()).id).not.toBe(registered.uid);
    },
  );
});

it('getServerTime returns the server’s clock', async () => {
  const startTime = Date.now();
  const {serverTime} = await client.callFunction('getServerTime', {});
  expect(serverTime).toBeGreaterThanOrEqual(startTime);
  expect(serverTime).toBeLessThanOrEqual(Date.now());
});
