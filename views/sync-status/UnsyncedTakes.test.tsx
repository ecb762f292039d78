import {utf8toString} from '@exodus/bytes/utf8.js';
import {screen} from '@testing-library/react-native';
import {buildLens, buildTake, PROJECT_ID} from '../../dev/testing/builders';
import {renderScreen} from '../../dev/testing/renderScreen';
import {pressButton} from '../../dev/testing/screenActions';
import {
  connectDevice,
  createSharedServer,
  PARTICIPANT,
} from '../../dev/testing/sync/syncScenario';
import {syncNow} from '../../store/syncThunks';
import {UnsyncedTakes} from './UnsyncedTakes';

/** An unsubscribed participant who was removed with a take and its lens pending. */
const renderAfterRemoval = async () => {
  const server = createSharedServer();
  const device = await connectDevice(server, PARTICIPANT);
  device.link.setReachable(false);
  await device.writeRows([
    {table: 'lenses', row: buildLens({id: 'lens', serial: '50-1187'})},
    {table: 'takes', row: buildTake({lensId: 'lens', notes: 'Boom in frame'})},
  ]);
  server.setAccess(PROJECT_ID, PARTICIPANT.id, 'none');
  device.link.setReachable(true);
  await device.store.dispatch(syncNow());
  device.kill();
  return renderScreen(<UnsyncedTakes />, {
    services: device.services,
    user: null,
  });
};

test('says when there are none', async () => {
  await renderScreen(<UnsyncedTakes />);

  expect(await screen.findByText('No unsynced takes')).toBeOnTheScreen();
});

test('saves the takes as CSV without a subscription', async () => {
  const {services} = await renderAfterRemoval();

  await pressButton('Save as CSV: Proj');

  const [file] = services.files.savedFiles;
  expect(utf8toString(services.files.readCacheFile(file))).toMatch(
    /A001.*50-1187.*Boom in frame/,
  );
});

test('deletes the takes after a confirmation', async () => {
  const {services} = await renderAfterRemoval();

  await pressButton('Delete the unsynced takes of Proj');
  await pressButton('Delete takes');

  expect(await screen.findByText('No unsynced takes')).toBeOnTheScreen();
  expect([...services.storage.entries.keys()].join()).not.toContain(
    'unsynced/',
  );
});
