import {captureException, init} from '@sentry/react-native';
import type {ErrorEvent} from '@sentry/react-native';
import get from 'lodash/get';
import pick from 'lodash/pick';
import type {CrashReporter} from '../../services/CrashReporter';

/** Such as `permission-denied`, `auth/internal-error` or `ENOENT`. */
const ERROR_CODE_PATTERN = /^[A-Za-z_/-]{1,40}$/;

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

/**
 * Keeps an allowlist of fields. An error's message can quote any stored text,
 * so its `code` replaces it; the type and the stack trace locate the fault.
 */
const redactEvent = (event: ErrorEvent, error: unknown): ErrorEvent => {
  const code: unknown = get(error, 'code');
  const value =
    typeof code === 'string' && ERROR_CODE_PATTERN.test(code)
      ? code
      : '[redacted]';
  return {
    ...pick(event, REPORTED_EVENT_FIELDS),
    type: undefined,
    exception: {
      values: event.exception?.values?.map(exception => ({
        ...pick(exception, ['type', 'stacktrace', 'mechanism']),
        value,
      })),
    },
  };
};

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
