import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {INVITE_LINK_PATTERN, SIGN_IN_CODE_PATTERN} from '../../dev/devApi';
import {getTestBackend} from '../../dev/testing/testBackend';

/** Tests share one backend, so each account needs its own address. */
export const createEmailAddress = (name = 'crew'): string =>
  `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** The first match of `pattern` in the subjects and texts sent to `to`, newest first. */
const waitForMatch = async (to: string, pattern: RegExp): Promise<string> => {
  const findMatch = async (): Promise<string> => {
    const messages = await getTestBackend().devApi.listMessages({to});
    const matches = messages.flatMap(
      ({subject, text}) => pattern.exec(`${subject}\n${text}`) ?? [],
    );
    return matches[0] ?? '';
  };
  await expect
    .poll(findMatch, {message: `a message to ${to} that matches ${pattern}`})
    .not.toBe('');
  return findMatch();
};

export const waitForSignInCode = (to: string): Promise<string> =>
  waitForMatch(to, SIGN_IN_CODE_PATTERN);

export const waitForInviteLink = (to: string): Promise<string> =>
  waitForMatch(to, INVITE_LINK_PATTERN);
