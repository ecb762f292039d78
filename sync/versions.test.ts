import {millisecondsInHour} from 'date-fns/constants';
import {buildProject, buildTake, PROJECT_ID} from '../dev/testing/builders';
import {advanceTime, reconnectDevice} from '../dev/testing/sync/fakeTimerSteps';
import {
  connectDevice,
  createSharedServer,
  PARTICIPANT,
} from '../dev/testing/sync/syncScenario';
import {selectProject} from '../store/rowSelectors';

beforeEach(() => {
  jest.useFakeTimers();
});

test('a row stamped by a fast clock is restamped before it is sent', async () => {
  const server = createSharedServer();
  const device = await connectDevice(server);
  device.setOnline(false);
  await device.setClockError(millisecondsInHour);
  await device.writeTakes(buildTake());

  await reconnectDevice(device);

  expect(server.getTakes()).toMatchObject([{updatedAt: Date.now()}]);
});

test('the later edit wins, and the losing one stays on the server', async () => {
  const take = buildTake();
  const server = createSharedServer({takes: [take]});
  const owner = await connectDevice(server);
  const participant = await connectDevice(server, PARTICIPANT);
  participant.setOnline(false);
  await participant.writeTakes({...take, notes: 'earlier'});
  await advanceTime(5000);
  await owner.writeTakes({...take, notes: 'later'});

  await reconnectDevice(participant);

  expect(await participant.readTakes()).toMatchObject([{notes: 'later'}]);
  expect(server.getTakes().map(({notes}) => notes)).toEqual([
    'later',
    'earlier',
  ]);
});

test("the server's membership shows on a newer local project row", async () => {
  const server = createSharedServer();
  const device = await connectDevice(server);
  jest.spyOn(server, 'canWrite').mockReturnValue(false);
  await device.writeRows([
    {table: 'projects', row: buildProject({name: 'Renamed'})},
  ]);

  server.setAccess(PROJECT_ID, PARTICIPANT.id, 'read');
  await advanceTime();

  expect(selectProject(device.store.getState(), PROJECT_ID)).toMatchObject({
    name: 'Renamed',
    memberIds: [PARTICIPANT.id],
    writerIds: [],
  });
});
