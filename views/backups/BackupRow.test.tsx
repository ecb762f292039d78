import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  buildProject,
  buildProjectRows,
  PROJECT_ID,
  TEST_USER,
} from '../../dev/testing/builders';
import {renderScreen} from '../../dev/testing/renderScreen';
import {pressButton} from '../../dev/testing/screenActions';
import {SimulatedLink} from '../../dev/testing/sync/SimulatedLink';
import {createSharedServer} from '../../dev/testing/sync/syncScenario';
import {yieldToEventLoop} from '../../helpers/yieldToEventLoop';
import {selectOpenProjectId} from '../../store/session';
import {BackupRow} from './BackupRow';

const BACKUP = {id: 'backup', projectName: 'Proj', takeCount: 2, createdAt: 0};

const confirmRestore = () => pressButton('Restore as a new project');

/** Confirms a restore that the server answers when `finishRestore` is called. */
const startRestore = async () => {
  const server = createSharedServer();
  const services = createFakeServices({
    remoteStore: new SimulatedLink(server, TEST_USER.id).createRemoteStore(),
  });
  const {handlers, faults, calls} = services.serverFunctions;
  handlers.restoreBackup = ({newProjectId: id}) => {
    server.putRows([
      {table: 'projects', row: buildProject({id, projectId: id})},
    ]);
    return {projectId: id};
  };
  const resumeCall = faults.suspendCalls('restoreBackup');
  const {store} = await renderScreen(<BackupRow backup={BACKUP} />, {
    services,
    rows: buildProjectRows(),
  });
  await pressButton(/Restore/);
  await confirmRestore();
  return {
    services,
    getOpenProjectId: () => selectOpenProjectId(store.getState()),
    getRequestedIds: () =>
      calls
        .filter(({name}) => name === 'restoreBackup')
        .map(({request}) => request.newProjectId),
    async finishRestore() {
      await act(async () => resumeCall());
      // Every outcome ends in a notice, or in a message in the open sheet.
      await waitFor(() =>
        expect(
          services.notices.shownNotices[0] ??
            screen.getByText(/can’t be reached/),
        ).toBeDefined(),
      );
      await act(yieldToEventLoop);
    },
  };
};

it('opens the copy for a user who waited for it', async () => {
  const {finishRestore, getOpenProjectId, getRequestedIds} =
    await startRestore();
  await finishRestore();
  await waitFor(() => expect(getOpenProjectId()).toBe(getRequestedIds()[0]));
});

it('keeps the open project of a user who went on working', async () => {
  const {finishRestore, getOpenProjectId} = await startRestore();
  await pressButton('Continue in the background');
  await finishRestore();
  expect(getOpenProjectId()).toBe(PROJECT_ID);
});

it('offers the copy in a notice after the screen was closed', async () => {
  const {services, finishRestore} = await startRestore();
  screen.unmount();
  await finishRestore();
  expect(services.notices.shownNotices).toMatchObject([
    {message: 'Proj was restored as a new project.', action: {label: 'Open'}},
  ]);
});

it('shows a failure in a notice after the sheet was closed', async () => {
  const {services, finishRestore} = await startRestore();
  services.serverFunctions.faults.failNextCall('restoreBackup');
  await pressButton('Continue in the background');
  await finishRestore();
  expect(services.notices.shownNotices[0].message).toMatch(
    /^The restore did not finish/,
  );
});

it('retries with the same project id', async () => {
  const {services, finishRestore, getRequestedIds} = await startRestore();
  services.serverFunctions.faults.failNextCall('restoreBackup');
  await finishRestore();
  await confirmRestore();
  await finishRestore();
  const [firstId, secondId] = getRequestedIds();
  expect(secondId).toBe(firstId);
});
