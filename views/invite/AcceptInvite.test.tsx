import {act, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {enterText, pressButton} from '../../dev/testing/screenActions';
import {ServerError} from '../../domain/serverApi';
import {receiveInviteLink} from '../../store/inviteThunks';
import {downloadProgressed} from '../../store/sync';
import {AcceptInvite} from './AcceptInvite';

const TOKEN = 'a'.repeat(43);

const submitLink = async (link, acceptInvite) => {
  const rendered = await renderScreen(<AcceptInvite />);
  rendered.services.serverFunctions.handlers.acceptInvite = acceptInvite;
  await enterText('Invite link', link);
  await pressButton('Join project');
  return rendered;
};

it('refuses text that is no invite link', async () => {
  await submitLink('https://example.com');
  expect(
    screen.getByText(/not a whole Rollsheet invite link/),
  ).toBeOnTheScreen();
});

it('shows progress while the server accepts the invite', async () => {
  await submitLink(
    `https://example.com/invite#${TOKEN}`,
    () => new Promise(() => {}),
  );
  expect(screen.getByText('Accepting share')).toBeOnTheScreen();
});

it.each([
  ['inviteExpired', 'This invite has expired'],
  ['inviteUsed', 'This invite was already used'],
  ['inviteInvalid', 'This invite no longer works'],
  ['inviteAddressMismatch', 'This invite is for another address'],
  ['subscriptionRequired', 'Joining needs a subscription'],
  ['unauthenticated', 'Sign in again to join'],
  ['unreachable', 'The invite could not be opened'],
])('explains the refusal %s', async (reason, expectedTitle) => {
  await submitLink(`rollsheet://invite/${TOKEN}`, () =>
    Promise.reject(new ServerError(reason, reason)),
  );
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('shows how much of the joined project is downloaded', async () => {
  const {store, services} = await renderScreen(<AcceptInvite />);
  const {handlers, faults} = services.serverFunctions;
  handlers.acceptInvite = () => ({projectId: 'shared'});
  faults.suspendCalls('getServerTime');
  const progress = {pulledCount: 1, totalCount: 4};

  await act(async () => {
    store.dispatch(receiveInviteLink(`rollsheet://invite/${TOKEN}`));
    store.dispatch(downloadProgressed({projectId: 'shared', progress}));
  });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 25});
});

it('sends one request for a link that arrives twice', async () => {
  const link = `rollsheet://invite/${TOKEN}`;
  const acceptInvite = jest.fn(() => new Promise(() => {}));
  const {store} = await submitLink(link, acceptInvite);
  await act(async () => store.dispatch(receiveInviteLink(link)));
  expect(acceptInvite).toHaveBeenCalledTimes(1);
});

it('tries the invite again after the user has signed in again', async () => {
  const acceptInvite = jest
    .fn(() => new Promise(() => {}))
    .mockRejectedValueOnce(new ServerError('unauthenticated', 'No ID token'));
  const {emitScreenEvent} = await submitLink(
    `rollsheet://invite/${TOKEN}`,
    acceptInvite,
  );
  await pressButton('Sign in again');
  await emitScreenEvent('appear');
  expect(acceptInvite).toHaveBeenCalledTimes(2);
});
