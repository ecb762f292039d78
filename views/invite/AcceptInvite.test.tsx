import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {ServerError} from '../../domain/serverApi';
import {AcceptInvite} from './AcceptInvite';

const TOKEN = 'a'.repeat(43);

const submitLink = async (link, acceptInvite) => {
  const {services} = await renderScreen(<AcceptInvite />);
  services.serverFunctions.handlers.acceptInvite = acceptInvite;
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Invite link'), link),
  );
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Join project'})),
  );
  return services;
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
  ['unreachable', 'The invite could not be opened'],
])('explains the refusal %s', async (reason, expectedTitle) => {
  await submitLink(`rollsheet://invite/${TOKEN}`, () =>
    Promise.reject(new ServerError(reason, reason)),
  );
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
