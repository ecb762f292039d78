import sortBy from 'lodash/sortBy';
import {generateProject} from '../dev/sample/generateProject';
import {buildTake, buildTemplate} from '../dev/testing/builders';
import {listRows} from '../dev/testing/rowSet';
import {
  startEmulatorDevice,
  waitForState,
} from '../dev/testing/sync/emulatorDevice';
import {setUpSuite} from '../functions/src/testing/setUpSuite';
import {addMember, seedProject} from '../functions/src/testing/testProjects';
import {
  createAddress,
  createSubscriber,
} from '../functions/src/testing/testUsers';
import {
  selectAllTakes,
  selectProject,
  selectProjectTables,
} from '../store/rowSelectors';
import {commitChanges} from '../store/rowThunks';
import {closeSession, openProject} from '../store/sessionThunks';
import {
  selectOverallSyncStatus,
  selectUnsyncedRecordIds,
} from '../store/syncStatus';
import {syncNow} from '../store/syncThunks';

setUpSuite();

const devices = [];
afterEach(async () => {
  await Promise.all(
    devices.splice(0).map(({store}) => store.dispatch(closeSession())),
  );
});

const startDevice = async email => {
  const device = await startEmulatorDevice(email);
  devices.push(device);
  return device;
};

const commitRows = ({store}, projectId, rows) =>
  store.dispatch(commitChanges(projectId, () => ({rows})));

const commitTakes = (device, projectId, ...overrides) =>
  commitRows(
    device,
    projectId,
    overrides.map(fields => ({
      table: 'takes',
      row: buildTake({projectId, ...fields}),
    })),
  );

const startWriter = async () => {
  const owner = await createSubscriber();
  const projectId = await seedProject(owner.id);
  const {email, participantId} = await addMember(owner, projectId, 'write');
  return {owner, projectId, participantId, writer: await startDevice(email)};
};

test('a second device gets every table and the logo', async () => {
  const email = createAddress();
  const phone = await startDevice(email);
  const {projectId, rows} = generateProject({
    takeCount: 30,
    userId: phone.userId,
  });
  const logo = {id: 'logo', projectId, deletedAt: null, jpegBase64: 'AQID'};
  await commitRows(
    phone,
    projectId,
    listRows({
      ...rows,
      templates: [buildTemplate({projectId})],
      logoFiles: [logo],
    }),
  );
  await phone.store.dispatch(syncNow());

  const tablet = await startDevice(email);

  const [phoneRows, tabletRows] = [phone, tablet].map(({store}) => ({
    project: selectProject(store.getState(), projectId),
    tables: selectProjectTables(store.getState(), projectId),
    takes: sortBy(selectAllTakes(store.getState(), projectId), 'id'),
  }));
  expect(tabletRows).toEqual(phoneRows);
  expect([...(await tablet.services.mediaStore.get('logo'))]).toEqual([
    1, 2, 3,
  ]);
});

test('an invalid take is refused and the rest of its batch is sent', async () => {
  const {writer, projectId} = await startWriter();

  await commitTakes(writer, projectId, {iso: 1}, {iso: 800});
  await writer.store.dispatch(syncNow());

  expect(selectOverallSyncStatus(writer.store.getState())).toMatchObject({
    pendingCount: 1,
    refusedCount: 1,
  });
});

test("a reader's take is discarded and kept as unsynced", async () => {
  const {owner, writer, projectId, participantId} = await startWriter();
  await owner.callFunction('setPermission', {
    projectId,
    participantId,
    permission: 'read',
  });

  await commitTakes(writer, projectId, {});
  await writer.store.dispatch(syncNow());

  expect(selectAllTakes(writer.store.getState(), projectId)).toEqual([]);
  expect(selectUnsyncedRecordIds(writer.store.getState())).toHaveLength(1);
});

test('removal purges an open project without a request from the user', async () => {
  const {owner, writer, projectId, participantId} = await startWriter();
  await writer.store.dispatch(openProject(projectId));
  await writer.store.dispatch(syncNow());

  await owner.callFunction('removeParticipant', {projectId, participantId});
  await waitForState(writer.store, state => !selectProject(state, projectId));

  expect(writer.store.getState().session.openProjectId).toBeNull();
});
