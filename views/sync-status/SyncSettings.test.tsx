import {act, screen} from '@testing-library/react-native';
import {buildTake} from '../../dev/testing/builders';
import {renderScreen} from '../../dev/testing/renderScreen';
import {pressButton} from '../../dev/testing/screenActions';
import {
  connectDevice,
  createSharedServer,
} from '../../dev/testing/sync/syncScenario';
import {SyncSettings} from './SyncSettings';

/** Renders after a restart of a device that logged `take` with no route. */
const renderWithPendingTake = async (take, isReachable) => {
  const device = await connectDevice(createSharedServer());
  device.link.setReachable(false);
  await device.writeTakes(take);
  device.kill();
  device.link.setReachable(isReachable);
  await renderScreen(<SyncSettings />, {services: device.services, user: null});
  return device;
};

test('Sync now sends the waiting changes', async () => {
  const device = await renderWithPendingTake(buildTake(), false);
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  device.link.setReachable(true);

  await pressButton('Sync now');

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

test('Sync now says when it fails', async () => {
  await renderWithPendingTake(buildTake(), false);

  await pressButton('Sync now');

  expect(await screen.findByText(/^Could not sync/)).toBeOnTheScreen();
});

test('names a refused take', async () => {
  await renderWithPendingTake(buildTake({notes: 'x'.repeat(1001)}), true);

  expect(await screen.findByText('Slate 24, clip C001')).toBeOnTheScreen();
});

test('offers to sign in again when Firebase Auth has no user', async () => {
  const {services} = await renderScreen(<SyncSettings />);
  await act(async () => services.auth.setUser(null));
  const showModal = jest.spyOn(services.navigation, 'showModal');

  await pressButton('Sign in again');

  expect(showModal).toHaveBeenCalledWith('SignIn', {});
});
