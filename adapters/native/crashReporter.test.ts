import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from './crashReporter';

jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  return {...sentry, init: jest.fn()};
});

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE_VALUES = [
  'first.ac@example.com',
  'Boom in shot',
  '481516',
  'rollsheet://invite/dG9rZW4',
];
const PRIVATE_TEXT = PRIVATE_VALUES.join(' ');

/** Runs the real SDK with the adapter's options and an in-memory transport. */
const reportThroughSdk = async error => {
  const envelopes = [];
  Sentry.init.mockImplementation(options =>
    jest.requireActual('@sentry/react-native').init({
      ...options,
      enableNative: false,
      // The debug symbolicator would request the stack trace from Metro.
      integrations: defaults =>
        defaults.filter(({name}) => name !== 'DebugSymbolicator'),
      transport: () => ({
        send: async envelope => envelopes.push(envelope),
        flush: async () => true,
      }),
    }),
  );
  const crashReporter = createCrashReporter(DSN);
  Sentry.addBreadcrumb({category: 'console', message: PRIVATE_TEXT});
  Sentry.setUser({email: PRIVATE_VALUES[0]});
  crashReporter.reportError(error);
  await Sentry.flush();
  await Sentry.close();
  const items = envelopes.flatMap(([, envelopeItems]) => envelopeItems);
  return items.find(([header]) => header.type === 'event')[1];
};

beforeEach(() => Sentry.init.mockReset());

it('does not start Sentry without a DSN', () => {
  createCrashReporter('');

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('turns breadcrumbs and default PII off for the native SDKs', () => {
  createCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      dsn: DSN,
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
    }),
  );
});

it('reports the type, code and stack trace of an error', async () => {
  const error = Object.assign(new RangeError('a'), {code: 'permission-denied'});

  const [exception] = (await reportThroughSdk(error)).exception.values;

  expect(exception).toMatchObject({
    type: 'RangeError',
    value: 'permission-denied',
  });
  expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
});

it('reports the reason of a server error', async () => {
  const error = Object.assign(new Error(PRIVATE_TEXT), {reason: 'inviteUsed'});

  const [exception] = (await reportThroughSdk(error)).exception.values;

  expect(exception.value).toBe('inviteUsed');
});

it('reports a runtime message that names only code', async () => {
  const message = "Cannot read property 'takeNumber' of undefined";

  const event = await reportThroughSdk(new TypeError(message));

  expect(event.exception.values[0].value).toBe(message);
});

it("does not give an error's code to its cause", async () => {
  const error = Object.assign(new Error('a', {cause: new RangeError('b')}), {
    code: 'ENOENT',
  });

  const {exception} = await reportThroughSdk(error);

  expect(
    Object.fromEntries(exception.values.map(({type, value}) => [type, value])),
  ).toEqual({Error: 'ENOENT', RangeError: '[redacted]'});
});

it.each([
  [
    'a property name',
    new TypeError(`Cannot read property '${PRIVATE_VALUES[0]}' of undefined`),
  ],
  [
    'the end of a runtime message',
    new RangeError(`Maximum call stack size exceeded ${PRIVATE_TEXT}`),
  ],
  ['a message', new Error(PRIVATE_TEXT)],
  ['a cause', new Error('failed', {cause: new Error(PRIVATE_TEXT)})],
  ['a code', Object.assign(new Error('failed'), {code: '481516'})],
  ['a thrown string', PRIVATE_TEXT],
  ['a thrown object', {notes: PRIVATE_TEXT, [PRIVATE_VALUES[0]]: true}],
])('sends no address, note, code or token from %s', async (_source, error) => {
  const eventText = JSON.stringify(await reportThroughSdk(error));

  expect(PRIVATE_VALUES.filter(value => eventText.includes(value))).toEqual([]);
});
