import {captureException, init} from '@sentry/react-native';
import type {ErrorEvent} from '@sentry/react-native';
import get from 'lodash/get';
import pick from 'lodash/pick';
import type {CrashReporter} from '../../services/CrashReporter';

/** Such as `permission-denied`, `ENOENT` or a `ServerError`'s reason. */
const ERROR_CODE_PATTERN = /^[A-Za-z_/-]{1,40}$/;

/** Messages of Hermes and React that name code only. The match is what is sent. */
const RUNTIME_MESSAGE_PATTERNS = [
  /^Cannot (?:read|set) property '[A-Za-z]{1,30}' of (?:undefined|null)$/,
  /^Cannot convert (?:undefined|null) value to object$/,
  /^Property '[A-Za-z]{1,30}' doesn't exist$/,
  /^(?:undefined|null) is not a function$/,
  /^Invalid time value$/,
  /^Maximum (?:call stack size|update depth) exceeded/,
  /^Rendered (?:more|fewer) hooks than/,
  /^Text strings must be rendered within a <Text> component/,
];

const REPORTED_EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'environment',
  'release',
  'dist',
  'sdk',
  'debug_meta',
  'contexts.app',
  'contexts.device',
  'contexts.os',
  'contexts.react_native_context',
];

const findErrorCode = (error: unknown): string | undefined =>
  [get(error, 'reason'), get(error, 'code')].find(
    (code: unknown): code is string =>
      typeof code === 'string' && ERROR_CODE_PATTERN.test(code),
  );

const findRuntimeMessage = (message = ''): string | undefined =>
  RUNTIME_MESSAGE_PATTERNS.map(pattern => pattern.exec(message)?.[0]).find(
    Boolean,
  );

/**
 * Keeps an allowlist of fields. An error's message can quote any stored text,
 * so only a known runtime message or the error's code is sent.
 */
const redactEvent = (event: ErrorEvent, error: unknown): ErrorEvent => ({
  ...pick(event, REPORTED_EVENT_FIELDS),
  type: undefined,
  exception: {
    // Sentry lists the causes first and `error` itself last.
    values: event.exception?.values?.map((exception, index, {length}) => ({
      ...pick(exception, ['type', 'stacktrace', 'mechanism']),
      value:
        findRuntimeMessage(exception.value) ??
        (index === length - 1 ? findErrorCode(error) : undefined) ??
        '[redacted]',
    })),
  },
});

/** With an empty `dsn`, Sentry is never started and errors go to the console. */
export const createCrashReporter = (dsn: string): CrashReporter => {
  if (dsn === '') {
    return {reportError: error => console.warn(error)};
  }
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console text, URLs and labels. The native SDKs do not
    // call `beforeSend`, but they do take this limit.
    maxBreadcrumbs: 0,
    beforeSend: (event, hint) => redactEvent(event, hint.originalException),
  });
  return {reportError: error => captureException(error)};
};
