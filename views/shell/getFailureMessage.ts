import {ServerError} from '../../domain/serverApi';
import type {ServerErrorReason} from '../../domain/serverApi';
import type {Message} from '../../i18n/createMessages';
import {messages} from './messages';

export type ReasonMessages = Partial<Record<ServerErrorReason, Message>>;

const COMMON_REASON_MESSAGES: ReasonMessages = {
  unreachable: messages.unreachable,
  timeout: messages.timeout,
  unauthenticated: messages.unauthenticated,
};

/** The message for a `ServerError`'s reason; any other error is a failed save. */
export const getFailureMessage = (
  error: unknown,
  reasonMessages: ReasonMessages = {},
): Message =>
  error instanceof ServerError
    ? (reasonMessages[error.reason] ??
      COMMON_REASON_MESSAGES[error.reason] ??
      messages.unknown)
    : messages.saveFailed;
