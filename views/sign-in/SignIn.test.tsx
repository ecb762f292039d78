import {act, screen} from '@testing-library/react-native';
import {createFakeCustomToken} from '../../dev/fakes/fakeServer';
import {TEST_USER} from '../../dev/testing/builders';
import {renderScreen} from '../../dev/testing/renderScreen';
import {enterText, pressButton} from '../../dev/testing/screenActions';
import {ServerError} from '../../domain/serverApi';
import {selectUser} from '../../store/session';
import {SignIn} from './SignIn';

const renderSignIn = async (user = null) => {
  const rendered = await renderScreen(<SignIn />, {user});
  const {handlers} = rendered.services.serverFunctions;
  handlers.requestCode = () => ({});
  handlers.verifyCode = () => ({customToken: createFakeCustomToken(TEST_USER)});
  return rendered;
};

const renderCodeStep = async () => {
  const rendered = await renderSignIn();
  await enterText('Email address', ' AC@Example.com ');
  await pressButton('Email me a code');
  return rendered;
};

afterEach(() => jest.useRealTimers());

it('requests a code for the normalised address', async () => {
  const {services} = await renderCodeStep();
  expect(services.serverFunctions.calls).toEqual([
    {name: 'requestCode', request: {email: 'ac@example.com'}},
  ]);
});

it('names an invalid address at the field', async () => {
  await renderSignIn();
  await enterText('Email address', 'ac@example');
  await pressButton('Email me a code');
  expect(
    screen.getByText(/doesn’t look like an email address/),
  ).toBeOnTheScreen();
});

it('signs in as soon as six digits are entered', async () => {
  const {store} = await renderCodeStep();
  await enterText('Six-digit code', '042 917');
  expect(selectUser(store.getState())).toEqual(TEST_USER);
});

it('pastes the code out of a copied mail', async () => {
  const {services} = await renderCodeStep();
  jest
    .spyOn(services.clipboard, 'readText')
    .mockResolvedValue('Your code is 042917.');
  await pressButton('Paste code');
  expect(services.serverFunctions.calls[1].request.code).toBe('042917');
});

it.each([
  ['codeIncorrect', /That code is wrong/],
  ['codeExpired', /That code has expired/],
  ['tooManyAttempts', /Too many wrong tries/],
  ['timeout', /That took too long/],
  ['unreachable', /can’t be reached/],
])('explains the failure %s', async (reason, expectedText) => {
  const {services} = await renderCodeStep();
  services.serverFunctions.handlers.verifyCode = () =>
    Promise.reject(new ServerError(reason, reason));
  await enterText('Six-digit code', '042917');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('retries the same code after an unreachable server', async () => {
  const {store, services} = await renderCodeStep();
  services.serverFunctions.faults.failNextCall('verifyCode');
  await enterText('Six-digit code', '042917');
  await pressButton('Try again');
  expect(selectUser(store.getState())).toEqual(TEST_USER);
});

it('resends the code after 30 seconds', async () => {
  jest.useFakeTimers({advanceTimers: true});
  const {services} = await renderCodeStep();
  await act(async () => jest.advanceTimersByTime(30_000));
  await pressButton('Send a new code');
  expect(services.serverFunctions.calls.map(({name}) => name)).toEqual([
    'requestCode',
    'requestCode',
  ]);
});

it('closes itself after a signed-in user signs in again', async () => {
  const {services} = await renderSignIn(TEST_USER);
  await pressButton('Email me a code');
  await enterText('Six-digit code', '042917');
  expect(services.navigation.commands).toEqual([{type: 'close'}]);
});

it('offers no other address to a user who signs in again', async () => {
  await renderSignIn(TEST_USER);
  await pressButton('Email me a code');
  expect(screen.queryByText('Use another address')).toBeNull();
});
