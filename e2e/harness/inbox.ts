import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {INVITE_LINK_PATTERN, SIGN_IN_CODE_PATTERN} from '../../dev/devApi';
import type {InboxMessage} from '../../dev/devApi';
import {getTestBackend} from '../../dev/testing/testBackend';

/** Tests share one backend, so each account needs its own address. */
export const createEmailAddress = (name = 'crew'): string =>
  `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** The newest message to `to` whose subject or text matches `pattern`, and the match. */
export const waitForMessage = async (
  to: string,
  pattern: RegExp,
): Promise<InboxMessage & {match: string}> => {
  const findMessage = async () => {
    for (const message of await getTestBackend().devApi.listMessages({to})) {
      const match = `${message.subject}\n${message.text}`.match(pattern)?.[0];
      if (match) {
        return {...message, match};
      }
    }
    return null;
  };
  await expect
    .poll(findMessage, {message: `a message to ${to} that matches ${pattern}`})
    .not.toBeNull();
  return (await findMessage()) ?? waitForMessage(to, pattern);
};

export const waitForSignInCode = async (to: string): Promise<string> =>
  (await waitForMessage(to, SIGN_IN_CODE_PATTERN)).match;

export const waitForInviteLink = async (to: string): Promise<string> =>
  (await waitForMessage(to, INVITE_LINK_PATTERN)).match;
