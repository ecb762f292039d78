import * as logger from 'firebase-functions/logger';
import {HttpsError, onCall} from 'firebase-functions/v2/https';
import type {
  CallableFunction,
  CallableOptions,
  CallableRequest,
  FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import {ValidationError} from 'yup';
import type {Schema} from 'yup';
import {
  LONG_CALL_TIMEOUT_SECONDS,
  ServerError,
} from '../../../domain/serverApi';
import type {
  CallableName,
  ServerApi,
  ServerErrorReason,
} from '../../../domain/serverApi';

type RequestOf<Name extends CallableName> = ServerApi[Name]['request'];
type ResponseOf<Name extends CallableName> = Promise<
  ServerApi[Name]['response']
>;
export type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  ResponseOf<Name>
>;

/** For calls that hold a whole project in memory: one at a time an instance. */
export const LONG_CALL_OPTIONS: CallableOptions = {
  timeoutSeconds: LONG_CALL_TIMEOUT_SECONDS,
  memory: '2GiB',
  concurrency: 1,
};

/** The app reads `details.reason`; the code sets the HTTP status in the logs. */
const ERROR_CODES: Partial<Record<ServerErrorReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  tooManyAttempts: 'resource-exhausted',
  mailFailed: 'unavailable',
  notOwner: 'permission-denied',
  subscriptionRequired: 'permission-denied',
  projectNotFound: 'not-found',
  participantNotFound: 'not-found',
  backupNotFound: 'not-found',
};

const toHttpsError = (error: unknown): HttpsError => {
  if (error instanceof ServerError) {
    const code = ERROR_CODES[error.reason] ?? 'failed-precondition';
    return new HttpsError(code, error.message, {reason: error.reason});
  }
  if (error instanceof ValidationError) {
    // yup's own message can quote the value, which may be a code or a token.
    const message = `Request field "${error.path}" failed the check "${error.type}"`;
    return toHttpsError(new ServerError('invalidRequest', message));
  }
  logger.error('Callable failed', error);
  return new HttpsError('internal', 'Internal error', {reason: 'unknown'});
};

/** Defines a callable that needs no sign-in and validates its request. */
export const definePublicCallable = <Name extends CallableName>(
  options: CallableOptions,
  requestSchema: Schema<RequestOf<Name>>,
  handleRequest: (
    request: RequestOf<Name>,
    auth: CallableRequest['auth'],
  ) => ResponseOf<Name>,
): Callable<Name> =>
  onCall<unknown, ResponseOf<Name>>(options, async ({data, auth}) => {
    try {
      const request = requestSchema.validateSync(data);
      return await handleRequest(request, auth);
    } catch (error) {
      throw toHttpsError(error);
    }
  });

/** Defines a callable for signed-in users, which validates its request. */
export const defineCallable = <Name extends CallableName>(
  options: CallableOptions,
  requestSchema: Schema<RequestOf<Name>>,
  handleRequest: (userId: string, request: RequestOf<Name>) => ResponseOf<Name>,
): Callable<Name> =>
  definePublicCallable<Name>(options, requestSchema, (request, auth) => {
    if (!auth) {
      throw new ServerError('unauthenticated', 'The request has no ID token');
    }
    return handleRequest(auth.uid, request);
  });
