import type {AuthUser} from '../../../services/AuthService';
import {openProject} from '../../../store/sessionThunks';
import {selectOverallSyncStatus} from '../../../store/syncStatus';
import type {SyncStatus} from '../../../store/syncStatus';
import {syncNow} from '../../../store/syncThunks';
import {buildProjectRows, PROJECT_ID, TEST_USER} from '../builders';
import {listRows} from '../rowSet';
import type {RowSet} from '../rowSet';
import {addTestCleanup} from '../testCleanups';
import {SimulatedDevice} from './SimulatedDevice';
import {SimulatedServer} from './SimulatedServer';

export const PARTICIPANT: AuthUser = {id: 'user-2', email: 'unit2@example.com'};

/** A server with a project of `TEST_USER` in which `PARTICIPANT` may write. */
export const createSharedServer = (rows: RowSet = {}): SimulatedServer => {
  const server = new SimulatedServer();
  server.putRows(listRows(buildProjectRows(rows)));
  server.setAccess(PROJECT_ID, PARTICIPANT.id, 'write');
  return server;
};

/** A signed-in device that has synced, with the project open if it exists. */
export const connectDevice = async (
  server: SimulatedServer,
  user = TEST_USER,
): Promise<SimulatedDevice> => {
  const device = new SimulatedDevice(server, user);
  addTestCleanup(async () => device.kill());
  await device.signIn();
  await device.store.dispatch(syncNow());
  if (server.findProject(PROJECT_ID)) {
    await device.store.dispatch(openProject(PROJECT_ID));
    await device.store.dispatch(syncNow());
  }
  return device;
};

export const getSyncStatus = ({store}: SimulatedDevice): SyncStatus =>
  selectOverallSyncStatus(store.getState());
